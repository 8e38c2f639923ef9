import type { PaymentProof } from '@rehal/domain';
import { useRef } from 'react';
import { WhenLoaded } from '../../components/WhenLoaded';
import { useWords } from '../../hooks/useWords';
import { useNavigator, useParams } from '../../navigation/types';
import { usePayment } from '../../services/finance/payments';
import { useCache } from '../../services/reads';
import { PaymentRecord } from './PaymentRecord';
import { ProofReview } from './ProofReview';

export function PaymentPage() {
  const { t } = useWords('finance');
  const { id } = useParams<'Payment'>();
  const navigation = useNavigator();
  const cache = useCache();
  const read = usePayment(id);
  // A quick clerk gets ahead of the queue's refresh.
  const reviewed = useRef(new Set<string>());

  /** Goes on down the queue, then back to any that were passed over. After the last, its result stays. */
  function goToNext(queue: PaymentProof[]) {
    reviewed.current.add(id);
    const later = queue.slice(queue.findIndex((proof) => proof.id === id) + 1);
    const next = [...later, ...queue].find((proof) => !reviewed.current.has(proof.id));
    if (!next) return;
    cache.previewRecord('payment_proofs', next);
    navigation.setParams({ id: next.id });
  }

  return (
    <WhenLoaded title={t('payment.title')} read={read}>
      {(payment) =>
        payment.review === 'pending' ? (
          <ProofReview key={id} proof={payment} onReviewed={goToNext} />
        ) : (
          <PaymentRecord key={id} payment={payment} />
        )
      }
    </WhenLoaded>
  );
}
