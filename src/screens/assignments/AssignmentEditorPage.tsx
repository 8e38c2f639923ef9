import { plusDays, schoolDate, schoolTime, type ClassAssignment } from '@rehal/domain';
import { assignmentsCommands } from '@rehal/domain/assignments/commands';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import {
  Blank,
  ClockField,
  DayField,
  dotted,
  FormPage,
  Loaded,
  Notice,
  Page,
  PickerField,
  TextField,
  toast,
} from '../../components';
import { useSchool, useTimeOfDay, useToday } from '../../context/school';
import { useSession } from '../../context/session';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useWords } from '../../hooks/useWords';
import { useNavigator, useParams } from '../../navigation/types';
import { useSaveAssignment } from '../../services/assignments/teaching';
import { useTaughtClasses, type TaughtClass } from '../../services/grades/courses';
import { useRecord } from '../../services/reads';
import { ready, together } from '../../utils/loadable';
import { newId } from '../../utils/newId';
import { OneFileField } from '../files/FilesField';

/** A choice is made for the teacher only where there is no other. */
const soleOf = <Item,>(items: Item[] = []) => (items.length === 1 ? items[0] : undefined);

interface Props {
  stored: ClassAssignment | null;
  classes: TaughtClass[];
  classId?: string;
}

function AssignmentEditor({ stored, classes, classId }: Props) {
  const { t } = useWords('assignments');
  const { account } = useSession();
  const { zone } = useSchool();
  const today = useToday();
  const timeNow = useTimeOfDay();
  const navigation = useNavigator();
  const subjectsIn = (id: string) => classes.find((room) => room.id === id)?.subjects ?? [];
  const firstClassId = stored?.class_id ?? classId ?? soleOf(classes)?.id ?? '';
  const initial = {
    id: stored?.id ?? newId(),
    revision: stored?.revision ?? 0,
    class_id: firstClassId,
    subject: stored?.subject ?? soleOf(subjectsIn(firstClassId)) ?? '',
    title: stored?.title ?? '',
    instructions: stored?.instructions ?? '',
    due_day: stored ? schoolDate(new Date(stored.due_at), zone) : plusDays(today, 7),
    due_time: stored ? schoolTime(new Date(stored.due_at), zone) : '23:59',
    attachment_url: stored?.attachment_url ?? null,
  };
  const form = useSavingForm({
    schema: assignmentsCommands.saveAssignment.input,
    initial,
    keepAs: `assignment/${account.id}/${stored?.id ?? 'new'}`,
    save: useSaveAssignment().run,
    onSaved() {
      toast(t('common:saved'));
      navigation.goBack();
    },
  });
  const { id, class_id, subject, due_day, due_time } = form.values;
  function chooseClass(chosen: string) {
    form.set('class_id', chosen);
    if (!subjectsIn(chosen).includes(subject)) form.set('subject', soleOf(subjectsIn(chosen)) ?? '');
  }

  return (
    <FormPage
      title={t(stored ? 'edit' : 'create')}
      subtitle={dotted(stored?.class_name, stored?.subject)}
      form={form}
      submitLabel={stored ? undefined : t('give')}
    >
      {!stored && (
        <>
          <PickerField
            label={t('common:class')}
            choices={classes.map((room) => ({ value: room.id, label: room.name }))}
            {...form.field('class_id')}
            onChange={chooseClass}
          />
          <PickerField
            label={t('common:subject')}
            choices={subjectsIn(class_id).map((value) => ({ value, label: value }))}
            {...form.field('subject')}
          />
        </>
      )}
      <TextField label={t('common:title')} {...form.field('title')} />
      <TextField kind="paragraphs" label={t('instructions')} {...form.field('instructions')} />
      <DayField label={t('dueDay')} {...form.field('due_day')} />
      <ClockField label={t('dueTime')} {...form.field('due_time')} />
      {due_day !== '' && due_day + due_time < today + timeNow && <Notice text={t('duePassed')} />}
      <OneFileField
        label={t('common:files.attachment')}
        hint={t('filesHint')}
        collection="assignments"
        record={id}
        {...form.field('attachment_url')}
      />
    </FormPage>
  );
}

export function AssignmentEditorPage() {
  const { t } = useWords('assignments');
  const grades = useWords('grades');
  const { id, classId } = useParams<'AssignmentEditor'>() ?? {};
  const record = useRecord('assignments', id);
  const read = together<Omit<Props, 'classId'>>({
    stored: id ? record : ready(null),
    classes: useTaughtClasses(useSchool()),
  });
  if (read.data && (id || read.data.classes.length > 0)) return <AssignmentEditor {...read.data} classId={classId} />;
  return (
    <Page title={t(id ? 'edit' : 'create')}>
      <Loaded read={read}>
        {() => <Blank icon={ClipboardList} title={grades.t('noCourses')} hint={grades.t('noCoursesHint')} />}
      </Loaded>
    </Page>
  );
}
