import type { PaymentProof } from '@rehal/domain';
import { useState } from 'react';
import { Button } from '../../components';
import { WhenLoaded } from '../../components/WhenLoaded';
import { useWords } from '../../hooks/useWords';
import { useNavigator, useParams } from '../../navigation/types';
import { usePayment, useProofQueue } from '../../services/finance/payments';
import { useCache } from '../../services/reads';
import { PaymentRecord } from './PaymentRecord';
import { ProofReview } from './ProofReview';

/** Advances through the queue and wraps around to skipped proofs. After the last proof, its result stays on screen. */
function QueueReview({ payment }: { payment: PaymentProof }) {
  const { t } = useWords('finance');
  const navigation = useNavigator();
  const cache = useCache();
  const queue = useProofQueue().data ?? [];
  // The cached queue still lists these until its refetch completes.
  const [reviewedIds, setReviewedIds] = useState<string[]>([]);

  const currentIndex = queue.findIndex(({ id }) => id === payment.id);
  const nextProof = [...queue.slice(currentIndex + 1), ...queue].find(
    ({ id }) => id !== payment.id && !reviewedIds.includes(id),
  );

  function openNextProof() {
    setReviewedIds([...reviewedIds, payment.id]);
    if (!nextProof) return;
    cache.previewRecord('payment_proofs', nextProof);
    navigation.setParams({ id: nextProof.id });
  }

  if (payment.review === 'pending') return <ProofReview key={payment.id} proof={payment} onReviewed={openNextProof} />;
  return (
    <PaymentRecord
      key={payment.id}
      payment={payment}
      footer={nextProof && <Button label={t('review.next')} onPress={openNextProof} />}
    />
  );
}

function PaymentDetail({ payment }: { payment: PaymentProof }) {
  const isPending = payment.review === 'pending';
  const [wasOpenedPending] = useState(isPending);
  if (isPending || wasOpenedPending) return <QueueReview payment={payment} />;
  return <PaymentRecord key={payment.id} payment={payment} />;
}

export function PaymentPage() {
  const { t } = useWords('finance');
  const read = usePayment(useParams<'Payment'>().id);
  return (
    <WhenLoaded title={t('payment.title')} read={read}>
      {(payment) => <PaymentDetail payment={payment} />}
    </WhenLoaded>
  );
}
