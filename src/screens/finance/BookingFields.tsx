import { DayField, dotted, Group, Notice, Rows, Stack } from '../../components';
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

/** One amount field per bill, for a manual split. */
function ShareFields({ form }: { form: BookingForm }) {
  const { t, show } = useWords('finance');
  return (
    <Stack gap="lg">
      {form.values.shares?.map(({ bill_id }, index) => {
        const line = form.split.allocations.find((allocation) => allocation.bill_id === bill_id);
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
    </Stack>
  );
}

/** The allocation of the amount to bills: oldest due first, unless staff enter `shares` manually. */
export function SplitFields({ form }: { form: BookingForm }) {
  const { t } = useWords('finance');
  const { allocations, excess } = form.split;
  if (allocations.length === 0) return null;

  const isManual = Boolean(form.values.shares?.length);
  const toggleManualSplit = () =>
    form.set('shares', isManual ? [] : allocations.map(({ bill_id, amount }) => ({ bill_id, amount })));
  const link = { label: t(isManual ? 'review.usualSplit' : 'review.editSplit'), onPress: toggleManualSplit };
  return (
    <>
      {form.difference && <Notice text={`${form.difference.title}. ${form.difference.body}`} />}
      <Group label={t('review.split')} link={isManual || allocations.length > 1 ? link : undefined}>
        {isManual ? (
          <ShareFields form={form} />
        ) : (
          <Rows>
            <AllocationRows allocations={allocations} excess={excess} />
          </Rows>
        )}
      </Group>
    </>
  );
}
