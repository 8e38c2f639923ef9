import { isStillInClub, Problem, spansAfterLeaving } from '@rehal/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { isEqual } from 'es-toolkit';
import { allowIf } from '../core/caller';
import { list, read, type Database } from '../core/database';
import type { Handler } from '../core/topic';
import { needUploads } from '../media/uploads';
import { isNewEdit } from '../core/edits';
import { answerRequests, readPendingRequests } from './answers';
import { mayRunClub } from './rights';
import { readRoster, readStudents, writeRoster } from './roster';

const CLUB_HISTORY = ['club_members', 'club_requests', 'club_meetings', 'club_achievements', 'club_results'] as const;

async function advisorName(db: Database, id: string, tx: Transaction): Promise<string> {
  const account = await read(db.ref('users', id), tx);
  if (account?.active && account.roles.includes('teacher')) return account.name;
  throw new Problem('club-advisor-gone', { name: account?.name ?? id }, 'advisor_ids');
}

export const saveClub: Handler<'saveClub'> = ({ revision, ...input }, context) =>
  context.db.transaction(async (tx) => {
    const { db, isStaff, today } = context;
    const { id, advisor_ids, capacity } = input;
    const stored = await read(db.ref('clubs', id), tx);
    allowIf(mayRunClub(context, stored));
    await needUploads(db, { collection: 'clubs', record: id }, [input.picture_url], tx);

    const edited = {
      ...(stored ?? { member_count: 0, created_on: today, last_met_on: null, cancelled_days: [] }),
      ...input,
      advisor_id: advisor_ids[0] ?? '',
      advisor_names: await Promise.all(advisor_ids.map((advisor) => advisorName(db, advisor, tx))),
      archived: false,
    };
    if (!isNewEdit(stored, revision, edited)) return;
    // An advisor keeps the details up to date. Who advises, and whether the club runs, is for staff.
    allowIf(isStaff || (isEqual(stored?.advisor_ids, advisor_ids) && !stored?.archived));
    if (capacity !== null && capacity < edited.member_count)
      throw new Problem('club-capacity-low', { members: edited.member_count }, 'capacity');
    tx.set(db.ref('clubs', id), { ...edited, revision: revision + 1 });
  });

export const removeClub: Handler<'removeClub'> = ({ id }, context) =>
  context.db.transaction(async (tx) => {
    const { db, today } = context;
    const ref = db.ref('clubs', id);
    const club = await read(ref, tx);
    if (!club || club.archived) return { archived: club !== null };

    const history = await Promise.all(
      CLUB_HISTORY.map((name) => list(db.all(name).where('club_id', '==', id).limit(1), tx)),
    );
    if (history.flat().length === 0) {
      tx.delete(ref).delete(db.ref('club_rosters', id));
      return { archived: false };
    }

    const [roster, requests] = await Promise.all([readRoster(db, id, tx), readPendingRequests(db, id, tx)]);
    const students = await readStudents(
      db,
      requests.map((request) => request.student_id),
      tx,
    );
    const ended = roster
      .filter(isStillInClub)
      .map((line) => ({ ...line, spans: spansAfterLeaving(line.spans, today) }));
    writeRoster(context, tx, club, roster, ended);
    answerRequests(context, tx, { club, requests, students }, { status: 'declined', reason: '' });
    tx.update(ref, { archived: true, revision: club.revision + 1 });
    return { archived: true };
  });
