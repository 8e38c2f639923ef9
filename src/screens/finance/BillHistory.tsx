import type { Bill } from '@rehal/domain';
import { dotted, Group, RowItem, Rows } from '../../components';
import { useWords } from '../../hooks/useWords';
import { useNavigator } from '../../navigation/types';

/** Who did what and when, newest first. */
export function BillHistory({ bill, opensPayments }: { bill: Bill; opensPayments: boolean }) {
  const { t, show } = useWords('finance');
  const navigation = useNavigator();
  const rows = bill.history.map((event, index) => (
    <RowItem
      key={index}
      label={dotted(show.instant(event.at), event.by_name)}
      title={t(`events.${event.kind}`)}
      facts={dotted(
        'amount' in event && event.amount > 0 && show.rupiah(event.amount),
        'method' in event && t(`method.${event.method}`),
        'due' in event && t('dueOn', { day: show.day(event.due) }),
        'reason' in event && event.reason,
      )}
      onPress={
        opensPayments && 'payment_id' in event ? () => navigation.push('Payment', { id: event.payment_id }) : undefined
      }
    />
  ));
  return (
    <Group label={t('bill.history')}>
      <Rows>{rows.reverse()}</Rows>
    </Group>
  );
}
