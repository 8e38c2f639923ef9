import type { Run } from '@rehal/domain';
import { Button, Card, Meter, Text } from '../../components';
import { useWords } from '../../hooks/useWords';
import { useCutRuns, useResumeRun } from '../../services/runs/resume';

function CutRun({ run }: { run: Run }) {
  const { t } = useWords('home');
  const resume = useResumeRun();
  const { done, total } = resume.progress ?? run;
  return (
    <Card>
      <Text kind="strong">{t('run.cut')}</Text>
      <Meter label={run.label} done={done} total={total} tone="waiting" />
      <Button label={t('run.resume')} busy={resume.busy} needsNetwork onPress={() => resume.run(run)} />
    </Card>
  );
}

/** Long jobs that a lost signal or a closed app cut short. */
export function CutRuns() {
  return useCutRuns().data?.map((run) => <CutRun key={run.id} run={run} />);
}
