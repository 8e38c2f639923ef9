import { EVERY_ROLE, fullDayText, plusDays, schoolInstant, type CommandInput, type Day } from '@rehal/domain';
import { need } from '@rehal/functions/core/database';
import { range } from 'es-toolkit';
import { classId } from './cast';
import type { School } from './connect';
import type { History } from './history';
import { writeRecords } from './people';
import { boardPicture } from './pictures';

type Input = CommandInput<'publishAnnouncement'>;

/** For everyone, unless changed. */
export const announcementInput = (changes: Partial<Input> = {}): Input => ({
  id: 'dhuha',
  revision: 0,
  title: 'Salat Duha berjamaah setiap pagi',
  body: 'Salat Duha dan tadarus dimulai pukul 06.40 di masjid madrasah. Siswa dimohon berwudu dari rumah dan membawa mushaf.',
  audience_roles: [...EVERY_ROLE],
  class_ids: [],
  pinned: false,
  attachment_url: null,
  ...changes,
});

export async function publishToEnd(staff: ReturnType<School['as']>, input: Input) {
  for (;;) {
    const progress = await staff.run('publishAnnouncement', input);
    if (progress.finished) return progress;
  }
}

const newsAround = (today: Day, attachment_url: string): Partial<Input>[] => [
  { pinned: true },
  {
    id: 'lesson-plans',
    title: 'Pengumpulan modul ajar',
    body: `Bapak dan Ibu guru dimohon menyerahkan modul ajar kepada wakil kepala bidang kurikulum paling lambat ${fullDayText(plusDays(today, 5))}.`,
    audience_roles: ['staff', 'teacher'],
  },
  {
    id: 'library',
    title: 'Pengembalian buku paket',
    body: 'Buku paket semester lalu dikembalikan ke perpustakaan pada jam istirahat. Buku baru dibagikan setelahnya.',
    audience_roles: ['student'],
    class_ids: [classId(1), classId(2)],
  },
  {
    id: 'parents-meeting',
    title: 'Pertemuan wali murid',
    body: `Assalamu'alaikum warahmatullahi wabarakatuh.\n\nKami mengundang Bapak dan Ibu pada ${fullDayText(plusDays(today, 9))} pukul 09.00 di aula madrasah untuk membahas program tahfidz dan persiapan ujian. Susunan acara terlampir.\n\nJazakumullahu khairan.`,
    audience_roles: ['teacher', 'parent'],
    class_ids: [classId(1), classId(2), classId(3)],
    attachment_url,
  },
  {
    id: 'clean-up',
    title: 'Kerja bakti kelas',
    body: `Kerja bakti diadakan ${fullDayText(plusDays(today, 3))} sesudah jam terakhir. Siswa memakai seragam olahraga dan membawa alat kebersihan.`,
    audience_roles: ['teacher', 'parent', 'student'],
    class_ids: [classId(1), classId(2)],
  },
];

/** In the large school, the older announcements have no inbox items. */
export const announcementsHistory: History = async (school, _plan, { large, weeks }) => {
  const today = school.today();
  const morningOf = (daysAgo: number) => schoolInstant(plusDays(today, -daysAgo), '09:15', 'WIB');
  const news = newsAround(today, await school.as('staff').upload('announcements', 'parents-meeting', boardPicture(7)));
  for (const [index, each] of news.entries())
    await publishToEnd(school.as('staff', morningOf(2 * (news.length - index) - 1)), announcementInput(each));
  if (!large) return;

  const model = await need(school.db.ref('announcements', 'dhuha'));
  const older = range(10, weeks * 7, 2).map((daysAgo) => ({
    ...model,
    id: `older-${daysAgo}`,
    pinned: false,
    published_at: morningOf(daysAgo).toISOString(),
  }));
  await writeRecords(school, 'announcements', older);
};
