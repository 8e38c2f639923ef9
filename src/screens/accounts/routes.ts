import UserCog from 'lucide-react-native/icons/user-cog';
import { i18n } from '../../locales';
import { STAFF, type RouteTable } from '../../navigation/types';

export type AccountsRoutes = {
  Accounts: undefined;
  AccountFile: { id: string };
  NewAccount: { role?: string } | undefined;
  EditAccount: { id: string };
};

export const routes: RouteTable<AccountsRoutes> = {
  Accounts: {
    path: 'akun',
    roles: STAFF,
    tile: { icon: UserCog, label: () => i18n.t('accounts:list.title') },
  },
  AccountFile: { path: 'akun/:id', roles: STAFF },
  NewAccount: { path: 'akun-baru', roles: STAFF },
  EditAccount: { path: 'akun/:id/ubah', roles: STAFF },
};
