import { holidayOn, type SchoolEvent } from '../calendar';
import { spanHolds, weekdayOf, type Day } from '../core/days';
import type { Lesson } from './records';

export const isTimetabledOn = (lesson: Lesson, day: Day): boolean =>
  lesson.weekday === weekdayOf(day) && spanHolds(lesson, day);

/** The lessons that take place on a day, earliest first. A holiday removes its classes' lessons. */
export const lessonsOn = (lessons: readonly Lesson[], events: readonly SchoolEvent[], day: Day): Lesson[] =>
  lessons
    .filter((lesson) => isTimetabledOn(lesson, day) && !holidayOn(events, day, lesson.class_id))
    .sort((a, b) => (a.start < b.start ? -1 : Number(a.start > b.start)));
