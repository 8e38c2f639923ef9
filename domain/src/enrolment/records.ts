import type { Day, Instant } from '../core/days';
import type { Student } from '../school/records';

export const STUDENT_LIST_LIMITS = { megabytes: 10, rows: 20_000, unpackedMegabytes: 100 } as const;

/** All that an import keeps of a student. */
export const IMPORTED_FIELDS = ['name', 'nis', 'nisn', 'gender', 'birth_place', 'birth_date', 'address'] as const;
export type ImportedFacts = Pick<Student, (typeof IMPORTED_FIELDS)[number]>;

/** `row` and `column` are as a spreadsheet shows them. A problem with the whole file has no place. */
export interface ListProblem {
  sheet: string | null;
  row: number | null;
  column: string | null;
  message: string;
  /** False when the student is imported all the same, without this cell. */
  skipped: boolean;
}

/** A row that is skipped because `status`, a cell's text or the sheet's name, marks the student as inactive. */
export interface InactiveRow {
  name: string;
  sheet: string;
  row: number;
  status: string;
}

export interface ImportChange {
  field: keyof ImportedFacts | 'class' | 'parent';
  from: string | null;
  to: string;
}

/** Students who would share one parent account. Nobody is linked until staff confirm the phone. */
export interface SiblingProposal {
  phone: string;
  children: { name: string; class_name: string; parent_name: string | null; linked: boolean }[];
  /** The account that already signs in with this phone. */
  account_name: string | null;
  /** Every child's row names the same parent. */
  names_agree: boolean;
}

export interface ImportPreview {
  /** Sent back on confirming, so that what is written is what was shown. */
  fingerprint: string;
  created: { name: string; number: string; class_name: string; parents: string[] }[];
  changed: { name: string; class_name: string; changes: ImportChange[] }[];
  unchanged: number;
  inactive: InactiveRow[];
  /** Students for whom the file gives no parent's mobile number, and who have no parent yet. */
  without_parent: number;
  new_classes: { name: string; students: number }[];
  siblings: SiblingProposal[];
  problems: ListProblem[];
  unread_sheets: string[];
  unread_columns: string[];
}

/** An account to make or link. A new one's sign-in address is fixed here, so that a resumed run uses the same. */
export interface ImportedLogin {
  user_id: string;
  alias: string | null;
}

export interface ImportEntry {
  student_id: string;
  login: ImportedLogin;
  /** Null leaves the stored value as it is. */
  facts: ImportedFacts;
  renamed: boolean;
  /** The class to join, unless the student stays where they are. */
  joins: { id: string; name: string; from: Day } | null;
  parents: (ImportedLogin & { name: string; phone: string })[];
}

/** A slice of a confirmed import. Its entries are emptied once they are written. */
export interface ImportPart {
  id: string;
  import_id: string;
  entries: ImportEntry[];
}

/** The latest sign-in slips of a class, whose id it has. The passwords themselves are never stored. */
export interface SlipPrint {
  id: string;
  request_id: string;
  academic_year: string;
  printed_at: Instant;
  user_ids: string[];
}

export interface EnrolmentCollections {
  import_parts: ImportPart;
  slip_prints: SlipPrint;
}
