import type { CollectionName, ImportPreview, Language } from '@rehal/domain';
import { useServices } from '../../context/services';
import { newId } from '../../utils/newId';
import { useAction, useLongCommand, useReport } from '../commands';
import { callFileCommand } from '../mediaRequests';
import type { ListFile } from './listFile';

/** A file with its preview. The id lets a retry resume the same import. */
export interface PreviewedList {
  id: string;
  file: ListFile;
  preview: ImportPreview;
}

const IMPORTED: CollectionName[] = ['classes', 'students', 'users'];

export const useImportTemplate = () => useReport('makeImportTemplate');

export function usePreviewList(language: Language) {
  const { firebase } = useServices();
  return useAction(async (file: ListFile): Promise<PreviewedList> => ({
    id: newId(),
    file,
    preview: await callFileCommand(firebase, 'previewImport', { ...file, language }),
  }));
}

export function useImportList({ id, file, preview }: PreviewedList) {
  const { firebase } = useServices();
  const write = useLongCommand('runImport', IMPORTED);
  const action = useAction(async (siblingPhones: string[]) => {
    const confirmation = { id, ...file, fingerprint: preview.fingerprint, sibling_phones: siblingPhones };
    if (!write.progress) await callFileCommand(firebase, 'confirmImport', confirmation);
    await write.run({ id, file_name: file.file_name });
  });
  return { ...action, progress: write.progress };
}
