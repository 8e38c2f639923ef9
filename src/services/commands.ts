import type {
  CollectionName,
  CommandInput,
  CommandName,
  CommandResult,
  GeneratedFile,
  RunProgress,
} from '@rehal/domain';
import { useMutation } from '@tanstack/react-query';
import { toByteArray } from 'base64-js';
import { useState } from 'react';
import { useServices } from '../context/services';
import { runAfterPaint } from '../utils/runAfterPaint';
import { callCommand } from './calls';
import { handOver } from './files/device';
import { discardFilesIn, uploadFilesIn } from './files/kept';
import { useCache, type Cache } from './reads';
import { problemOf } from './requests';

/** What a button or a form runs. It rejects with a Problem. */
export interface Action<Input, Result> {
  run: (input: Input) => Promise<Result>;
  busy: boolean;
}

export function useAction<Input = void, Result = void>(work: (input: Input) => Promise<Result>): Action<Input, Result> {
  const { mutateAsync, isPending } = useMutation({
    mutationFn: (input: Input) => work(input).catch((error: unknown) => Promise.reject(problemOf(error))),
  });
  return { run: mutateAsync, busy: isPending };
}

function useSender<Name extends CommandName>(name: Name, replyBytes?: number) {
  const { firebase, media } = useServices();
  return async (input: CommandInput<Name>) => {
    await uploadFilesIn(media, input);
    const result = await callCommand(firebase, name, input, replyBytes);
    void discardFilesIn(input);
    return result;
  };
}

/**
 * Uploads the picked files that the input names, sends the command, and refreshes `changes` behind the screen.
 * `updateCache` can put the result into the cache, so that the next screen shows it at once.
 */
export function useCommand<Name extends CommandName>(
  name: Name,
  changes: CollectionName[],
  updateCache?: (cache: Cache, result: CommandResult<Name>, input: CommandInput<Name>) => void,
) {
  const send = useSender(name);
  const cache = useCache();
  const refreshChanges = () => cache.refresh(...changes);
  return useAction(async (input: CommandInput<Name>) => {
    try {
      const result = await send(input);
      if (updateCache) {
        updateCache(cache, result, input);
        runAfterPaint(refreshChanges);
      } else refreshChanges();
      return result;
    } catch (error) {
      // The response may have been lost, or someone else may have changed the record.
      refreshChanges();
      throw error;
    }
  });
}

export type CommandGiving<Result> = {
  [Name in CommandName]: CommandResult<Name> extends Result ? Name : never;
}[CommandName];

/** Sends until the run has finished, reporting progress meanwhile. */
export function useRepeated<Input, Result>(send: (input: Input) => Promise<Result>, onEnd: () => void) {
  const [progress, setProgress] = useState<RunProgress | null>(null);
  const action = useAction(async (input: Input) => {
    try {
      for (;;) {
        const result = await send(input);
        setProgress(result as RunProgress);
        if ((result as RunProgress).finished) return result;
      }
    } finally {
      onEnd();
    }
  });
  return { ...action, progress };
}

/** A command whose handler uses `advanceRun`. */
export function useLongCommand<Name extends CommandGiving<RunProgress>>(name: Name, changes: CollectionName[]) {
  const cache = useCache();
  return useRepeated(useSender(name), () => cache.refresh(...changes, 'runs'));
}

const LARGE_REPORT_BYTES = 800_000;

/** A command that makes a PDF or a spreadsheet, which is then saved or shared. */
export function useReport<Name extends CommandGiving<GeneratedFile>>(name: Name) {
  const send = useSender(name, LARGE_REPORT_BYTES);
  return useAction(async (input: CommandInput<Name>) => {
    const file: GeneratedFile = await send(input);
    await handOver(file.name, file.mime, new Uint8Array(toByteArray(file.base64)));
  });
}
