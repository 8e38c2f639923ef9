import type { Day } from '@rehal/domain';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { DayField, Line, ListPage, PickerField, RoundButton } from '../../components';
import { useToday } from '../../context/school';
import { useWords } from '../../hooks/useWords';
import { submittedItem } from '../../services/agenda/drafts/listing';
import { useAgendaEntries } from '../../services/agenda/entries';
import { useTeachers } from '../../services/school/directory';
import { AgendaCard } from './AgendaCard';
import { JournalSheet } from './JournalSheet';

export function AllAgendaPage() {
  const { t } = useWords('agenda');
  const today = useToday();
  const [teacherId, setTeacherId] = useState<string | null>(null);
  const [lastDay, setLastDay] = useState<Day | null>(null);
  const [isPrinting, setPrinting] = useState(false);
  const entries = useAgendaEntries(teacherId, lastDay || null);
  const teachers = (useTeachers().data ?? []).map(({ id, name }) => ({ value: id, label: name }));

  return (
    <>
      <ListPage
        title={t('title')}
        subtitle={t('office.subtitle')}
        actions={
          <RoundButton icon={Printer} label={t('journal.title')} needsNetwork onPress={() => setPrinting(true)} />
        }
        toolbar={
          <Line>
            <PickerField<string | null>
              grow
              label={t('teacher')}
              choices={[{ value: null, label: t('common:all') }, ...teachers]}
              value={teacherId}
              onChange={setTeacherId}
            />
            <DayField grow label={t('office.lastDay')} value={lastDay ?? today} max={today} onChange={setLastDay} />
          </Line>
        }
        read={entries}
        empty={{ icon: NotebookText, title: t('empty.all'), hint: t('office.emptyHint') }}
        row={(entry) => <AgendaCard item={submittedItem(entry)} isStaffView />}
      />
      {isPrinting && <JournalSheet teacherId={teacherId} teachers={teachers} onClose={() => setPrinting(false)} />}
    </>
  );
}
