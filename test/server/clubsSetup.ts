import { termOf, usualTermOn, type CommandInput, type Day, type Mark } from '@rehal/domain';
import { list } from '@rehal/functions/core/database';
import { CAST, studentId } from '../../dev/school/cast';
import type { School } from '../../dev/school/connect';

export const club_id = 'pramuka';
export const AISYAH = studentId(1, 1);
export const CLASSMATE = studentId(1, 2);
export const BAGAS = studentId(2, 2);

export const termNow = (school: School) => termOf(usualTermOn(school.today()));

export const CLUB: CommandInput<'saveClub'> = {
  id: club_id,
  revision: 0,
  name: 'Pramuka',
  description: '',
  picture_url: null,
  advisor_ids: [CAST.teacher.id],
  coach_name: '',
  weekday: 1,
  start: '15:30',
  end: '17:00',
  place: 'Lapangan',
  capacity: null,
  open: true,
};

export const addMembers = (school: School, student_ids: string[], from = usualTermOn(school.today()).from) =>
  school.as('teacher').run('addClubMembers', { club_id, student_ids, class_ids: [], from });

/** A club that the cast's teacher advises, with these members since the semester began. */
export async function foundClub(school: School, members: string[] = [AISYAH], changes: Partial<typeof CLUB> = {}) {
  await school.as('staff').run('saveClub', { ...CLUB, ...changes });
  if (members.length > 0) await addMembers(school, members);
}

export const meetingOn = (
  date: Day,
  marks: Record<string, Mark> = { [AISYAH]: 'present' },
): CommandInput<'saveClubMeeting'> => ({
  id: `on-${date}`,
  club_id,
  revision: 0,
  date,
  topic: 'Tali-temali',
  notes: '',
  photo_urls: [],
  marks,
  shown_ids: [],
});

export const AWARD: CommandInput<'saveClubAchievement'> = {
  id: 'jambore',
  club_id,
  revision: 0,
  event: 'Lomba Pionering',
  organizer: 'Kwartir Cabang',
  date: '2027-01-09',
  level: 'regency',
  rank: 'Juara 1',
  certificate_url: null,
  student_ids: [AISYAH],
  points: 20,
};

export const goodResults = (school: School, publish: boolean): CommandInput<'saveClubResults'> => ({
  club_id,
  term: termNow(school),
  revision: 0,
  grades: { [AISYAH]: { predicate: 'good', sentence: null } },
  publish,
});

export const inboxTitles = async ({ db }: School, userId: string) =>
  (await list(db.all('notifications').where('user_id', '==', userId))).map(({ title }) => title);
