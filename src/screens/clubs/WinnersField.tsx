import type { ClubStudent } from '@rehal/domain';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { Blank, Button, FieldFrame, Rows, Sheet, Text, TickRow, toggled, type Editable } from '../../components';
import { useWords } from '../../hooks/useWords';
import { useMemberFilter } from './useMemberFilter';

// A sheet draws every row that it is given.
const ROWS_AT_A_TIME = 40;

type Props = Editable<string[]> & { members: ClubStudent[] };

function WinnersSheet({ label, members, value, onChange, onClose }: Props & { onClose: () => void }) {
  const { t } = useWords('clubs');
  const { shown, toolbar, noMatch } = useMemberFilter(members);
  const [limit, setLimit] = useState(ROWS_AT_A_TIME);
  return (
    <Sheet
      title={label}
      subtitle={t('roster.students', { count: value.length })}
      onClose={onClose}
      footer={<Button label={t('common:done')} onPress={onClose} />}
    >
      {toolbar}
      {shown.length === 0 && (
        <Blank {...(noMatch ?? { icon: Users, title: t('roster.empty'), hint: t('roster.emptyHint') })} />
      )}
      <Rows>
        {shown.slice(0, limit).map(({ id, name, class_name }) => (
          <TickRow
            key={id}
            title={name}
            facts={class_name}
            value={value.includes(id)}
            onChange={() => onChange(toggled(value, id))}
          />
        ))}
      </Rows>
      {shown.length > limit && (
        <Button kind="quiet" label={t('common:more')} onPress={() => setLimit(limit + ROWS_AT_A_TIME)} />
      )}
    </Sheet>
  );
}

/** One member, or a team. */
export function WinnersField(props: Props) {
  const { t } = useWords('clubs');
  const [isOpen, setOpen] = useState(false);
  const { label, error, members, value } = props;
  const names = members.filter(({ id }) => value.includes(id)).map(({ name }) => name);
  return (
    <FieldFrame label={label} error={error}>
      {names.length > 0 && <Text>{names.join(', ')}</Text>}
      <Button kind="soft" icon={Users} label={t('award.chooseWinners')} onPress={() => setOpen(true)} />
      {isOpen && <WinnersSheet {...props} onClose={() => setOpen(false)} />}
    </FieldFrame>
  );
}
