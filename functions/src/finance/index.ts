import type { financeCommands } from '@rehal/domain/finance/commands';
import type { ServerTopic } from '../core/topic';
import { exportArrears, listArrears } from './arrearsReport';
import { approveProof, takePayment } from './booking';
import { cancelBill, editBill, withdrawBills } from './corrections';
import { issueBills, previewBills } from './issuing';
import { exportPayments, sumPayments } from './paymentsReport';
import { proofImages, rejectProof, submitProof } from './proofs';
import { receiptLayout } from './receiptLayout';
import { remindOfDueBills } from './reminders';
import { voidPayment } from './voiding';

export const finance: ServerTopic<typeof financeCommands> = {
  handlers: {
    previewBills,
    issueBills,
    editBill,
    cancelBill,
    withdrawBills,
    submitProof,
    approveProof,
    rejectProof,
    takePayment,
    voidPayment,
    listArrears,
    exportArrears,
    sumPayments,
    exportPayments,
  },
  media: { payment_proofs: proofImages },
  layouts: { receipt: receiptLayout },
  daily: remindOfDueBills,
};
