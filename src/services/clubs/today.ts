import { holidayOn, monthOf, weekdayOf, type Club } from '@rehal/domain';
import { useToday } from '../../context/school';
import { useSession } from '../../context/session';
import { derive, ready, together, type Loadable } from '../../utils/loadable';
import { useMonthHolidays } from '../calendar/events';
import { useList } from '../reads';
import { advisedClubsOnWeekday, clubsByIdOnWeekday, currentMemberships } from './queries';

export type ClubTimeToday = Pick<Club, 'id' | 'name' | 'start' | 'end' | 'place'>;

/** A student's clubs that meet today or, with null, those that the user advises. Holidays and cancellations are out. */
export function useClubTimesToday(studentId: string | null): Loadable<ClubTimeToday[]> {
  const { account } = useSession();
  const today = useToday();
  const weekday = weekdayOf(today);
  const events = useMonthHolidays(monthOf(today));
  const memberships = useList(currentMemberships, studentId ? { student_id: studentId, current: true } : null);
  const id = memberships.data?.map(({ club_id }) => club_id);
  const joined = useList(clubsByIdOnWeekday, id ? { id, weekday } : null);
  const advised = useList(advisedClubsOnWeekday, studentId ? null : { advisor_ids: account.id, weekday });

  return derive(
    together({ events, memberships: studentId ? memberships : ready([]), clubs: studentId ? joined : advised }),
    (found) =>
      found.clubs
        .filter(
          (club) => !club.archived && !club.cancelled_days.includes(today) && !holidayOn(found.events, today, null),
        )
        .sort((a, b) => (a.start < b.start ? -1 : 1)),
  );
}
