import { GRADE_LEVELS, termOf, usualTargetDue, type SemesterTargets } from '@rehal/domain';
import { memorizationCommands } from '@rehal/domain/memorization/commands';
import { DayField, FormPage, Text, TextField, toast } from '../../../components';
import { WhenLoaded } from '../../../components/WhenLoaded';
import { useSchool } from '../../../context/school';
import { useSavingForm } from '../../../hooks/useSavingForm';
import { useWords } from '../../../hooks/useWords';
import { useNavigator } from '../../../navigation/types';
import { useHifzTargets, useSaveHifzTargets } from '../../../services/memorization/plans';

function TargetsForm({ stored }: { stored: SemesterTargets | null }) {
  const { t, show } = useWords('memorization');
  const school = useSchool();
  const navigation = useNavigator();
  const form = useSavingForm({
    schema: memorizationCommands.saveHifzTargets.input,
    initial: {
      ...termOf(school),
      grades: GRADE_LEVELS.map(
        (level) => stored?.grades.find((grade) => grade.level === level) ?? { level, pages: null },
      ),
      due_on: stored?.due_on ?? usualTargetDue(school),
    },
    save: useSaveHifzTargets().run,
    onSaved() {
      toast(t('common:saved'));
      navigation.goBack();
    },
  });
  return (
    <FormPage form={form} title={t('targets.title')} subtitle={show.term(school)}>
      <Text ink="muted">{t('targets.hint')}</Text>
      {GRADE_LEVELS.map((level, index) => (
        <TextField
          key={level}
          kind="number"
          label={t('targets.grade', { level })}
          {...form.field(`grades.${index}.pages`)}
        />
      ))}
      <DayField label={t('targets.due')} hint={t('targets.dueHint')} {...form.field('due_on')} />
    </FormPage>
  );
}

export function TargetsPage() {
  const { t } = useWords('memorization');
  const targets = useHifzTargets();
  // A form filled from the cache starts again if the stored targets turn out to differ.
  return (
    <WhenLoaded title={t('targets.title')} read={targets}>
      {(stored) => (
        <TargetsForm key={String([stored?.due_on, stored?.grades.map(({ pages }) => pages)])} stored={stored} />
      )}
    </WhenLoaded>
  );
}
