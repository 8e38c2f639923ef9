import { isBillPayable, type Bill, type PaymentProof } from '@rehal/domain';
import { useState } from 'react';
import { useFamilyBills } from '../../services/finance/bills';
import { derive } from '../../utils/loadable';

/** A parent often transfers for two months and ticks one. Staff can then add the family's other bills to the proof. */
export function useUntickedBills(proof: PaymentProof) {
  const [isWanted, setWanted] = useState(false);
  const [addedIds, setAddedIds] = useState<string[]>([]);
  const read = derive(useFamilyBills(isWanted ? proof.uploaded_by : null), (bills) =>
    bills.filter((bill) => isBillPayable(bill) && !proof.allocations.some((line) => line.bill_id === bill.id)),
  );
  return {
    read: isWanted ? read : null,
    reveal: () => setWanted(true),
    added: read.data?.filter(({ id }) => addedIds.includes(id)) ?? [],
    setAdded: (bills: Bill[]) => setAddedIds(bills.map(({ id }) => id)),
  };
}
