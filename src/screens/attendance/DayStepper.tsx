import { isDay, plusDays, type Day } from '@rehal/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { Button, DayField, PeriodStepper, RoundButton, Sheet } from '../../components';
import { useToday } from '../../context/school';
import { useWords } from '../../hooks/useWords';

interface Props {
  day: Day;
  setDay: (day: Day) => void;
}

/** Today or an earlier day. A screen left on today moves on at midnight. */
export function usePastDay(): Props {
  const today = useToday();
  const [chosen, setChosen] = useState<Day | null>(null);
  return { day: chosen ?? today, setDay: (day) => setChosen(day < today ? day : null) };
}

export function DayStepper({ day, setDay }: Props) {
  const { t, show } = useWords('attendance');
  return (
    <PeriodStepper
      text={show.fullDay(day)}
      onStep={(by) => setDay(plusDays(day, by))}
      atEnd={day >= useToday()}
      labels={[t('day.previous'), t('day.next')]}
    />
  );
}

/** For a day too far back to step to. */
export function DayJump({ day, setDay }: Props) {
  const { t } = useWords('attendance');
  const today = useToday();
  const [picked, setPicked] = useState<string | null>(null);
  function jump(to: Day) {
    setDay(to);
    setPicked(null);
  }
  return (
    <>
      <RoundButton icon={CalendarDays} label={t('day.choose')} onPress={() => setPicked(day)} />
      {picked !== null && (
        <Sheet
          title={t('day.choose')}
          onClose={() => setPicked(null)}
          footer={<Button label={t('today.view')} disabled={!isDay(picked)} onPress={() => jump(picked)} />}
        >
          <DayField label={t('common:date')} value={picked} onChange={setPicked} max={today} />
          <Button kind="soft" label={t('common:today')} onPress={() => jump(today)} />
        </Sheet>
      )}
    </>
  );
}
