import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../../components';
import { useWords } from '../../hooks/useWords';
import { useNavigator } from '../../navigation/types';
import { StudentPickerPage } from '../students/StudentPickerPage';

export function BillingPage() {
  const { t } = useWords('finance');
  const navigation = useNavigator();
  return (
    <StudentPickerPage
      title={t('bills')}
      subtitle={t('billing.hint')}
      onSelect={(studentId) => navigation.navigate('StudentBills', { studentId })}
      footer={
        <Button icon={Plus} label={t('billing.issue')} needsNetwork onPress={() => navigation.navigate('IssueBills')} />
      }
    />
  );
}
