import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { Card, Group, Meter, RowItem, Rows } from '../../components';
import { useWords } from '../../hooks/useWords';
import { useNavigator } from '../../navigation/types';
import { useSetupProgress } from '../../services/school/setup';

const SETUP_ORDER = [
  ['settings', 'SchoolSettings'],
  ['subjects', 'Subjects'],
  ['teachers', 'Accounts'],
  ['classes', 'Classes'],
  ['students', 'Students'],
  ['lessons', 'TimetableEditor'],
] as const;

/** It only guides, so it shows nothing while loading, on failure, or once all is done. */
export function SetupSteps() {
  const { t } = useWords('school');
  const { t: translateEnrolment } = useWords('enrolment');
  const navigation = useNavigator();
  const isDone = useSetupProgress().data;
  const doneCount = SETUP_ORDER.filter(([step]) => isDone?.[step]).length;
  if (!isDone || doneCount === SETUP_ORDER.length) return null;
  const hints: Partial<Record<string, string>> = { classes: translateEnrolment('setupClassesHint') };
  return (
    <Group label={t('setup.title')}>
      <Card>
        <Meter label={t('setup.progress')} done={doneCount} total={SETUP_ORDER.length} />
      </Card>
      <Rows>
        {SETUP_ORDER.map(([step, route]) => (
          <RowItem
            key={step}
            icon={isDone[step] ? Check : CircleDashed}
            tone={isDone[step] ? 'good' : 'plain'}
            title={t(`setup.${step}`)}
            facts={isDone[step] ? t('common:done') : hints[step]}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </Rows>
    </Group>
  );
}
