const NUMERALS: Record<number, string> = { 10: 'X', 11: 'XI', 12: 'XII' };
export const GRADE_LEVELS = [10, 11, 12] as const;

/** Splits `Kelas XI-2` into `Kelas `, `XI` and `-2`. `XIPA` could be two grades, so it has none. */
const GRADE_FIRST = /^(\s*(?:(?:kelas|kls)[\s.:-]*)?)(xi{0,2}(?![a-z])|1[012](?!\d))(.*)$/i;

export function gradeInClassName(name: string): number | null {
  const written = GRADE_FIRST.exec(name)?.[2]?.toUpperCase();
  return GRADE_LEVELS.find((grade) => written === NUMERALS[grade] || written === String(grade)) ?? null;
}

/** One spelling per class: `X-1`, `x.1`, `10 1` and `Kelas 10 - 01` are one. */
export function classNameKey(name: string): string {
  const rest = GRADE_FIRST.exec(name)?.[3] ?? name;
  const parts = rest.toLowerCase().match(/\d+|[^\d\s.,:/_()–—-]+/g) ?? [];
  return [gradeInClassName(name) ?? '', ...parts.map((part) => part.replace(/^0+(?=\d)/, ''))].join(' ');
}

/** The same name one grade up, written the same way. Null when the name holds no grade, or the last one. */
export function nextClassName(name: string): string | null {
  const [, before, written = '', after] = GRADE_FIRST.exec(name) ?? [];
  const grade = (gradeInClassName(name) ?? 0) + 1;
  return NUMERALS[grade] ? `${before}${/\d/.test(written) ? grade : NUMERALS[grade]}${after}` : null;
}
