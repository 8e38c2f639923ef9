import type { ReceiptLink } from '@rehal/domain';
import Download from 'lucide-react-native/icons/download';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { dotted, Group, RoundButton, RowItem, Rows } from '../../components';
import { useWords } from '../../hooks/useWords';
import { useOpenFile } from '../../services/files/stored';

type ShownReceipt = ReceiptLink & { amount: number; isVoid: boolean; student_name?: string };

function ReceiptRow({ receipt: { number, pdf_url, amount, isVoid, student_name } }: { receipt: ShownReceipt }) {
  const { t, show } = useWords('finance');
  const open = useOpenFile();
  return (
    <RowItem
      icon={ReceiptText}
      tone={isVoid ? 'bad' : 'accent'}
      title={number}
      facts={dotted(student_name, show.rupiah(amount), isVoid && t('status.voided'))}
      trailing={
        <RoundButton
          icon={Download}
          label={t('downloadReceipt', { number })}
          busy={open.busy}
          needsNetwork
          onPress={() => open.run(pdf_url)}
        />
      }
    />
  );
}

export function ReceiptRows({ receipts }: { receipts: ShownReceipt[] }) {
  const { t } = useWords('finance');
  if (receipts.length === 0) return null;
  return (
    <Group label={t('receipts')}>
      <Rows>
        {receipts.map((receipt) => (
          <ReceiptRow key={receipt.id} receipt={receipt} />
        ))}
      </Rows>
    </Group>
  );
}
