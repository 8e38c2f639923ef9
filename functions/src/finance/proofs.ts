import { Problem, splitPayment, type CheckedInput, type PaymentProof } from '@rehal/domain';
import { xor } from 'es-toolkit';
import { audit } from '../core/audit';
import { allowIf, isFamilyOf } from '../core/caller';
import { list, need, read, type Database } from '../core/database';
import type { Handler, MediaPolicy } from '../core/topic';
import { needUploads } from '../media/uploads';
import {
  actOf,
  billIdsOf,
  changeBill,
  checkPaidByToday,
  checkPayable,
  debtsOf,
  needBills,
  shareOf,
  studentsOfBills,
} from './ledger';
import { blankPayment } from './newRecords';
import { notifyPaymentResult } from './notices';

/** A slip shows the sender's bank account, so the rest of the family sees only the bill. */
export const proofImages: MediaPolicy<PaymentProof> = {
  mayUpload: ({ caller }, proof) => (proof ? proof.uploaded_by === caller.id : caller.student_ids.length > 0),
  mayRead: ({ caller }, proof) => proof.uploaded_by === caller.id,
  pathsOf: (proof) => [proof.image_url],
};

export const alreadyReviewed = (proof: PaymentProof) =>
  new Problem('proof-reviewed', { name: proof.reviewed?.by_name ?? '' });

/** One that was not rejected matters most: that money may be counted twice. */
async function earlierProofWith(db: Database, sha256: string): Promise<string | null> {
  const earlier = await list(db.all('payment_proofs').where('image_sha256', '==', sha256).limit(20));
  return (earlier.find(({ review }) => review === 'approved' || review === 'pending') ?? earlier[0])?.id ?? null;
}

/** A retry with any changed field is refused, since a success reply would hide that the change was not stored. */
function isSameSubmission(stored: PaymentProof, input: CheckedInput<'submitProof'>): boolean {
  return (
    stored.image_url === input.image_url &&
    stored.claimed_amount === input.amount &&
    stored.transfer_date === input.transfer_date &&
    stored.sender_bank === input.sender_bank &&
    xor(billIdsOf(stored), input.bill_ids).length === 0
  );
}

export const submitProof: Handler<'submitProof'> = (input, context) => {
  const { db, caller } = context;
  const { id, bill_ids, image_url, amount, transfer_date, sender_bank } = input;
  const ref = db.ref('payment_proofs', id);
  return db.transaction(async (tx) => {
    const [sent, bills] = await Promise.all([read(ref, tx), needBills(db, bill_ids, tx)]);
    allowIf(bills.every((bill) => isFamilyOf(caller, bill.student_id)));
    if (sent) {
      allowIf(sent.uploaded_by === caller.id);
      if (!isSameSubmission(sent, input)) throw new Problem('payment-already-sent');
      return { payment: sent, bills };
    }
    checkPaidByToday(context, transfer_date);
    checkPayable(bills);

    const [image] = await needUploads(db, { collection: 'payment_proofs', record: id }, [image_url], tx);
    const image_sha256 = image?.sha256 ?? '';
    const [students, same_image_as] = await Promise.all([
      studentsOfBills(db, bills),
      earlierProofWith(db, image_sha256),
    ]);
    const split = splitPayment(debtsOf(bills, students), amount);
    const payment: PaymentProof = {
      ...blankPayment({ ...input, method: 'transfer' }, split, context),
      image_url,
      image_sha256,
      same_image_as,
      sender_bank,
    };
    tx.set(ref, payment);
    return {
      payment,
      bills: bills.map((bill) =>
        changeBill(context, tx, bill, { kind: 'proof', payment_id: id, amount: shareOf(payment, bill) }),
      ),
    };
  });
};

export const rejectProof: Handler<'rejectProof'> = ({ id, reason }, context) => {
  const { db, caller } = context;
  const ref = db.ref('payment_proofs', id);
  return db.transaction(async (tx) => {
    const proof = await need(ref, tx);
    const bills = await needBills(db, billIdsOf(proof), tx);
    if (proof.review === 'rejected' && proof.reviewed?.by === caller.id) return { payment: proof, bills };
    if (proof.review !== 'pending') throw alreadyReviewed(proof);

    const payment: PaymentProof = { ...proof, review: 'rejected', reason, reviewed: actOf(context) };
    notifyPaymentResult(context, tx, payment, await studentsOfBills(db, bills));
    tx.set(ref, payment);
    audit(context, tx, { type: 'payment_proofs', id }, { amount: proof.amount, reason });
    return {
      payment,
      bills: bills.map((bill) => changeBill(context, tx, bill, { kind: 'rejected', payment_id: id, reason })),
    };
  });
};
