import { byName, isLessonHeld, type Term } from '@rehal/domain';
import { useSchool, useToday } from '../../context/school';
import { useSession } from '../../context/session';
import { derive, type Loadable } from '../../utils/loadable';
import { useList } from '../reads';
import { classesOfYear, lessonsOfTeacher } from '../school/queries';

export interface TaughtClass {
  id: string;
  name: string;
  subjects: string[];
}

/** The classes and subjects that the user may set work for: a teacher's own, and all of them for staff. */
export function useTaughtClasses(term: Term): Loadable<TaughtClass[]> {
  const { account, role } = useSession();
  const school = useSchool();
  const today = useToday();
  const { academic_year } = term;
  const isStaff = role === 'staff';
  const classes = useList(classesOfYear, isStaff ? { academic_year } : null);
  const lessons = useList(lessonsOfTeacher, isStaff ? null : { teacher_id: account.id, academic_year });

  if (isStaff)
    return derive(classes, (all) =>
      all
        .filter((room) => !room.archived || academic_year !== school.academic_year)
        .map(({ id, name }) => ({ id, name, subjects: school.subjects }))
        .sort(byName),
    );
  return derive(lessons, (all) => {
    const held = all.filter((lesson) => isLessonHeld(lesson, school, term, today));
    const subjectsIn = (id: string) => held.filter((lesson) => lesson.class_id === id).map(({ subject }) => subject);
    return [...new Map(held.map((lesson) => [lesson.class_id, lesson.class_name]))]
      .map(([id, name]) => ({ id, name, subjects: [...new Set(subjectsIn(id))].sort() }))
      .sort(byName);
  });
}
