import { splitPayment, type CommandInput, type Day, type Debt, type PaymentProof } from '@rehal/domain';
import type { PaymentOutcome } from '@rehal/domain/finance/commands';
import { bookingInput } from '@rehal/domain/finance/inputs';
import { askUser, toast } from '../../components';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useWords } from '../../hooks/useWords';
import { amountIn } from './RupiahField';

interface Options {
  debts: Debt[];
  initial: { amount: number; transfer_date: Day };
  save: (booking: Omit<CommandInput<'approveProof'>, 'id'>) => Promise<PaymentOutcome>;
  onBooked: (payment: PaymentProof) => void;
}

/** The form behind both an approval and a payment at the office. A short or an excess payment asks first. */
export function useBookingForm({ debts, initial, save, onBooked }: Options) {
  const { t, show } = useWords('finance');
  const form = useSavingForm({
    schema: bookingInput,
    initial: { ...initial, shares: [] },
    save(values) {
      const { remaining, excess } = splitPayment(debts, amountIn(values.amount));
      return save({ ...values, remaining, excess });
    },
    onSaved({ payment }: PaymentOutcome) {
      toast(t('review.booked', { numbers: payment.receipts.map((receipt) => receipt.number).join(', ') }));
      onBooked(payment);
    },
  });
  const amount = amountIn(form.values.amount);
  const split = splitPayment(debts, amount);

  function describeDifference() {
    if (amount === 0 || debts.length === 0 || split.remaining + split.excess === 0) return null;
    const kind = split.remaining > 0 ? 'short' : 'over';
    const facts = { amount: show.rupiah(split.remaining + split.excess) };
    return {
      title: t(`review.${kind}.title`, facts),
      body: t(`review.${kind}.body`, facts),
      confirm: t(`review.${kind}.confirm`),
    };
  }
  const difference = describeDifference();

  async function submit() {
    if (!difference || (await askUser(difference))) form.submit();
  }
  function setAmount(value: string | number) {
    form.set('shares', []);
    form.set('amount', value);
  }
  return { ...form, submit, setAmount, split, difference };
}

export type BookingForm = ReturnType<typeof useBookingForm>;
