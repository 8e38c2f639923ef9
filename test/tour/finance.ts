import { monthOf } from '@rehal/domain';
import { list } from '@rehal/functions/core/database';
import { billIdOf } from '@rehal/functions/finance/newRecords';
import { parentId, studentId } from '../../dev/school/cast';
import type { School } from '../../dev/school/connect';
import type { FinanceRoutes } from '../../src/screens/finance/routes';
import type { Tour } from './stop';

const partPaidBill = (school: School) => ({ id: billIdOf(studentId(1, 1), 'Uang kitab', monthOf(school.today())) });
const firstStudent = () => ({ studentId: studentId(1, 1) });

async function shortProof({ db }: School) {
  const [proof] = await list(db.all('payment_proofs').where('uploaded_by', '==', parentId(1, 4)));
  return { id: proof?.id ?? '' };
}

export const finance: Tour<FinanceRoutes> = {
  Bills: { as: ['parent', 'student'] },
  Bill: { as: ['parent', 'staff'], params: partPaidBill },
  SendProof: { as: ['parent'], params: partPaidBill },
  ProofQueue: { as: ['staff'] },
  Payment: { as: ['staff'], params: shortProof },
  Billing: { as: ['staff'] },
  IssueBills: { as: ['staff'] },
  StudentBills: { as: ['staff'], params: firstStudent },
  TakePayment: { as: ['staff'], params: firstStudent },
  Arrears: { as: ['staff'] },
  Payments: { as: ['staff'] },
};
