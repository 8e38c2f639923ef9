import { debtOf, isBillPayable, owedOn, sumRupiah, WAYS_TO_PAY, type Bill, type WayToPay } from '@rehal/domain';
import Wallet from 'lucide-react-native/icons/wallet';
import { useEffect, useState } from 'react';
import { Blank, ChoiceField, FormPage, Page } from '../../components';
import { WhenLoaded } from '../../components/WhenLoaded';
import { useToday } from '../../context/school';
import { useWords } from '../../hooks/useWords';
import { useNavigator, useParams } from '../../navigation/types';
import { useBillsToTick } from '../../services/finance/bills';
import { usePayment, useTakePayment } from '../../services/finance/payments';
import { newId } from '../../utils/newId';
import { BillTicks } from './BillTicks';
import { AmountAndDate, SplitFields } from './BookingFields';
import { PaymentRecord } from './PaymentRecord';
import { useBookingForm } from './useBookingForm';

interface FormProps {
  bills: Bill[];
  initialBill: Bill | undefined;
  /** Called when the clerk has edited or submitted the form. */
  onTouched: () => void;
}

function OfficePaymentForm({ bills, initialBill, onTouched }: FormProps) {
  const { t, show } = useWords('finance');
  const navigation = useNavigator();
  const takePayment = useTakePayment();
  const [id] = useState(newId);
  const [method, setMethod] = useState<WayToPay>('cash');
  const [selectedIds, setSelectedIds] = useState(initialBill ? [initialBill.id] : []);
  const selectedBills = bills.filter((bill) => selectedIds.includes(bill.id));
  const form = useBookingForm({
    debts: selectedBills.map(debtOf),
    initial: { amount: sumRupiah(selectedBills, owedOn), transfer_date: useToday() },
    save: (booking) => takePayment.run({ ...booking, id, method, bill_ids: selectedBills.map((bill) => bill.id) }),
    onBooked: () => navigation.replace('Payment', { id }),
  });

  const isTouched = form.isDirty || form.saving;
  useEffect(() => {
    if (isTouched) onTouched();
  }, [isTouched, onTouched]);

  // If only the reply was lost, the clerk must see the receipt and not take the money a second time.
  const storedPayment = usePayment(form.problem ? id : null).data;
  if (storedPayment) return <PaymentRecord payment={storedPayment} />;
  if (bills.length === 0 && !form.saving && !form.problem)
    return (
      <Page title={t('payment.take')}>
        <Blank icon={Wallet} title={t('list.noOpen')} hint={t('payment.nothingOwed')} />
      </Page>
    );

  function selectBills(selected: Bill[]) {
    const { amount } = form.values;
    setSelectedIds(selected.map((bill) => bill.id));
    form.setAmount(typeof amount === 'number' ? sumRupiah(selected, owedOn) : amount);
  }
  return (
    <FormPage title={t('payment.take')} subtitle={bills[0]?.student_name} form={form} submitLabel={t('payment.save')}>
      <BillTicks
        label={t('proof.covers')}
        bills={bills}
        ticked={selectedBills}
        hidesStudentName
        onChange={selectBills}
        error={selectedBills.length === 0 ? show.problem({ reason: 'no-bill-chosen' }) : undefined}
      />
      <AmountAndDate form={form} />
      <ChoiceField
        label={t('method.label')}
        choices={WAYS_TO_PAY.map((value) => ({ value, label: t(`method.${value}`) }))}
        value={method}
        onChange={setMethod}
      />
      {(selectedBills.length > 1 || form.difference !== null) && <SplitFields form={form} />}
    </FormPage>
  );
}

/** `bills` may come from a stale cache. An untouched form is reset when the refetch changes its bill. */
function OfficePayment({ bills, billId }: { bills: Bill[]; billId?: string }) {
  const initialBill = billId ? bills.find(({ id }) => id === billId) : bills.find(isBillPayable);
  const [lockedKey, setLockedKey] = useState<string | null>(null);
  const formKey = lockedKey ?? `${initialBill?.id}/${initialBill?.revision}`;
  return (
    <OfficePaymentForm key={formKey} bills={bills} initialBill={initialBill} onTouched={() => setLockedKey(formKey)} />
  );
}

export function TakePaymentPage() {
  const { t } = useWords('finance');
  const { studentId, billId } = useParams<'TakePayment'>();
  return (
    <WhenLoaded title={t('payment.take')} read={useBillsToTick([studentId])}>
      {(bills) => <OfficePayment key={studentId} bills={bills} billId={billId} />}
    </WhenLoaded>
  );
}
