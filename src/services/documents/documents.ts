import { STANDARD_LETTERS, type IssuedDocument, type LetterKind } from '@rehal/domain';
import { derive } from '../../utils/loadable';
import { useCommand } from '../commands';
import { useOptionalRecord, usePagedList } from '../reads';
import { documentsOfStudent, documentsOfType } from './queries';

export const useDocumentsOf = (studentId: string) => usePagedList(documentsOfStudent, { owner_student_id: studentId });

export const useSchoolDocuments = (type: IssuedDocument['type'] | 'all') =>
  usePagedList(documentsOfType, { type: type === 'all' ? ['letter', 'receipt'] : [type] });

export const useLetterTemplate = (kind: LetterKind) =>
  derive(useOptionalRecord('letter_templates', kind), (saved) => saved ?? STANDARD_LETTERS[kind]);

export const useIssueLetter = () => useCommand('issueLetter', ['documents']);

export const useVoidLetter = () => useCommand('voidLetter', ['documents']);

export const useSaveLetterTemplate = () =>
  useCommand('saveLetterTemplate', ['letter_templates'], (cache, saved) =>
    cache.putRecord('letter_templates', saved.id, saved),
  );
