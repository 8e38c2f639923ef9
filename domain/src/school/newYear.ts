import type { Day } from '../core/days';
import { classNameKey, gradeInClassName, nextClassName } from './classNames';
import type { Classroom, SchoolSettings, Student } from './records';

const LAST_GRADE = 12;

export type YearFate = 'advances' | 'repeats' | 'leaves';

export interface YearChoices {
  /** `next_name` is null for a class that graduates. */
  classes: { class_id: string; next_name: string | null }[];
  exceptions: { student_id: string; fate: Exclude<YearFate, 'advances'> }[];
}

export interface NextClass extends Pick<Classroom, 'name' | 'grade_level'> {
  key: string;
  /** This year's class of the same name. */
  namesake: Classroom | null;
}

export const shiftedYear = (academicYear: string, by: number): string =>
  academicYear.replace(/\d{4}/g, (year) => String(Number(year) + by));

/** The next academic year cannot begin before this date once the school has changed years in the app. */
export const getEarliestYearStart = ({ academic_year }: Pick<SchoolSettings, 'academic_year'>): Day =>
  `${academic_year.slice(5)}-01-01`;

/** A second rollover soon after the first would promote every student twice, which cannot be undone. */
export function isNextYearTooEarly(school: Pick<SchoolSettings, 'academic_year' | 'terms'>, today: Day): boolean {
  const hasRolledOver = school.terms.some((term) => term.academic_year !== school.academic_year);
  return hasRolledOver && today < getEarliestYearStart(school);
}

/** Every class goes up one grade and the last graduates. A name with no grade in it is left for staff to fill. */
export const usualYearChoices = (classes: readonly Classroom[]): YearChoices => ({
  classes: classes.map(({ id, name, grade_level }) => ({
    class_id: id,
    next_name: grade_level >= LAST_GRADE ? null : (nextClassName(name) ?? ''),
  })),
  exceptions: [],
});

/** The one reading of staff's choices, for the preview and for the server. */
export function planNewYear(classes: readonly Classroom[], choices: YearChoices) {
  const next = new Map<string, NextClass>();
  function classCalled(name: string, grade_level: number, namesake: Classroom | null = null) {
    const key = classNameKey(name);
    const room = next.get(key) ?? { key, name, grade_level, namesake };
    next.set(key, room);
    return room;
  }
  // Every name carries on, for repeaters and for the new intake.
  const repeatsIn = new Map(classes.map((room) => [room.id, classCalled(room.name, room.grade_level, room)]));
  const advancesTo = new Map(
    classes.map((room) => {
      const name = choices.classes.find((choice) => choice.class_id === room.id)?.next_name ?? null;
      const usualGrade = Math.min(room.grade_level + 1, LAST_GRADE);
      return [room.id, name === null ? null : classCalled(name, gradeInClassName(name) ?? usualGrade)];
    }),
  );
  const exceptions = new Map(choices.exceptions.map(({ student_id, fate }) => [student_id, fate]));

  function placeOf({ id, class_id }: Pick<Student, 'id' | 'class_id'>): { fate: YearFate; room: NextClass | null } {
    const fate = exceptions.get(id) ?? 'advances';
    const room = fate === 'leaves' ? null : (fate === 'repeats' ? repeatsIn : advancesTo).get(class_id);
    return room ? { fate, room } : { fate: 'leaves', room: null };
  }
  return { nextClasses: [...next.values()], placeOf };
}

export type NewYearPlan = ReturnType<typeof planNewYear>;

export interface YearCensus {
  /** Active students, by class id. */
  student_counts: Record<string, number>;
  /** The active students who have an exception. */
  students: Pick<Student, 'id' | 'name' | 'class_id' | 'class_name'>[];
}

/** `count` students of one class who share a fate and a destination. */
export interface YearMove {
  from: Classroom;
  count: number;
  fate: YearFate;
  room: NextClass | null;
}

/** Every student of `census` is in exactly one move. */
export function countYearMoves(classes: readonly Classroom[], plan: NewYearPlan, census: YearCensus): YearMove[] {
  return classes.flatMap((from) => {
    const exceptionMoves = census.students
      .filter(({ class_id }) => class_id === from.id)
      .map((student) => ({ from, count: 1, ...plan.placeOf(student) }));
    const count = (census.student_counts[from.id] ?? 0) - exceptionMoves.length;
    const defaultMove = { from, count, ...plan.placeOf({ id: '', class_id: from.id }) };
    return count > 0 ? [defaultMove, ...exceptionMoves] : exceptionMoves;
  });
}
