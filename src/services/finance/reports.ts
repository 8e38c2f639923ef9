import type { Day } from '@rehal/domain';
import { skipToken } from '@tanstack/react-query';
import { useServices } from '../../context/services';
import { callCommand } from '../calls';
import { useReport } from '../commands';
import { usePagedList, useRead } from '../reads';
import { paymentsInRange } from './queries';

interface DayRange {
  from: Day;
  to: Day;
}

// It costs a read per overdue bill. A payment taken on this phone, or pulling down, refreshes it sooner.
const ARREARS_FRESH_MS = 5 * 60_000;

export function useArrears() {
  const { firebase } = useServices();
  return useRead({
    queryKey: ['bills', { report: 'arrears' }],
    queryFn: () => callCommand(firebase, 'listArrears', {}),
    staleTime: ARREARS_FRESH_MS,
  });
}

export const usePaymentsIn = (range: DayRange | null) =>
  usePagedList(paymentsInRange, range && { review: ['approved', 'voided'], transfer_date: [range.from, range.to] });

export function usePaymentTotals(range: DayRange | null) {
  const { firebase } = useServices();
  return useRead({
    queryKey: ['payment_proofs', { report: 'totals' }, range],
    queryFn: range ? () => callCommand(firebase, 'sumPayments', range) : skipToken,
  });
}

export const useArrearsSpreadsheet = () => useReport('exportArrears');
export const usePaymentsSpreadsheet = () => useReport('exportPayments');
