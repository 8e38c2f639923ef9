import { isBillCancellable, isBillEditable, type Bill } from '@rehal/domain';
import { financeCommands } from '@rehal/domain/finance/commands';
import { useState } from 'react';
import { askUser, Button, DayField, FormSheet, Line, Meter, Notice, TickField } from '../../components';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useWords } from '../../hooks/useWords';
import { useCancelBill, useEditBill, useWithdrawBills } from '../../services/finance/bills';
import { newId } from '../../utils/newId';
import { ReasonSheet } from './ReasonSheet';
import { RupiahField } from './RupiahField';

interface SheetProps {
  bill: Bill;
  title: string;
  onClose: () => void;
}

function EditBillSheet({ bill, title, onClose }: SheetProps) {
  const { t, show } = useWords('finance');
  const { id, revision, amount, due, paid_amount } = bill;
  const form = useSavingForm({
    schema: financeCommands.editBill.input,
    initial: { id, revision, amount: amount || '', due },
    save: useEditBill().run,
    onSaved: onClose,
  });
  const isBehind = form.values.revision !== revision && !form.saving;
  return (
    <FormSheet title={title} subtitle={bill.title} form={form} onClose={onClose}>
      {isBehind && (
        <Notice
          text={t('bill.now', { amount: show.rupiah(amount), day: show.day(due), paid: show.rupiah(paid_amount) })}
        />
      )}
      <RupiahField label={t('amount')} {...form.field('amount')} />
      <DayField label={t('due')} {...form.field('due')} />
    </FormSheet>
  );
}

function CancelBillSheet({ bill, title, onClose }: SheetProps) {
  const { t } = useWords('finance');
  const [runId] = useState(newId);
  const [isWholeRun, setWholeRun] = useState(false);
  const cancel = useCancelBill();
  const withdraw = useWithdrawBills();
  async function chooseWholeRun(isTicked: boolean) {
    const question = { title: t('bill.wholeRun'), body: t('bill.wholeRunBody'), confirm: t('bill.wholeRunConfirm') };
    setWholeRun(isTicked && (await askUser({ ...question, danger: true })));
  }
  return (
    <ReasonSheet
      title={title}
      subtitle={bill.title}
      save={(reason) =>
        isWholeRun ? withdraw.run({ id: runId, issue_id: bill.issue_id, reason }) : cancel.run({ id: bill.id, reason })
      }
      onClose={onClose}
    >
      <TickField
        label={t('bill.wholeRun')}
        hint={t('bill.wholeRunHint')}
        value={isWholeRun}
        onChange={chooseWholeRun}
      />
      {withdraw.progress && <Meter label={t('billing.progress')} {...withdraw.progress} />}
    </ReasonSheet>
  );
}

export function BillCorrections({ bill }: { bill: Bill }) {
  const { t } = useWords('finance');
  const [sheet, setSheet] = useState<'edit' | 'cancel' | null>(null);
  const editLabel = t(bill.status === 'waived' || bill.status === 'cancelled' ? 'bill.restore' : 'bill.edit');
  const close = () => setSheet(null);
  return (
    <>
      {isBillEditable(bill) && (
        <Line>
          <Button kind="soft" size="share" label={editLabel} needsNetwork onPress={() => setSheet('edit')} />
          {isBillCancellable(bill) && (
            <Button
              kind="danger"
              size="share"
              label={t('bill.cancel')}
              needsNetwork
              onPress={() => setSheet('cancel')}
            />
          )}
        </Line>
      )}
      {sheet === 'edit' && <EditBillSheet bill={bill} title={editLabel} onClose={close} />}
      {sheet === 'cancel' && <CancelBillSheet bill={bill} title={t('bill.cancel')} onClose={close} />}
    </>
  );
}
