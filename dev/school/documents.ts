import { studentId } from './cast';
import type { History } from './history';

const LETTERS = [
  [studentId(2, 1), 'enrolment', 'tunjangan anak di tempat kerja orang tua'],
  [studentId(3, 1), 'conduct', 'pendaftaran perguruan tinggi'],
  [studentId(3, 2), 'conduct', 'seleksi beasiswa santri berprestasi'],
  [studentId(2, 2), 'enrolment', 'pendaftaran Kompetisi Sains Madrasah'],
  [studentId(1, 1), 'enrolment', 'pengajuan Program Indonesia Pintar'],
] as const;

export const documentsHistory: History = async (school) => {
  const now = school.server.parts.clock().getTime();
  for (const [index, [student_id, kind, purpose]] of LETTERS.entries()) {
    const issuedAt = new Date(now - (LETTERS.length - index) * 2 * 86_400_000);
    await school.as('staff', issuedAt).run('issueLetter', { id: `letter-${index + 1}`, student_id, kind, purpose });
  }
};
