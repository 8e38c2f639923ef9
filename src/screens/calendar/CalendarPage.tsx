import { isDay } from '@rehal/domain';
import { useState } from 'react';
import { FilterChips } from '../../components';
import { useWords } from '../../hooks/useWords';
import { useParams } from '../../navigation/types';
import { EventsView } from './EventsView';
import { WeekView } from './WeekView';

const VIEWS = ['events', 'week'] as const;

export function CalendarPage() {
  const { t } = useWords('calendar');
  const day = useParams<'Calendar'>()?.day ?? '';
  const [view, setView] = useState<(typeof VIEWS)[number]>('events');
  const views = (
    <FilterChips
      label={t('view')}
      choices={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
      value={view}
      onChange={setView}
    />
  );
  if (view === 'week') return <WeekView toolbar={views} />;
  return <EventsView key={day} toolbar={views} startOn={isDay(day) ? day : null} />;
}
