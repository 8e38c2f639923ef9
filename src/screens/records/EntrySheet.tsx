import { DISCIPLINE_CATEGORIES, type DisciplineEntry, type Student } from '@rehal/domain';
import { recordsCommands } from '@rehal/domain/records/commands';
import { askUser, Button, ChoiceField, DayField, FormSheet, TextField, toast } from '../../components';
import { useToday } from '../../context/school';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useWords } from '../../hooks/useWords';
import { useRemoveDisciplineEntry, useSaveDisciplineEntry } from '../../services/records/entries';
import { newId } from '../../utils/newId';

export function EntrySheet({
  student,
  entry,
  onClose,
}: {
  student: Student;
  entry?: DisciplineEntry;
  onClose: () => void;
}) {
  const { t } = useWords('records');
  const today = useToday();
  const removal = useRemoveDisciplineEntry();
  const form = useSavingForm({
    schema: recordsCommands.saveDisciplineEntry.input,
    initial: entry ?? {
      id: newId(),
      revision: 0,
      student_id: student.id,
      date: today,
      category: 'violation',
      points: '',
      description: '',
    },
    save: useSaveDisciplineEntry().run,
    onSaved() {
      toast(t('common:saved'));
      onClose();
    },
  });
  async function remove() {
    if (!(await askUser({ title: t('removeAsk'), body: t('removeBody'), confirm: t('common:remove'), danger: true })))
      return;
    await removal.run({ id: form.values.id });
    toast(t('common:removed'));
    onClose();
  }
  return (
    <FormSheet
      title={t(entry ? 'edit' : 'add')}
      subtitle={student.name}
      form={form}

      onClose={onClose}
    >
      <ChoiceField
        label={t('category')}
        choices={DISCIPLINE_CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) }))}
        {...form.field('category')}
      />
      <TextField label={t('description')} hint={t('familyIsTold')} kind="paragraphs" {...form.field('description')} />
      <TextField label={t('pointsField')} kind="number" {...form.field('points')} />
      <DayField label={t('common:date')} max={today} {...form.field('date')} />
      {entry && <Button kind="danger" label={t('remove')} busy={removal.busy} needsNetwork onPress={remove} />}
    </FormSheet>
  );
}
