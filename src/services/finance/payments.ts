import type { CollectionName } from '@rehal/domain';
import type { PaymentOutcome } from '@rehal/domain/finance/commands';
import { useEffect } from 'react';
import { useSession } from '../../context/session';
import { derive } from '../../utils/loadable';
import { useCommand } from '../commands';
import { useCache, useCount, useList, usePagedList, useRecord, type Cache } from '../reads';
import { billsToTick, latestProofBy, proofIfOwn, proofQueue } from './queries';

const WAITING = { review: 'pending' } as const;

export const usePayment = (id: string | null) => useRecord('payment_proofs', id);
export const useProofQueue = () => usePagedList(proofQueue, WAITING);
export const useWaitingProofCount = () => useCount(proofQueue, WAITING);

export const useProofIfOwn = (id: string | null) => {
  const uploaded_by = useSession().account.id;
  return useList(proofIfOwn, id ? { uploaded_by, id } : null).data?.[0];
};

/** A family nearly always pays from the same bank. */
export const useUsualBank = () =>
  derive(useList(latestProofBy, { uploaded_by: useSession().account.id }), ([proof]) => proof?.sender_bank ?? '');

/** Prefetches what the proof form needs, so that it opens at once from a payable bill. */
export function usePrefetchProofForm(isEnabled: boolean) {
  const { id, student_ids } = useSession().account;
  const cache = useCache();
  useEffect(() => {
    if (!isEnabled) return;
    cache.prefetchList(billsToTick, { student_id: student_ids, open: true });
    cache.prefetchList(latestProofBy, { uploaded_by: id });
  }, [cache, isEnabled, id, student_ids]);
}

const BOOKS: CollectionName[] = ['bills', 'payment_proofs', 'documents'];

function rememberOutcome(cache: Cache, { payment, bills }: PaymentOutcome) {
  cache.putRecord('payment_proofs', payment.id, payment);
  for (const bill of bills) cache.putRecord('bills', bill.id, bill);
}

export const useSubmitProof = () => useCommand('submitProof', BOOKS, rememberOutcome);
export const useApproveProof = () => useCommand('approveProof', BOOKS, rememberOutcome);
export const useRejectProof = () => useCommand('rejectProof', BOOKS, rememberOutcome);
export const useTakePayment = () => useCommand('takePayment', BOOKS, rememberOutcome);
export const useVoidPayment = () => useCommand('voidPayment', BOOKS, rememberOutcome);
