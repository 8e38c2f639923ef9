import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { ListPage } from '../../components';
import { useWords } from '../../hooks/useWords';
import { useProofQueue, useWaitingProofCount } from '../../services/finance/payments';
import { PaymentCard } from './PaymentCard';

export function ProofQueuePage() {
  const { t } = useWords('finance');
  const count = useWaitingProofCount().data;
  return (
    <ListPage
      title={t('queue.title')}
      subtitle={count ? t('queue.waiting', { count }) : undefined}
      read={useProofQueue()}
      row={(proof) => <PaymentCard payment={proof} />}
      empty={{ icon: BadgeCheck, title: t('queue.none'), hint: t('queue.noneHint') }}
    />
  );
}
