import { usePreventRemove } from '@react-navigation/native';
import { matchesSearch, sumRupiah, type BillingPreviewRow, type CommandInput } from '@rehal/domain';
import Users from 'lucide-react-native/icons/users';
import { useRef, useState } from 'react';
import { Button, dotted, ItemCard, ListPage, Meter, Notice, SearchPill, Text, toast } from '../../components';
import { useWords } from '../../hooks/useWords';
import { useNavigator } from '../../navigation/types';
import { useIssueBills } from '../../services/finance/bills';
import { ready } from '../../utils/loadable';
import { ConcessionSheet } from './ConcessionSheet';
import { amountIn } from './RupiahField';

/** What staff have set in this preview, by student. Infinity is the full amount, whatever that becomes. */
export type Concessions = Record<string, number>;
type PricedRow = BillingPreviewRow & { amount: number };

interface Props {
  billing: CommandInput<'issueBills'>;
  subtitle: string;
  rows: BillingPreviewRow[];
  concessions: Concessions;
  onConcessions: (concessions: Concessions) => void;
  onBack: () => void;
}

export function BillingPreview({ billing, subtitle, rows, concessions, onConcessions, onBack }: Props) {
  const { t, show } = useWords('finance');
  const navigation = useNavigator();
  const issue = useIssueBills();
  const [typed, setTyped] = useState('');
  const [editing, setEditing] = useState<PricedRow | null>(null);
  const isIssued = useRef(false);
  usePreventRemove(true, ({ data }) => (isIssued.current ? navigation.dispatch(data.action) : onBack()));

  const usual = amountIn(billing.amount);
  const months = Number(billing.months);
  // Those carried over come first, where staff will see them.
  const priced = [
    ...rows.filter((row) => row.concession !== null),
    ...rows.filter((row) => row.concession === null),
  ].map((row) => ({ ...row, amount: Math.min(usual, concessions[row.id] ?? row.concession ?? usual) }));
  const fresh = priced.filter((row) => row.new_bills > 0);
  const lowered = fresh.filter((row) => row.amount < usual);

  async function confirm() {
    await issue.run({ ...billing, concessions: lowered.map(({ id, amount }) => ({ student_id: id, amount })) });
    isIssued.current = true;
    toast(t('billing.issued'));
    navigation.goBack();
  }

  function previewRow(row: PricedRow) {
    const { name, class_name, amount, new_bills } = row;
    if (new_bills === 0)
      return <ItemCard title={name} facts={class_name} status={{ label: t('billing.alreadyBilled'), tone: 'plain' }} />;
    return (
      <ItemCard
        title={name}
        facts={dotted(class_name, show.rupiah(amount), months > 1 && t('billing.monthCount', { count: new_bills }))}
        status={amount < usual ? { label: t(amount ? 'billing.lowered' : 'status.waived'), tone: 'neutral' } : null}
        onPress={() => issue.busy || setEditing(row)}
      />
    );
  }

  return (
    <>
      <ListPage
        title={t('billing.previewTitle')}
        subtitle={subtitle}
        toolbar={<SearchPill label={t('billing.search')} value={typed} onChange={setTyped} />}
        above={<Notice tone="neutral" text={t(fresh.length > 0 ? 'billing.previewHint' : 'billing.nothingNew')} />}
        read={ready(typed ? priced.filter((row) => matchesSearch(typed, row.name, row.class_name)) : priced)}
        row={previewRow}
        empty={{ icon: Users, title: t('common:students.none'), hint: t('common:students.noneHint') }}
        footer={
          <>
            {issue.progress && <Meter label={t('billing.progress')} {...issue.progress} />}
            <Text kind="label" center>
              {dotted(
                t('studentCount', { count: fresh.length }),
                lowered.length > 0 && t('billing.loweredCount', { number: lowered.length }),
                show.rupiah(sumRupiah(fresh, (row) => row.amount * row.new_bills)),
              )}
            </Text>
            <Button
              label={t('billing.confirm', {
                count: fresh.reduce((count, row) => count + (row.amount > 0 ? row.new_bills : 0), 0),
              })}
              disabled={fresh.length === 0}
              busy={issue.busy}
              needsNetwork
              onPress={confirm}
            />
          </>
        }
      />
      {editing && (
        <ConcessionSheet
          student={editing}
          usual={usual}
          onSet={(amount) => onConcessions({ ...concessions, [editing.id]: amount < usual ? amount : Infinity })}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}
