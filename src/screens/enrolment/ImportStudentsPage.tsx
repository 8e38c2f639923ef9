import { STUDENT_LIST_LIMITS } from '@rehal/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { Blank, Button, Notice, Page, RowItem, Rows, toast } from '../../components';
import { useWords } from '../../hooks/useWords';
import { useNavigator } from '../../navigation/types';
import { usePreviewList, type PreviewedList } from '../../services/enrolment/importing';
import { pickListFile } from '../../services/enrolment/listFile';
import { ImportReview } from './ImportReview';
import { TemplateButton } from './TemplateButton';

const STEPS = [
  ['choose', FileSpreadsheet],
  ['check', ListChecks],
  ['print', Ticket],
] as const;

function ImportStart({ isReading, onPick }: { isReading: boolean; onPick: () => unknown }) {
  const { t } = useWords('enrolment');
  return (
    <Page
      title={t('title')}
      subtitle={t('subtitle')}
      footer={
        <Button icon={FileUp} label={t('common:files.document')} busy={isReading} needsNetwork onPress={onPick} />
      }
    >
      <Rows>
        {STEPS.map(([step, icon]) => (
          <RowItem
            key={step}
            icon={icon}
            title={t(`steps.${step}`)}
            facts={t(`steps.${step}Hint`, STUDENT_LIST_LIMITS)}
          />
        ))}
      </Rows>
      <Notice tone="neutral" text={t('promise')} />
      <TemplateButton />
    </Page>
  );
}

function ImportDone({ onAgain }: { onAgain: () => void }) {
  const { t } = useWords('enrolment');
  const navigation = useNavigator();
  return (
    <Page
      title={t('title')}
      footer={<Button icon={Ticket} label={t('steps.print')} onPress={() => navigation.replace('SignInSlips')} />}
    >
      <Blank
        icon={CircleCheck}
        tone="good"
        title={t('done')}
        hint={t('doneHint')}
        action={{ label: t('again'), onPress: onAgain }}
      />
    </Page>
  );
}

export function ImportStudentsPage() {
  const { t, language } = useWords('enrolment');
  const [list, setList] = useState<PreviewedList | 'done' | null>(null);
  const reading = usePreviewList(language);

  async function pick() {
    const file = await pickListFile();
    if (file) setList(await reading.run(file));
  }

  if (list === null) return <ImportStart isReading={reading.busy} onPick={pick} />;
  if (list === 'done') return <ImportDone onAgain={() => setList(null)} />;
  return (
    <ImportReview
      key={list.id}
      list={list}
      isReading={reading.busy}
      onPick={pick}
      onOutdated={async () => {
        setList(await reading.run(list.file));
        toast(t('errors.preview-outdated'));
      }}
      onDone={() => setList('done')}
    />
  );
}
