import { byName, matchesSearch, rosterOn, searchKeyOf, type Day } from '@rehal/domain';
import { useSchool } from '../../context/school';
import { useSession } from '../../context/session';
import { useSettled } from '../../hooks/useSettled';
import { derive } from '../../utils/loadable';
import { activeWithRole } from '../accounts/queries';
import { useList, usePagedList, useRecord } from '../reads';
import {
  classesOfYear,
  lessonsOfClass,
  lessonsOfTeacher,
  studentsById,
  studentsEverInClass,
  studentsMatching,
} from './queries';

/** This year's classes, by grade and name. */
export function useClasses() {
  const { academic_year } = useSchool();
  return derive(useList(classesOfYear, { academic_year }), (all) =>
    all.filter((room) => !room.archived).sort((a, b) => a.grade_level - b.grade_level || byName(a, b)),
  );
}

/** Who was in the class on that day, by name. */
export const useRoster = (classId: string | null | undefined, day: Day) =>
  derive(useList(studentsEverInClass, classId ? { class_ids: classId } : null), (all) =>
    rosterOn(all, classId ?? '', day),
  );

/** The active students whose latest class this is, by name. */
export const useClassStudents = (classId: string) =>
  derive(useList(studentsEverInClass, { class_ids: classId }), (all) =>
    all.filter(({ active, class_id }) => active && class_id === classId).sort(byName),
  );

export const useStudent = (id: string | null | undefined) => useRecord('students', id);

/** A parent's children, or a student's own record. */
export const useFamilyStudents = () => useList(studentsById, { id: useSession().account.student_ids });

/** By name or NIS. It waits while nothing is typed. */
export function useStudentSearch(typed: string) {
  const key = useSettled(searchKeyOf(typed));
  return derive(usePagedList(studentsMatching, key ? { search_keys: key } : null), (found) =>
    found.filter((student) => matchesSearch(typed, student.name, student.nis, student.nisn)),
  );
}

/** These include lessons that have ended: narrow them with `lessonsOn` or `spanHolds`. */
export const useClassLessons = (classId: string | null | undefined) =>
  useList(lessonsOfClass, classId ? { class_id: classId } : null);

export function useTeacherLessons(teacherId: string | null | undefined) {
  const { academic_year } = useSchool();
  return useList(lessonsOfTeacher, teacherId ? { teacher_id: teacherId, academic_year } : null);
}

/** Disabled unless the user is staff, who alone may read accounts. */
export function useTeachers() {
  const isStaff = useSession().account.roles.includes('staff');
  return derive(useList(activeWithRole, isStaff ? { roles: 'teacher', active: true } : null), (all) =>
    [...all].sort(byName),
  );
}
