import {
  countInStretches,
  describeRecital,
  endsAlong,
  holdingsOf,
  juzReadyForTasmi,
  nextPortion,
  pathThrough,
  rangeOfStretch,
  schoolInstant,
  stampOf,
  startOfPath,
  summaryWith,
  UNHEARD_TRACK,
  unheardDayId,
  type Day,
  type HifzProgress,
  type OtherMaterial,
  type RecitalGrade,
  type RecitalKind,
  type RecitalLog,
  type SchoolSettings,
  type Student,
  type StudyCircle,
} from '@rehal/domain';
import { pickFrom } from './names';

const GRADES: RecitalGrade[] = ['A', 'B', 'A', 'A', 'B', 'C', 'A', 'repeat', 'B', 'A', 'B'];
const NOTES: Record<RecitalGrade, string[]> = {
  A: ['', 'Lancar, masya Allah. Pertahankan.', ''],
  B: ['Panjang mad masih sering kurang.', '', 'Perhatikan dengung pada ikhfa.', ''],
  C: ['Masih terbata di akhir. Mohon disimak di rumah.'],
  repeat: ['Belum lancar, diulang pada pertemuan berikutnya.'],
};

interface Course {
  settings: SchoolSettings;
  circle: StudyCircle;
  student: Student;
  start: HifzProgress;
  days: Day[];
  material: OtherMaterial;
  /** Varies the grades and the kinds. */
  variant: number;
  /** Days of recital from one murojaah to the next. */
  revisesEvery: number;
}

/** A student who follows the app's own suggestions on each of the days. */
export function followCourse(course: Course): { logs: RecitalLog[]; progress: HifzProgress } {
  const { settings, circle, student, days, variant, revisesEvery } = course;
  const logs: RecitalLog[] = [];
  let progress = course.start;

  const frameOn = (date: Day) => ({
    ...stampOf(student, settings, date),
    date,
    circle_id: circle.id,
    teacher_id: pickFrom(circle.teacher_ids, 0),
    teacher_name: pickFrom(circle.teacher_names, 0),
    created_at: schoolInstant(date, '00:00', settings.zone).toISOString(),
  });
  function add(log: RecitalLog) {
    logs.push(log);
    progress = { ...progress, summary: summaryWith(progress.summary, [log]) };
  }
  function recite(date: Day, kind: RecitalKind, material: OtherMaterial | null = null) {
    const holdings = holdingsOf(progress, material);
    const suggested = nextPortion(holdings, kind, settings.juz_division);
    if (suggested.length === 0) return;
    const turn = variant + logs.length;
    const endsSurah = endsAlong(suggested, 'surah').includes(countInStretches(suggested));
    const nudge = kind === 'ziyadah' && !material && !endsSurah ? pickFrom([0, 1, 0, -1, 0], turn) : 0;
    const portion = startOfPath(
      pathThrough(suggested, holdings, kind),
      Math.max(1, countInStretches(suggested) + nudge),
    );
    const isTest = kind === 'tasmi';
    const grade = isTest ? 'A' : pickFrom(GRADES, turn);
    add({
      id: `${student.id}-log-${String(logs.length).padStart(4, '0')}`,
      ...frameOn(date),
      ...describeRecital(kind, portion, material),
      kind,
      material_id: material?.id ?? null,
      ranges: material ? [] : portion.map(rangeOfStretch),
      items: material ? portion : [],
      grade,
      note: pickFrom(NOTES[grade], turn),
      examiner: isTest ? 'Ust. Zainal Arifin, Al-Hafizh' : null,
      score: isTest ? 88 + (turn % 10) : null,
      revision: 1,
    });
  }

  days.forEach((date, index) => {
    const turn = variant + index;
    if (turn % 13 === 12 && index < days.length - 1) {
      const kind = student.gender === 'P' ? 'udzur' : 'absent';
      return add({ id: unheardDayId(student.id, date), ...frameOn(date), track: UNHEARD_TRACK, kind, grade: null });
    }
    if (juzReadyForTasmi(holdingsOf(progress), settings.juz_division).length > 1) recite(date, 'tasmi');
    if (turn % 9 === 4) recite(date, 'ziyadah', course.material);
    if (turn % revisesEvery === 0) recite(date, 'murojaah');
    recite(date, 'ziyadah');
  });
  return { logs, progress };
}
