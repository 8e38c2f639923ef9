import { agendaSlotOf, isDay, lessonsOn, monthOf, type AgendaSlot, type Day } from '@rehal/domain';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useState } from 'react';
import { Blank, DayField, dotted, Loaded, Pill, RowItem, Rows, Sheet } from '../../components';
import { useToday } from '../../context/school';
import { useSession } from '../../context/session';
import { useWords } from '../../hooks/useWords';
import { listAgenda } from '../../services/agenda/drafts/listing';
import { useOwnAgendaOfDay } from '../../services/agenda/entries';
import { useDesk } from '../../services/agenda/useDesk';
import { useMonthHolidays } from '../../services/calendar/events';
import { useTeacherLessons } from '../../services/school/directory';
import { derive } from '../../utils/loadable';
import { useStatusPill } from './status';

interface Choosing {
  /** Lessons that already have an entry or a draft cannot be chosen. */
  onlyUnwritten?: boolean;
  onChoose: (slot: AgendaSlot) => unknown;
}

function LessonsOfDay({ date, onlyUnwritten, onChoose }: Choosing & { date: Day }) {
  const { t, show } = useWords('agenda');
  const pillOf = useStatusPill();
  // Offline, the timetable alone is enough to begin a draft.
  const events = useMonthHolidays(monthOf(date)).data ?? [];
  const written = listAgenda(Object.values(useDesk().data?.drafts ?? {}), useOwnAgendaOfDay(date).data ?? []);
  const slots = derive(useTeacherLessons(useSession().account.id), (all) =>
    lessonsOn(all, events, date).map((lesson) => agendaSlotOf(lesson, date)),
  );
  if (slots.data?.length === 0)
    return <Blank icon={CalendarOff} title={t('choice.none')} hint={t('choice.noneHint')} />;
  return (
    <Loaded read={slots} small>
      {(all) => (
        <Rows>
          {all.map((slot) => {
            const status = written.find(({ id }) => id === slot.id)?.status;
            return (
              <RowItem
                key={slot.id}
                title={dotted(slot.class_name, slot.subject)}
                facts={show.hours(slot)}
                trailing={status && <Pill {...pillOf(status)} />}
                onPress={status && onlyUnwritten ? undefined : () => onChoose(slot)}
              />
            );
          })}
        </Rows>
      )}
    </Loaded>
  );
}

export function LessonChoiceSheet({
  startOn,
  onlyUnwritten,
  onChoose,
  onClose,
}: Choosing & { startOn?: Day; onClose: () => void }) {
  const { t, show } = useWords('agenda');
  const today = useToday();
  const [date, setDate] = useState(startOn ?? today);
  const refusal = !isDay(date) ? 'bad-date' : date > today ? 'future-date' : null;
  function choose(slot: AgendaSlot) {
    onClose();
    return onChoose(slot);
  }
  return (
    <Sheet title={t('choice.title')} subtitle={refusal ? undefined : show.fullDay(date)} onClose={onClose}>
      <DayField
        label={t('common:date')}
        value={date}
        max={today}
        onChange={setDate}
        error={refusal ? show.problem({ reason: refusal }) : undefined}
      />
      {!refusal && <LessonsOfDay date={date} onlyUnwritten={onlyUnwritten} onChoose={choose} />}
    </Sheet>
  );
}
