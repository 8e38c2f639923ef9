import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Banknote from 'lucide-react-native/icons/banknote';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Wallet from 'lucide-react-native/icons/wallet';
import { i18n } from '../../locales';
import { FAMILIES, STAFF, type InboxTargets, type RouteTable } from '../../navigation/types';

export type FinanceRoutes = {
  Bills: undefined;
  Bill: { id: string };
  SendProof: { id: string };
  ProofQueue: undefined;
  Payment: { id: string };
  Billing: undefined;
  IssueBills: { studentId?: string } | undefined;
  StudentBills: { studentId: string };
  TakePayment: { studentId: string; billId?: string };
  Arrears: { kelas?: string } | undefined;
  Payments: undefined;
};

const billsTile = { icon: Wallet, label: () => i18n.t('finance:bills') };

export const routes: RouteTable<FinanceRoutes> = {
  Bills: { path: 'tagihan', roles: FAMILIES, tile: billsTile },
  Bill: { path: 'tagihan/:id', roles: [...FAMILIES, ...STAFF] },
  SendProof: { path: 'tagihan/:id/bukti', roles: FAMILIES },
  ProofQueue: {
    path: 'verifikasi',
    roles: STAFF,
    tile: { icon: BadgeCheck, label: () => i18n.t('finance:queue.title') },
  },
  Payment: { path: 'pembayaran/:id', roles: STAFF },
  Billing: { path: 'penagihan', roles: STAFF, tile: billsTile },
  IssueBills: { path: 'buat-tagihan', roles: STAFF },
  StudentBills: { path: 'penagihan/:studentId', roles: STAFF },
  TakePayment: { path: 'penagihan/:studentId/bayar', roles: STAFF },
  Arrears: {
    path: 'tunggakan',
    roles: STAFF,
    tile: { icon: ClockAlert, label: () => i18n.t('finance:arrears.title') },
  },
  Payments: {
    path: 'pembayaran',
    roles: STAFF,
    tile: { icon: Banknote, label: () => i18n.t('finance:payments.title') },
  },
};

export const inboxTargets: InboxTargets = {
  bill: (item) => ['Bill', { id: item.target_id }],
  bills: () => ['Bills', undefined],
};
