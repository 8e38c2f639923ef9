import { byName } from '../core/search';
import type { StudentArrears } from './records';
import { sumRupiah } from './rupiah';

/** Those who have left are kept apart, under `leaversName`, so that they do not weigh on this year's class of that name. */
export function arrearsByClass(students: readonly StudentArrears[], leaversName: string) {
  const classOf = (student: StudentArrears) => (student.active ? student.class_name : leaversName);
  return [...new Set(students.map(classOf))]
    .map((name) => {
      const owing = students.filter((student) => classOf(student) === name).sort(byName);
      return { id: name, name, students: owing, total: sumRupiah(owing, (student) => student.total) };
    })
    .sort((a, b) => Number(a.name === leaversName) - Number(b.name === leaversName) || byName(a, b));
}
