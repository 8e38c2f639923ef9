import { termOf, type Course, type Term, type WeightedAssessment } from '@rehal/domain';
import { gradesCommands } from '@rehal/domain/grades/commands';
import type { ReactNode } from 'react';
import { dotted, FormSheet, TextField } from '../../components';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useWords } from '../../hooks/useWords';
import { useDefineAssessment } from '../../services/grades/grades';
import { newId } from '../../utils/newId';

interface Props {
  course: Course & Term;
  stored?: WeightedAssessment;
  onSaved?: (assessment: WeightedAssessment) => void;
  onClose: () => void;
  /** Below the fields. */
  children?: ReactNode;
}

export function AssessmentSheet({ course, stored, onSaved, onClose, children }: Props) {
  const { t, show } = useWords('grades');
  const initial = {
    id: stored?.id ?? newId(),
    revision: stored?.revision ?? 0,
    class_id: course.class_id,
    subject: course.subject,
    ...termOf(course),
    name: stored?.name ?? '',
    weight: show.number(stored?.weight ?? 1),
  };
  const form = useSavingForm({
    schema: gradesCommands.defineAssessment.input,
    initial,
    save: useDefineAssessment().run,
    onSaved(assessment) {
      onClose();
      onSaved?.(assessment);
    },
  });
  return (
    <FormSheet
      title={t(stored ? 'edit' : 'add')}
      subtitle={dotted(course.class_name, course.subject)}
      form={form}
      onClose={onClose}
    >
      <TextField label={t('name')} placeholder={t('nameExample')} {...form.field('name')} />
      <TextField kind="decimal" label={t('weight')} hint={t('weightHint')} {...form.field('weight')} />
      {children}
    </FormSheet>
  );
}
