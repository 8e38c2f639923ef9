import { clubGridLines, clubResultDay, clubStandings, clubTermId, termSpan, type Term } from '@rehal/domain';
import { useMemo } from 'react';
import { useSchool, useToday } from '../../context/school';
import { derive, together } from '../../utils/loadable';
import { useRegisterClasses } from '../attendance/registers';
import { useCommand, useReport } from '../commands';
import { useList, useOptionalRecord } from '../reads';
import { useRoster } from '../school/directory';
import { useClubRegister } from './log';
import { useClubRoster } from './members';
import { useClub, useClubs } from './profiles';
import { clubResultsInTerm, membershipsOfStudents } from './queries';

export function useClubGrid(clubId: string, term: Term) {
  const school = useSchool();
  const roster = useClubRoster(clubId);
  const register = useClubRegister(clubId, term);
  const reads = together({
    club: useClub(clubId),
    roster,
    register,
    draft: useOptionalRecord('club_result_drafts', clubTermId(clubId, term)),
  });
  const lines = useMemo(
    () => (roster.data && register.data ? clubGridLines(roster.data, register.data, termSpan(school, term)) : []),
    [roster.data, register.data, school, term],
  );
  return derive(reads, ({ club, draft }) => ({ club, draft, lines }));
}

export const useSaveClubResults = () =>
  useCommand('saveClubResults', ['club_results', 'club_result_drafts'], (cache, draft) =>
    cache.putRecord('club_result_drafts', draft.id, draft),
  );

/** That year's classes: all of them for staff, and for a teacher those of which they are homeroom teacher. */
export function useOverseenClasses({ academic_year }: Term) {
  const isCurrentYear = useSchool().academic_year === academic_year;
  return derive(useRegisterClasses(academic_year), (classes) =>
    classes.filter(({ archived }) => !(isCurrentYear && archived)),
  );
}

export function useClassStandings(classId: string | undefined, term: Term) {
  const semester = termSpan(useSchool(), term);
  const students = useRoster(classId, clubResultDay(semester, useToday()));
  const student_id = students.data?.map(({ id }) => id);
  const memberships = useList(membershipsOfStudents, student_id ? { student_id } : null);
  const results = useList(clubResultsInTerm, student_id ? { student_id, ...term } : null);
  return derive(together({ students, clubs: useClubs(), memberships, results }), (all) => clubStandings(all, semester));
}

export const usePrintClubReport = () => useReport('printClubReport');
export const useExportClubResults = () => useReport('exportClubResults');
