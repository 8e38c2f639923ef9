import { isBillPayable, owedOn, receiptsOfBill, type Bill } from '@rehal/domain';
import Upload from 'lucide-react-native/icons/upload';
import { Button, Card, dotted, Line, Loaded, Meter, Notice, Page, Pill, Stack, Text } from '../../components';
import { useSession } from '../../context/session';
import { useWords } from '../../hooks/useWords';
import { useNavigator, useParams } from '../../navigation/types';
import { useBill } from '../../services/finance/bills';
import { usePrefetchProofForm, useProofIfOwn } from '../../services/finance/payments';
import { StoredPicture } from '../files/StoredPicture';
import { BankAccounts } from './BankAccounts';
import { useBillStatus } from './BillCard';
import { BillCorrections } from './BillCorrections';
import { BillHistory } from './BillHistory';
import { ReceiptRows } from './ReceiptRows';

function BillSummary({ bill }: { bill: Bill }) {
  const { t, show } = useWords('finance');
  return (
    <Card>
      <Stack gap="xs">
        <Line>
          <Text kind="label" ink="muted" grow>
            {t(bill.open && bill.paid_amount > 0 ? 'bill.left' : 'bill.amount')}
          </Text>
          <Pill {...useBillStatus()(bill)} />
        </Line>
        <Text kind="display">{show.rupiah(bill.open ? owedOn(bill) : bill.amount)}</Text>
        <Text kind="small" ink="muted">
          {t('dueOn', { day: show.fullDay(bill.due) })}
        </Text>
      </Stack>
      {bill.open && bill.paid_amount > 0 && (
        <Meter
          label={t('bill.paidSoFar')}
          done={bill.paid_amount}
          total={bill.amount}
          amount={t('bill.paidOf', { paid: show.rupiah(bill.paid_amount), amount: show.rupiah(bill.amount) })}
        />
      )}
    </Card>
  );
}

function WaitingProof({ id }: { id: string }) {
  const { t } = useWords('finance');
  const path = useProofIfOwn(id)?.image_url;
  return (
    <Line gap="md">
      <Stack grow>
        <Notice text={t('bill.waiting')} />
      </Stack>
      {path ? <StoredPicture path={path} label={t('proof.image')} /> : null}
    </Line>
  );
}

function useMainAction(bill: Bill | undefined, isOffice: boolean) {
  const { t } = useWords('finance');
  const navigation = useNavigator();
  if (!bill) return null;
  const { id, student_id, pending_proof_id } = bill;
  if (isOffice && pending_proof_id)
    return { label: t('review.title'), onPress: () => navigation.push('Payment', { id: pending_proof_id }) };
  if (!isBillPayable(bill)) return null;
  if (!isOffice)
    return { label: t('proof.send'), icon: Upload, onPress: () => navigation.navigate('SendProof', { id }) };
  return {
    label: t('payment.take'),
    onPress: () => navigation.navigate('TakePayment', { studentId: student_id, billId: id }),
  };
}

export function BillPage() {
  const { t } = useWords('finance');
  const { account, role } = useSession();
  const read = useBill(useParams<'Bill'>().id);
  const isOffice = role === 'staff' || !account.student_ids.includes(read.data?.student_id ?? '');
  const action = useMainAction(read.data, isOffice);
  usePrefetchProofForm(!isOffice && action !== null);
  return (
    <Page
      title={read.data?.title ?? t('bill.title')}
      subtitle={dotted(read.data?.student_name, read.data?.class_name)}
      footer={action && <Button {...action} needsNetwork />}
    >
      <Loaded read={read}>
        {(bill) => (
          <>
            <BillSummary bill={bill} />
            {bill.status === 'rejected' && <Notice tone="bad" text={t('bill.rejected', { reason: bill.reason })} />}
            {bill.status === 'cancelled' && <Notice tone="plain" text={t('bill.cancelled', { reason: bill.reason })} />}
            {!isOffice && bill.pending_proof_id !== null && <WaitingProof id={bill.pending_proof_id} />}
            {isOffice ? <BillCorrections bill={bill} /> : isBillPayable(bill) && <BankAccounts />}
            <ReceiptRows receipts={receiptsOfBill(bill)} />
            <BillHistory bill={bill} opensPayments={isOffice} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
