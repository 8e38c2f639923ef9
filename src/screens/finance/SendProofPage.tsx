import { owedOn, sumRupiah, type Bill } from '@rehal/domain';
import { financeCommands, type PaymentOutcome } from '@rehal/domain/finance/commands';
import { useState } from 'react';
import { DayField, FormPage, Notice, toast } from '../../components';
import { WhenLoaded } from '../../components/WhenLoaded';
import { useToday } from '../../context/school';
import { useSession } from '../../context/session';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useWords } from '../../hooks/useWords';
import { useNavigator, useParams } from '../../navigation/types';
import { useBill, useBillsToTick } from '../../services/finance/bills';
import { useSubmitProof, useUsualBank } from '../../services/finance/payments';
import { together } from '../../utils/loadable';
import { newId } from '../../utils/newId';
import { OneFileField } from '../files/FilesField';
import { BillTicks } from './BillTicks';
import { amountIn, RupiahField } from './RupiahField';
import { SenderBankField } from './SenderBankField';

const idsOf = (bills: Bill[]) => bills.map(({ id }) => id);

function ProofForm({ bill, others, bank }: { bill: Bill; others: Bill[]; bank: string }) {
  const { t, show } = useWords('finance');
  const { account } = useSession();
  const navigation = useNavigator();
  const today = useToday();
  const submit = useSubmitProof();
  // A form whose reply was lost must not come back for this bill's next proof.
  const [attempt] = useState(() => bill.history.filter((event) => event.kind === 'proof').length);
  const bills = idsOf(others).includes(bill.id) ? others : [bill, ...others];
  const among = (ids: string[]) => bills.filter(({ id }) => ids.includes(id));

  const form = useSavingForm({
    schema: financeCommands.submitProof.input,
    initial: {
      id: newId(),
      bill_ids: [bill.id],
      image_url: null,
      amount: owedOn(bill),
      transfer_date: today,
      sender_bank: bank,
    },
    keepAs: `proof/${account.id}/${bill.id}/${attempt}`,
    // A ticked bill that has been paid since is off the screen, where it could never be unticked.
    save: (values) => submit.run({ ...values, bill_ids: idsOf(among(values.bill_ids)) }),
    onSaved({ payment }: PaymentOutcome) {
      toast(t('proof.sent'));
      const coversOpenedBill = payment.allocations.some((line) => line.bill_id === bill.id);
      navigation.popTo('Bill', { id: coversOpenedBill ? bill.id : payment.bill_id });
    },
  });
  const ticked = among(form.values.bill_ids);
  const total = sumRupiah(ticked, owedOn);
  const amount = amountIn(form.values.amount);

  function tick(chosen: Bill[]) {
    form.set('bill_ids', idsOf(chosen));
    // An amount that the payer typed is what the slip says, and stays.
    if (typeof form.values.amount === 'number') form.set('amount', sumRupiah(chosen, owedOn));
  }

  return (
    <FormPage
      title={t('proof.send')}
      subtitle={`${t('billCount', { count: ticked.length })} · ${show.rupiah(total)}`}
      form={form}
      submitLabel={t('common:send')}
    >
      <BillTicks
        label={t('proof.covers')}
        bills={bills}
        ticked={ticked}
        onChange={tick}
        error={form.field('bill_ids').error}
      />
      <OneFileField
        collection="payment_proofs"
        record={form.values.id}
        label={t('proof.image')}
        hint={t('proof.imageHint')}
        {...form.field('image_url')}
      />
      <RupiahField label={t('proof.amount')} {...form.field('amount')} />
      {amount > 0 && total > 0 && amount !== total && (
        <Notice
          text={t(amount < total ? 'proof.short' : 'proof.over', { amount: show.rupiah(Math.abs(total - amount)) })}
        />
      )}
      <DayField label={t('proof.date')} max={today} {...form.field('transfer_date')} />
      <SenderBankField label={t('proof.bank')} {...form.field('sender_bank')} />
    </FormPage>
  );
}

export function SendProofPage() {
  const { t } = useWords('finance');
  const read = together({
    bill: useBill(useParams<'SendProof'>().id),
    others: useBillsToTick(useSession().account.student_ids),
    bank: useUsualBank(),
  });
  return (
    <WhenLoaded title={t('proof.send')} read={read}>
      {(found) => <ProofForm key={found.bill.id} {...found} />}
    </WhenLoaded>
  );
}
