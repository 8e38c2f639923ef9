import { loginKey, searchWords, type ImportedFacts, type Student } from '@rehal/domain';
import { groupBy, intersection } from 'es-toolkit';
import { classKey } from './reader/classNames';
import type { ListedStudent } from './reader/student';

export const nameKey = (name: string): string => searchWords(name).join(' ');

const differ = (a: string | null, b: string | null) => a !== null && b !== null && a !== b;

/** A mistyped or reused number must not turn one child's record into another's. */
function isSomeoneElse(facts: ImportedFacts, stored: Student): boolean {
  if (nameKey(facts.name) === nameKey(stored.name)) return false;
  const sharesNoWord = intersection(searchWords(facts.name), searchWords(stored.name)).length === 0;
  return differ(facts.nisn, stored.nisn) || (sharesNoWord && differ(facts.birth_date, stored.birth_date));
}

/** Each row's stored student: by NISN, then by NIS. */
export function matchStudents(listed: ListedStudent[], stored: Student[]): Map<ListedStudent, Student> {
  const matches = new Map<ListedStudent, Student>();
  const taken = new Set<Student>();
  for (const field of ['nisn', 'nis'] as const) {
    const byNumber = new Map(stored.map((student) => [loginKey(student[field] ?? ''), student]));
    for (const row of listed) {
      const number = row.facts[field];
      const student = number && !matches.has(row) && byNumber.get(loginKey(number));
      if (!student || taken.has(student) || isSomeoneElse(row.facts, student)) continue;
      matches.set(row, student);
      taken.add(student);
    }
  }
  return matches;
}

/**
 * Returns a lookup by name among the students whom no row matched. An EMIS list has no NIS and a typed one often no NISN,
 * so one child can arrive twice with no number in common.
 */
export function createDuplicateFinder(unmatched: Student[]): (row: ListedStudent) => Student | undefined {
  const byName = new Map(Object.entries(groupBy(unmatched, ({ name }) => nameKey(name))));
  return ({ facts, room }) =>
    byName.get(nameKey(facts.name))?.find((student) => {
      if (facts.birth_date && student.birth_date) return facts.birth_date === student.birth_date;
      // Class names repeat every year, so an inactive student's class identifies nobody.
      const isClassmate =
        student.active && classKey({ name: student.class_name, grade_level: room.grade_level }) === room.key;
      return isClassmate && !differ(facts.nisn, student.nisn);
    });
}
