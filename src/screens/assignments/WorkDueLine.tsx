import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { dotted, HeaderLine } from '../../components';
import { useWords } from '../../hooks/useWords';
import { useNavigator } from '../../navigation/types';
import { useWorkDue } from '../../services/assignments/studying';
import { useDeadlineText } from './useDeadlineText';
import { useOpenChildWork } from './useOpenChildWork';

export function WorkDueLine({ studentId }: { studentId: string }) {
  const { t } = useWords('assignments');
  const deadlineText = useDeadlineText();
  const navigation = useNavigator();
  const open = useOpenChildWork(studentId);
  return (
    <HeaderLine
      icon={ClipboardList}
      label={t('home.label')}
      read={useWorkDue(studentId)}
      content={([nearest, ...others]) =>
        nearest
          ? {
              title: nearest.assignment.title,
              facts: dotted(
                deadlineText(nearest.assignment),
                others.length > 0 && t('home.more', { count: others.length }),
              ),
              onPress: () => open(nearest),
            }
          : { title: t('home.none'), onPress: () => navigation.navigate('ChildAssignments') }
      }
    />
  );
}
