import { concessionInput } from '@rehal/domain/finance/inputs';
import { Button, FormSheet, Line } from '../../components';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useWords } from '../../hooks/useWords';
import { amountIn, RupiahField } from './RupiahField';

interface Props {
  student: { name: string; amount: number };
  usual: number;
  onSet: (amount: number) => void;
  onClose: () => void;
}

export function ConcessionSheet({ student, usual, onSet, onClose }: Props) {
  const { t, show } = useWords('finance');
  function settleOn(amount: number) {
    onSet(amount);
    onClose();
  }
  const form = useSavingForm({
    schema: concessionInput(usual),
    initial: { amount: student.amount },
    save: ({ amount }) => Promise.resolve(settleOn(amountIn(amount))),
  });
  return (
    <FormSheet
      title={student.name}
      subtitle={t('billing.usualAmount', { amount: show.rupiah(usual) })}
      form={form}
      onClose={onClose}
    >
      <RupiahField label={t('billing.amount')} {...form.field('amount')} />
      <Line>
        <Button kind="soft" size="share" label={t('billing.waive')} onPress={() => settleOn(0)} />
        <Button kind="soft" size="share" label={t('billing.inFull')} onPress={() => settleOn(usual)} />
      </Line>
    </FormSheet>
  );
}
