import Plus from 'lucide-react-native/icons/plus';
import { Button, dotted, ItemCard, ListPage, Monogram } from '../../components';
import { useWords } from '../../hooks/useWords';
import { useNavigator } from '../../navigation/types';
import { useStudentFinder } from '../students/useStudentFinder';

export function BillingPage() {
  const { t } = useWords('finance');
  const navigation = useNavigator();
  const { toolbar, read, empty } = useStudentFinder();
  return (
    <ListPage
      title={t('bills')}
      subtitle={t('billing.hint')}
      toolbar={toolbar}
      read={read}
      empty={empty}
      row={(student) => (
        <ItemCard
          leading={<Monogram name={student.name} />}
          title={student.name}
          facts={dotted(student.class_name, student.nis, !student.active && t('arrears.leavers'))}
          onPress={() => navigation.navigate('StudentBills', { studentId: student.id })}
        />
      )}
      footer={
        <Button icon={Plus} label={t('billing.issue')} needsNetwork onPress={() => navigation.navigate('IssueBills')} />
      }
    />
  );
}
