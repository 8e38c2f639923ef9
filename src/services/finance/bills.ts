import type { Bill } from '@rehal/domain';
import { derive } from '../../utils/loadable';
import { useCommand, useLongCommand } from '../commands';
import { useList, usePagedList, useRecord, type Cache } from '../reads';
import { billsToTick, closedBillsOf, nextBillsOf, openBillsOf } from './queries';

export const useBill = (id: string) => useRecord('bills', id);

export const useBillsOf = (student_id: string, open: boolean) =>
  usePagedList(open ? openBillsOf : closedBillsOf, { student_id, open });

export const useNextBills = (student_id: string) =>
  useList(nextBillsOf, { student_id, status: ['unpaid', 'rejected'] });

export const useBillsToTick = (studentIds: string[]) => useList(billsToTick, { student_id: studentIds, open: true });

/** For staff: the open bills of one payer's children. */
export function useFamilyBills(payerId: string | null) {
  const payer = useRecord('users', payerId);
  const bills = useList(billsToTick, payer.data ? { student_id: payer.data.student_ids, open: true } : null);
  return payer.data ? bills : derive(payer, (): Bill[] => []);
}

const rememberBill = (cache: Cache, bill: Bill) => cache.putRecord('bills', bill.id, bill);

export const usePreviewBills = () => useCommand('previewBills', []);
export const useIssueBills = () => useLongCommand('issueBills', ['bills']);
export const useWithdrawBills = () => useLongCommand('withdrawBills', ['bills']);
export const useEditBill = () => useCommand('editBill', ['bills'], rememberBill);
export const useCancelBill = () => useCommand('cancelBill', ['bills'], rememberBill);
