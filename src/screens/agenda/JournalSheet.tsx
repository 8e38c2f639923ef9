import { monthOf } from '@rehal/domain';
import { agendaCommands } from '@rehal/domain/agenda/commands';
import { MonthStepper, PickerField, Sheet, SubmitBar, type Choice } from '../../components';
import { useToday } from '../../context/school';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useWords } from '../../hooks/useWords';
import { useAgendaJournal } from '../../services/agenda/commands';

interface Props {
  teacherId: string | null;
  /** For staff, who may print anyone's. */
  teachers?: Choice<string>[];
  onClose: () => void;
}

export function JournalSheet({ teacherId, teachers, onClose }: Props) {
  const { t } = useWords('agenda');
  const thisMonth = monthOf(useToday());
  const form = useSavingForm({
    schema: agendaCommands.printAgendaJournal.input,
    initial: { teacher_id: teacherId ?? '', month: thisMonth },
    save: useAgendaJournal().run,
    onSaved: onClose,
  });
  return (
    <Sheet
      title={t('journal.title')}
      subtitle={t('journal.hint')}
      onClose={onClose}
      footer={<SubmitBar form={form} submitLabel={t('journal.download')} />}
    >
      {teachers && <PickerField label={t('teacher')} choices={teachers} {...form.field('teacher_id')} />}
      <MonthStepper value={form.values.month} last={thisMonth} onChange={(month) => form.set('month', month)} />
    </Sheet>
  );
}
