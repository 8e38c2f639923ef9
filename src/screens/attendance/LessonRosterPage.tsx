import { attendanceSheetId, isDay, sheetLock, tallyMarks, type Day } from '@rehal/domain';
import Lock from 'lucide-react-native/icons/lock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import {
  Blank,
  Button,
  confirmDiscard,
  Deferred,
  dotted,
  Failure,
  Line,
  Loaded,
  Notice,
  Page,
  ProblemNotice,
  RosterTally,
} from '../../components';
import { useToday } from '../../context/school';
import { useSession } from '../../context/session';
import { useWords } from '../../hooks/useWords';
import { useNavigator, useParams } from '../../navigation/types';
import { useLessonRoster, type LessonRoster } from '../../services/attendance/roster';
import { PreviousTopic } from '../agenda/PreviousTopic';
import { LessonRosterRows } from './LessonRosterRows';
import { RosterLeaveGuard } from './RosterLeaveGuard';

/** Offered until the lesson is first saved. */
function CarryOver({ roster: { lines, setMark } }: { roster: LessonRoster }) {
  const { t } = useWords('attendance');
  const excused = (lines.data ?? []).flatMap(({ earlier, ...line }) => (earlier ? [{ ...line, earlier }] : []));
  const waiting = excused.filter(({ mark }) => mark === 'present');
  const names = excused.map(({ name, earlier }) => `${name} (${t(`common:marks.${earlier}`)})`).join(', ');
  const carry = () => waiting.forEach(({ id, earlier }) => setMark(id, earlier));
  return (
    <Notice
      tone="neutral"
      text={t('roster.excused', { names })}
      action={waiting.length > 0 ? { label: t('roster.carry'), onPress: carry } : undefined}
    />
  );
}

function NextStep({ roster, date }: { roster: LessonRoster; date: Day }) {
  const { t } = useWords('attendance');
  const { account } = useSession();
  const navigation = useNavigator();
  const { lesson } = roster;
  const isOwn = lesson?.teacher_id === account.id;
  return (
    <>
      <Deferred>{isOwn && <PreviousTopic session={lesson.id} date={date} />}</Deferred>
      <Line>
        <Button kind="soft" size="share" label={t('common:done')} onPress={navigation.goBack} />
        {isOwn && (
          <Button
            size="share"
            icon={NotebookPen}
            label={t('roster.agenda')}
            onPress={() => navigation.replace('AgendaForLesson', { session: lesson.id, date })}
          />
        )}
      </Line>
    </>
  );
}

function RosterFooter({ roster, date, isLocked }: { roster: LessonRoster; date: Day; isLocked: boolean }) {
  const { t, show } = useWords('attendance');
  const { lines, sheet, isSaved, problem, submitMarks, isSending } = roster;
  return (
    <>
      <RosterTally tally={tallyMarks(lines.data?.map(({ mark }) => mark) ?? [])} />
      {sheet && isSaved && (
        <>
          <Notice
            tone="good"
            text={t('roster.saved', { name: sheet.recorded_by_name, at: show.instant(sheet.recorded_at) })}
          />
          <NextStep roster={roster} date={date} />
        </>
      )}
      {!isSaved && !isLocked && (
        <>
          <ProblemNotice problem={problem} />
          <Button label={t('roster.submit')} onPress={submitMarks} busy={isSending} needsNetwork={!problem} />
        </>
      )}
    </>
  );
}

function OpenRoster({ session, date }: { session: string; date: Day }) {
  const { t, show } = useWords('attendance');
  const { account } = useSession();
  const today = useToday();
  const roster = useLessonRoster(session, date);
  const { lesson, sheet, lines, hasUnsent } = roster;
  const isStaff = account.roles.includes('staff');
  const lock =
    lesson && (isStaff || lesson.teacher_id === account.id ? sheetLock(date, today, isStaff) : 'not-authorized');

  async function discardMarks() {
    if (await confirmDiscard()) roster.discardUnsent();
  }
  const discardAction = hasUnsent ? { label: t('common:discard.confirm'), onPress: discardMarks } : undefined;

  const heading = {
    title: lesson ? dotted(lesson.subject, lesson.class_name) : t('lessons.title'),
    subtitle: dotted(show.fullDay(date), lesson && show.hours(lesson)),
  };
  if (lock && lines.data && !sheet && !hasUnsent) {
    return (
      <Page {...heading}>
        <Blank icon={Lock} tone="waiting" title={t('roster.unrecorded')} hint={show.problem({ reason: lock })} />
      </Page>
    );
  }

  return (
    <Page
      {...heading}
      toolbar={lock && <Notice icon={Lock} text={show.problem({ reason: lock })} action={discardAction} />}
      footer={Boolean(lines.data?.length) && <RosterFooter roster={roster} date={date} isLocked={Boolean(lock)} />}
    >
      <RosterLeaveGuard roster={roster} isLocked={Boolean(lock)} />
      {!sheet && !lock && lines.data?.some(({ earlier }) => earlier) && <CarryOver roster={roster} />}
      <Loaded read={lines}>{() => <LessonRosterRows roster={roster} isLocked={Boolean(lock)} />}</Loaded>
    </Page>
  );
}

export function LessonRosterPage() {
  const { t } = useWords('attendance');
  const { session, date } = useParams<'LessonRoster'>();
  if (isDay(date)) return <OpenRoster key={attendanceSheetId(session, date)} session={session} date={date} />;
  return (
    <Page title={t('lessons.title')}>
      <Failure problem={{ reason: 'not-found' }} />
    </Page>
  );
}
