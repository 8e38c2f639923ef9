import { chunk, delay } from 'es-toolkit';

// https://firebase.google.com/docs/auth/limits. The emulator does not enforce it.
const AUTH_UPDATES_PER_SECOND = 10;

/** Calls `updateUser` for every item, within Firebase Authentication's rate limit for account updates. */
export async function throttleAuthUpdates<Item>(
  items: Item[],
  updateUser: (item: Item) => Promise<unknown>,
): Promise<void> {
  for (const [index, batch] of chunk(items, AUTH_UPDATES_PER_SECOND).entries()) {
    if (index > 0) await delay(1000);
    await Promise.all(batch.map(updateUser));
  }
}
