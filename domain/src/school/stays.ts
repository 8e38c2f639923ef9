import { plusDays, type Day } from '../core/days';
import type { Classroom, ClassStay, Student } from './records';

const staysThrough = (history: ClassStay[], lastDay: Day): ClassStay[] =>
  history
    .filter((stay) => stay.from <= lastDay)
    .map((stay) => (stay.to === null || stay.to > lastDay ? { ...stay, to: lastDay } : stay));

/** The student in `room` from `day` on. Earlier days keep their class, and a leaver is back at school. */
export function movedTo<Who extends Pick<Student, 'class_history'>>(
  student: Who,
  room: Pick<Classroom, 'id' | 'name'>,
  day: Day,
) {
  const eve = plusDays(day, -1);
  const earlier = staysThrough(student.class_history, eve);
  const continued = earlier.find((stay) => stay.class_id === room.id && stay.to === eve);
  const class_history: ClassStay[] = [
    ...earlier.filter((stay) => stay !== continued),
    { class_id: room.id, from: continued?.from ?? day, to: null },
  ];
  const class_ids = [...new Set(class_history.map((stay) => stay.class_id))];
  return { ...student, class_id: room.id, class_name: room.name, class_history, class_ids, active: true };
}

/** The first day in the current class; for a leaver, in the last one. */
export const inClassSince = (student: Pick<Student, 'class_history'>): Day => student.class_history.at(-1)?.from ?? '';

/** The student on no roster after `lastDay`. Their last class keeps at least its first day. */
export function leftAfter(student: Student, lastDay: Day): Student {
  const since = inClassSince(student);
  return {
    ...student,
    class_history: staysThrough(student.class_history, lastDay < since ? since : lastDay),
    active: false,
  };
}
