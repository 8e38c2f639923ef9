import {
  LEARNING_ORDERS,
  mergeStretches,
  rangeOfStretch,
  stretchesOutside,
  stretchOfRange,
  termKey,
  unpackDated,
  type HifzProgress,
  type Stretch,
  type Student,
} from '@rehal/domain';
import { memorizationCommands } from '@rehal/domain/memorization/commands';
import { ChoiceField, FormSheet, TextField } from '../../../components';
import { useSchool } from '../../../context/school';
import { useSavingForm } from '../../../hooks/useSavingForm';
import { useWords } from '../../../hooks/useWords';
import { useChangeHifzPlan } from '../../../services/memorization/progress';
import { OpeningField } from './OpeningField';

/** The form holds only what was changed, and shows it over what is stored. */
export function PlanSheet({
  student,
  progress,
  onClose,
}: {
  student: Student;
  progress: HifzProgress;
  onClose: () => void;
}) {
  const { t } = useWords('memorization');
  const ownTarget = progress.own_targets[termKey(useSchool())];
  const form = useSavingForm({
    schema: memorizationCommands.changeHifzPlan.input,
    initial: { student_id: student.id },
    save: useChangeHifzPlan().run,
    onSaved: onClose,
  });
  const { order = progress.order, target_pages = ownTarget, opening_added = [], opening_removed = [] } = form.values;
  const stored = mergeStretches(unpackDated(progress.opening));
  const kept = stretchesOutside(stored, opening_removed.map(stretchOfRange));

  function changeOpening(opening: Stretch[]) {
    form.set('opening_added', stretchesOutside(opening, stored).map(rangeOfStretch));
    form.set('opening_removed', stretchesOutside(stored, opening).map(rangeOfStretch));
  }

  return (
    <FormSheet form={form} title={t('plan.title')} subtitle={student.name} onClose={onClose}>
      <ChoiceField
        label={t('plan.order')}
        choices={LEARNING_ORDERS.map((value) => ({ value, label: t(`plan.${value}`) }))}
        {...form.field('order')}
        value={order}
      />
      <TextField
        kind="number"
        label={t('plan.target')}
        hint={t('plan.targetHint')}
        {...form.field('target_pages')}
        value={target_pages}
      />
      <OpeningField value={mergeStretches([...kept, ...opening_added.map(stretchOfRange)])} onChange={changeOpening} />
    </FormSheet>
  );
}
