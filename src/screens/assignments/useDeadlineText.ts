import { daysApart, schoolDate, weekdayOf, type ClassAssignment } from '@rehal/domain';
import { useSchool, useToday } from '../../context/school';
import { useWords } from '../../hooks/useWords';

/** For lists: `Tenggat besok, 21.00` or `Tenggat Senin 11 Jan, 21.00`. */
export function useDeadlineText() {
  const { t, show } = useWords('assignments');
  const { zone } = useSchool();
  const today = useToday();
  return ({ due_at }: ClassAssignment): string => {
    const day = schoolDate(new Date(due_at), zone);
    const ahead = daysApart(today, day);
    const dated = Math.abs(ahead) > 30 ? show.day(day) : `${show.weekday(weekdayOf(day))} ${show.shortDay(day)}`;
    return t('due', { when: `${[t('today'), t('tomorrow')][ahead] ?? dated}, ${show.clock(due_at)}` });
  };
}
