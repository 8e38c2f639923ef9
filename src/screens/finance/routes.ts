import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Banknote from 'lucide-react-native/icons/banknote';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Wallet from 'lucide-react-native/icons/wallet';
import { i18n } from '../../locales';
import { FAMILIES, STAFF, type InboxTargets, type RouteTable } from '../../navigation/types';
import { ArrearsPage } from './ArrearsPage';
import { BillingPage } from './BillingPage';
import { FamilyBillsPage, StudentBillsPage } from './BillLists';
import { BillPage } from './BillPage';
import { IssueBillsPage } from './IssueBillsPage';
import { PaymentPage } from './PaymentPage';
import { PaymentsPage } from './PaymentsPage';
import { ProofQueuePage } from './ProofQueuePage';
import { SendProofPage } from './SendProofPage';
import { TakePaymentPage } from './TakePaymentPage';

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
  Bills: { path: 'tagihan', roles: FAMILIES, screen: () => FamilyBillsPage, tile: billsTile },
  Bill: { path: 'tagihan/:id', roles: [...FAMILIES, ...STAFF], screen: () => BillPage },
  SendProof: { path: 'tagihan/:id/bukti', roles: FAMILIES, screen: () => SendProofPage },
  ProofQueue: {
    path: 'verifikasi',
    roles: STAFF,
    screen: () => ProofQueuePage,
    tile: { icon: BadgeCheck, label: () => i18n.t('finance:queue.title') },
  },
  Payment: { path: 'pembayaran/:id', roles: STAFF, screen: () => PaymentPage },
  Billing: { path: 'penagihan', roles: STAFF, screen: () => BillingPage, tile: billsTile },
  IssueBills: { path: 'buat-tagihan', roles: STAFF, screen: () => IssueBillsPage },
  StudentBills: { path: 'penagihan/:studentId', roles: STAFF, screen: () => StudentBillsPage },
  TakePayment: { path: 'penagihan/:studentId/bayar', roles: STAFF, screen: () => TakePaymentPage },
  Arrears: {
    path: 'tunggakan',
    roles: STAFF,
    screen: () => ArrearsPage,
    tile: { icon: ClockAlert, label: () => i18n.t('finance:arrears.title') },
  },
  Payments: {
    path: 'pembayaran',
    roles: STAFF,
    screen: () => PaymentsPage,
    tile: { icon: Banknote, label: () => i18n.t('finance:payments.title') },
  },
};

export const inboxTargets: InboxTargets = {
  bill: (item) => ['Bill', { id: item.target_id }],
  bills: () => ['Bills', undefined],
};
