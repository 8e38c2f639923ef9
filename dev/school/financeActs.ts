import { randomUUID } from 'node:crypto';
import type { CommandInput } from '@rehal/domain';
import { memoize } from 'es-toolkit';
import type { School } from './connect';
import { slipPicture } from './pictures';

const slipNumber = memoize((variant: number) => slipPicture(variant));

/** Uploads a slip and sends it, as a family would. Proofs with the same `slip` have the same image. */
export async function sendSlip(school: School, who: string, bill_ids: string[], amount: number, slip = 0) {
  const payer = school.as(who);
  const id = randomUUID();
  const image_url = await payer.upload('payment_proofs', id, slipNumber(slip));
  const claim = { id, amount, transfer_date: school.today() };
  await payer.run('submitProof', { ...claim, bill_ids, image_url, sender_bank: slip % 2 ? 'BSI' : 'BRI' });
  return claim;
}

export async function payCash(
  school: School,
  bill_ids: string[],
  amount: number,
  more: Partial<CommandInput<'takePayment'>> = {},
) {
  const cash = { id: randomUUID(), method: 'cash', bill_ids, amount, transfer_date: school.today() } as const;
  return (await school.as('staff').run('takePayment', { ...cash, ...more })).payment;
}
