import { agendaEntryId, blankAgendaEntry, isDay, isTimetabledOn, type Day } from '@rehal/domain';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { useState } from 'react';
import { Blank, Loaded, Page } from '../../components';
import { WhenLoaded } from '../../components/WhenLoaded';
import { useToday } from '../../context/school';
import { useSession } from '../../context/session';
import { useWords } from '../../hooks/useWords';
import { useNavigator, useParams } from '../../navigation/types';
import { isUnsent, lastSubmitted } from '../../services/agenda/drafts/draft';
import { useAgendaEntry, useAgendaLesson } from '../../services/agenda/entries';
import { useDesk, type OpenDesk } from '../../services/agenda/useDesk';
import { together } from '../../utils/loadable';
import { DraftForm } from './DraftForm';
import { EntryPage } from './EntryPage';

/** The lesson's draft, or else its entry, or else a blank form for its teacher. */
function LessonAgenda({ desk, session, date }: { desk: OpenDesk; session: string; date: Day }) {
  const { t } = useWords('agenda');
  const { account } = useSession();
  const navigation = useNavigator();
  const today = useToday();
  const [isEditing, setEditing] = useState(false);
  const id = agendaEntryId(session, date);
  const lesson = useAgendaLesson(session);
  const read = useAgendaEntry(id);

  const held = desk.drafts[id];
  const draft = held && isUnsent(held) ? held : undefined;
  const stored = lastSubmitted(held, read.data);
  const isOwn = account.roles.includes('teacher') && (stored ?? lesson.data)?.teacher_id === account.id;

  if (stored && !draft && !(isOwn && isEditing)) {
    const correct = account.roles.includes('staff') ? () => navigation.navigate('AgendaCorrection', { id }) : undefined;
    return <EntryPage entry={stored} onEdit={isOwn ? () => setEditing(true) : correct} editNeedsNetwork={!isOwn} />;
  }

  // The form does not wait to learn whether an entry exists: on a weak signal that could take long.
  const tookPlace = lesson.data && isDay(date) && date <= today && isTimetabledOn(lesson.data, date);
  const blank = isOwn && tookPlace && lesson.data ? blankAgendaEntry(lesson.data, date) : undefined;
  const entry = draft?.entry ?? stored ?? blank;
  if (entry) return <DraftForm desk={desk} entry={entry} draft={draft} stored={stored} onEditing={setEditing} />;

  const state = tookPlace ? 'unwritten' : 'notHeld';
  return (
    <Page title={t('entryTitle')}>
      <Loaded read={together({ lesson, read })}>
        {() => <Blank icon={NotebookText} title={t(`${state}.title`)} hint={t(`${state}.hint`)} />}
      </Loaded>
    </Page>
  );
}

export function LessonAgendaPage() {
  const { t } = useWords('agenda');
  const { session, date } = useParams<'AgendaForLesson'>();
  return (
    <WhenLoaded title={t('entryTitle')} read={useDesk()}>
      {(desk) => <LessonAgenda desk={desk} session={session} date={date} />}
    </WhenLoaded>
  );
}
