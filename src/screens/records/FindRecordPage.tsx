import { useWords } from '../../hooks/useWords';
import { useNavigator } from '../../navigation/types';
import { StudentPickerPage } from '../students/StudentPickerPage';

export function FindRecordPage() {
  const { t } = useWords('records');
  const navigation = useNavigator();
  return (
    <StudentPickerPage
      title={t('listTitle')}
      subtitle={t('findHint')}
      onSelect={(id) => navigation.navigate('StudentRecord', { id })}
    />
  );
}
