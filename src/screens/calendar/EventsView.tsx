import { eventCovers, monthOf, type Day, type SchoolEvent } from '@rehal/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Button, dotted, Group, ItemCard, ListPage, MonthStepper } from '../../components';
import { useToday } from '../../context/school';
import { useSession } from '../../context/session';
import { useWords } from '../../hooks/useWords';
import { useEventClasses, useOwnEvents } from '../../services/calendar/events';
import { derive } from '../../utils/loadable';
import { EventSheet } from './EventSheet';
import { EVENT_TONES } from './kinds';
import { WallCalendar } from './WallCalendar';

export function EventsView({ toolbar, startOn }: { toolbar: ReactNode; startOn: Day | null }) {
  const { t, show } = useWords('calendar');
  const today = useToday();
  const isStaff = useSession().role === 'staff';
  const [{ month, day }, setShown] = useState({ month: monthOf(startOn ?? today), day: startOn });
  const [editing, setEditing] = useState<SchoolEvent | 'new' | null>(null);
  const events = useOwnEvents(month);
  const classes = useEventClasses(events.data ?? []).data ?? [];

  function factsOf({ start, end, class_ids }: SchoolEvent) {
    const names = classes.filter(({ id }) => class_ids.includes(id)).map(({ name }) => name);
    return dotted(
      start === end ? show.fullDay(start) : `${show.shortDay(start)} – ${show.shortDay(end)} ${end.slice(0, 4)}`,
      class_ids.length > 0 ? names.join(', ') : t('wholeSchool'),
    );
  }

  return (
    <>
      <ListPage
        title={t('title')}
        toolbar={toolbar}
        above={
          <>
            <MonthStepper value={month} onChange={(next) => setShown({ month: next, day: null })} />
            <WallCalendar
              month={month}
              events={events.data}
              chosen={day}
              onChoose={(next) => setShown({ month, day: next === day ? null : next })}
            />
            <Group
              label={day ? show.fullDay(day) : t('ofMonth', { month: show.month(month) })}
              link={day ? { label: t('wholeMonth'), onPress: () => setShown({ month, day: null }) } : undefined}
            />
          </>
        }
        initialRowCount={3}
        read={derive(events, (all) => all.filter((event) => !day || eventCovers(event, day)))}
        empty={{ icon: CalendarDays, title: t('empty'), hint: t(isStaff ? 'emptyHintForStaff' : 'emptyHint') }}
        row={(event) => (
          <ItemCard
            title={event.title}
            facts={factsOf(event)}
            status={{ label: t(`kinds.${event.type}`), tone: EVENT_TONES[event.type] }}
            onPress={isStaff ? () => setEditing(event) : undefined}
          />
        )}
        footer={isStaff && <Button icon={Plus} label={t('add')} needsNetwork onPress={() => setEditing('new')} />}
      />
      {editing && (
        <EventSheet
          event={editing === 'new' ? null : editing}
          startOn={day ?? (month === monthOf(today) ? today : `${month}-01`)}
          onSaved={(months) => setShown({ month: months.includes(month) ? month : (months[0] ?? month), day: null })}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}
