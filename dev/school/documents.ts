import { plusDays, schoolInstant, termSpan } from '@rehal/domain';
import { studentId } from './cast';
import type { History } from './history';

const LETTERS = [
  [studentId(2, 1), 'enrolment', 'tunjangan anak di tempat kerja orang tua'],
  [studentId(3, 1), 'conduct', 'pendaftaran perguruan tinggi'],
  [studentId(3, 2), 'conduct', 'seleksi beasiswa santri berprestasi'],
  [studentId(2, 2), 'enrolment', 'pendaftaran Kompetisi Sains Madrasah'],
  [studentId(1, 1), 'enrolment', 'pengajuan Program Indonesia Pintar'],
] as const;

export const documentsHistory: History = async (school, { settings }) => {
  // A letter names the current semester, so it must not be dated before that semester.
  const semesterStart = schoolInstant(termSpan(settings, settings).from, '00:00', 'WIB');
  for (const [index, [student_id, kind, purpose]] of LETTERS.entries()) {
    const daysAgo = 2 * (LETTERS.length - index);
    const backdatedAt = schoolInstant(plusDays(school.today(), -daysAgo), '09:30', 'WIB');
    const issuedAt = backdatedAt < semesterStart ? semesterStart : backdatedAt;
    await school.as('staff', issuedAt).run('issueLetter', { id: `letter-${index + 1}`, student_id, kind, purpose });
  }
};
