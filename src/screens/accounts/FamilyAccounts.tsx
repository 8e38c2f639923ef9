import { byName, type Account, type Student } from '@rehal/domain';
import Link from 'lucide-react-native/icons/link';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { Button, Group, Line, Loaded, Sheet } from '../../components';
import { useSession } from '../../context/session';
import { useWords } from '../../hooks/useWords';
import { useNavigator } from '../../navigation/types';
import type { Loadable } from '../../utils/loadable';
import { AccountCard } from './AccountCard';
import { ParentSearch } from './FoundPeople';
import { IssuePasswordButton } from './IssuePasswordButton';
import { NewParentSheet } from './NewParentSheet';
import { useParentLink } from './useParentLink';

/** A student's own account and their parents', with what the office does to each. */
export function FamilyAccounts({ student, read }: { student: Student; read: Loadable<Account[]> }) {
  const { t } = useWords('accounts');
  const navigation = useNavigator();
  const ownId = useSession().account.id;
  const { change, busy } = useParentLink();
  const [sheet, setSheet] = useState<'search' | 'new'>();
  const close = () => setSheet(undefined);
  const isParent = ({ id }: Account) => id !== student.user_id;

  return (
    <Group label={t('links.family')}>
      <Loaded read={read} small>
        {(accounts) =>
          [...accounts]
            .sort((a, b) => Number(isParent(a)) - Number(isParent(b)) || byName(a, b))
            .map((account) => (
              <AccountCard key={account.id} account={account}>
                <Line>
                  {account.active && account.id !== ownId && <IssuePasswordButton account={account} compact />}
                  <Button
                    kind="quiet"
                    size="compact"
                    label={t('links.open')}
                    onPress={() => navigation.navigate('AccountFile', { id: account.id })}
                  />
                </Line>
              </AccountCard>
            ))
        }
      </Loaded>
      <Button kind="soft" icon={Link} label={t('links.addParent')} needsNetwork onPress={() => setSheet('search')} />
      {sheet === 'search' && (
        <Sheet
          title={t('links.addParent')}
          subtitle={student.name}
          onClose={close}
          footer={<Button kind="soft" icon={UserPlus} label={t('links.newParent')} onPress={() => setSheet('new')} />}
        >
          <ParentSearch busy={busy} onPick={async (parent) => (await change('link', parent, student)) && close()} />
        </Sheet>
      )}
      {sheet === 'new' && <NewParentSheet student={student} onClose={close} />}
    </Group>
  );
}
