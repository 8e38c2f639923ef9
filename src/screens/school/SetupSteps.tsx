import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { Card, Group, Meter, Pill, RowItem, Rows } from '../../components';
import { useWords } from '../../hooks/useWords';
import { useNavigator } from '../../navigation/types';
import { useSetupProgress } from '../../services/school/setup';
import { useIsNarrow } from '../../theme';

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
  const isNarrow = useIsNarrow();
  const isDone = useSetupProgress().data;
  const doneCount = SETUP_ORDER.filter(([step]) => isDone?.[step]).length;
  if (!isDone || doneCount === SETUP_ORDER.length) return null;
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
            facts={step === 'classes' && !isDone.classes ? translateEnrolment('setupClassesHint') : undefined}
            trailing={isDone[step] && !isNarrow && <Pill label={t('common:done')} tone="good" />}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </Rows>
    </Group>
  );
}
