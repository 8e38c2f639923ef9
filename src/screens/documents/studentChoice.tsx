import { dotted, ItemCard, ListPage, Monogram } from '../../components';
import { useWords } from '../../hooks/useWords';
import { useNavigator } from '../../navigation/types';
import { useStudentFinder } from '../students/useStudentFinder';

function StudentChoice({ next }: { next: 'NewLetter' | 'OwnerDocuments' }) {
  const { t } = useWords('documents');
  const navigation = useNavigator();
  const { read, empty, toolbar } = useStudentFinder();
  return (
    <ListPage
      title={t(next === 'NewLetter' ? 'letter.write' : 'byStudent')}
      subtitle={t('chooseStudent')}
      toolbar={toolbar}
      read={read}
      empty={empty}
      row={(student) => (
        <ItemCard
          leading={<Monogram name={student.name} />}
          title={student.name}
          facts={dotted(student.class_name, student.nis ?? student.nisn)}
          onPress={() => navigation.navigate(next, { studentId: student.id })}
        />
      )}
    />
  );
}

export const LetterRecipientsPage = () => <StudentChoice next="NewLetter" />;
export const DocumentOwnersPage = () => <StudentChoice next="OwnerDocuments" />;
