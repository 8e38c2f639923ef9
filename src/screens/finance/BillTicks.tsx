import { isBillPayable, owedOn, type Bill } from '@rehal/domain';
import { useState } from 'react';
import { Button, dotted, FieldFrame, Rows, Text, TickRow, toggled, type Labelled } from '../../components';
import { useWords } from '../../hooks/useWords';
import { useBillStatus } from './BillCard';

const SHOWN_AT_FIRST = 3;

interface Props extends Labelled {
  bills: Bill[];
  ticked: Bill[];
  /** For a page whose header already names the only student. */
  hidesStudentName?: boolean;
  onChange: (ticked: Bill[]) => void;
}

/** A year of bills for three children is long, so the later ones wait behind a button. */
export function BillTicks({ bills, ticked, hidesStudentName, onChange, ...frame }: Props) {
  const { t, show } = useWords('finance');
  const statusOf = useBillStatus();
  const [showsAll, setShowsAll] = useState(false);
  const [tickedAtFirst] = useState(() => ticked.map(({ id }) => id));
  const shown = bills.filter(
    (bill, index) => showsAll || index < SHOWN_AT_FIRST || tickedAtFirst.includes(bill.id) || ticked.includes(bill),
  );
  return (
    <FieldFrame {...frame}>
      <Rows>
        {shown.map((bill) => (
          <TickRow
            key={bill.id}
            title={bill.title}
            facts={dotted(
              !hidesStudentName && bill.student_name,
              statusOf(bill).tone !== 'plain' && statusOf(bill).label,
            )}
            trailing={<Text kind="label">{show.rupiah(owedOn(bill))}</Text>}
            value={ticked.includes(bill)}
            disabled={!isBillPayable(bill) && !ticked.includes(bill)}
            onChange={() => onChange(toggled(ticked, bill))}
          />
        ))}
      </Rows>
      {shown.length < bills.length && (
        <Button
          kind="quiet"
          size="compact"
          label={t('proof.more', { number: bills.length - shown.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </FieldFrame>
  );
}
