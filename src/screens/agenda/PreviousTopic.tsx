import type { Day } from '@rehal/domain';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { Notice } from '../../components';
import { useWords } from '../../hooks/useWords';
import { usePreviousAgenda } from '../../services/agenda/entries';

/** Where the class left off in this subject. It is a reminder, so it shows nothing until it has something. */
export function PreviousTopic({ session, date }: { session: string; date: Day }) {
  const { t, show } = useWords('agenda');
  const entry = usePreviousAgenda(session, date).data;
  if (!entry) return null;
  return (
    <Notice
      tone="accent"
      icon={NotebookText}
      text={`${t('previous', { day: show.shortDay(entry.date) })}: ${entry.topic}`}
    />
  );
}
