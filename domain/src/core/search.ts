const LONGEST_KEY = 12;

/** Lower-case words without accents or apostrophes, so that `Ma'ruf`, `maruf` and `MAʿRŪF` match. */
export const searchWords = (text: string): string[] =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f\u064b-\u0652'`‘’ʼʾʿ]/g, '')
    .toLowerCase()
    .split(/[\s.,@/_()+-]+/)
    .filter(Boolean);

/** Stored as `search_keys`: every beginning of every word, for an `array-contains` query. */
export function searchKeys(...texts: (string | null)[]): string[] {
  const beginnings = searchWords(texts.join(' ')).flatMap((word) => {
    const letters = [...word].slice(0, LONGEST_KEY);
    return letters.map((_, index) => letters.slice(0, index + 1).join(''));
  });
  return [...new Set(beginnings)];
}

/** The most telling key in what was typed. `matchesSearch` then narrows the reply by the other words. */
export function searchKeyOf(typed: string): string | null {
  const [longest] = searchWords(typed).sort((a, b) => b.length - a.length);
  return longest ? [...longest].slice(0, LONGEST_KEY).join('') : null;
}

export function matchesSearch(typed: string, ...texts: (string | null)[]): boolean {
  const words = searchWords(texts.join(' '));
  return searchWords(typed).every((part) => words.some((word) => word.startsWith(part)));
}

let collator: Intl.Collator | undefined;

/** Register order: letter case is ignored and `X-2` comes before `X-10`. */
export function byName(a: { name: string }, b: { name: string }): number {
  collator ??= new Intl.Collator('id', { numeric: true, sensitivity: 'base' });
  return collator.compare(a.name, b.name);
}
