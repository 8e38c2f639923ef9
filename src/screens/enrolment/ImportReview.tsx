import type { Problem } from '@rehal/domain';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';
import { askUser, Button, Deferred, Meter, Page, ProblemNotice, RoundButton } from '../../components';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useWords } from '../../hooks/useWords';
import { useImportList, type PreviewedList } from '../../services/enrolment/importing';
import { problemOf } from '../../services/requests';
import { ListProblems, PreviewDetails, PreviewSummary } from './previewParts';
import { SiblingChoices } from './SiblingChoices';
import { TemplateButton } from './TemplateButton';

interface Props {
  list: PreviewedList;
  isReading: boolean;
  onPick: () => unknown;
  onOutdated: () => Promise<void>;
  onDone: () => void;
}

export function ImportReview({ list, isReading, onPick, onOutdated, onDone }: Props) {
  const { t } = useWords('enrolment');
  const { preview } = list;
  const importing = useImportList(list);
  const [siblingPhones, setSiblingPhones] = useState<string[]>([]);
  const [problem, setProblem] = useState<Problem | null>(null);
  // A reply may be lost, so the choices stay as they were first sent.
  const isSent = importing.busy || problem !== null;
  useLeaveGuard(siblingPhones.length > 0 && !isSent);

  async function start() {
    const count = preview.siblings.length - siblingPhones.length;
    const question = {
      title: t('siblings.unticked', { count }),
      body: t('siblings.untickedHint'),
      confirm: t('siblings.goOn'),
    };
    if (count > 0 && !isSent && !(await askUser(question))) return;
    setProblem(null);
    try {
      await importing.run(siblingPhones);
      onDone();
    } catch (error) {
      const failure = problemOf(error);
      if (failure.reason === 'preview-outdated') await onOutdated();
      else if (failure.reason === 'nothing-to-import') throw failure;
      else setProblem(failure);
    }
  }

  const count = preview.created.length + preview.changed.length;
  const { done = 0, total = 1 } = importing.progress ?? {};
  const another = { icon: FileUp, label: t('another'), busy: isReading, needsNetwork: true, onPress: onPick };
  return (
    <Page
      title={t('preview')}
      subtitle={list.file.file_name}
      actions={count > 0 && <RoundButton {...another} disabled={importing.busy} />}
      footer={
        count === 0 ? (
          <Button {...another} />
        ) : (
          <>
            <ProblemNotice problem={problem} />
            {isSent && (
              <Meter label={t('importing')} done={done} total={total} amount={`${Math.round((done / total) * 100)}%`} />
            )}
            <Button
              label={problem ? t('resume') : t('confirm', { count })}
              busy={importing.busy || isReading}
              needsNetwork={!problem}
              onPress={start}
            />
          </>
        )
      }
    >
      <PreviewSummary preview={preview} />
      <ListProblems problems={preview.problems} />
      {preview.problems.some(({ row }) => row === null) && <TemplateButton />}
      <SiblingChoices
        proposals={preview.siblings}
        ticked={siblingPhones}
        onChange={setSiblingPhones}
        isLocked={isSent}
      />
      <Deferred>
        <PreviewDetails preview={preview} />
      </Deferred>
    </Page>
  );
}
