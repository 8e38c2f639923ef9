import { spansAfterLeaving, weekdayOf, type Account } from '@rehal/domain';
import { keyBy, uniq } from 'es-toolkit';
import type { ServerContext } from '../core/context';
import { list, listAmong, need } from '../core/database';
import type { DailyJob } from '../core/topic';
import { readRoster, readStudents, refreshFamilyAccess, rosterFacts, writeRoster } from './roster';

function refreshRoster(context: ServerContext, clubId: string, only?: readonly string[]) {
  const { db, today } = context;
  return db.transaction(async (tx) => {
    const [club, roster] = await Promise.all([need(db.ref('clubs', clubId), tx), readRoster(db, clubId, tx)]);
    const lines = roster.filter(({ id }) => only?.includes(id) ?? true);
    const students = keyBy(
      await readStudents(
        db,
        lines.map(({ id }) => id),
        tx,
      ),
      ({ id }) => id,
    );
    const fresh = lines.map((line) => {
      const student = students[line.id];
      const lastDay = student?.class_history.at(-1)?.to ?? today;
      const spans = student?.active ? line.spans : spansAfterLeaving(line.spans, lastDay);
      return { ...line, ...(student && rosterFacts(student)), spans };
    });
    writeRoster(context, tx, club, roster, fresh);
  });
}

/**
 * Call after students are renamed, change class or leave, or with no ids after a change to the whole school.
 * A member keeps their clubs in a new class; a leaver's memberships end on their last day.
 */
export async function refreshClubRosters(context: ServerContext, studentIds?: readonly string[]): Promise<void> {
  const { db } = context;
  const clubIds = studentIds
    ? (await listAmong(studentIds, (ids) => db.all('club_members').where('student_id', 'in', ids))).map(
        (member) => member.club_id,
      )
    : (await list(db.all('clubs').where('archived', '==', false))).map(({ id }) => id);
  await Promise.all(uniq(clubIds).map((id) => refreshRoster(context, id, studentIds)));
}

/** Repairs the roster and the families' read access of each club that meets today, in case a command was interrupted. */
export const refreshTodaysRosters: DailyJob = async (context) => {
  const { db, today } = context;
  const clubs = await list(db.all('clubs').where('archived', '==', false).where('weekday', '==', weekdayOf(today)));
  // Sequential, because clubs share member accounts and their transactions would contend.
  for (const club of clubs) {
    await refreshRoster(context, club.id);
    const memberIds = (await readRoster(db, club.id)).map(({ id }) => id);
    await refreshFamilyAccess(db, await readStudents(db, memberIds));
  }
};

export const renameClubAdvisor = ({ db }: ServerContext, { id, name }: Pick<Account, 'id' | 'name'>): Promise<void> =>
  db.transaction(async (tx) => {
    for (const club of await list(db.all('clubs').where('advisor_ids', 'array-contains', id), tx)) {
      tx.update(db.ref('clubs', club.id), {
        advisor_names: club.advisor_names.with(club.advisor_ids.indexOf(id), name),
      });
    }
  });
