import { plusDays, schoolInstant, type DisciplineCategory } from '@rehal/domain';
import { studentId, type CastName } from './cast';
import type { History } from './history';

type DemoEntry = [
  by: CastName,
  student: string,
  daysAgo: number,
  category: DisciplineCategory,
  points: number,
  description: string,
];

const DEMO_ENTRIES: DemoEntry[] = [
  ['teacher', studentId(1, 1), 16, 'violation', 5, 'Terlambat 15 menit pada jam pertama.'],
  ['teacher', studentId(1, 1), 9, 'achievement', 10, 'Menjadi pembaca tilawah pada apel pagi.'],
  ['teacher', studentId(1, 2), 6, 'violation', 10, 'Memakai ponsel saat pelajaran.'],
  ['otherTeacher', studentId(2, 2), 12, 'violation', 5, 'Tidak memakai atribut seragam lengkap.'],
  ['otherTeacher', studentId(2, 2), 2, 'achievement', 15, 'Mengembalikan dompet yang ditemukan di kantin.'],
  ['staff', studentId(2, 1), 5, 'achievement', 20, 'Peringkat pertama lomba pidato bahasa Arab antarkelas.'],
];

/** The same few entries in the large school: a record's reads do not depend on how many there are. */
export const recordsHistory: History = async (school) => {
  const today = school.today();
  for (const [index, [by, student_id, daysAgo, category, points, description]] of DEMO_ENTRIES.entries()) {
    const date = plusDays(today, -daysAgo);
    await school.as(by, schoolInstant(date, '10:00', 'WIB')).run('saveDisciplineEntry', {
      id: `entry-${index}`,
      revision: 0,
      student_id,
      date,
      category,
      points,
      description,
    });
  }
};
