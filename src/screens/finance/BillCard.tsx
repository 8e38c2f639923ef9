import { isBillOverdue, owedOn, type Bill } from '@rehal/domain';
import { dotted, ItemCard } from '../../components';
import { useToday } from '../../context/school';
import { useWords } from '../../hooks/useWords';
import { useNavigator } from '../../navigation/types';
import { useCache } from '../../services/reads';
import { preventLineBreaks } from '../../utils/preventLineBreaks';

const BILL_TONES = {
  unpaid: 'plain',
  partial: 'neutral',
  overdue: 'bad',
  pending: 'waiting',
  paid: 'good',
  rejected: 'bad',
  waived: 'neutral',
  cancelled: 'plain',
} as const;

export function useBillStatus() {
  const { t } = useWords('finance');
  const today = useToday();
  return (bill: Bill) => {
    const ifUnpaid = isBillOverdue(bill, today) ? 'overdue' : bill.paid_amount > 0 ? 'partial' : 'unpaid';
    const shown = bill.status === 'unpaid' ? ifUnpaid : bill.status;
    return { label: t(`status.${shown}`), tone: BILL_TONES[shown] };
  };
}

export function useOpenBill() {
  const navigation = useNavigator();
  const cache = useCache();
  return (bill: Bill) => {
    cache.previewRecord('bills', bill);
    navigation.navigate('Bill', { id: bill.id });
  };
}

export function BillCard({ bill }: { bill: Bill }) {
  const { t, show } = useWords('finance');
  const openBill = useOpenBill();
  const isPartPaid = bill.open && bill.paid_amount > 0;
  return (
    <ItemCard
      title={bill.title}
      facts={dotted(
        isPartPaid ? t('remains', { amount: show.rupiah(owedOn(bill)) }) : show.rupiah(bill.amount),
        bill.open && t('dueOn', { day: preventLineBreaks(show.day(bill.due)) }),
      )}
      status={useBillStatus()(bill)}
      onPress={() => openBill(bill)}
    />
  );
}
