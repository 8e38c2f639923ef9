import { byName, hifzPace, targetPagesOf, termKey, type Student } from '@rehal/domain';
import { useSchool, useToday } from '../../context/school';
import { derive, together } from '../../utils/loadable';
import { useCommand } from '../commands';
import { useList, useOptionalRecord } from '../reads';
import type { CircleMember } from './circles';
import { classesAmong, everyOtherMaterial } from './queries';

export const useOtherMaterials = () => derive(useList(everyOtherMaterial, {}), (all) => [...all].sort(byName));
export const useSaveOtherMaterial = () => useCommand('saveOtherMaterial', ['memorization_materials']);

/** This semester's. */
export const useHifzTargets = () => useOptionalRecord('memorization_targets', termKey(useSchool()));
export const useSaveHifzTargets = () => useCommand('saveHifzTargets', ['memorization_targets']);

/** Gives a function that sets any of these students against this semester's target. */
export function usePaceOf(students: readonly Student[]) {
  const school = useSchool();
  const today = useToday();
  const classIds = [...new Set(students.map((student) => student.class_id))].sort();
  const read = together({ targets: useHifzTargets(), classes: useList(classesAmong, { id: classIds }) });
  return derive(read, ({ targets, classes }) => ({ student, progress, holdings }: Omit<CircleMember, 'id'>) => {
    const grade = classes.find(({ id }) => id === student.class_id)?.grade_level;
    const pages = student.active ? targetPagesOf(progress, school, targets, grade) : null;
    return hifzPace(holdings, { pages, dueOn: targets?.due_on }, school, today);
  });
}
