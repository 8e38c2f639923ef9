import {
  blankClubRegister,
  clubMemberTermId,
  clubTermId,
  marksAtMeeting,
  marksOfMember,
  registerWith,
  registerWithout,
  sameTerm,
  termKey,
  termOf,
  termOn,
  type ClubMeeting,
  type ClubRegister,
  type ClubRosterLine,
  type Day,
  type Mark,
  type Term,
} from '@rehal/domain';
import { isEqual, keyBy, uniqBy } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { allowIf } from '../core/caller';
import type { CallerContext } from '../core/context';
import { list, read, type Database } from '../core/database';
import { lastMeetingsHeld } from './queries';
import { checkTermIsOpen, needOwnClub } from './rights';
import { readRoster } from './roster';

export const readMeetingsOn = (db: Database, clubId: string, day: Day, tx: Transaction): Promise<ClubMeeting[]> =>
  list(db.all('club_meetings').where('club_id', '==', clubId).where('date', '==', day), tx);

export async function readRegister(db: Database, clubId: string, term: Term, tx?: Transaction): Promise<ClubRegister> {
  const id = clubTermId(clubId, term);
  return (await read(db.ref('club_registers', id), tx)) ?? blankClubRegister(id);
}

interface RegisterChange {
  club_id: string;
  term: Term;
  roster: ClubRosterLine[];
  before: ClubRegister;
  after: ClubRegister;
}

/** Stores a register, and the family's copy of each row that changed. */
export function writeRegister(db: Database, tx: Transaction, { club_id, term, roster, before, after }: RegisterChange) {
  tx.set(db.ref('club_registers', after.id), after);
  const lines = keyBy(roster, ({ id }) => id);
  for (const student_id of Object.keys(after.rows)) {
    const ref = db.ref('club_attendance', clubMemberTermId(club_id, term, student_id));
    const marks = marksOfMember(after, student_id);
    if (!(student_id in before.rows))
      tx.set(ref, { id: ref.id, club_id, student_id, class_id: lines[student_id]?.class_id ?? '', ...term, marks });
    else if (!isEqual(marks, marksOfMember(before, student_id))) tx.update(ref, { marks });
  }
}

/** Reads all that a change to one meeting depends on. `write` then keeps the registers and the club in step with it. */
export async function openMeeting(
  context: CallerContext,
  tx: Transaction,
  { id, club_id, date }: Pick<ClubMeeting, 'id' | 'club_id' | 'date'>,
) {
  const { db, school, today } = context;
  const club = await needOwnClub(context, club_id, tx);
  const ref = db.ref('club_meetings', id);
  const stored = await read(ref, tx);
  allowIf(!stored || stored.club_id === club_id);

  // A corrected date can move a meeting from one semester's register to the other's.
  const term = stored?.date === date ? termOf(stored) : termOn(school, date);
  const terms = uniqBy([termOf(stored ?? term), term], termKey);
  for (const each of terms) checkTermIsOpen(school, each, 'date');
  const [roster, sameDay, latest, pages] = await Promise.all([
    readRoster(db, club_id, tx),
    readMeetingsOn(db, club_id, date, tx),
    list(db.query(lastMeetingsHeld, { club_id, cancelled: false }), tx),
    Promise.all(terms.map(async (each) => ({ term: each, before: await readRegister(db, club_id, each, tx) }))),
  ]);
  const isAnother = (meeting: ClubMeeting) => meeting.id !== id;

  function write(meeting: ClubMeeting | null, marks: Record<string, Mark>) {
    if (meeting) tx.set(ref, meeting);
    else tx.delete(ref);
    for (const page of pages) {
      const belongs = meeting && sameTerm(meeting, page.term);
      const after = belongs ? registerWith(page.before, meeting, marks) : registerWithout(page.before, id);
      writeRegister(db, tx, { ...page, club_id, roster, after });
    }
    const heldDays = [
      ...latest.filter(isAnother).map((other) => other.date),
      ...(meeting?.cancelled === false ? [date] : []),
    ];
    const cancelledDays = [
      ...club.cancelled_days.filter((day) => day !== date && day !== stored?.date),
      ...(meeting?.cancelled ? [date] : []),
    ];
    tx.update(db.ref('clubs', club_id), {
      last_met_on: heldDays.sort().at(-1) ?? null,
      cancelled_days: cancelledDays.filter((day) => day >= today).sort(),
    });
  }

  return {
    club,
    stored,
    term,
    roster,
    othersThatDay: sameDay.filter(isAnother),
    storedMarks: pages[0] ? marksAtMeeting(pages[0].before, id) : {},
    write,
  };
}

export type OpenMeeting = Awaited<ReturnType<typeof openMeeting>>;
