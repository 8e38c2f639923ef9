import {
  byName,
  classesSharedWith,
  classRegisterId,
  monthOf,
  monthSpan,
  monthsTouched,
  registerLines,
  termSoFar,
  type Month,
  type Term,
} from '@rehal/domain';
import { useEffect } from 'react';
import { useSchool, useToday } from '../../context/school';
import { useSession } from '../../context/session';
import { derive, together } from '../../utils/loadable';
import { useReport } from '../commands';
import { useCache, useList, useOptionalRecord } from '../reads';
import { classesOfYear, studentsEverInClass } from '../school/queries';
import { homeroomClasses, registersById } from './queries';

/** The classes whose register the user keeps in that year: all for staff, their own for a homeroom teacher. */
export function useRegisterClasses(academic_year: string) {
  const { account, role } = useSession();
  const all = useList(classesOfYear, role === 'staff' ? { academic_year } : null);
  const own = useList(homeroomClasses, role === 'staff' ? null : { homeroom_teacher_id: account.id, academic_year });
  return derive(role === 'staff' ? all : own, (rooms) =>
    [...rooms].sort((a, b) => Number(a.archived) - Number(b.archived) || a.grade_level - b.grade_level || byName(a, b)),
  );
}

/** Caches this month's register of the user's first class, so that it opens without waiting for a request. */
export function usePrefetchClassMonth() {
  const classId = useRegisterClasses(useSchool().academic_year).data?.[0]?.id;
  const month = monthOf(useToday());
  const cache = useCache();
  useEffect(() => {
    if (!classId) return;
    cache.ensureList(studentsEverInClass, { class_ids: classId });
    cache.prefetchRecord('attendance_registers', classRegisterId(classId, month));
  }, [cache, classId, month]);
}

const useEverInClass = (classId: string | undefined) =>
  useList(studentsEverInClass, classId ? { class_ids: classId } : null);

export function useClassMonth(classId: string | undefined, month: Month) {
  const reads = together({
    students: useEverInClass(classId),
    register: useOptionalRecord('attendance_registers', classId && classRegisterId(classId, month)),
  });
  return derive(reads, ({ students, register }) =>
    registerLines(students, register ? [register] : [], classId ?? '', monthSpan(month)),
  );
}

export function useClassSemester(classId: string | undefined, term: Term) {
  const period = termSoFar(useSchool(), term, useToday());
  const months = monthsTouched(...period);
  const pagesOf = (classIds: string[]) => ({
    id: classIds.flatMap((id) => months.map((month) => classRegisterId(id, month))),
  });
  const students = useEverInClass(classId);
  const reads = together({
    students,
    own: useList(registersById, classId ? pagesOf([classId]) : null),
    shared: useList(
      registersById,
      classId && students.data ? pagesOf(classesSharedWith(students.data, classId, period)) : null,
    ),
  });
  return derive(reads, (found) =>
    registerLines(found.students, [...found.own, ...found.shared], classId ?? '', period),
  );
}

export const useClassMonthReport = () => useReport('exportClassMonth');
export const useClassSemesterReport = () => useReport('exportClassSemester');
