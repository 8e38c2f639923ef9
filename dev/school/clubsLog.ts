import {
  blankClubRegister,
  clubMemberTermId,
  clubTermId,
  marksOfMember,
  registerWith,
  termKey,
  termOf,
  termOn,
  type ClubMeeting,
  type Day,
  type Mark,
} from '@rehal/domain';
import { groupBy } from 'es-toolkit';
import type { DemoClub } from './clubsCatalogue';
import type { School } from './connect';
import { pickFrom } from './names';
import { writeRecords } from './people';
import { boardPicture } from './pictures';
import type { SchoolPlan } from './plan';

const MARK_CYCLE: Mark[] = ['present', 'sick', 'permitted', 'absent', ...Array<Mark>(19).fill('present')];

/** Stores a club's past meetings in bulk, oldest day first. The latest has photos. */
export async function writeClubLog(school: School, plan: SchoolPlan, club: DemoClub, days: Day[]): Promise<void> {
  const { id: club_id } = club;
  const members = club.members(plan);
  const idOn = (day?: Day) => `${club_id}-${day}`;
  const photos = await Promise.all(
    [1, 2].map((variant) =>
      school.as('staff').upload('club_meetings', idOn(days.at(-1)), boardPicture(variant, 320, 240)),
    ),
  );
  const meetings = days.map((date, index): ClubMeeting => ({
    id: idOn(date),
    club_id,
    date,
    ...termOn(plan.settings, date),
    topic: pickFrom(club.topics, index),
    notes: date === days.at(-1) ? 'Latihan berjalan tertib. Pekan depan dilanjutkan dengan praktik per kelompok.' : '',
    photo_urls: date === days.at(-1) ? photos : [],
    cancelled: false,
    cancel_reason: '',
    revision: 1,
  }));
  await writeRecords(school, 'club_meetings', meetings);
  await school.db.ref('clubs', club_id).update({ last_met_on: days.at(-1) });

  for (const inTerm of Object.values(groupBy(meetings, termKey))) {
    const term = termOf(pickFrom(inTerm, 0));
    const marksAt = (week: number) =>
      Object.fromEntries(members.map(({ id }, seat) => [id, pickFrom(MARK_CYCLE, 5 * seat + 7 * week + 10)]));
    const register = inTerm.reduce(
      (page, meeting, week) => registerWith(page, meeting, marksAt(week)),
      blankClubRegister(clubTermId(club_id, term)),
    );
    const copies = members.map(({ id, class_id }) => ({
      id: clubMemberTermId(club_id, term, id),
      club_id,
      student_id: id,
      class_id,
      ...term,
      marks: marksOfMember(register, id),
    }));
    await Promise.all([
      writeRecords(school, 'club_registers', [register]),
      writeRecords(school, 'club_attendance', copies),
    ]);
  }
}
