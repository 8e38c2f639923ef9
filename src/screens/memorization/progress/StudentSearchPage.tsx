import { useWords } from '../../../hooks/useWords';
import { useNavigator } from '../../../navigation/types';
import { useEveryCircle } from '../../../services/memorization/circles';
import { StudentPickerPage } from '../../students/StudentPickerPage';

/** Opens any student's progress, including a student in another teacher's circle or in none. */
export function StudentSearchPage() {
  const { t } = useWords('memorization');
  const navigation = useNavigator();
  const circles = useEveryCircle().data;
  const getCircleName = (studentId: string) =>
    circles && (circles.find((circle) => circle.student_ids.includes(studentId))?.name ?? t('circle.without'));
  return (
    <StudentPickerPage
      title={t('search.title')}
      getDetail={getCircleName}
      onSelect={(id) => navigation.navigate('StudentMemorization', { id })}
    />
  );
}
