import { classNameKey } from '@rehal/domain';
import { codeText, type Cell } from './cells';

export interface ListedClass {
  /** The same for every spelling of one class. */
  key: string;
  name: string;
  grade_level: number;
  /** What follows the grade, such as `IPA` and `2`. */
  label: string[];
}

const GRADES: Record<string, number> = { X: 10, XI: 11, XII: 12, 10: 10, 11: 11, 12: 12 };
const STREAM = 'm?ipa|mia|ips|iis|iik|ibb|agama|keagamaan|bahasa';
// Only a known stream is split from its numeral: `XIPA` is X IPA, `XIIPA` is XI IPA, and Xavier is a student.
const JOINED_GRADE = new RegExp(`^(XI{0,2}?)(${STREAM}|[A-HJ-N])$`, 'i');
// The prefix, a spelled-out grade, an academic year, and the decimals of a grade exported as `10.0`.
const NOT_PART_OF_NAME = /^kelas|\((?:sepuluh|sebelas|dua ?belas)\)|\b20\d\d ?[/-] ?20\d\d\b|(?<=^\d+)[.,]0+$/gi;
const AMBIGUOUS_GRADE = new RegExp(`\\bX[1l]{1,2}\\W*(?:${STREAM})|\\bXI?l{1,2}\\W+\\w`, 'i');
const LABEL_ALONE = new RegExp(`^(?:|[a-n]|[1-6]|(?:${STREAM})\\W*\\d?)$`, 'i');

/** Under a title such as "Kelas X", the class column may hold just `A` or `IPA 2`, but never another grade. */
export const isLabelAlone = (text: string): boolean => LABEL_ALONE.test(text);

/** `X1 IPA` and `Xl IPA` may be class X-1, or grade XI typed with the digit 1 or a lower-case L. */
export const hasAmbiguousGrade = (text: string): boolean => AMBIGUOUS_GRADE.test(text);

function splitClassName(text: string): string[] {
  const words = codeText(text)
    .replace(NOT_PART_OF_NAME, '')
    .match(/[\p{L}'’]+|\d+/gu);
  return (words ?? [])
    .filter((word) => !/^(?:kelas|kls|rombel|tingkat|class|grade)$/i.test(word))
    .flatMap((word) => JOINED_GRADE.exec(word)?.slice(1) ?? [word.replace(/^0+(?=\d)/, '')]);
}

const gradeOf = (word = '') => GRADES[word.toUpperCase()];

function classOf(grade_level: number, words: string[]): ListedClass {
  // `Kelas 10 - X MIA` repeats its grade, but `X-10` is the tenth class.
  const repeatsGrade = gradeOf(words[0]) === grade_level && (words.length > 1 || !/\d/.test(words[0] ?? ''));
  const label = words
    .slice(repeatsGrade ? 1 : 0)
    .map((word) => (/^[a-z]{1,4}$/.test(word) ? word.toUpperCase() : word));
  const numeral = `X${'I'.repeat(Math.max(0, grade_level - 10))}`;
  const isShort = label.length === 1 && /^(\d+|.)$/.test(label[0] ?? '');
  const name = [numeral, ...label].join(isShort ? '-' : ' ');
  return { key: classNameKey(name), name, grade_level, label };
}

/** `X-1`, `x.1`, `10 1` and `Kelas 10 - 01` give one class. Null unless it starts with a grade. */
export function parseClass(text: string): ListedClass | null {
  const [first, ...rest] = splitClassName(text);
  const grade = gradeOf(first);
  return grade ? classOf(grade, rest) : null;
}

/** The key of a stored class, whose name need not say its grade. */
export const classKey = ({ name, grade_level }: { name: string; grade_level: number }): string =>
  (parseClass(name) ?? classOf(grade_level, splitClassName(name))).key;

/** Joins columns such as Tingkat `11`, Jurusan `IPA` and Rombel `2`, unless one of them names the whole class. */
export function joinClass(pieces: string[], stream: string, titled: ListedClass | null): ListedClass | null {
  const parsed = pieces.map(parseClass);
  const named = parsed.findLast((each) => each?.label.length) ?? parsed.find(Boolean) ?? titled;
  if (!named) return null;
  const others = pieces.filter((_, index) => !parsed[index]);
  const said = named.key.split(' ');
  const words = splitClassName([named.label.length > 0 ? '' : stream, ...others].join(' '));
  const added = new Set(words.filter((word) => !said.includes(word.toLowerCase())));
  return classOf(named.grade_level, [...named.label, ...added]);
}

const AFTER_CLASS =
  /\b(?:tahun|thn?|t\.? ?[ap]|tapel|semester|smt|ganjil|genap|wali|jumlah|mata|mapel|bulan|ma[ns]?|sma|madrasah|csv)\b|\b20\d\d|\b2\d[/-]2\d\b|,|\(\d/i;

/** The class that a title names, as in `DAFTAR SISWA KELAS XI IPA 2 TAHUN 2026/2027` or `Kelas : X-1`. */
export function classInTitle(cells: Cell[]): ListedClass | null {
  const line = cells
    .map(codeText)
    .filter(Boolean)
    .join('|')
    .replace(/_|\((?:sepuluh|sebelas|dua ?belas)\)/gi, ' ');
  const named =
    /(?<!wali )\b(?:kelas|kls|rombel)\b(?: ?\/ ?\w+)?[\s:.|]*((?:x|1[012])[^|]*)/i.exec(line)?.[1] ??
    /^(?:(?:data|daftar|siswa|absensi?)[ -])*((?:x|1[012])[^|]*)$/i.exec(line)?.[1];
  if (!named || /^\d+\W\w+\W\d{4}(?!\W\d{4})/.test(named)) return null;
  const grades = new Set(named.match(/\bxi{0,2}\b|^1[012]|(?<=(?:,|&|dan|s\W?d\W?) )1[12]\b/gi)?.map(gradeOf));
  if (grades.size > 1) return null;
  return parseClass(named.split(AFTER_CLASS)[0]?.split(' / ')[0] ?? '');
}
