import {
  daysApart,
  openClubTerms,
  plusDays,
  schoolInstant,
  termOf,
  weekdayOf,
  type ClubPredicate,
  type Day,
} from '@rehal/domain';
import { range, uniq } from 'es-toolkit';
import { studentId } from './cast';
import { DEMO_CLUBS, type DemoClub } from './clubsCatalogue';
import { writeClubLog } from './clubsLog';
import type { School } from './connect';
import type { History } from './history';
import { pickFrom } from './names';
import type { SchoolPlan } from './plan';

const PREDICATE_CYCLE: ClubPredicate[] = ['excellent', 'good', 'good', 'excellent', 'good', 'fair'];
const WEEKS_OF_LAST_SEMESTER = 5;

const morningOf = (day: Day) => schoolInstant(day, '09:00', 'WIB');

async function addClub(school: School, plan: SchoolPlan, club: DemoClub, weeks: number, today: Day) {
  const terms = openClubTerms(plan.settings);
  const [lastTerm, thisTerm] = [pickFrom(terms, 0), pickFrom(terms, 1)];
  const founder = school.as('staff', morningOf(lastTerm.from));
  const nextDay = plusDays(today, club.meetsInDays);
  const student_ids = club.members(plan).map(({ id }) => id);
  await founder.run('saveClub', {
    ...club,
    revision: 0,
    picture_url: null,
    weekday: weekdayOf(nextDay),
    start: '15:30',
    end: '17:00',
  });
  await founder.run('addClubMembers', { club_id: club.id, student_ids, class_ids: [], from: lastTerm.from });
  await founder.run('editClubMember', {
    club_id: club.id,
    student_id: pickFrom(student_ids, club.open ? 1 : 0),
    office: 'Ketua',
    from: lastTerm.from,
    to: null,
  });

  const weeksThisTerm = Math.floor(daysApart(thisTerm.from, nextDay) / 7);
  const weeksAgo = [...range(weeks), ...range(weeksThisTerm, weeksThisTerm + WEEKS_OF_LAST_SEMESTER)];
  const days = uniq(weeksAgo).map((ago) => plusDays(nextDay, -7 * (ago + 1 + club.quietWeeks)));
  await writeClubLog(school, plan, club, days.sort());

  await school.as('staff', morningOf(plusDays(thisTerm.from, -1))).run('saveClubResults', {
    club_id: club.id,
    term: termOf(lastTerm),
    revision: 0,
    grades: Object.fromEntries(
      student_ids.map((id, seat) => [id, { predicate: pickFrom(PREDICATE_CYCLE, seat), sentence: null }]),
    ),
    publish: club.quietWeeks === 0,
  });
}

/** Five clubs, with the end of last semester and its results. This semester is not graded yet. */
export const clubsHistory: History = async (school, plan, { weeks }) => {
  // Read once, so that a seed that runs across midnight stays consistent.
  const today = school.today();
  // Sequential, because the clubs share member accounts.
  for (const club of DEMO_CLUBS) await addClub(school, plan, club, weeks, today);

  const yesterdayMorning = morningOf(plusDays(today, -1));
  const hadrah = pickFrom(DEMO_CLUBS, 1);
  await school.as('teacherParent', morningOf(plusDays(today, -3))).run('saveClubAchievement', {
    id: 'festival-hadrah',
    club_id: hadrah.id,
    revision: 0,
    event: 'Festival Hadrah Pelajar',
    organizer: 'Forum Seni Madrasah Tasikmalaya',
    date: plusDays(today, -4),
    level: 'regency',
    rank: 'Juara 2',
    certificate_url: null,
    student_ids: hadrah
      .members(plan)
      .slice(0, 10)
      .map(({ id }) => id),
    points: 25,
  });
  await school
    .as('otherStudent', yesterdayMorning)
    .run('askToJoinClub', { club_id: hadrah.id, student_id: studentId(2, 2), attempt: 'first' });
  await school.as('otherTeacher', yesterdayMorning).run('cancelClubMeeting', {
    id: 'futsal-off',
    club_id: 'futsal',
    revision: 0,
    date: plusDays(today, 6),
    reason: 'GOR dipakai turnamen desa',
  });
};
