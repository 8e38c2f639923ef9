import { isDay, MARKS, monthOf, type MarkTally, type Month, type summarizeAttendance } from '@rehal/domain';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { memo } from 'react';
import { Card, dotted, Figures, ItemCard, ListPage, MARK_TONES, MonthStepper, Stack, Text } from '../../components';
import { useToday } from '../../context/school';
import { useWords } from '../../hooks/useWords';
import { useNavigator, useParams } from '../../navigation/types';
import { useAttendanceMonth } from '../../services/attendance/months';
import { useFamilyStudents } from '../../services/school/directory';
import { derive } from '../../utils/loadable';
import { ChildPicker, ForChosenChild } from '../students/ChildPicker';
import { useDayVerdict } from './lessonParts';

// The cards are memoized, because showing the preloaded page re-renders it.
const RateCard = memo(function RateCard({ rate, tally, total }: { rate: number; tally: MarkTally; total: number }) {
  const { t, show } = useWords('attendance');
  return (
    <Card>
      <Stack gap="none">
        <Text kind="figure" center>
          {show.percent(rate)}
        </Text>
        <Text kind="small" ink="muted" center>
          {t('child.attended', { present: tally.present, count: total })}
        </Text>
      </Stack>
      <Figures
        items={MARKS.map((mark) => ({ label: t(`common:marks.${mark}`), value: tally[mark], tone: MARK_TONES[mark] }))}
      />
    </Card>
  );
});

const DayCard = memo(function DayCard({ id: day, lessons }: ReturnType<typeof summarizeAttendance>['days'][number]) {
  const { show } = useWords('attendance');
  const { status, attended, missed } = useDayVerdict()(lessons);
  return <ItemCard title={show.fullDay(day)} status={status} facts={[attended, ...missed].join('\n')} />;
});

function MonthOfChild({ studentId, month }: { studentId: string; month: Month }) {
  const { t } = useWords('attendance');
  const navigation = useNavigator();
  const thisMonth = monthOf(useToday());
  const student = useFamilyStudents().data?.find(({ id }) => id === studentId);
  const read = useAttendanceMonth(studentId, month);
  const summary = read.data;
  return (
    <ListPage
      title={t('child.title')}
      subtitle={dotted(student?.name, student?.class_name)}
      toolbar={
        <>
          <ChildPicker />
          <MonthStepper value={month} last={thisMonth} onChange={(chosen) => navigation.setParams({ month: chosen })} />
        </>
      }
      above={summary && summary.rate !== null && <RateCard {...summary} rate={summary.rate} />}
      initialRowCount={5}
      read={derive(read, ({ days }) => days)}
      empty={{ icon: CalendarCheck, title: t('child.none'), hint: t('child.noneHint') }}
      row={(day) => <DayCard {...day} />}
    />
  );
}

export function ChildMonthPage() {
  const { t } = useWords('attendance');
  const today = useToday();
  const asked = `${useParams<'ChildAttendance'>()?.month}-01`;
  const month = monthOf(isDay(asked) ? asked : today);
  return (
    <ForChosenChild title={t('child.title')}>{(id) => <MonthOfChild studentId={id} month={month} />}</ForChosenChild>
  );
}
