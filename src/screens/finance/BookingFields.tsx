import { DayField, dotted, Group, Notice, Rows } from '../../components';
import { useToday } from '../../context/school';
import { useWords } from '../../hooks/useWords';
import { AllocationRows } from './AllocationRows';
import { RupiahField } from './RupiahField';
import type { BookingForm } from './useBookingForm';

export function AmountAndDate({ form }: { form: BookingForm }) {
  const { t } = useWords('finance');
  return (
    <>
      <RupiahField label={t('review.received')} {...form.field('amount')} onChange={form.setAmount} />
      <DayField label={t('review.paidOn')} max={useToday()} {...form.field('transfer_date')} />
    </>
  );
}

/** How the money falls on the bills: oldest due first, until staff share it out themselves. */
export function SplitFields({ form }: { form: BookingForm }) {
  const { t, show } = useWords('finance');
  const { allocations, excess } = form.split;
  const shares = form.values.shares ?? [];
  if (allocations.length === 0) return null;

  const isByHand = shares.length > 0;
  const toggle = () =>
    form.set('shares', isByHand ? [] : allocations.map(({ bill_id, amount }) => ({ bill_id, amount })));
  const link = { label: t(isByHand ? 'review.usualSplit' : 'review.editSplit'), onPress: toggle };
  return (
    <>
      {form.difference && <Notice text={`${form.difference.title}. ${form.difference.body}`} />}
      <Group label={t('review.split')} link={isByHand || allocations.length > 1 ? link : undefined}>
        {shares.map(({ bill_id }, index) => {
          const line = allocations.find((each) => each.bill_id === bill_id);
          return (
            line && (
              <RupiahField
                key={bill_id}
                label={dotted(line.title, line.student_name)}
                hint={t('review.owed', { amount: show.rupiah(line.owed) })}
                {...form.field(`shares.${index}.amount`)}
              />
            )
          );
        })}
        {!isByHand && (
          <Rows>
            <AllocationRows allocations={allocations} excess={excess} />
          </Rows>
        )}
      </Group>
    </>
  );
}
