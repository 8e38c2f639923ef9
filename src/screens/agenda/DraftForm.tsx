import { checkInput, type AgendaContent, type AgendaEntry, type AgendaSlot, type Problem } from '@rehal/domain';
import { agendaContent } from '@rehal/domain/agenda/content';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { askUser, Button, dotted, Notice, Page, Pill, RowItem, Rows, showFailure } from '../../components';
import { useWords } from '../../hooks/useWords';
import { useNavigator } from '../../navigation/types';
import { OLD_DRAFT_DAYS, rivalOf, type AgendaDraft, type DraftStatus } from '../../services/agenda/drafts/draft';
import type { OpenDesk } from '../../services/agenda/useDesk';
import { useCache } from '../../services/reads';
import { ContentFields } from './ContentFields';
import { LessonChoiceSheet } from './LessonChoiceSheet';
import { PreviousTopic } from './PreviousTopic';
import { RivalBar } from './RivalBar';
import { SendBar } from './SendBar';
import { useIsOldDraft, useOutcome, useStatusPill } from './status';

interface Props {
  desk: OpenDesk;
  /** What the fields show: the draft's entry, or what the first change will start from. */
  entry: AgendaEntry;
  draft: AgendaDraft | undefined;
  stored: AgendaEntry | null | undefined;
  /** Whether the form stays in front even with no draft behind it. */
  onEditing: (isEditing: boolean) => void;
}

// A full device has a standing notice of its own, and must not interrupt each letter.
const tellUnlessFull = (problem: Problem) => problem.reason !== 'device-full' && showFailure(problem);

export function DraftForm({ desk, entry, draft, stored, onEditing }: Props) {
  const { t, show } = useWords('agenda');
  const navigation = useNavigator();
  const cache = useCache();
  const pillOf = useStatusPill();
  const outcomeOf = useOutcome();
  const isOld = useIsOldDraft();
  const [wasTried, setTried] = useState(false);
  const [isMoving, setMoving] = useState(false);
  const wasDiscarded = useRef(false);

  const isSending = draft?.status === 'sending';
  const wasSubmitted = (draft ? entry.base_revision : entry.revision) > 0;
  const rival = draft && !isSending ? rivalOf(draft, stored) : null;
  const checked = checkInput(agendaContent, entry);
  const problems = checked.ok
    ? []
    : checked.problems.filter(({ reason }) => reason !== 'required' || wasTried || draft?.status === 'failed');

  async function change(content: Partial<AgendaContent>) {
    // A photo that was still being shrunk must not bring the draft back.
    if (!wasDiscarded.current) await desk.change(entry, content);
  }

  async function leaveAfter(attempt: Promise<DraftStatus | undefined>) {
    Keyboard.dismiss();
    onEditing(true);
    if ((await outcomeOf(attempt)) && navigation.isFocused()) navigation.goBack();
  }

  async function send() {
    setTried(true);
    if (!checked.ok) return;
    if (draft) await leaveAfter(desk.submit(entry.id));
    else onEditing(false);
  }

  async function discard() {
    const latest = rival ?? stored;
    const body = t(latest ? 'discard.storedStays' : 'discard.body');
    if (!(await askUser({ title: t('discard.title'), body, confirm: t('common:discard.confirm'), danger: true })))
      return;
    if (rival) cache.previewRecord('agenda_entries', rival);
    await desk.discard(entry.id);
    wasDiscarded.current = true;
    if (latest) onEditing(false);
    else navigation.goBack();
  }

  function move(slot: AgendaSlot) {
    desk.move(entry.id, slot).catch(tellUnlessFull);
    navigation.setParams({ session: slot.session_id, date: slot.date });
  }

  return (
    <Page
      title={t('entryTitle')}
      actions={draft && <Pill {...pillOf(draft.status)} />}
      footer={
        rival ? (
          <RivalBar rival={rival} onKeepMine={() => leaveAfter(desk.overrule(rival))} onKeepStored={discard} />
        ) : (
          <SendBar
            draft={draft}
            isUnsaved={desk.unsaved.includes(entry.id)}
            hasFieldErrors={problems.length > 0}
            wasSubmitted={wasSubmitted}
            onSend={send}
          />
        )
      }
    >
      {draft && isOld(draft) && <Notice text={t('old', { days: OLD_DRAFT_DAYS })} />}
      <Rows>
        <RowItem
          icon={CalendarDays}
          title={dotted(entry.class_name, entry.subject)}
          facts={dotted(show.fullDay(entry.date), show.time(entry.start))}
          onPress={wasSubmitted || isSending ? undefined : () => setMoving(true)}
        />
      </Rows>
      <PreviousTopic session={entry.session_id} date={entry.date} />
      <ContentFields
        entryId={entry.id}
        text={(name) => ({
          value: entry[name],
          onChange: (typed) => change({ [name]: typed }).catch(tellUnlessFull),
          error: problems.filter(({ field }) => field === name).map(show.problem)[0],
        })}
        photos={{ value: entry.photo_urls, onChange: (photo_urls) => change({ photo_urls }) }}
        beforeLeaving={() => change({})}
      />
      {draft && !isSending && <Button kind="danger" icon={Trash} label={t('discard.action')} onPress={discard} />}
      {isMoving && (
        <LessonChoiceSheet
          startOn={entry.date}
          onlyUnwritten={Boolean(draft)}
          onChoose={move}
          onClose={() => setMoving(false)}
        />
      )}
    </Page>
  );
}
