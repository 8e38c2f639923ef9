import { clubMemberTermId, marksAtMeeting, registerWith, termKey, type Term } from '@rehal/domain';
import { uniq } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { readRegister, writeRegister } from '../clubs/log';
import { readRoster } from '../clubs/roster';
import { list, listAmong, readMany, type Database } from '../core/database';

type TermCollection = 'assessments' | 'assignments' | 'club_meetings' | 'club_achievements';

const getIds = (records: { id: string }[]) => records.map(({ id }) => id);

/** Scans outside `tx`, so that only the memberships whose office changed in `term` are locked. */
async function listOfficeChanges(db: Database, tx: Transaction, term: Term) {
  const members = await list(db.all('club_members'));
  const changedMembers = members.filter(({ office_history }) => termKey(term) in office_history);
  return readMany(
    changedMembers.map(({ id }) => db.ref('club_members', id)),
    tx,
  );
}

/**
 * Moves the records that are looked up by semester from `source` to `target`. Attendance, memorization logs, discipline
 * entries and bills are looked up by date, so they follow `school.terms` without a write.
 */
export async function moveTermRecords(db: Database, tx: Transaction, source: Term, target: Term): Promise<void> {
  const listInSource = <Name extends TermCollection>(name: Name) =>
    list(db.all(name).where('academic_year', '==', source.academic_year).where('semester', '==', source.semester), tx);
  const [assessments, assignments, club_meetings, club_achievements, officeHolders] = await Promise.all([
    listInSource('assessments'),
    listInSource('assignments'),
    listInSource('club_meetings'),
    listInSource('club_achievements'),
    listOfficeChanges(db, tx, source),
  ]);
  const [grades, submissions, registers] = await Promise.all([
    listAmong(getIds(assessments), (ids) => db.all('grades').where('assessment_id', 'in', ids), tx),
    listAmong(getIds(assignments), (ids) => db.all('submissions').where('assignment_id', 'in', ids), tx),
    Promise.all(
      uniq(club_meetings.map(({ club_id }) => club_id)).map(async (club_id) => ({
        club_id,
        roster: await readRoster(db, club_id, tx),
        sourceRegister: await readRegister(db, club_id, source, tx),
        before: await readRegister(db, club_id, target, tx),
      })),
    ),
  ]);

  const records = { assessments, grades, assignments, submissions, club_meetings, club_achievements };
  for (const name of Object.keys(records) as (keyof typeof records)[])
    for (const { id } of records[name]) tx.update(db.ref(name, id), { ...target });

  for (const { club_id, roster, sourceRegister, before } of registers) {
    let after = before;
    for (const meeting of sourceRegister.meetings)
      after = registerWith(after, meeting, marksAtMeeting(sourceRegister, meeting.id));
    writeRegister(db, tx, { club_id, term: target, roster, before, after });
    tx.delete(db.ref('club_registers', sourceRegister.id));
    for (const studentId of Object.keys(sourceRegister.rows))
      tx.delete(db.ref('club_attendance', clubMemberTermId(club_id, source, studentId)));
  }

  for (const { id, office_history } of officeHolders) {
    const { [termKey(source)]: office = '', ...otherTerms } = office_history;
    tx.update(db.ref('club_members', id), { office_history: { ...otherTerms, [termKey(target)]: office } });
  }
}
