import {
  byName,
  classOn,
  clubGridLines,
  clubMemberId,
  clubResultDay,
  clubTermId,
  getClubOfficeInTerm,
  termSpan,
  type Club,
  type Term,
} from '@rehal/domain';
import { keyBy, sortBy, union } from 'es-toolkit';
import type { ServerContext } from '../core/context';
import { list, read, readMany } from '../core/database';
import { readRegister } from './log';
import { achievementsOfClubInTerm, meetingsOfClubInTerm } from './queries';
import { readRoster, readStudents, rosterFacts } from './roster';

/** One club's semester. It works for any past one too, whose members the roster may no longer hold. */
export async function readReportFacts({ db, school, today }: ServerContext, club: Club, term: Term) {
  const inTerm = { club_id: club.id, ...term };
  const [meetings, awards, register, roster, draft, classes] = await Promise.all([
    list(db.query(meetingsOfClubInTerm, inTerm)),
    list(db.query(achievementsOfClubInTerm, inTerm)),
    readRegister(db, club.id, term),
    readRoster(db, club.id),
    read(db.ref('club_result_drafts', clubTermId(club.id, term))),
    list(db.all('classes').where('academic_year', '==', term.academic_year)),
  ]);
  const grades = draft?.grades ?? {};
  const ids = union(
    roster.map(({ id }) => id),
    Object.keys({ ...register.rows, ...grades }),
  );
  const [students, memberships] = await Promise.all([
    readStudents(db, ids),
    readMany(ids.map((id) => db.ref('club_members', clubMemberId(club.id, id)))),
  ]);

  const semester = termSpan(school, term);
  const membershipsByStudentId = keyBy(memberships, (member) => member.student_id);
  const members = students.sort(byName).map((student) => {
    const classId = classOn(student, clubResultDay(semester, today));
    const class_name = classes.find(({ id }) => id === classId)?.name ?? student.class_name;
    const { spans = [], office_history = {} } = membershipsByStudentId[student.id] ?? {};
    return { ...rosterFacts(student), class_name, spans, office: getClubOfficeInTerm({ office_history }, term) };
  });
  return {
    meetings: sortBy(meetings, ['date']).filter(({ date }) => date <= today),
    awards: sortBy(awards, ['date']),
    lines: clubGridLines(members, register, semester),
    register,
    grades,
  };
}

export type ReportFacts = Awaited<ReturnType<typeof readReportFacts>>;
