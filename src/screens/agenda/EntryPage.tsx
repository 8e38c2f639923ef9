import type { AgendaEntry } from '@rehal/domain';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRound from 'lucide-react-native/icons/user-round';
import { Button, dotted, Page, Pill, RowItem, Rows, type Press } from '../../components';
import { useWords } from '../../hooks/useWords';
import { EntryContent } from './EntryContent';
import { useStatusPill } from './status';

interface Props {
  entry: AgendaEntry;
  onEdit?: Press;
  /** A teacher edits a local draft, while a staff correction is saved directly to the server. */
  editNeedsNetwork: boolean;
}

export function EntryPage({ entry, onEdit, editNeedsNetwork }: Props) {
  const { t, show } = useWords('agenda');
  const pillOf = useStatusPill();
  return (
    <Page
      title={t('entryTitle')}
      actions={<Pill {...pillOf('submitted')} />}
      footer={
        onEdit && (
          <Button kind="soft" icon={Pencil} label={t('edit')} needsNetwork={editNeedsNetwork} onPress={onEdit} />
        )
      }
    >
      <EntryContent entry={entry} />
      <Rows>
        <RowItem icon={NotebookText} label={t('lesson')} title={dotted(entry.class_name, entry.subject)} />
        <RowItem icon={CalendarDays} label={t('when')} title={show.fullDay(entry.date)} facts={show.hours(entry)} />
        <RowItem icon={UserRound} label={t('teacher')} title={entry.teacher_name} />
      </Rows>
    </Page>
  );
}
