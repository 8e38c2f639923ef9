import { isInClubOn, Problem, type ClubMeeting, type Mark } from '@rehal/domain';
import { uniqBy } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { read } from '../core/database';
import type { Handler } from '../core/topic';
import { needUploads } from '../media/uploads';
import { familyOf, notify } from '../notifications/notify';
import { isNewEdit } from '../core/edits';
import { openMeeting, type OpenMeeting } from './log';
import { cancellationNotice } from './notices';
import { checkNotArchived, needOwnClub } from './rights';
import { readStudents } from './roster';

/** Two advisors may both log the same afternoon, and it must count once. */
function checkDayIsFree({ othersThatDay }: OpenMeeting) {
  if (othersThatDay.some(({ cancelled }) => !cancelled)) throw new Problem('club-day-taken', {}, 'date');
}

export const saveClubMeeting: Handler<'saveClubMeeting'> = (
  { marks: tapped, shown_ids, revision, ...input },
  context,
) =>
  context.db.transaction(async (tx) => {
    const log = await openMeeting(context, tx, input);
    const { club, stored, storedMarks, roster, term } = log;
    if (input.date > context.today) throw new Problem('future-date', {}, 'date');
    // A form kept after a lost reply must not turn last week's meeting into this week's.
    if (stored && revision === 0 && stored.date !== input.date) throw new Problem('club-meeting-stored');
    await needUploads(context.db, { collection: 'club_meetings', record: input.id }, input.photo_urls, tx);

    // A member whom the phone did not show stays unmarked, rather than present unseen.
    const marks: Record<string, Mark> = {};
    const shown = new Set(shown_ids);
    for (const line of roster) {
      const { id } = line;
      const wanted = tapped[id] ?? storedMarks[id] ?? (shown.has(id) ? 'present' : null);
      const mark = isInClubOn(line, input.date) ? wanted : storedMarks[id];
      if (mark) marks[id] = mark;
    }
    if (!isNewEdit(stored && { ...stored, marks: storedMarks }, revision, { ...input, marks })) return;

    if (!stored) checkNotArchived(club);
    checkDayIsFree(log);
    log.write({ cancelled: false, cancel_reason: '', ...stored, ...term, ...input, revision: revision + 1 }, marks);
  });

/** The last of the transaction's reads. A parent of two members is told once. */
async function tellMembers(
  context: ServerContext,
  tx: Transaction,
  { club, roster }: OpenMeeting,
  meeting: ClubMeeting,
) {
  const memberIds = roster.filter((line) => isInClubOn(line, meeting.date)).map(({ id }) => id);
  const students = (await readStudents(context.db, memberIds, tx)).filter(({ active }) => active);
  const recipients = uniqBy(students.flatMap(familyOf), (recipient) => recipient.user_id);
  notify(context, tx, recipients, cancellationNotice(club, meeting));
}

export const cancelClubMeeting: Handler<'cancelClubMeeting'> = ({ reason, revision, ...input }, context) =>
  context.db.transaction(async (tx) => {
    const log = await openMeeting(context, tx, input);
    const { stored } = log;
    // Checked before the idempotency test, so that a retry with a different `date` is not reported as a success.
    if (stored && stored.date !== input.date) throw new Problem(revision === 0 ? 'club-meeting-stored' : 'stale');
    const isDayCancelled = log.othersThatDay.length > 0 && log.othersThatDay.every((other) => other.cancelled);
    if ((!stored && isDayCancelled) || !isNewEdit(stored, revision, { cancelled: true })) return;

    if (!stored) checkNotArchived(log.club);
    checkDayIsFree(log);
    const base = stored ?? { ...input, ...log.term, topic: '', notes: '', photo_urls: [] };
    const meeting = { ...base, cancelled: true, cancel_reason: reason, revision: revision + 1 };
    await tellMembers(context, tx, log, meeting);
    log.write(meeting, log.storedMarks);
  });

export const restoreClubMeeting: Handler<'restoreClubMeeting'> = ({ id, club_id, revision }, context) =>
  context.db.transaction(async (tx) => {
    await needOwnClub(context, club_id, tx);
    const stored = await read(context.db.ref('club_meetings', id), tx);
    if (!stored || !isNewEdit(stored, revision, { cancelled: false })) return;

    const log = await openMeeting(context, tx, { id, club_id, date: stored.date });
    const meeting = { ...stored, cancelled: false, cancel_reason: '', revision: revision + 1 };
    const wasLogged = stored.topic !== '';
    if (wasLogged) checkDayIsFree(log);
    await tellMembers(context, tx, log, meeting);
    log.write(wasLogged ? meeting : null, log.storedMarks);
  });
