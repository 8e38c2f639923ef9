import type { CollectionName } from '@rehal/domain';
import { useCommand } from '../commands';
import { usePagedList, useRecord } from '../reads';
import { achievementsOfClub, achievementsOfStudent } from './queries';

const AWARDS: CollectionName[] = ['club_achievements', 'discipline_entries', 'discipline_totals'];

export const useClubAwards = (clubId: string | null) =>
  usePagedList(achievementsOfClub, clubId ? { club_id: clubId } : null);
export const useStudentAwards = (studentId: string) => usePagedList(achievementsOfStudent, { student_ids: studentId });
export const useClubAward = (id: string | undefined) => useRecord('club_achievements', id);
export const useSaveClubAward = () => useCommand('saveClubAchievement', AWARDS);
export const useRemoveClubAward = () => useCommand('removeClubAchievement', AWARDS);
