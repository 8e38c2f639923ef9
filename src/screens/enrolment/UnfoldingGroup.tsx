import { Fragment, useState, type ReactNode } from 'react';
import { Button, Group, Rows } from '../../components';
import { useWords } from '../../hooks/useWords';

interface Props<Item> {
  label: string;
  items: Item[];
  row: (item: Item) => ReactNode;
  /** Between the label and the rows. */
  children?: ReactNode;
}

const [AT_FIRST, AT_EACH_TAP] = [5, 50];

/** A group that may hold thousands of rows, and shows a few until asked for more. */
export function UnfoldingGroup<Item>({ label, items, row, children }: Props<Item>) {
  const { t } = useWords('enrolment');
  const [shown, setShown] = useState(AT_FIRST);
  if (items.length === 0) return null;
  return (
    <Group label={`${label} (${items.length})`}>
      {children}
      <Rows>
        {items.slice(0, shown).map((item, index) => (
          <Fragment key={index}>{row(item)}</Fragment>
        ))}
      </Rows>
      {items.length > shown && (
        <Button
          kind="quiet"
          size="compact"
          label={t('more', { left: items.length - shown })}
          onPress={() => setShown(shown + AT_EACH_TAP)}
        />
      )}
    </Group>
  );
}
