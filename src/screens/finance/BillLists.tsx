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

interface Props extends PageProps {
  studentId: string;
  /** The empty state's hint when the student has no open bills. */
  noOpenBillsHint: string;
}

function BillList({ studentId, noOpenBillsHint, toolbar, ...page }: Props) {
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
        hint: open ? noOpenBillsHint : t('list.noClosedHint'),
      }}
    />
  );
}

export function FamilyBillsPage() {
  const { t } = useWords('finance');
  const title = t('bills');
  return (
    <ForChosenChild title={title}>
      {(studentId) => (
        <BillList
          studentId={studentId}
          title={title}
          noOpenBillsHint={t('list.noOpenHint')}
          toolbar={<ChildPicker />}
        />
      )}
    </ForChosenChild>
  );
}

export function StudentBillsPage() {
  const { t } = useWords('finance');
  const { studentId } = useParams<'StudentBills'>();
  const navigation = useNavigator();
  const student = useStudent(studentId).data;
  const hasNoOpenBills = useBillsOf(studentId, true).data?.length === 0;
  const issueAction = {
    icon: Plus,
    label: t('billing.issue'),
    onPress: () => navigation.navigate('IssueBills', { studentId }),
  };
  const paymentAction = {
    icon: Banknote,
    label: t('payment.take'),
    onPress: () => navigation.navigate('TakePayment', { studentId }),
  };
  const mainAction = hasNoOpenBills ? issueAction : paymentAction;
  return (
    <BillList
      studentId={studentId}
      title={student?.name ?? t('bills')}
      subtitle={dotted(student?.class_name, student?.nis && `NIS ${student.nis}`)}
      noOpenBillsHint={t('payment.nothingOwed')}
      actions={!hasNoOpenBills && <RoundButton {...issueAction} needsNetwork />}
      footer={<Button {...mainAction} needsNetwork />}
    />
  );
}
