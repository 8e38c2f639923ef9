import {
  awardLevelText,
  awardTitle,
  byName,
  clubMemberId,
  Problem,
  stampOf,
  termOn,
  type ClubAchievement,
  type DisciplineEntry,
  type Student,
} from '@rehal/domain';
import { isEqual, pick, union } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { allowIf } from '../core/caller';
import type { CallerContext } from '../core/context';
import { read, readMany } from '../core/database';
import type { Handler } from '../core/topic';
import { needUploads } from '../media/uploads';
import { familyOf, inboxItemRef, notify } from '../notifications/notify';
import { openPointsLedger } from '../records/ledger';
import { isNewEdit } from '../core/edits';
import { awardNotice } from './notices';
import { needOwnClub } from './rights';
import { readStudents } from './roster';

/** One entry for each award and winner, so that points are given once. */
const awardEntryId = (awardId: string, studentId: string) => `award_${awardId}_${studentId}`;

function awardEntry(
  { school, caller }: CallerContext,
  award: ClubAchievement | null,
  student: Student,
): DisciplineEntry | null {
  if (!award?.points || !award.student_ids.includes(student.id)) return null;
  return {
    id: awardEntryId(award.id, student.id),
    ...stampOf(student, school, award.date),
    date: award.date,
    category: 'achievement',
    points: award.points,
    description: `${awardTitle(award)}, tingkat ${awardLevelText(award.level)}`,
    by: caller.id,
    by_name: caller.name,
    achievement_id: award.id,
    revision: award.revision,
  };
}

interface AwardChange {
  id: string;
  before: ClubAchievement | null;
  after: ClubAchievement | null;
  /** The winners before and after. */
  students: Student[];
}

/** Stores or deletes an award, and updates each winner's points and inbox item to match. */
async function writeAward(context: CallerContext, tx: Transaction, { id, before, after, students }: AwardChange) {
  const { db } = context;
  const studentIds = students.map((student) => student.id);
  const [entries, replaceEntry] = await Promise.all([
    readMany(
      studentIds.map((studentId) => db.ref('discipline_entries', awardEntryId(id, studentId))),
      tx,
    ),
    openPointsLedger(db, tx, studentIds),
  ]);
  for (const student of students) {
    replaceEntry(entries.find((entry) => entry.student_id === student.id) ?? null, awardEntry(context, after, student));
    const oldNotice = before?.student_ids.includes(student.id) ? awardNotice(before, student) : null;
    const newNotice = after?.student_ids.includes(student.id) ? awardNotice(after, student) : null;
    if (newNotice && !isEqual(oldNotice, newNotice)) notify(context, tx, familyOf(student), newNotice);
    if (oldNotice && !newNotice)
      for (const { user_id } of familyOf(student)) tx.delete(inboxItemRef(context, user_id, oldNotice.key));
  }
  if (after) tx.set(db.ref('club_achievements', id), after);
  else tx.delete(db.ref('club_achievements', id));
}

async function openAward(context: CallerContext, tx: Transaction, { id, club_id }: { id: string; club_id: string }) {
  const club = await needOwnClub(context, club_id, tx);
  const before = await read(context.db.ref('club_achievements', id), tx);
  allowIf(!before || before.club_id === club_id);
  return { club, before };
}

export const saveClubAchievement: Handler<'saveClubAchievement'> = ({ revision, ...input }, context) =>
  context.db.transaction(async (tx) => {
    const { db, school, today } = context;
    const { id, student_ids } = input;
    const { club, before } = await openAward(context, tx, input);
    if (input.date > today) throw new Problem('future-date', {}, 'date');
    await needUploads(db, { collection: 'club_achievements', record: id }, [input.certificate_url], tx);
    const [students, members] = await Promise.all([
      readStudents(db, union(student_ids, before?.student_ids ?? []), tx),
      readMany(
        student_ids.map((studentId) => db.ref('club_members', clubMemberId(club.id, studentId))),
        tx,
      ),
    ]);

    function winner(studentId: string) {
      const recorded = before?.winners.find((each) => each.id === studentId);
      if (recorded) return recorded;
      const student = students.find((each) => each.id === studentId);
      if (!student) throw new Problem('not-found');
      if (!members.some((member) => member.student_id === studentId))
        throw new Problem('club-not-member', { name: student.name }, 'student_ids');
      return pick(student, ['id', 'name', 'class_name']);
    }
    const winners = student_ids.map(winner).sort(byName);
    const edited = { ...input, ...termOn(school, input.date), club_name: club.name, winners };
    if (!isNewEdit(before, revision, edited)) return;
    const after = { ...edited, revision: revision + 1 };
    await writeAward(context, tx, { id, before, after, students });
  });

export const removeClubAchievement: Handler<'removeClubAchievement'> = (input, context) =>
  context.db.transaction(async (tx) => {
    const { before } = await openAward(context, tx, input);
    if (!before) return;
    const students = await readStudents(context.db, before.student_ids, tx);
    await writeAward(context, tx, { id: input.id, before, after: null, students });
  });
