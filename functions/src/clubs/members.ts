import {
  clubMemberId,
  isStillInClub,
  Problem,
  spansAfterJoining,
  spansAfterLeaving,
  type Club,
  type Day,
  type Student,
} from '@rehal/domain';
import { keyBy, uniqBy } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { listAmong, need, readMany } from '../core/database';
import type { Handler } from '../core/topic';
import { answerRequests, readPendingRequests } from './answers';
import { readMeetingsOn } from './log';
import { checkNotArchived, needOwnClub } from './rights';
import { readRoster, readStudents, refreshFamilyAccess, rosterFacts, writeRoster } from './roster';

/** Makes members of those who are not, all of them or none, and accepts any request that they had made. */
export async function admitStudents(
  context: ServerContext,
  tx: Transaction,
  club: Club,
  students: Student[],
  from: Day,
) {
  const { db } = context;
  checkNotArchived(club);
  const leaver = students.find(({ active }) => !active);
  if (leaver) throw new Problem('club-student-left', { name: leaver.name });

  const [roster, requests, memberships] = await Promise.all([
    readRoster(db, club.id, tx),
    readPendingRequests(db, club.id, tx),
    // Someone who left long ago is no longer on the roster, but has a history to keep.
    readMany(
      students.map(({ id }) => db.ref('club_members', clubMemberId(club.id, id))),
      tx,
    ),
  ]);
  const earlier = keyBy(memberships, (member) => member.student_id);
  const joining = students
    .filter(({ id }) => !earlier[id]?.current)
    .map((student) => ({
      ...rosterFacts(student),
      spans: spansAfterJoining(earlier[student.id]?.spans ?? [], from),
      office: '',
    }));
  writeRoster(context, tx, club, roster, joining);
  answerRequests(context, tx, { club, requests, students }, { status: 'accepted', reason: '' });
}

export const addClubMembers: Handler<'addClubMembers'> = async ({ club_id, student_ids, class_ids, from }, context) => {
  const { db, today } = context;
  await needOwnClub(context, club_id);
  if (from > today) throw new Problem('future-date', {}, 'from');
  const [named, inClasses] = await Promise.all([
    readStudents(db, student_ids),
    listAmong(class_ids, (ids) => db.all('students').where('class_id', 'in', ids).where('active', '==', true)),
  ]);
  if (named.length < student_ids.length) throw new Problem('not-found');
  const students = uniqBy([...named, ...inClasses], ({ id }) => id);
  if (students.length === 0) throw new Problem('club-nobody-chosen');

  await db.transaction(async (tx) =>
    admitStudents(context, tx, await needOwnClub(context, club_id, tx), students, from),
  );
  await refreshFamilyAccess(db, students);
};

export const editClubMember: Handler<'editClubMember'> = ({ club_id, student_id, office, from, to }, context) =>
  context.db.transaction(async (tx) => {
    const { db, today } = context;
    const club = await needOwnClub(context, club_id, tx);
    const [roster, student] = await Promise.all([
      readRoster(db, club_id, tx),
      need(db.ref('students', student_id), tx),
    ]);
    const line = roster.find(({ id }) => id === student_id);
    if (!line) throw new Problem('club-not-member', { name: student.name });
    if ((to ?? from) > today) throw new Problem('future-date', {}, from > today ? 'from' : 'to');
    if ((to === null) !== isStillInClub(line)) throw new Problem('stale');

    const earlier = line.spans.slice(0, -1);
    if (from <= (earlier.at(-1)?.to ?? '')) throw new Problem('club-stays-overlap', {}, 'from');
    writeRoster(context, tx, club, roster, [{ ...line, office, spans: [...earlier, { from, to }] }]);
  });

export const endClubMemberships: Handler<'endClubMemberships'> = async ({ club_id, student_ids, to }, context) => {
  const { db, today } = context;
  const erasedIds = await db.transaction(async (tx) => {
    const club = await needOwnClub(context, club_id, tx);
    if (to > today) throw new Problem('future-date', {}, 'to');
    const [roster, meetings] = await Promise.all([readRoster(db, club_id, tx), readMeetingsOn(db, club_id, to, tx)]);
    const leaving = roster.filter((line) => student_ids.includes(line.id) && isStillInClub(line));
    const newcomer = leaving.find(({ spans }) => spans.some(({ from }) => from > to));
    if (newcomer) throw new Problem('club-joined-later', { name: newcomer.name }, 'to');

    // Ending on the day of joining, with no meeting that day, takes back a mistake and leaves no trace.
    const hasMet = meetings.some(({ cancelled }) => !cancelled);
    const ended = leaving.map((line) => ({
      ...line,
      spans: spansAfterLeaving(line.spans, to).filter(({ from }) => hasMet || from < to),
    }));
    writeRoster(context, tx, club, roster, ended);
    const lines = keyBy([...roster, ...ended], ({ id }) => id);
    return student_ids.filter((id) => !lines[id]?.spans.length);
  });
  await refreshFamilyAccess(db, await readStudents(db, erasedIds));
};
