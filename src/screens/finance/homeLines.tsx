import { isBillOverdue, owedOn } from '@rehal/domain';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Wallet from 'lucide-react-native/icons/wallet';
import { dotted, HeaderLine } from '../../components';
import { useToday } from '../../context/school';
import { useWords } from '../../hooks/useWords';
import { useNavigator } from '../../navigation/types';
import { useNextBills } from '../../services/finance/bills';
import { useWaitingProofCount } from '../../services/finance/payments';
import { useBillStatus, useOpenBill } from './BillCard';

export function ProofsWaitingLine() {
  const { t } = useWords('finance');
  const navigation = useNavigator();
  return (
    <HeaderLine
      icon={BadgeCheck}
      label={t('queue.title')}
      read={useWaitingProofCount()}
      content={(count) => ({
        title: count > 0 ? t('queue.waiting', { count }) : t('queue.none'),
        onPress: () => navigation.navigate('Tabs', { screen: 'MainTab' }),
      })}
    />
  );
}

export function BillsDueLine({ studentId }: { studentId: string }) {
  const { t, show } = useWords('finance');
  const navigation = useNavigator();
  const today = useToday();
  const openBill = useOpenBill();
  const statusOf = useBillStatus();
  const openList = () => navigation.navigate('Tabs', { screen: 'MainTab' });
  return (
    <HeaderLine
      icon={Wallet}
      label={t('bills')}
      read={useNextBills(studentId)}
      content={([first, second]) => {
        if (!first) return { title: t('home.nothingDue'), onPress: openList };
        const status = statusOf(first);
        const isMoreOverdue = second !== undefined && isBillOverdue(second, today);
        return {
          title: first.title,
          facts: dotted(
            show.rupiah(owedOn(first)),
            status.tone === 'bad' ? status.label : t('dueOn', { day: show.shortDay(first.due) }),
            isMoreOverdue && t('home.moreOverdue'),
          ),
          onPress: isMoreOverdue ? openList : () => openBill(first),
        };
      }}
    />
  );
}
