import {
  byName,
  clubMemberId,
  firstOpenClubDay,
  isStillInClub,
  MOST_CLUB_MEMBERS,
  Problem,
  termKey,
  termOn,
  wasInClubDuring,
  type Club,
  type ClubMember,
  type ClubRosterLine,
  type Student,
} from '@rehal/domain';
import { isEqual, keyBy, pick } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { refreshAccess } from '../accounts/access';
import type { ServerContext } from '../core/context';
import { read, readMany, type Database } from '../core/database';

export const readRoster = async (db: Database, clubId: string, tx?: Transaction): Promise<ClubRosterLine[]> =>
  (await read(db.ref('club_rosters', clubId), tx))?.members ?? [];

export const readStudents = (db: Database, ids: readonly string[], tx?: Transaction): Promise<Student[]> =>
  readMany(
    ids.map((id) => db.ref('students', id)),
    tx,
  );

/** What a roster copies from a student. */
export const rosterFacts = (student: Student) => pick(student, ['id', 'name', 'class_id', 'class_name']);

/** A family reads the meetings of the clubs that their child has belonged to. */
export const refreshFamilyAccess = (db: Database, students: Student[]): Promise<void> =>
  refreshAccess(
    db,
    students.flatMap((student) => [student.user_id, ...student.parent_ids]),
  );

function checkRoom({ capacity, member_count }: Club, count: number) {
  const places = capacity ?? MOST_CLUB_MEMBERS;
  if (count <= Math.max(places, member_count)) return;
  if (member_count >= places) throw new Problem('club-full', { places });
  throw new Problem('club-short-of-places', { left: places - member_count, wanted: count - member_count });
}

/** The only writer of memberships, so that they, the roster and the count agree. A line with no spans is erased. */
export function writeRoster(
  { db, school, today }: ServerContext,
  tx: Transaction,
  club: Club,
  roster: ClubRosterLine[],
  changed: ClubRosterLine[],
): void {
  const before = keyBy(roster, ({ id }) => id);
  const members = Object.values({ ...before, ...keyBy(changed, ({ id }) => id) })
    .filter((line) => wasInClubDuring(line, { from: firstOpenClubDay(school), to: null }))
    .sort(byName);
  const member_count = members.filter(isStillInClub).length;
  checkRoom(club, member_count);

  for (const { id: student_id, spans, office } of changed) {
    if (isEqual([spans, office], [before[student_id]?.spans, before[student_id]?.office])) continue;
    const ref = db.ref('club_members', clubMemberId(club.id, student_id));
    const lastSpan = spans.at(-1);
    if (!lastSpan) {
      tx.delete(ref);
      continue;
    }
    const member: Partial<ClubMember> = {
      id: ref.id,
      club_id: club.id,
      student_id,
      spans,
      office,
      current: lastSpan.to === null,
    };
    if (office !== before[student_id]?.office)
      member.office_history = { [termKey(termOn(school, lastSpan.to ?? today))]: office };
    // `merge` preserves the other semesters' keys in `office_history`.
    tx.set(ref, member, { merge: true });
  }
  if (!isEqual(members, roster)) tx.set(db.ref('club_rosters', club.id), { id: club.id, members });
  if (member_count !== club.member_count) tx.update(db.ref('clubs', club.id), { member_count });
}
