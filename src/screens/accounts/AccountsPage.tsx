import { searchKeyOf, type Role } from '@rehal/domain';
import Plus from 'lucide-react-native/icons/plus';
import UserCog from 'lucide-react-native/icons/user-cog';
import { useState } from 'react';
import { Button, FilterChips, ListPage, SearchPill } from '../../components';
import { useWords } from '../../hooks/useWords';
import { useNavigator } from '../../navigation/types';
import { useAccountsByRole, useAccountSearch } from '../../services/accounts/manage';
import { AccountCard } from './AccountCard';

const FILTERS = [null, 'teacher', 'staff', 'parent', 'student'] as const;

export function AccountsPage() {
  const { t } = useWords('accounts');
  const navigation = useNavigator();
  const [typed, setTyped] = useState('');
  const [role, setRole] = useState<Role | null>(null);
  const listed = useAccountsByRole(role);
  const found = useAccountSearch(typed);
  const isSearching = searchKeyOf(typed) !== null;
  const add = () =>
    role === 'student' ? navigation.navigate('NewStudent') : navigation.navigate('NewAccount', role ? { role } : {});

  return (
    <ListPage
      title={t('list.title')}
      subtitle={t('list.subtitle')}
      toolbar={
        <>
          <SearchPill label={t('list.search')} value={typed} onChange={setTyped} />
          {!isSearching && (
            <FilterChips
              label={t('form.roles')}
              choices={FILTERS.map((value) => ({ value, label: value ? t(`common:roles.${value}`) : t('common:all') }))}
              value={role}
              onChange={setRole}
            />
          )}
        </>
      }
      read={isSearching ? found : listed}
      row={(account) => (
        <AccountCard account={account} onPress={() => navigation.navigate('AccountFile', { id: account.id })} />
      )}
      empty={{ icon: UserCog, title: t('list.none'), hint: t(isSearching ? 'list.noMatch' : 'list.noneHint') }}
      footer={<Button icon={Plus} label={t('list.add')} needsNetwork onPress={add} />}
    />
  );
}
