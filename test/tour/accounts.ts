import { CAST } from '../../dev/school/cast';
import type { AccountsRoutes } from '../../src/screens/accounts/routes';
import type { Tour } from './stop';

export const accounts: Tour<AccountsRoutes> = {
  Accounts: { as: ['staff'] },
  AccountFile: { as: ['staff'], params: () => ({ id: CAST.parent.id }) },
  NewAccount: { as: ['staff'] },
  EditAccount: { as: ['staff'], params: () => ({ id: CAST.teacherParent.id }) },
};
