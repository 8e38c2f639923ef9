import { useSchool } from '../../context/school';
import { derive, together } from '../../utils/loadable';
import { oneWithRole } from '../accounts/queries';
import { useList } from '../reads';
import { oneLesson, oneOpenClass, oneStudent } from './queries';

/** Which steps of setting up are done. It reads four documents at most. */
export function useSetupProgress() {
  const { name, subjects, academic_year } = useSchool();
  const reads = together({
    teachers: useList(oneWithRole, { roles: 'teacher' }),
    classes: useList(oneOpenClass, { academic_year, archived: false }),
    students: useList(oneStudent, { active: true }),
    lessons: useList(oneLesson, { academic_year }),
  });
  return derive(reads, ({ teachers, classes, students, lessons }) => ({
    settings: name !== '',
    subjects: subjects.length > 0,
    teachers: teachers.length > 0,
    classes: classes.length > 0,
    students: students.length > 0,
    lessons: lessons.length > 0,
  }));
}
