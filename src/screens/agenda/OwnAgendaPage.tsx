import NotebookText from 'lucide-react-native/icons/notebook-text';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { Button, FilterChips, ListPage, ProblemNotice, RoundButton } from '../../components';
import { useSession } from '../../context/session';
import { useWords } from '../../hooks/useWords';
import { useNavigator } from '../../navigation/types';
import type { DraftStatus } from '../../services/agenda/drafts/draft';
import { listAgenda } from '../../services/agenda/drafts/listing';
import { useAgendaEntries } from '../../services/agenda/entries';
import { useDesk } from '../../services/agenda/useDesk';
import { derive } from '../../utils/loadable';
import { AgendaCard } from './AgendaCard';
import { JournalSheet } from './JournalSheet';
import { LessonChoiceSheet } from './LessonChoiceSheet';
import { useIsOldDraft, useOutcome } from './status';

const VIEWS = ['all', 'draft', 'failed', 'submitted'] as const;
type View = (typeof VIEWS)[number];

// An entry that is being sent stays in the view where Retry was tapped.
const belongsIn = (view: View, status: DraftStatus) =>
  view === 'all' || view === status || (status === 'sending' && view !== 'submitted');

export function OwnAgendaPage() {
  const { t } = useWords('agenda');
  const { account } = useSession();
  const navigation = useNavigator();
  const [view, setView] = useState<View>('all');
  const [sheet, setSheet] = useState<'lesson' | 'journal' | null>(null);
  const desk = useDesk();
  const stored = useAgendaEntries(account.id);
  const outcomeOf = useOutcome();
  const isOld = useIsOldDraft();

  const items = listAgenda(Object.values(desk.data?.drafts ?? {}), stored.data ?? []).filter(({ status }) =>
    belongsIn(view, status),
  );
  const source = belongsIn(view, 'submitted') ? derive(stored, () => items) : derive(desk, () => items);
  const submit = desk.data?.submit;

  return (
    <>
      <ListPage
        title={t('title')}
        subtitle={t('subtitle')}
        actions={
          <RoundButton icon={Printer} label={t('journal.title')} needsNetwork onPress={() => setSheet('journal')} />
        }
        toolbar={
          <FilterChips
            label={t('statusFilter')}
            choices={VIEWS.map((value) => ({ value, label: t(value === 'all' ? 'common:all' : `status.${value}`) }))}
            value={view}
            onChange={setView}
          />
        }
        // Drafts show without waiting for the server.
        read={items.length > 0 ? { ...source, data: items } : source}
        above={
          desk.error && (
            <ProblemNotice problem={desk.error} action={{ label: t('common:retry'), onPress: desk.refetch }} />
          )
        }
        empty={{ icon: NotebookText, title: t(`empty.${view}`), hint: t(`emptyHint.${view}`) }}
        row={(item) => (
          <AgendaCard
            item={item}
            isOld={item.draft && isOld(item.draft)}
            isUnsaved={item.draft && desk.data?.unsaved.includes(item.id)}
            onRetry={submit && (() => outcomeOf(submit(item.id)))}
          />
        )}
        footer={<Button icon={Plus} label={t('write')} onPress={() => setSheet('lesson')} />}
      />
      {sheet === 'journal' && <JournalSheet teacherId={account.id} onClose={() => setSheet(null)} />}
      {sheet === 'lesson' && (
        <LessonChoiceSheet
          onChoose={({ session_id, date }) => navigation.navigate('AgendaForLesson', { session: session_id, date })}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
