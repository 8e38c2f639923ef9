import { billedMonthsText, monthOf, MOST_BILLED_MONTHS, usualDueDay, type BillingPreviewRow } from '@rehal/domain';
import { billingInput } from '@rehal/domain/finance/inputs';
import { useState } from 'react';
import {
  DayField,
  dotted,
  FieldFrame,
  FormPage,
  Loaded,
  ManyChoiceField,
  MonthStepper,
  PickerField,
  TextField,
  TickField,
} from '../../components';
import { useToday } from '../../context/school';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useWords } from '../../hooks/useWords';
import { useParams } from '../../navigation/types';
import { usePreviewBills } from '../../services/finance/bills';
import { useClasses } from '../../services/school/directory';
import { newId } from '../../utils/newId';
import { BillingPreview, type Concessions } from './BillingPreview';
import { RupiahField } from './RupiahField';
import { StudentsField } from './StudentsField';

export function IssueBillsPage() {
  const { t, language } = useWords('finance');
  const studentId = useParams<'IssueBills'>()?.studentId;
  const today = useToday();
  const classes = useClasses();
  const [rows, setRows] = useState<BillingPreviewRow[] | null>(null);
  const [concessions, setConcessions] = useState<Concessions>({});
  const form = useSavingForm({
    schema: billingInput,
    initial: {
      id: newId(),
      fee: '',
      amount: '',
      first_month: monthOf(today),
      months: 1,
      due: usualDueDay(monthOf(today), today),
      class_ids: [],
      student_ids: studentId ? [studentId] : [],
    },
    save: usePreviewBills().run,
    onSaved: setRows,
  });
  const { first_month, due, class_ids } = form.values;
  const months = Number(form.values.months);

  if (rows)
    return (
      <BillingPreview
        billing={form.values}
        subtitle={dotted(form.values.fee, billedMonthsText({ first_month, months, due }, language))}
        rows={rows}
        concessions={concessions}
        onConcessions={setConcessions}
        onBack={() => setRows(null)}
      />
    );
  return (
    // A preview saves nothing, so leaving still asks.
    <FormPage title={t('billing.issue')} form={{ ...form, isSaved: () => false }} submitLabel={t('billing.preview')}>
      <TextField label={t('billing.fee')} hint={t('billing.feeHint')} {...form.field('fee')} />
      <RupiahField label={t('billing.amount')} {...form.field('amount')} />
      <FieldFrame label={t('billing.firstMonth')}>
        <MonthStepper
          value={first_month}
          onChange={(month) => {
            form.set('first_month', month);
            form.set('due', usualDueDay(month, today));
          }}
        />
      </FieldFrame>
      <PickerField
        label={t('billing.months')}
        hint={billedMonthsText({ first_month, months, due }, language)}
        choices={Array.from({ length: MOST_BILLED_MONTHS }, (_, index) => ({
          value: index + 1,
          label: t('billing.monthCount', { count: index + 1 }),
        }))}
        {...form.field('months')}
      />
      <DayField label={t('due')} hint={months > 1 ? t('billing.dueHint') : undefined} {...form.field('due')} />
      <Loaded read={classes} small>
        {(rooms) => (
          <>
            <ManyChoiceField
              label={t('common:class')}
              choices={rooms.map(({ id, name }) => ({ value: id, label: name }))}
              {...form.field('class_ids')}
            />
            {rooms.length > 1 && (
              <TickField
                label={t('billing.allClasses')}
                value={class_ids.length === rooms.length}
                onChange={(all) => form.set('class_ids', all ? rooms.map(({ id }) => id) : [])}
              />
            )}
          </>
        )}
      </Loaded>
      <StudentsField label={t('billing.students')} {...form.field('student_ids')} />
    </FormPage>
  );
}
