import { debtOf, isBillPayable, owedOn, sumRupiah, WAYS_TO_PAY, type Bill, type WayToPay } from '@rehal/domain';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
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

function OfficePaymentForm({ bills, billId }: { bills: Bill[]; billId?: string }) {
  const { t, show } = useWords('finance');
  const navigation = useNavigator();
  const take = useTakePayment();
  const [id] = useState(newId);
  const [method, setMethod] = useState<WayToPay>('cash');
  const [tickedIds, setTickedIds] = useState([billId ?? bills.find(isBillPayable)?.id]);
  const ticked = bills.filter((bill) => tickedIds.includes(bill.id));
  const form = useBookingForm({
    debts: ticked.map(debtOf),
    initial: { amount: sumRupiah(ticked, owedOn), transfer_date: useToday() },
    save: (booking) => take.run({ ...booking, id, method, bill_ids: ticked.map((bill) => bill.id) }),
    onBooked: () => navigation.replace('Payment', { id }),
  });

  // If only the reply was lost, the clerk must see the receipt and not take the money a second time.
  const savedAfterAll = usePayment(form.problem ? id : null).data;
  if (savedAfterAll) return <PaymentRecord payment={savedAfterAll} />;
  if (bills.length === 0 && !form.saving && !form.problem)
    return (
      <Page title={t('payment.take')}>
        <Blank icon={Wallet} title={t('list.noOpen')} hint={t('payment.nothingOwed')} />
      </Page>
    );

  function tick(chosen: Bill[]) {
    const { amount } = form.values;
    setTickedIds(chosen.map((bill) => bill.id));
    form.setAmount(typeof amount === 'number' ? sumRupiah(chosen, owedOn) : amount);
  }
  return (
    <FormPage title={t('payment.take')} subtitle={bills[0]?.student_name} form={form} submitLabel={t('payment.save')}>
      <BillTicks
        label={t('proof.covers')}
        bills={bills}
        ticked={ticked}
        onChange={tick}
        error={ticked.length === 0 ? show.problem({ reason: 'no-bill-chosen' }) : undefined}
      />
      <AmountAndDate form={form} />
      <ChoiceField
        label={t('method.label')}
        choices={WAYS_TO_PAY.map((value) => ({ value, label: t(`method.${value}`) }))}
        value={method}
        onChange={setMethod}
      />
      <SplitFields form={form} />
    </FormPage>
  );
}

export function TakePaymentPage() {
  const { t } = useWords('finance');
  const { studentId, billId } = useParams<'TakePayment'>();
  return (
    <WhenLoaded title={t('payment.take')} read={useBillsToTick([studentId])}>
      {(bills) => <OfficePaymentForm key={studentId} bills={bills} billId={billId} />}
    </WhenLoaded>
  );
}
