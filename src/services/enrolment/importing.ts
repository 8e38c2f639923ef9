import type { CollectionName, ImportPreview, Language } from '@rehal/domain';
import { newId } from '../../utils/newId';
import { useAction, useCommand, useLongCommand, useReport } from '../commands';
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
  const { run } = useCommand('previewImport', []);
  return useAction(async (file: ListFile): Promise<PreviewedList> => ({
    id: newId(),
    file,
    preview: await run({ file, language }),
  }));
}

export function useImportList({ id, file, preview }: PreviewedList) {
  const confirm = useCommand('confirmImport', []);
  const write = useLongCommand('runImport', IMPORTED);
  const action = useAction(async (siblingPhones: string[]) => {
    if (!write.progress)
      await confirm.run({ id, file, fingerprint: preview.fingerprint, sibling_phones: siblingPhones });
    await write.run({ id, file_name: file.name });
  });
  return { ...action, progress: write.progress };
}
