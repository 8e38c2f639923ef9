import { daysApart, type Day, type Span } from '../core/days';
import { byName } from '../core/search';
import type { Student } from '../school/records';
import { isInClubOn, isStillInClub, wasInClubDuring } from './membership';
import type { Club, ClubGrade, ClubMember, ClubRegister, ClubResult, ClubResultDraft, ClubRosterLine } from './records';
import { clubTurnout, marksOfMember, type ClubTurnout } from './register';
import { suggestedClubSentence } from './wording';

const SHORTEST_GRADED_STAY = 30;

/** Someone who left within a month may be graded, but is not missed when they are not. */
export function isClubResultDue(member: Pick<ClubMember, 'spans'>, semester: Span): boolean {
  if (semester.to === null ? isStillInClub(member) : isInClubOn(member, semester.to)) return true;
  return member.spans.some(
    ({ from, to }) =>
      to !== null &&
      (semester.to === null || to <= semester.to) &&
      daysApart(from > semester.from ? from : semester.from, to) >= SHORTEST_GRADED_STAY,
  );
}

/** The day whose classes a semester's results are listed under. */
export const clubResultDay = ({ from, to }: Span, today: Day): Day => to ?? (today < from ? from : today);

export type ClubGridLine = ClubRosterLine & ClubTurnout;

/** Everyone who was in the club that semester, with their attendance. */
export const clubGridLines = (
  members: readonly ClubRosterLine[],
  register: ClubRegister,
  semester: Span,
): ClubGridLine[] =>
  members
    .filter((member) => wasInClubDuring(member, semester))
    .map((member) => ({ ...member, ...clubTurnout(marksOfMember(register, member.id), member) }));

export const clubGradeSentence = (clubName: string, grade: ClubGrade, { rate }: ClubTurnout): string =>
  grade.sentence ?? suggestedClubSentence(clubName, grade.predicate, rate);

/** The value of `published_attendance` if `grades` were published now. */
export const summarizeGradedAttendance = (
  lines: readonly ClubGridLine[],
  grades: ClubResultDraft['grades'],
): ClubResultDraft['published_attendance'] =>
  Object.fromEntries(lines.filter(({ id }) => grades[id]).map(({ id, present, total }) => [id, `${present}/${total}`]));

/** A published result is a snapshot: a later change to a grade or to a graded member's attendance outdates it. */
export function getClubPublicationState(
  draft: ClubResultDraft | null,
  lines: readonly ClubGridLine[],
): 'unpublished' | 'outdated' | 'published' {
  if (!draft || Object.keys(draft.published_attendance).length === 0) return 'unpublished';
  const attendance = summarizeGradedAttendance(lines, draft.grades);
  const hasSameAttendance = Object.keys(draft.grades).every((id) => attendance[id] === draft.published_attendance[id]);
  return hasSameAttendance && draft.published_revision === draft.revision ? 'published' : 'outdated';
}

export interface ClubStanding extends Pick<Student, 'id' | 'name' | 'nis' | 'nisn'> {
  /** Empty for a student with no club. A result is null until it is published. */
  clubs: { id: string; name: string; result: ClubResult | null }[];
}

interface StandingSources {
  students: readonly Student[];
  clubs: readonly Pick<Club, 'id' | 'name'>[];
  memberships: readonly ClubMember[];
  /** Of that semester. */
  results: readonly ClubResult[];
}

/** A class's results for one semester, for the screen and the spreadsheet alike. */
export function clubStandings(
  { students, clubs, memberships, results }: StandingSources,
  semester: Span,
): ClubStanding[] {
  const inOrder = [...clubs].sort(byName);
  return students.map(({ id, name, nis, nisn }) => {
    const due = memberships.filter((member) => member.student_id === id && isClubResultDue(member, semester));
    const published = results.filter((result) => result.student_id === id);
    const own = inOrder.flatMap((club) => {
      const result = published.find(({ club_id }) => club_id === club.id) ?? null;
      return result || due.some(({ club_id }) => club_id === club.id) ? [{ id: club.id, name: club.name, result }] : [];
    });
    return { id, name, nis, nisn, clubs: own };
  });
}
