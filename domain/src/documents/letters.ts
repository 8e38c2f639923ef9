import { dayText } from '../core/wording';
import type { SchoolSettings, Student } from '../school/records';
import type { LetterLine } from './records';

export interface LetterSubject {
  student: Student;
  school: SchoolSettings;
  purpose: string;
}

// Letters are in Indonesian whatever the app's language, and so are the placeholders that staff type.
const FACT_READERS = {
  nama: ({ student }) => student.name,
  nomor_induk: ({ student }) => [student.nis, student.nisn].filter(Boolean).join(' / '),
  nis: ({ student }) => student.nis,
  nisn: ({ student }) => student.nisn,
  jenis_kelamin: ({ student }) => student.gender && (student.gender === 'L' ? 'Laki-laki' : 'Perempuan'),
  tempat_lahir: ({ student }) => student.birth_place,
  tanggal_lahir: ({ student }) => student.birth_date && dayText(student.birth_date),
  alamat: ({ student }) => student.address,
  kelas: ({ student }) => student.class_name,
  semester: ({ school }) => (school.semester === 1 ? 'ganjil' : 'genap'),
  tahun_ajaran: ({ school }) => school.academic_year,
  madrasah: ({ school }) => school.name,
  kota: ({ school }) => school.city,
  kepala_madrasah: ({ school }) => school.head_name,
  keperluan: ({ purpose }) => purpose.trim().replace(/\.$/, ''),
} satisfies Record<string, (subject: LetterSubject) => string | null>;

export type LetterFact = keyof typeof FACT_READERS;

/** The letterhead and the signature need these whatever the wording. */
export const LETTER_SCHOOL_FACTS: LetterFact[] = ['madrasah', 'kota', 'kepala_madrasah'];

const PLACEHOLDER = /\{([^{}\n]*)\}/g;
// A space or a placeholder must follow the colon, so that `07:30` and `https://` do not end a label.
const LABELLED_LINE = /^([^:{}]{1,28}?)\s*:(?=[\s{])\s*(\S.*)$/;

export const letterFactNames = () => Object.keys(FACT_READERS) as LetterFact[];

const factNamed = (typed: string) =>
  letterFactNames().find((name) => name === typed.trim().toLowerCase().replace(/\s+/g, '_'));

/** The first placeholder that names no fact, or a brace without its pair. */
export function unknownPlaceholder(wording: string): string | null {
  const rest = wording.replace(PLACEHOLDER, (whole, name: string) => (factNamed(name) ? ' ' : whole));
  return /\{[^{}\n]{0,40}\}|\w{0,40}[{}]\w{0,40}/.exec(rest)?.[0] ?? null;
}

/** Fills a template's wording. A missing fact is listed, and shows as dots. */
export function composeLetter(wording: string, subject: LetterSubject): { lines: LetterLine[]; missing: LetterFact[] } {
  const missing = new Set(LETTER_SCHOOL_FACTS.filter((fact) => !FACT_READERS[fact](subject)));
  const fill = (text: string) =>
    text.replace(PLACEHOLDER, (whole, name: string) => {
      const fact = factNamed(name);
      if (!fact) return whole;
      const value = FACT_READERS[fact](subject);
      if (!value) missing.add(fact);
      return value || '……';
    });
  const lines = wording
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean)
    .map((line) => {
      const [, label = null, text = line] = LABELLED_LINE.exec(line) ?? [];
      return { label, text: fill(text) };
    });
  return { lines, missing: [...missing] };
}

/** `007/SKA/I/2027`: the year's running number, the template's code, the month and the year. */
export function letterNumber(serial: number, code: string, day: string): string {
  const month = 'I II III IV V VI VII VIII IX X XI XII'.split(' ')[Number(day.slice(5, 7)) - 1];
  return [String(serial).padStart(3, '0'), code, month, day.slice(0, 4)].join('/');
}
