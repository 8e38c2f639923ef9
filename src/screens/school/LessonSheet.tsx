import { hoursAfter, type Classroom, type Lesson } from '@rehal/domain';
import { schoolCommands } from '@rehal/domain/school/commands';
import { ChoiceField, ClockField, FormSheet, Line, PickerField } from '../../components';
import { useSchool } from '../../context/school';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useWords } from '../../hooks/useWords';
import { useTeachers } from '../../services/school/directory';
import { useEndLesson, usePlaceLesson } from '../../services/school/manage';
import { newId } from '../../utils/newId';
import { NamedPicker } from './NamedPicker';
import { RemoveButton } from './RemoveButton';

export interface LessonSlot {
  weekday: number;
  /** The one being changed. */
  lesson?: Lesson;
}

interface Props extends LessonSlot {
  room: Classroom;
  /** The class's lessons, earliest first. */
  week: Lesson[];
  onClose: () => void;
}

export function LessonSheet({ room, week, weekday, lesson, onClose }: Props) {
  const { t, show } = useWords('school');
  const { subjects, school_days } = useSchool();
  const teachers = useTeachers();
  const ending = useEndLesson();
  const { start, end } = lesson ?? hoursAfter(week.filter((each) => each.weekday === weekday).at(-1));
  const form = useSavingForm({
    schema: schoolCommands.placeLesson.input,
    initial: {
      id: newId(),
      replaces: lesson?.id ?? null,
      class_id: room.id,
      subject: lesson?.subject ?? '',
      teacher_id: lesson?.teacher_id ?? '',
      weekday,
      start,
      end,
    },
    save: usePlaceLesson().run,
    onSaved: onClose,
  });
  function chooseSubject(subject: string) {
    form.set('subject', subject);
    const usual = week.find((each) => each.subject === subject)?.teacher_id;
    if (usual && !form.values.teacher_id) form.set('teacher_id', usual);
  }

  return (
    <FormSheet
      title={t(lesson ? 'timetable.edit' : 'timetable.add')}
      subtitle={room.name}
      form={form}
      onClose={onClose}
    >
      <PickerField
        label={t('common:subject')}
        choices={[...subjects].sort().map((value) => ({ value, label: value }))}
        {...form.field('subject')}
        onChange={chooseSubject}
      />
      <NamedPicker label={t('common:roles.teacher')} read={teachers} {...form.field('teacher_id')} />
      <ChoiceField
        label={t('timetable.day')}
        choices={school_days.map((value) => ({ value, label: show.weekday(value) }))}
        {...form.field('weekday')}
      />
      <Line gap="md">
        <ClockField label={t('timetable.start')} grow {...form.field('start')} />
        <ClockField label={t('timetable.end')} grow {...form.field('end')} />
      </Line>
      {lesson && (
        <RemoveButton
          label={t('timetable.drop')}
          question={t('timetable.dropTitle', { name: lesson.subject })}
          body={t('timetable.dropBody')}
          busy={ending.busy}
          onAgreed={() => ending.run({ id: lesson.id }).then(onClose)}
        />
      )}
    </FormSheet>
  );
}
