import { list } from '@rehal/functions/core/database';
import { parentId, studentId } from '../../dev/school/cast';
import type { School } from '../../dev/school/connect';
import type { FinanceRoutes } from '../../src/screens/finance/routes';
import type { Tour } from './stop';

const firstStudent = () => ({ studentId: studentId(1, 1) });

async function findPartPaidBill({ db }: School) {
  const [bill] = await list(
    db.all('bills').where('student_id', '==', studentId(1, 1)).where('issue_id', '==', 'kitab'),
  );
  return { id: bill?.id ?? '' };
}

async function shortProof({ db }: School) {
  const [proof] = await list(db.all('payment_proofs').where('uploaded_by', '==', parentId(1, 4)));
  return { id: proof?.id ?? '' };
}

export const finance: Tour<FinanceRoutes> = {
  Bills: { as: ['parent', 'student'] },
  Bill: { as: ['parent', 'staff'], params: findPartPaidBill },
  SendProof: { as: ['parent'], params: findPartPaidBill },
  ProofQueue: { as: ['staff'] },
  Payment: { as: ['staff'], params: shortProof },
  Billing: { as: ['staff'] },
  IssueBills: { as: ['staff'] },
  StudentBills: { as: ['staff'], params: firstStudent },
  TakePayment: { as: ['staff'], params: firstStudent },
  Arrears: { as: ['staff'] },
  Payments: { as: ['staff'] },
};
