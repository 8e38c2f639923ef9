import { checkInput, monthOf, WAYS_TO_PAY } from '@rehal/domain';
import { reportRangeInput } from '@rehal/domain/finance/inputs';
import Banknote from 'lucide-react-native/icons/banknote';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { Button, Card, DayField, dotted, Line, ListPage, Loaded, Stack, Text } from '../../components';
import { useToday } from '../../context/school';
import { useWords } from '../../hooks/useWords';
import { usePaymentsIn, usePaymentsSpreadsheet, usePaymentTotals } from '../../services/finance/reports';
import { ready } from '../../utils/loadable';
import { PaymentCard } from './PaymentCard';

export function PaymentsPage() {
  const { t, show } = useWords('finance');
  const today = useToday();
  const [from, setFrom] = useState(`${monthOf(today)}-01`);
  const [to, setTo] = useState(today);
  const checked = checkInput(reportRangeInput, { from, to });
  const range = checked.ok ? checked.value : null;
  const getFieldError = (field: string) =>
    !checked.ok && checked.problems[0].field === field ? show.problem(checked.problems[0]) : undefined;
  const payments = usePaymentsIn(range);
  const totals = usePaymentTotals(range);
  const spreadsheet = usePaymentsSpreadsheet();
  const showsListError = payments.error !== null && payments.data === undefined;
  const hasNoPayments = payments.data?.length === 0;
  return (
    <ListPage
      title={t('payments.title')}
      subtitle={t('payments.meaning')}
      toolbar={
        <Line>
          <DayField
            grow
            label={t('payments.from')}
            value={from}
            onChange={setFrom}
            error={getFieldError('from')}
            max={today}
          />
          <DayField grow label={t('payments.to')} value={to} onChange={setTo} error={getFieldError('to')} max={today} />
        </Line>
      }
      above={
        range &&
        !showsListError &&
        !hasNoPayments && (
          <Loaded read={totals} small>
            {(sums) => (
              <Card>
                <Stack gap="xs">
                  <Text kind="label" ink="muted">
                    {t('payments.total')}
                  </Text>
                  <Text kind="display">{show.rupiah(sums.cash + sums.transfer)}</Text>
                  <Text kind="small" ink="muted">
                    {dotted(...WAYS_TO_PAY.map((way) => `${t(`method.${way}`)} ${show.rupiah(sums[way])}`))}
                  </Text>
                </Stack>
              </Card>
            )}
          </Loaded>
        )
      }
      read={range ? payments : ready([])}
      row={(payment) => <PaymentCard payment={payment} />}
      empty={
        checked.ok
          ? { icon: Banknote, title: t('payments.none'), hint: t('payments.noneHint') }
          : { icon: Banknote, title: t('payments.noRange'), hint: t('payments.noRangeHint') }
      }
      footer={
        <Button
          icon={Download}
          label={t('spreadsheet')}
          disabled={!range || hasNoPayments}
          busy={spreadsheet.busy}
          needsNetwork
          onPress={() => spreadsheet.run({ from, to })}
        />
      }
    />
  );
}
