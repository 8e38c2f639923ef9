import {
  checkInsByTeacher,
  fullDayText,
  monthSpan,
  monthText,
  schoolTime,
  timeText,
  type Instant,
} from '@rehal/domain';
import { list } from '../core/database';
import type { Handler } from '../core/topic';
import { checkInsBetween } from './queries';
import { signedReport } from './signedReport';

export const exportCheckIns: Handler<'exportCheckIns'> = async ({ month, format }, context) => {
  const { db, school, caller } = context;
  const [accounts, records] = await Promise.all([
    list(db.all('users').where('roles', 'array-contains', 'teacher').where('active', '==', true)),
    list(db.query(checkInsBetween, { date: monthSpan(month) })),
  ]);
  const teachers = checkInsByTeacher(accounts, records);
  const clock = (at: Instant | null) => at && timeText(schoolTime(new Date(at), school.zone));

  return signedReport(context, format, {
    title: 'Daftar Hadir Guru',
    about: monthText(month),
    key:
      records.length > 0
        ? `Jam menurut ${school.zone}. Jam masuk dan pulang tiap hari ada di bagian Rincian.`
        : 'Belum ada kehadiran yang dicatat pada bulan ini.',
    author: { office: 'Tata Usaha', name: caller.name },
    tables: [
      {
        name: 'Rekap',
        columns: [
          { header: 'No', width: 5, align: 'center' },
          { header: 'Nama', width: 40 },
          { header: 'Hari hadir', width: 14, align: 'center' },
          { header: 'Tanpa jam pulang', width: 20, align: 'center' },
        ],
        rows: teachers.map(({ name, checkIns }, index) => [
          index + 1,
          name,
          checkIns.length,
          checkIns.filter(({ check_out }) => !check_out).length,
        ]),
      },
      {
        name: 'Rincian',
        columns: [
          { header: 'Nama', width: 30 },
          { header: 'Tanggal', width: 26 },
          { header: 'Masuk', width: 9, align: 'center' },
          { header: 'Pulang', width: 9, align: 'center' },
          { header: 'Dikoreksi oleh', width: 22 },
        ],
        rows: teachers.flatMap(({ name, checkIns }) =>
          checkIns.map((day) => [
            name,
            fullDayText(day.date),
            clock(day.check_in),
            clock(day.check_out),
            day.corrected_by_name,
          ]),
        ),
      },
    ],
  });
};
