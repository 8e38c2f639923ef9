import { allowsPdf, type MediaCollection } from '@rehal/domain';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useEffect, useRef } from 'react';
import { Button, FieldFrame, Line, ProblemNotice, toast, type Editable, type Labelled } from '../../components';
import { useWords } from '../../hooks/useWords';
import { discardFilesIn } from '../../services/files/kept';
import { useFilePicker } from '../../services/files/useFilePicker';
import { FileTiles } from './FileTiles';

interface Owner {
  collection: MediaCollection;
  /** The id of the record that will name the files. */
  record: string;
}

interface Props extends Owner, Labelled {
  /** Media paths. `useCommand` uploads those that are still on the device. */
  value: readonly string[];
  onChange: (paths: string[]) => unknown;
  most: number;
  beforeLeaving?: () => Promise<unknown>;
}

/** Photos, and PDFs where the collection takes them. Use it on a page whose form has `keepAs`, so both survive the camera. */
export function FilesField({ collection, record, value, onChange, most, beforeLeaving, ...frame }: Props) {
  const { t, show } = useWords('common');
  // Files arrive one by one, long after the render that opened the picker.
  const latest = useRef({ value, onChange });
  useEffect(() => {
    latest.current = { value, onChange };
  });
  function setPaths(paths: string[]) {
    latest.current.value = paths;
    return latest.current.onChange(paths);
  }
  async function removeFile(path: string) {
    await setPaths(value.filter((other) => other !== path));
    await discardFilesIn(path);
  }
  const { pick, problem, isPreparing } = useFilePicker({
    collection,
    record,
    most,
    beforeLeaving,
    count: value.length,
    onPicked: (path) => setPaths([...latest.current.value, path]),
  });
  useEffect(() => {
    // After a relaunch this field can be below the fold, where its notice would not be seen.
    if (problem?.reason === 'photo-lost') toast(show.problem(problem));
  }, [problem, show]);
  const librarySource = allowsPdf(collection) ? 'document' : 'gallery';

  return (
    <FieldFrame {...frame}>
      <FileTiles paths={value} onRemove={removeFile} />
      <ProblemNotice
        problem={problem}
        action={
          problem?.reason === 'camera-denied'
            ? { label: t('files.gallery'), onPress: () => pick('gallery') }
            : undefined
        }
      />
      {value.length < most && (
        <Line>
          <Button
            kind="soft"
            size="share"
            icon={Camera}
            label={t('files.camera')}
            busy={isPreparing}
            onPress={() => pick('camera')}
          />
          <Button
            kind="soft"
            size="share"
            icon={librarySource === 'document' ? Paperclip : Images}
            label={t(`files.${librarySource}`)}
            busy={isPreparing}
            onPress={() => pick(librarySource)}
          />
        </Line>
      )}
    </FieldFrame>
  );
}

/** For a record with one file. */
export function OneFileField({ value, onChange, ...rest }: Owner & Editable<string | null, string | null | undefined>) {
  return <FilesField {...rest} most={1} value={value ? [value] : []} onChange={([path]) => onChange(path ?? null)} />;
}
