import { dotted, ItemCard, ListPage, Monogram } from '../../components';
import { useWords } from '../../hooks/useWords';
import { useNavigator } from '../../navigation/types';
import { useCache } from '../../services/reads';
import { useStudentFinder } from '../students/useStudentFinder';

export function FindRecordPage() {
  const { t } = useWords('records');
  const navigation = useNavigator();
  const cache = useCache();
  const { read, toolbar, empty } = useStudentFinder();
  return (
    <ListPage
      title={t('title')}
      subtitle={t('findHint')}
      toolbar={toolbar}
      read={read}
      empty={empty}
      row={(student) => (
        <ItemCard
          leading={<Monogram name={student.name} />}
          title={student.name}
          facts={dotted(student.class_name, student.nis && `NIS ${student.nis}`)}
          status={student.active ? null : { label: t('left'), tone: 'plain' }}
          onPress={() => {
            cache.previewRecord('students', student);
            navigation.navigate('StudentRecord', { id: student.id });
          }}
        />
      )}
    />
  );
}
