import { EVENT_KINDS, monthsTouched, type Day, type Month, type SchoolEvent } from '@rehal/domain';
import { calendarCommands } from '@rehal/domain/calendar/commands';
import Trash from 'lucide-react-native/icons/trash';
import {
  askUser,
  Button,
  ChoiceField,
  DayField,
  FormSheet,
  Loaded,
  ManyChoiceField,
  TextField,
  toast,
} from '../../components';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useWords } from '../../hooks/useWords';
import { useRemoveSchoolEvent, useSaveSchoolEvent } from '../../services/calendar/events';
import { useClasses } from '../../services/school/directory';
import { newId } from '../../utils/newId';

interface Props {
  /** Null for a new one, which begins on `startOn`. */
  event: SchoolEvent | null;
  startOn: Day;
  onSaved: (months: Month[]) => void;
  onClose: () => void;
}

export function EventSheet({ event, startOn, onSaved, onClose }: Props) {
  const { t } = useWords('calendar');
  const classes = useClasses();
  const removal = useRemoveSchoolEvent();
  const form = useSavingForm({
    schema: calendarCommands.saveSchoolEvent.input,
    initial: event ?? { id: newId(), title: '', type: 'activity', start: startOn, end: startOn, class_ids: [] },
    save: useSaveSchoolEvent().run,
    onSaved(_result, { start, end }) {
      onClose();
      onSaved(monthsTouched(start, end));
      toast(t('common:saved'));
    },
  });

  // Most events last a day, so the end follows the start until it is set apart.
  function changeStart(day: Day) {
    const { start, end } = form.values;
    form.set('start', day);
    form.set('end', end === start || end < day ? day : end);
  }

  async function remove({ id, title }: SchoolEvent) {
    const question = { title: t('removal.title'), body: t('removal.body', { title }), confirm: t('common:remove') };
    if (!(await askUser({ ...question, danger: true }))) return;
    await removal.run({ id });
    onClose();
    toast(t('common:removed'));
  }

  return (
    <FormSheet title={t(event ? 'edit' : 'add')} form={form} onClose={onClose}>
      <TextField label={t('common:title')} {...form.field('title')} />
      <ChoiceField
        label={t('kind')}
        hint={form.values.type === 'holiday' ? t('holidayHint') : undefined}
        choices={EVENT_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
        {...form.field('type')}
      />
      <DayField label={t('start')} {...form.field('start')} onChange={changeStart} />
      <DayField label={t('end')} min={form.values.start} {...form.field('end')} />
      <Loaded read={classes} small>
        {(all) => (
          <ManyChoiceField
            label={t('classes')}
            hint={t('classesHint')}
            choices={all.map(({ id, name }) => ({ value: id, label: name }))}
            {...form.field('class_ids')}
          />
        )}
      </Loaded>
      {event && (
        <Button
          kind="danger"
          icon={Trash}
          label={t('removal.action')}
          busy={removal.busy}
          needsNetwork
          onPress={() => remove(event)}
        />
      )}
    </FormSheet>
  );
}
