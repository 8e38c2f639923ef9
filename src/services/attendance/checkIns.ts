import { checkInsByTeacher, type Day } from '@rehal/domain';
import { useSession } from '../../context/session';
import { derive, together } from '../../utils/loadable';
import { activeWithRole } from '../accounts/queries';
import { useCommand, useReport } from '../commands';
import { useCount, useList } from '../reads';
import { checkInsOfDay, ownCheckIn } from './queries';

export const useOwnCheckIn = (date: Day) =>
  derive(useList(ownCheckIn, { teacher_id: useSession().account.id, date }), ([record]) => record ?? null);

export const useCheckInCount = (date: Day) => useCount(checkInsOfDay, { date });

/** Every teacher, with or without a check-in. With no date, it waits. */
export function useTeachersOn(date: Day | null) {
  const reads = together({
    teachers: useList(activeWithRole, date ? { roles: 'teacher', active: true } : null),
    records: useList(checkInsOfDay, date ? { date } : null),
  });
  return derive(reads, ({ teachers, records }) => checkInsByTeacher(teachers, records));
}

export const useClockTeacher = () =>
  useCommand('clockTeacher', ['teacher_attendance'], (cache, record) =>
    cache.changeList(ownCheckIn, { teacher_id: record.teacher_id, date: record.date }, () => [record]),
  );

export const useCorrectCheckIn = () => useCommand('correctCheckIn', ['teacher_attendance']);
export const useCheckInReport = () => useReport('exportCheckIns');
