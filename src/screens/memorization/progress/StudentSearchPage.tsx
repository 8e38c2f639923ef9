import { dotted, ItemCard, ListPage, Monogram } from '../../../components';
import { useWords } from '../../../hooks/useWords';
import { useNavigator } from '../../../navigation/types';
import { useEveryCircle } from '../../../services/memorization/circles';
import { useCache } from '../../../services/reads';
import { useStudentFinder } from '../../students/useStudentFinder';

/** Opens any student's progress, including a student in another teacher's circle or in none. */
export function StudentSearchPage() {
  const { t } = useWords('memorization');
  const navigation = useNavigator();
  const cache = useCache();
  const { read, toolbar, empty } = useStudentFinder();
  const circles = useEveryCircle().data;
  const getCircleName = (studentId: string) =>
    circles && (circles.find((circle) => circle.student_ids.includes(studentId))?.name ?? t('circle.without'));
  return (
    <ListPage
      title={t('search.title')}
      toolbar={toolbar}
      read={read}
      empty={empty}
      row={(student) => (
        <ItemCard
          leading={<Monogram name={student.name} />}
          title={student.name}
          facts={dotted(student.class_name, getCircleName(student.id))}
          onPress={() => {
            cache.previewRecord('students', student);
            navigation.navigate('StudentMemorization', { id: student.id });
          }}
        />
      )}
    />
  );
}
