import {
  clubGradeSentence,
  clubGridLines,
  clubMemberTermId,
  clubResultDay,
  clubTermId,
  Problem,
  stampOf,
  summarizeGradedAttendance,
  termSpan,
  type Club,
  type ClubGrade,
  type ClubGridLine,
  type ClubResult,
  type ClubResultDraft,
  type Term,
} from '@rehal/domain';
import { isEqual, keyBy, union } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { list, read } from '../core/database';
import type { Handler } from '../core/topic';
import { familyOf, inboxItemRef, notify } from '../notifications/notify';
import { isNewEdit } from '../core/edits';
import { readRegister } from './log';
import { resultNotice } from './notices';
import { resultsOfClubInTerm } from './queries';
import { checkTermIsOpen, needOwnClub } from './rights';
import { readRoster, readStudents } from './roster';

interface Grid {
  club: Club;
  term: Term;
  lines: ClubGridLine[];
  grades: Record<string, ClubGrade>;
}

/** Makes the families' copies match the grid. Only those whose grade is new or changed are told. */
async function publishGrid(context: ServerContext, tx: Transaction, { club, term, lines, grades }: Grid) {
  const { db, school, today } = context;
  const published = keyBy(
    await list(db.query(resultsOfClubInTerm, { club_id: club.id, ...term }), tx),
    (result) => result.student_id,
  );
  const students = await readStudents(db, union(Object.keys(grades), Object.keys(published)), tx);
  const lineOf = keyBy(lines, ({ id }) => id);
  const day = clubResultDay(termSpan(school, term), today);

  for (const student of students) {
    const ref = db.ref('club_results', clubMemberTermId(club.id, term, student.id));
    const [line, grade, before] = [lineOf[student.id], grades[student.id], published[student.id]];
    if (line && grade) {
      const result: ClubResult = {
        id: ref.id,
        ...stampOf(student, school, day),
        ...term,
        club_id: club.id,
        club_name: club.name,
        predicate: grade.predicate,
        sentence: clubGradeSentence(club.name, grade, line),
        present: line.present,
        total: line.total,
      };
      if (!isEqual(before, result)) tx.set(ref, result);
      if (before?.predicate !== result.predicate) notify(context, tx, familyOf(student), resultNotice(result, student));
    } else if (before) {
      tx.delete(ref);
      for (const { user_id } of familyOf(student))
        tx.delete(inboxItemRef(context, user_id, resultNotice(before, student).key));
    }
  }
}

/** `isNewEdit` accepts any `revision` when `grades` is empty, which would publish another advisor's draft unseen. */
function checkDraftWasSeen(stored: ClubResultDraft | null, input: { revision: number; grades: object }): void {
  if (!stored || stored.published_revision === stored.revision) return;
  if (Object.keys(input.grades).length === 0 && input.revision !== stored.revision)
    throw new Problem('club-results-changed');
}

export const saveClubResults: Handler<'saveClubResults'> = ({ club_id, term, publish, ...input }, context) =>
  context.db.transaction(async (tx) => {
    const { db, school } = context;
    const club = await needOwnClub(context, club_id, tx);
    checkTermIsOpen(school, term);
    const ref = db.ref('club_result_drafts', clubTermId(club_id, term));
    const [stored, roster, register] = await Promise.all([
      read(ref, tx),
      readRoster(db, club_id, tx),
      readRegister(db, club_id, term, tx),
    ]);
    const lines = clubGridLines(roster, register, termSpan(school, term));
    const merged = { ...stored?.grades, ...input.grades };
    const grades = Object.fromEntries(lines.flatMap(({ id }) => (merged[id] ? [[id, merged[id]] as const] : [])));

    const draft: ClubResultDraft = {
      id: ref.id,
      grades,
      revision: (stored?.revision ?? 0) + Number(isNewEdit(stored, input.revision, { grades })),
      published_revision: stored?.published_revision ?? null,
      published_attendance: stored?.published_attendance ?? {},
    };
    if (publish) {
      checkDraftWasSeen(stored, input);
      // Publishing an emptied grid is how results are withdrawn.
      if (Object.keys(grades).length === 0 && !draft.published_revision) throw new Problem('club-nothing-graded');
      await publishGrid(context, tx, { club, term, lines, grades });
      draft.published_revision = draft.revision;
      draft.published_attendance = summarizeGradedAttendance(lines, grades);
    }
    tx.set(ref, draft);
    return draft;
  });
