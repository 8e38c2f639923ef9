import { blankClubRegister, clubTermId, type Term } from '@rehal/domain';
import { useEffect } from 'react';
import { useSchool } from '../../context/school';
import { derive } from '../../utils/loadable';
import { useCommand } from '../commands';
import { useCache, useOptionalRecord, usePagedList, useRecord } from '../reads';
import { meetingsOfClub } from './queries';

const LOG = ['club_meetings', 'club_registers', 'club_attendance', 'clubs'] as const;
const UNUSED_REGISTER = blankClubRegister('');

export const useClubMeetings = (clubId: string | null) =>
  usePagedList(meetingsOfClub, clubId ? { club_id: clubId } : null);
export const useClubMeeting = (id: string | undefined) => useRecord('club_meetings', id);

export const useClubRegister = (clubId: string, term: Term | undefined) =>
  derive(
    useOptionalRecord('club_registers', term && clubTermId(clubId, term)),
    (register) => register ?? UNUSED_REGISTER,
  );

/** Reads ahead what logging a meeting needs, so that the roster opens at once. */
export function useRosterAhead(clubId: string | null) {
  const cache = useCache();
  const school = useSchool();
  useEffect(() => {
    if (!clubId) return;
    cache.prefetchRecord('club_rosters', clubId);
    cache.prefetchRecord('club_registers', clubTermId(clubId, school));
  }, [cache, clubId, school]);
}

export const useSaveClubMeeting = () => useCommand('saveClubMeeting', [...LOG]);
export const useCancelClubMeeting = () => useCommand('cancelClubMeeting', [...LOG]);
export const useRestoreClubMeeting = () => useCommand('restoreClubMeeting', [...LOG]);
