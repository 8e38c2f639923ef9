import { createReadStream } from 'node:fs';
import { basename } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { MEGABYTE, schoolDate, STUDENT_LIST_LIMITS } from '@rehal/domain';
import { readStudentList, type StudentList } from './reader';
import { describeFault } from './reader/faults';

export const reportOf = ({ students, faults }: StudentList) => ({
  rows: students.map(({ facts, room, parents }) => ({
    ...facts,
    grade_level: room.grade_level,
    class_name: room.name,
    parents: parents.map(({ name, phone }) => ({ name, phone })),
  })),
  problems: faults.map((fault) => describeFault(fault, 'en')),
});

/** How an import would read the file at this path. It needs no server. */
export async function checkImport(file: string) {
  // One byte past the limit is enough to refuse the file.
  const bytes = await buffer(createReadStream(file, { end: STUDENT_LIST_LIMITS.megabytes * MEGABYTE }));
  return reportOf(await readStudentList(basename(file), bytes, schoolDate(new Date(), 'WIB')));
}
