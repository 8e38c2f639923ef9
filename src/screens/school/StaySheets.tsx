import { inClassSince, type Student } from '@rehal/domain';
import { schoolCommands } from '@rehal/domain/school/commands';
import { DayField, FormSheet, Notice } from '../../components';
import { useToday } from '../../context/school';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useWords } from '../../hooks/useWords';
import { useClasses } from '../../services/school/directory';
import { useMoveStudent, useReleaseStudent } from '../../services/school/manage';
import { NamedPicker } from './NamedPicker';

interface Props {
  student: Student;
  onClose: () => void;
}

export function MoveSheet({ student, onClose }: Props) {
  const { t } = useWords('school');
  const today = useToday();
  const classes = useClasses();
  const form = useSavingForm({
    schema: schoolCommands.moveStudent.input,
    initial: { id: student.id, class_id: '', from: today },
    save: useMoveStudent().run,
    onSaved: onClose,
  });
  return (
    <FormSheet
      title={t(student.active ? 'students.move' : 'students.readmit')}
      subtitle={student.name}
      form={form}
      onClose={onClose}
    >
      <NamedPicker label={t('students.newClass')} read={classes} {...form.field('class_id')} />
      <DayField
        label={t('students.from')}
        hint={t('students.moveHint')}
        min={inClassSince(student)}
        max={today}
        {...form.field('from')}
      />
    </FormSheet>
  );
}

export function LeavingSheet({ student, onClose }: Props) {
  const { t } = useWords('school');
  const today = useToday();
  const form = useSavingForm({
    schema: schoolCommands.releaseStudent.input,
    initial: { id: student.id, last_day: today },
    save: useReleaseStudent().run,
    onSaved: onClose,
  });
  return (
    <FormSheet
      title={t('students.leave')}
      subtitle={student.name}
      submitLabel={t('students.leaveConfirm')}
      submitKind="danger"
      form={form}
      onClose={onClose}
    >
      <Notice text={t('students.leaveBody')} />
      <DayField label={t('students.lastDay')} min={inClassSince(student)} max={today} {...form.field('last_day')} />
    </FormSheet>
  );
}
