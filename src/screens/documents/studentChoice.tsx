import { useWords } from '../../hooks/useWords';
import { useNavigator } from '../../navigation/types';
import { StudentPickerPage } from '../students/StudentPickerPage';

function StudentChoice({ nextRoute }: { nextRoute: 'NewLetter' | 'OwnerDocuments' }) {
  const { t } = useWords('documents');
  const navigation = useNavigator();
  return (
    <StudentPickerPage
      title={t(nextRoute === 'NewLetter' ? 'letter.write' : 'byStudent')}
      subtitle={t('chooseStudent')}
      onSelect={(studentId) => navigation.navigate(nextRoute, { studentId })}
    />
  );
}

export const LetterRecipientsPage = () => <StudentChoice nextRoute="NewLetter" />;
export const DocumentOwnersPage = () => <StudentChoice nextRoute="OwnerDocuments" />;
