import { useRoute } from '@react-navigation/native';
import { Problem, type MediaCollection } from '@rehal/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useSession } from '../../context/session';
import { problemOf } from '../requests';
import { detourOf } from './detour';
import { photosLeftBehind, type PickedFile } from './photoSources';
import { keepPicked, pickFrom, type FileSource } from './picking';

interface PickerOptions {
  collection: MediaCollection;
  record: string;
  /** How many files are held, and how many may be. */
  count: number;
  most: number;
  onPicked: (path: string) => unknown;
  /** Saves the form before the app goes behind the camera. */
  beforeLeaving?: () => Promise<unknown>;
}

export function useFilePicker({ collection, record, count, most, onPicked, beforeLeaving }: PickerOptions) {
  const uploader = useSession().account.id;
  const { name, params } = useRoute();
  const [problem, setProblem] = useState<Problem | null>(null);
  const [isPreparing, setPreparing] = useState(false);

  async function accept(files: PickedFile[]) {
    setPreparing(true);
    try {
      for (const file of files.slice(0, most - count))
        await onPicked(await keepPicked({ collection, record, uploader }, file));
      if (files.length > most - count) throw new Problem('too-many', { max: most });
    } finally {
      setPreparing(false);
    }
  }

  const comeBack = (work: Promise<void>) =>
    work.catch((error: unknown) => setProblem(problemOf(error))).finally(detourOf(uploader).clear);

  const recover = useEffectEvent(async () => {
    if ((await detourOf(uploader).read())?.name !== name) return;
    await comeBack(
      photosLeftBehind().then((files) =>
        files.length > 0 ? accept(files) : Promise.reject(new Problem('photo-lost')),
      ),
    );
  });
  useEffect(() => void recover(), []);

  async function leaveFor(source: FileSource) {
    setProblem(null);
    await beforeLeaving?.();
    await detourOf(uploader).write({ name, params });
    // Nothing is locked while this waits: a picker's promise may never settle.
    await accept(await pickFrom(source, most - count));
  }

  return { pick: (source: FileSource) => void comeBack(leaveFor(source)), problem, isPreparing };
}
