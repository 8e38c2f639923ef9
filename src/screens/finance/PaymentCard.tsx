import type { PaymentProof } from '@rehal/domain';
import { dotted, ItemCard } from '../../components';
import { useWords } from '../../hooks/useWords';
import { useNavigator } from '../../navigation/types';
import { useCache } from '../../services/reads';
import { preventLineBreaks } from '../../utils/preventLineBreaks';

export const studentNamesOf = ({ allocations }: PaymentProof): string =>
  [...new Set(allocations.map((line) => line.student_name))].join(', ');

/** Only what needs a second look. */
function flagOf({ review, same_image_as, excess, allocations }: PaymentProof) {
  if (review === 'voided') return { key: 'status.voided', tone: 'bad' } as const;
  if (review === 'pending' && same_image_as) return { key: 'queue.sameImage', tone: 'bad' } as const;
  if (excess > 0) return { key: 'queue.over', tone: 'waiting' } as const;
  const isShort = allocations.some((line) => line.amount < line.owed);
  return review === 'pending' && isShort ? ({ key: 'queue.short', tone: 'waiting' } as const) : null;
}

export function PaymentCard({ payment }: { payment: PaymentProof }) {
  const { t, show } = useWords('finance');
  const navigation = useNavigator();
  const cache = useCache();
  const { id, amount, allocations, sender_bank, method, transfer_date } = payment;
  const flag = flagOf(payment);
  return (
    <ItemCard
      title={studentNamesOf(payment)}
      facts={dotted(
        show.rupiah(amount),
        allocations.length > 1 ? t('billCount', { count: allocations.length }) : allocations[0]?.title,
        sender_bank ?? t(`method.${method}`),
        preventLineBreaks(show.shortDay(transfer_date)),
      )}
      status={flag && { label: t(flag.key), tone: flag.tone }}
      onPress={() => {
        cache.previewRecord('payment_proofs', payment);
        navigation.navigate('Payment', { id });
      }}
    />
  );
}
