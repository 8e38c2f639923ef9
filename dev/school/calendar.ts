import { monthsTouched, plusDays, type EventKind } from '@rehal/domain';
import type { History } from './history';
import { writeRecords } from './people';

/** Days count from today. No holiday is near it, so that the demo always opens on a day with lessons. */
const EVENTS: [title: string, type: EventKind, from: number, to: number, grade?: number][] = [
  ['Libur hari lahir yayasan', 'holiday', -26, -26],
  ['Pertemuan wali siswa', 'academic', -12, -12],
  ['Bakti sosial di Kampung Sukamaju', 'activity', -4, -4],
  ["Khataman Al-Qur'an dan doa bersama", 'activity', 1, 1],
  ['Uji coba asesmen madrasah', 'exam', 4, 6, 12],
  ['Sosialisasi peminatan', 'academic', 5, 5, 10],
  ['Kunjungan belajar ke Bandung', 'activity', 9, 10, 11],
  ['Libur haul pendiri pesantren', 'holiday', 13, 14],
  ['Penilaian tengah semester', 'exam', 20, 25],
  ['Pembagian laporan tengah semester', 'academic', 33, 33],
  ['Pekan olahraga dan seni', 'activity', 40, 44],
];

export const calendarHistory: History = (school, { classes }) =>
  writeRecords(
    school,
    'events',
    EVENTS.map(([title, type, from, to, grade], index) => {
      const start = plusDays(school.today(), from);
      const end = plusDays(school.today(), to);
      const class_ids = classes.filter((room) => room.grade_level === grade).map(({ id }) => id);
      return { id: `event-${index + 1}`, title, type, start, end, class_ids, months: monthsTouched(start, end) };
    }),
  );
