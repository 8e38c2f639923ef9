import type { Account } from '@rehal/domain';
import type { ReactNode } from 'react';
import { dotted, ItemCard, Monogram, type Press } from '../../components';
import { useWords } from '../../hooks/useWords';

export function AccountCard({ account, ...rest }: { account: Account; onPress?: Press; children?: ReactNode }) {
  const { t } = useWords('accounts');
  const { name, login_id, roles, active } = account;
  return (
    <ItemCard
      {...rest}
      leading={<Monogram name={name} />}
      title={name}
      facts={dotted(...roles.map((role) => t(`common:roles.${role}`)), login_id)}
      status={active ? null : { label: t('account.inactive'), tone: 'bad' }}
    />
  );
}
