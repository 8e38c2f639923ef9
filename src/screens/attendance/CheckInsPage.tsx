import { monthOf } from '@rehal/domain';
import UserCheck from 'lucide-react-native/icons/user-check';
import { ItemCard, ListPage, Text } from '../../components';
import { useWords } from '../../hooks/useWords';
import { useCheckInReport } from '../../services/attendance/checkIns';
import { useCheckInCards } from './checkInCards';
import { DayJump, DayStepper, usePastDay } from './DayStepper';
import { DownloadButtons } from './DownloadButtons';

export function CheckInsPage() {
  const { t, show } = useWords('attendance');
  const chosen = usePastDay();
  const { cards, sheet } = useCheckInCards(chosen.day);
  const report = useCheckInReport();
  const month = monthOf(chosen.day);
  return (
    <>
      <ListPage
        title={t('checkIn.title')}
        subtitle={t('checkIn.subtitle')}
        actions={<DayJump {...chosen} />}
        toolbar={<DayStepper {...chosen} />}
        read={cards}
        row={(card) => <ItemCard {...card} />}
        empty={{ icon: UserCheck, title: t('checkIn.none'), hint: t('checkIn.noneHint') }}
        footer={
          <>
            <Text kind="small" ink="muted" center>
              {t('checkIn.monthReport', { month: show.month(month) })}
            </Text>
            <DownloadButtons download={(format) => report.run({ month, format })} />
          </>
        }
      />
      {sheet}
    </>
  );
}
