import type { AgendaEntry } from '@rehal/domain';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRound from 'lucide-react-native/icons/user-round';
import { Button, dotted, Page, Pill, RowItem, Rows, type Press } from '../../components';
import { useWords } from '../../hooks/useWords';
import { EntryContent } from './EntryContent';
import { useStatusPill } from './status';

export function EntryPage({ entry, onEdit }: { entry: AgendaEntry; onEdit?: Press }) {
  const { t, show } = useWords('agenda');
  const pillOf = useStatusPill();
  return (
    <Page
      title={t('title')}
      actions={<Pill {...pillOf('submitted')} />}
      footer={onEdit && <Button kind="soft" icon={Pencil} label={t('edit')} onPress={onEdit} />}
    >
      <EntryContent entry={entry} />
      <Rows>
        <RowItem icon={NotebookText} label={t('lesson')} title={dotted(entry.class_name, entry.subject)} />
        <RowItem icon={CalendarDays} label={t('when')} title={dotted(show.fullDay(entry.date), show.hours(entry))} />
        <RowItem icon={UserRound} label={t('teacher')} title={entry.teacher_name} />
      </Rows>
    </Page>
  );
}
