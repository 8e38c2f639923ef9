import { daysFromTo, monthOf, type Day, type Month } from '../core/days';
import { MARK_LETTERS, MARKS, tallyMarks, type Mark, type MarkTally } from '../core/marks';
import { byName } from '../core/search';
import type { SchoolSettings, Student, Term } from '../school/records';
import { termSpan } from '../school/terms';
import { markOfDay } from './months';
import { classRegisterId, type ClassRegister } from './records';

/** Both ends are included. */
type Period = readonly [from: Day, to: Day];

export interface RegisterLine extends Pick<Student, 'id' | 'name' | 'nis'> {
  /** One for each day of the period; null where nothing is recorded. */
  marks: (Mark | null)[];
  /** In days. */
  tally: MarkTally;
}

export const blankRegister = (class_id: string, month: Month): ClassRegister => ({
  id: classRegisterId(class_id, month),
  class_id,
  month,
  letters: {},
});

const placeOf = (day: Day) => Number(day.slice(8)) - 1;

/** Sets these students' letters for one day, from the marks of all their lessons on it. */
export function withDayMarks(register: ClassRegister, day: Day, marks: Record<string, readonly Mark[]>): ClassRegister {
  const place = placeOf(day);
  const letters = { ...register.letters };
  for (const [id, ofLessons] of Object.entries(marks)) {
    const line = (letters[id] ?? '').padEnd(place);
    const mark = markOfDay(ofLessons);
    if (mark) letters[id] = line.slice(0, place) + MARK_LETTERS[mark] + line.slice(place + 1);
  }
  return { ...register, letters };
}

/** A semester up to its end, or up to today while it lasts. */
export function termSoFar(school: Pick<SchoolSettings, 'terms'>, term: Term, today: Day): Period {
  const { from, to } = termSpan(school, term);
  return [from, to ?? (today < from ? from : today)];
}

const classesDuring = ({ class_history }: Student, [from, to]: Period) =>
  class_history.filter((stay) => stay.from <= to && (stay.to ?? to) >= from).map((stay) => stay.class_id);

/** The other classes that this class's students sat in during the period. Their days there count in their totals. */
export function classesSharedWith(students: readonly Student[], classId: string, period: Period): string[] {
  const visited = students.map((student) => classesDuring(student, period)).filter((ids) => ids.includes(classId));
  return [...new Set(visited.flat())].filter((id) => id !== classId).sort();
}

/** A line for everyone who was in the class, or was recorded in it, during the period. */
export function registerLines(
  students: readonly Student[],
  registers: readonly ClassRegister[],
  classId: string,
  period: Period,
): RegisterLine[] {
  const markOfLetter = new Map<string | undefined, Mark>(MARKS.map((mark) => [MARK_LETTERS[mark], mark]));
  const days = daysFromTo(...period).map((day) => ({
    place: placeOf(day),
    pages: registers.filter(({ month }) => month === monthOf(day)),
  }));
  const markIn = (page: ClassRegister, id: string, place: number) =>
    markOfLetter.get(page.letters[id]?.[place]) ?? null;
  const belongs = (student: Student) =>
    classesDuring(student, period).includes(classId) ||
    days.some(({ place, pages }) => pages.some((page) => page.class_id === classId && markIn(page, student.id, place)));

  return students
    .filter(belongs)
    .sort(byName)
    .map(({ id, name, nis }) => {
      const marks = days.map(({ place, pages }) => markOfDay(pages.map((page) => markIn(page, id, place))));
      return { id, name, nis, marks, tally: tallyMarks(marks.filter((mark) => mark !== null)) };
    });
}
