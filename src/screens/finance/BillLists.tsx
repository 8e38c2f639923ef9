import Banknote from 'lucide-react-native/icons/banknote';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { Button, dotted, FilterChips, ListPage, RoundButton, type PageProps } from '../../components';
import { useWords } from '../../hooks/useWords';
import { useNavigator, useParams } from '../../navigation/types';
import { useBillsOf } from '../../services/finance/bills';
import { useStudent } from '../../services/school/directory';
import { ChildPicker, ForChosenChild } from '../students/ChildPicker';
import { BillCard } from './BillCard';

function BillList({ studentId, toolbar, ...page }: PageProps & { studentId: string }) {
  const { t } = useWords('finance');
  const [open, setOpen] = useState(true);
  const choices = [
    { value: true, label: t('list.open') },
    { value: false, label: t('list.closed') },
  ];
  return (
    <ListPage
      {...page}
      toolbar={
        <>
          {toolbar}
          <FilterChips label={t('list.filter')} choices={choices} value={open} onChange={setOpen} />
        </>
      }
      read={useBillsOf(studentId, open)}
      row={(bill) => <BillCard bill={bill} />}
      empty={{
        icon: Wallet,
        title: t(open ? 'list.noOpen' : 'list.noClosed'),
        hint: t(open ? 'list.noOpenHint' : 'list.noClosedHint'),
      }}
    />
  );
}

export function FamilyBillsPage() {
  const title = useWords('finance').t('bills');
  return (
    <ForChosenChild title={title}>
      {(studentId) => <BillList studentId={studentId} title={title} toolbar={<ChildPicker />} />}
    </ForChosenChild>
  );
}

export function StudentBillsPage() {
  const { t } = useWords('finance');
  const { studentId } = useParams<'StudentBills'>();
  const navigation = useNavigator();
  const student = useStudent(studentId).data;
  return (
    <BillList
      studentId={studentId}
      title={student?.name ?? t('bills')}
      subtitle={dotted(student?.class_name, student?.nis)}
      actions={
        <RoundButton
          icon={Plus}
          label={t('billing.issue')}
          needsNetwork
          onPress={() => navigation.navigate('IssueBills', { studentId })}
        />
      }
      footer={
        <Button
          icon={Banknote}
          label={t('payment.take')}
          needsNetwork
          onPress={() => navigation.navigate('TakePayment', { studentId })}
        />
      }
    />
  );
}
