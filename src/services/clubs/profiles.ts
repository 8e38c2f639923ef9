import { byName, holidayOn, isEmployeeRole, monthOf, nextClubDay, plusDays, type Club } from '@rehal/domain';
import { useTimeOfDay, useToday } from '../../context/school';
import { useSession } from '../../context/session';
import { derive } from '../../utils/loadable';
import { useMonthHolidays } from '../calendar/events';
import { useCommand } from '../commands';
import { useList, useRecord } from '../reads';
import { everyClub } from './queries';

export const useClubs = () => derive(useList(everyClub, {}), (all) => [...all].sort(byName));
export const useClub = (id: string | undefined) => useRecord('clubs', id);
export const useSaveClub = () => useCommand('saveClub', ['clubs']);
export const useRemoveClub = () => useCommand('removeClub', ['clubs', 'club_rosters', 'club_members', 'club_requests']);

/** What the chosen role is offered. The server decides what is allowed. */
export function useClubRights(club: Club | undefined) {
  const { account, role } = useSession();
  return {
    isEmployee: isEmployeeRole(role),
    mayRun: role === 'staff' || (role === 'teacher' && Boolean(club?.advisor_ids.includes(account.id))),
  };
}

export function useNextClubDay(club: Club) {
  const today = useToday();
  const thisMonth = useMonthHolidays(monthOf(today)).data ?? [];
  const soon = useMonthHolidays(monthOf(plusDays(today, 27))).data ?? [];
  return nextClubDay(club, today, useTimeOfDay(), (day) => Boolean(holidayOn([...thisMonth, ...soon], day, null)));
}
