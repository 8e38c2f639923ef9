import { buildCourseworkRoster, type Coursework, type SchoolSettings, type Student } from '@rehal/domain';
import { useSchool } from '../../context/school';
import { derive, together, type Loadable } from '../../utils/loadable';
import { useList } from '../reads';
import { studentsById, studentsEverInClass } from '../school/queries';

/** A row for each student of an assessment or an assignment. `classId` lets all three reads run in parallel. */
export function useCourseworkRoster<Work extends Coursework, Entry extends { student_id: string }>(
  classId: string,
  coursework: Loadable<Work>,
  entries: Loadable<Entry[]>,
  isIncluded: (coursework: Work, student: Student, school: SchoolSettings) => boolean,
) {
  const school = useSchool();
  const reads = together({ coursework, entries, students: useList(studentsEverInClass, { class_ids: classId }) });
  // A corrected enrolment removes `classId` from a student's history, but their entry must stay editable.
  const missingIds = (reads.data?.entries ?? [])
    .map((entry) => entry.student_id)
    .filter((id) => !reads.data?.students.some((student) => student.id === id));
  const missingStudents = useList(studentsById, missingIds.length > 0 ? { id: missingIds } : null).data ?? [];
  return derive(reads, (data) =>
    buildCourseworkRoster([...data.students, ...missingStudents], data.entries, (student) =>
      isIncluded(data.coursework, student, school),
    ),
  );
}
