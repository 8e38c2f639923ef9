import { agendaHistory } from './agenda';
import { announcementsHistory } from './announcements';
import { assignmentsHistory } from './assignments';
import { attendanceHistory } from './attendance';
import { calendarHistory } from './calendar';
import { clubsHistory } from './clubs';
import { documentsHistory } from './documents';
import { financeHistory } from './finance';
import { gradesHistory } from './grades';
import { memorizationHistory } from './memorization';
import { recordsHistory } from './records';
import type { School } from './connect';
import { writeSchool } from './people';

const HISTORIES = [
  calendarHistory,
  attendanceHistory,
  agendaHistory,
  financeHistory,
  memorizationHistory,
  clubsHistory,
  recordsHistory,
  announcementsHistory,
  gradesHistory,
  assignmentsHistory,
  documentsHistory,
];

export const SCHOOL_SIZES = {
  demo: { classSizes: [30, 40, 28], weeks: 3, large: false },
  large: { classSizes: Array<number>(36).fill(32), weeks: 20, large: true },
};

/** A believable school, dated from today. */
export async function seedDemoSchool(school: School, size = SCHOOL_SIZES.demo) {
  const plan = await writeSchool(school, size.classSizes);
  for (const addHistory of HISTORIES) await addHistory(school, plan, size);
  return plan;
}
