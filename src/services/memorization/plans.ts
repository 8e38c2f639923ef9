import { byName, hifzPace, isEmployeeRole, targetPagesOf, termKey, type Student } from '@rehal/domain';
import { useSchool, useToday } from '../../context/school';
import { useSession } from '../../context/session';
import { derive, together } from '../../utils/loadable';
import { useCommand } from '../commands';
import { useList, useOptionalRecord } from '../reads';
import { classesOfYear } from '../school/queries';
import type { CircleMember } from './circles';
import { getHoldings } from './holdings';
import { classesAmong, everyOtherMaterial } from './queries';

export const useOtherMaterials = () => derive(useList(everyOtherMaterial, {}), (all) => [...all].sort(byName));
export const useSaveOtherMaterial = () => useCommand('saveOtherMaterial', ['memorization_materials']);

/** This semester's. */
export const useHifzTargets = () => useOptionalRecord('memorization_targets', termKey(useSchool()));
export const useSaveHifzTargets = () => useCommand('saveHifzTargets', ['memorization_targets']);

/** A family reads only its own classes. An employee reads the year's, which need not wait for `students` to load. */
function useStudentClasses(students: readonly Student[]) {
  const { academic_year } = useSchool();
  const { role } = useSession();
  const isEmployee = isEmployeeRole(role);
  const yearClasses = useList(classesOfYear, isEmployee ? { academic_year } : null);
  const ownClasses = useList(classesAmong, isEmployee ? null : { id: students.map(({ class_id }) => class_id) });
  return isEmployee ? yearClasses : ownClasses;
}

/** Gives a function that sets any of these students against this semester's target. */
export function usePaceOf(students: readonly Student[]) {
  const school = useSchool();
  const today = useToday();
  const read = together({ targets: useHifzTargets(), classes: useStudentClasses(students) });
  return derive(read, ({ targets, classes }) => ({ student, progress }: Omit<CircleMember, 'id'>) => {
    const grade = classes.find(({ id }) => id === student.class_id)?.grade_level;
    const pages = student.active ? targetPagesOf(progress, school, targets, grade) : null;
    return hifzPace(getHoldings(progress), { pages, dueOn: targets?.due_on }, school, today);
  });
}
