import {
  blankHifzProgress,
  daySerial,
  daysFromTo,
  GRADE_LEVELS,
  hifzPace,
  holdingsOf,
  juzStretch,
  packDated,
  plusDays,
  stampDated,
  surahStretch,
  termKey,
  termOf,
  usualTargetDue,
  weekdayOf,
  type Day,
  type HifzProgress,
  type OtherMaterial,
  type SchoolSettings,
  type Student,
  type StudyCircle,
} from '@rehal/domain';
import { chunk, range, sortBy } from 'es-toolkit';
import { CAST, studentId } from './cast';
import type { History } from './history';
import { followCourse } from './memorizationLogs';
import { pickFrom } from './names';
import { writeRecords } from './people';
import type { SchoolPlan } from './plan';

/** The first teacher's only circle. Its first student has the longest log. */
export const FIRST_CIRCLE = 'circle-1';

const CIRCLE_SIZE = 15;
const HEARD_TODAY = 9;
const TARGET_PAGES = 30;
/** Members at these indexes never get a target exception, so they can be behind. */
const LAGGING_MEMBER_INDEXES = [3, 9, 14];
/** Enough for a little over 1,500 logs. */
const LONGEST_WEEKS = 150;
const READERS = ['Imam Ashim', "Imam Nafi'", 'Ibnu Katsir', 'Abu Amr', 'Ibnu Amir', 'Imam Hamzah', "Al-Kisa'i"];
const MATERIALS: OtherMaterial[] = [
  { id: 'arbain', name: 'Hadis Arbain', item_count: 42, archived: false },
  { id: 'doa', name: 'Doa Harian', item_count: 30, archived: false },
];

const wholeJuz = (...numbers: number[]) => numbers.map((juz) => juzStretch(juz, 'madinah'));

/** Seat by seat, so that each circle draws on several classes. The remainder wait for a circle. */
function planCircles({ students, teachers }: SchoolPlan): { circle: StudyCircle; members: Student[] }[] {
  const bySeat = sortBy(students, [({ id }) => Number(id.split('-')[2])]);
  const castFirst = sortBy(teachers, [({ id }) => Number(!Object.values(CAST).some((member) => member.id === id))]);
  const groups = chunk(bySeat, CIRCLE_SIZE).filter((members) => members.length === CIRCLE_SIZE);
  return groups.map((members, index) => {
    const teacher = index === 0 ? CAST.teacher : pickFrom(castFirst.slice(1), index - 1);
    const round = index < READERS.length ? '' : ` ${Math.floor(index / READERS.length) + 1}`;
    const circle = {
      id: `circle-${index + 1}`,
      name: `Halaqah ${pickFrom(READERS, index)}${round}`,
      teacher_ids: [teacher.id],
      teacher_names: [teacher.name],
      student_ids: members.map(({ id }) => id),
      archived: false,
      revision: 1,
    };
    return { circle, members };
  });
}

function arrivalOf(student: Student, circle: StudyCircle, seat: number, day: Day): HifzProgress {
  const shortSurahs = (first: number) => range(first, 115).map(surahStretch);
  const known = pickFrom(
    [wholeJuz(28, 29, 30), shortSurahs(87), wholeJuz(1, 30), [], shortSurahs(93), shortSurahs(99)],
    seat,
  );
  return {
    ...blankHifzProgress(student.id),
    circle_id: circle.id,
    order: seat % 6 === 2 ? 'forward' : 'backward',
    opening: packDated(stampDated([], known, daySerial(day), 'first')),
  };
}

/** Some come five days a week and some three. The last of each circle has stayed away for over a week. */
function daysOf(seat: number, weeks: number, today: Day): Day[] {
  const last = plusDays(today, seat === CIRCLE_SIZE - 1 ? -9 : -1);
  const weekdays = seat % 2 ? [1, 3, 6] : [1, 2, 3, 4, 6];
  const past = daysFromTo(plusDays(last, 1 - 7 * weeks), last).filter((day) => weekdays.includes(weekdayOf(day)));
  return seat < HEARD_TODAY ? [...past, today] : past;
}

/**
 * The seeded logs cover a fixed number of weeks, so late in a semester every student would be behind TARGET_PAGES.
 * An exception that matches the student's pace keeps them on track on any date.
 */
function addTargetException(progress: HifzProgress, settings: SchoolSettings, today: Day): HifzProgress {
  const { gained, goal } = hifzPace(holdingsOf(progress), { pages: TARGET_PAGES }, settings, today);
  if (goal?.standing !== 'behind') return progress;
  const reachablePages = Math.floor((TARGET_PAGES * gained) / goal.expected);
  return { ...progress, own_targets: { [termKey(settings)]: reachablePages } };
}

/** In the large school, only the first circle has a whole semester of logs. The others have one week. */
export const memorizationHistory: History = async (school, plan, { weeks, large }) => {
  const { settings } = plan;
  const today = school.today();
  const circles = planCircles(plan);
  const courses = circles.flatMap(({ circle, members }, circleIndex) =>
    members.map((student, memberIndex) => {
      const isLongest = large && student.id === studentId(1, 1);
      const usualWeeks = circleIndex === 0 ? Math.max(8, weeks) : large ? 1 : 2;
      const days = daysOf(memberIndex, isLongest ? LONGEST_WEEKS : usualWeeks, today);
      const { logs, progress } = followCourse({
        settings,
        circle,
        student,
        start: arrivalOf(student, circle, memberIndex, pickFrom(days, 0)),
        days,
        material: pickFrom(MATERIALS, memberIndex),
        variant: circleIndex + memberIndex,
        revisesEvery: isLongest ? 1 : 2 + (memberIndex % 2),
      });
      const isLagging = LAGGING_MEMBER_INDEXES.includes(memberIndex);
      return { logs, progress: isLagging ? progress : addTargetException(progress, settings, today) };
    }),
  );
  const targets = settings.terms.map((term) => ({
    id: termKey(term),
    ...termOf(term),
    grades: GRADE_LEVELS.map((level) => ({ level, pages: TARGET_PAGES })),
    due_on: usualTargetDue(term),
  }));
  await Promise.all([
    writeRecords(
      school,
      'circles',
      circles.map(({ circle }) => circle),
    ),
    writeRecords(school, 'memorization_materials', MATERIALS),
    writeRecords(school, 'memorization_targets', targets),
    writeRecords(
      school,
      'memorization_progress',
      courses.map(({ progress }) => progress),
    ),
    writeRecords(
      school,
      'memorization_logs',
      courses.flatMap(({ logs }) => logs),
    ),
  ]);
};
