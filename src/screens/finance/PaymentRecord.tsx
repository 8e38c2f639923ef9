import type { PaymentProof, StaffAct } from '@rehal/domain';
import { useState, type ReactNode } from 'react';
import { Button, Card, dotted, Group, Line, Notice, Page, Pill, RowItem, Rows, Stack, Text } from '../../components';
import { useWords } from '../../hooks/useWords';
import { useNavigator } from '../../navigation/types';
import { useVoidPayment } from '../../services/finance/payments';
import { StoredPicture } from '../files/StoredPicture';
import { AllocationRows } from './AllocationRows';
import { studentNamesOf } from './PaymentCard';
import { ReasonSheet } from './ReasonSheet';
import { ReceiptRows } from './ReceiptRows';

function ActRow({ label, act }: { label: string; act: Omit<StaffAct, 'by'> | null }) {
  const { show } = useWords('finance');
  return act && <RowItem label={label} title={act.by_name} facts={show.instant(act.at)} />;
}

/** A payment once it has been approved, rejected or voided. */
export function PaymentRecord({ payment, footer }: { payment: PaymentProof; footer?: ReactNode }) {
  const { t, show } = useWords('finance');
  const navigation = useNavigator();
  const voidPayment = useVoidPayment();
  const [isVoiding, setVoiding] = useState(false);
  const { id, review, reason, image_url } = payment;
  const isApproved = review === 'approved';
  return (
    <Page title={t('payment.title')} subtitle={studentNamesOf(payment)} footer={footer}>
      <Card>
        <Stack gap="xs">
          <Line>
            <Text kind="label" ink="muted" grow>
              {dotted(t(`method.${payment.method}`), payment.sender_bank)}
            </Text>
            <Pill label={t(`status.${review}`)} tone={isApproved ? 'good' : 'bad'} />
          </Line>
          <Text kind="display">{show.rupiah(payment.amount)}</Text>
          <Text kind="small" ink="muted">
            {show.fullDay(payment.transfer_date)}
          </Text>
        </Stack>
        {reason !== null && <Notice tone="bad" text={reason} />}
      </Card>
      <ReceiptRows receipts={payment.receipts.map((each) => ({ ...each, amount: each.total, isVoid: !isApproved }))} />
      <Group label={t('review.split')}>
        <Rows>
          <AllocationRows {...payment} onOpen={(line) => navigation.push('Bill', { id: line.bill_id })} />
        </Rows>
      </Group>
      <Group label={t('bill.history')}>
        <Rows>
          <ActRow label={t('payment.voidedBy')} act={payment.voided} />
          <ActRow label={t('payment.reviewedBy')} act={payment.reviewed} />
          {image_url !== null && (
            <RowItem
              label={t('payment.sentBy')}
              title={payment.uploader_name}
              facts={show.instant(payment.created_at)}
              trailing={<StoredPicture path={image_url} label={t('proof.image')} />}
            />
          )}
        </Rows>
      </Group>
      {isApproved && <Button kind="danger" label={t('payment.void')} needsNetwork onPress={() => setVoiding(true)} />}
      {isVoiding && (
        <ReasonSheet
          title={t('payment.void')}
          subtitle={t('payment.voidBody')}
          save={(voidReason) => voidPayment.run({ id, reason: voidReason })}
          onClose={() => setVoiding(false)}
        />
      )}
    </Page>
  );
}
