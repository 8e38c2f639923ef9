import { courseworkRoster, type Coursework } from '@rehal/domain';
import { useSchool } from '../../context/school';
import { derive, together, type Loadable } from '../../utils/loadable';
import { useList } from '../reads';
import { studentsById, studentsEverInClass } from '../school/queries';

/** A row for each student of an assessment or an assignment. Given the class, it does not wait for the work. */
export function useCourseworkRoster<Entry extends { student_id: string }>(
  classId: string,
  work: Loadable<Coursework>,
  entries: Loadable<Entry[]>,
) {
  const school = useSchool();
  const parts = together({ work, entries, students: useList(studentsEverInClass, { class_ids: classId }) });
  // A corrected placement takes the class out of a student's history, and their score must stay within reach.
  const strayIds = (parts.data?.entries ?? [])
    .map((entry) => entry.student_id)
    .filter((id) => !parts.data?.students.some((student) => student.id === id));
  const strays = useList(studentsById, strayIds.length > 0 ? { id: strayIds } : null).data ?? [];
  return derive(parts, (all) => courseworkRoster(all.work, [...all.students, ...strays], all.entries, school));
}
