import { MEGABYTE } from '@rehal/domain';
import { sumBy } from 'es-toolkit';

const CAPACITY = 6 * MEGABYTE;
const LARGEST_READABLE_ROW = 2 * MEGABYTE;

/** AsyncStorage with Android's limits: 6 MB in all, and a row over 2 MB is written but never read again. */
export function androidStore() {
  const rows = new Map<string, string>();
  let takenByOthers = 0;
  const used = () => sumBy([...rows.values()], (value) => Buffer.byteLength(value));
  return {
    rows,
    fill(roomLeft = 0) {
      takenByOthers = CAPACITY - used() - roomLeft;
    },
    free() {
      takenByOthers = 0;
    },
    get(key: string) {
      const value = rows.get(key) ?? null;
      if (Buffer.byteLength(value ?? '') > LARGEST_READABLE_ROW)
        throw new Error('Row too big to fit into CursorWindow');
      return value;
    },
    set(key: string, value: string) {
      const growth = Buffer.byteLength(value) - Buffer.byteLength(rows.get(key) ?? '');
      if (takenByOthers + used() + growth > CAPACITY) throw new Error('database or disk is full');
      rows.set(key, value);
    },
  };
}
