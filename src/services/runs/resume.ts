import type { CommandInput, CommandName, Run } from '@rehal/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../context/services';
import { derive } from '../../utils/loadable';
import { callCommand } from '../calls';
import { useRepeated } from '../commands';
import { useList } from '../reads';
import { unfinishedRuns } from './queries';

export const useCutRuns = () =>
  derive(useList(unfinishedRuns, { finished: false }), (runs) => runs.filter((run) => run.input !== null));

export function useResumeRun() {
  const { firebase } = useServices();
  const client = useQueryClient();
  return useRepeated(
    (run: Run) =>
      callCommand(firebase, run.command as CommandName, JSON.parse(run.input ?? 'null') as CommandInput<CommandName>),
    () => void client.invalidateQueries(),
  );
}
