type RupiahRefusal = 'amount-fraction' | 'amount-unreadable';

const TYPED_RUPIAH =
  /^(?:rp\.?|idr)? ?(\d{1,15}|[1-9]\d{0,2}([., ])\d{3}(?:\2\d{3}){0,3})(?:([.,])(\d\d?)|[.,] ?[-–]+)?$/;

/** An amount as people write it, zero included, or why it cannot be read. */
export function readRupiah(text: string): number | RupiahRefusal {
  const tidy = text
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
  const [, whole, groupMark, centsMark, cents] = TYPED_RUPIAH.exec(tidy) ?? [];
  if (!whole) return 'amount-unreadable';
  if (cents && centsMark === groupMark) return 'amount-unreadable';
  if (Number(cents) > 0) return 'amount-fraction';
  // `150.00` is far more often 150.000 with a zero missing than 150 rupiah.
  if (cents && whole.length <= 3) return 'amount-unreadable';
  return Number(whole.replace(/\D/g, ''));
}

/** Whole rupiah above zero, or null. */
export function parseRupiah(text: string): number | null {
  const amount = readRupiah(text);
  return typeof amount === 'number' && amount > 0 ? amount : null;
}

const UNIT_WORDS = ['', 'satu', 'dua', 'tiga', 'empat', 'lima', 'enam', 'tujuh', 'delapan', 'sembilan'];
const SCALE_WORDS = [
  [1e12, 'triliun'],
  [1e9, 'miliar'],
  [1e6, 'juta'],
  [1000, 'ribu'],
  [100, 'ratus'],
  [10, 'puluh'],
] as const;

function spell(value: number): string[] {
  if (value > 10 && value < 20) return value === 11 ? ['sebelas'] : [...spell(value - 10), 'belas'];
  const [size, name] = SCALE_WORDS.find(([each]) => value >= each) ?? [];
  if (!size) return value > 0 ? UNIT_WORDS.slice(value, value + 1) : [];
  const count = Math.floor(value / size);
  const head = count === 1 && size <= 1000 ? [`se${name}`] : [...spell(count), name];
  return [...head, ...spell(value % size)];
}

/** The "terbilang" of a receipt: `seratus lima puluh ribu rupiah`. */
export const rupiahInWords = (amount: number): string => `${spell(amount).join(' ') || 'nol'} rupiah`;

export const sumRupiah = <Item>(items: readonly Item[], amountOf: (item: Item) => number): number =>
  items.reduce((sum, item) => sum + amountOf(item), 0);
