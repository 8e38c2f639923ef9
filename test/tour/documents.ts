import { studentId } from '../../dev/school/cast';
import type { DocumentsRoutes } from '../../src/screens/documents/routes';
import type { Tour } from './stop';

const firstStudent = () => ({ studentId: studentId(1, 1) });

export const documents: Tour<DocumentsRoutes> = {
  ChildDocuments: { as: ['parent', 'student'] },
  Documents: { as: ['staff'] },
  DocumentOwners: { as: ['staff'] },
  OwnerDocuments: { as: ['staff'], params: firstStudent },
  LetterRecipients: { as: ['staff'] },
  NewLetter: { as: ['staff'], params: firstStudent },
  LetterWording: { as: ['staff'], params: () => ({ kind: 'enrolment' }) },
};
