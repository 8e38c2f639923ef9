import type { Day, Instant } from '../core/days';
import type { Letterhead, Term } from '../school/records';

/** Which layout draws the document's facts. */
export type DocumentLayout = 'receipt' | 'letter' | 'memorization_report' | 'juz_certificate';

/** Its facts are frozen when it is issued, so a reprint never changes. */
export interface IssuedDocument<Facts = unknown> extends Term {
  id: string;
  owner_student_id: string;
  student_name: string;
  class_id: string;
  class_name: string;
  type: 'receipt' | 'letter';
  layout: DocumentLayout;
  title: string;
  number: string;
  pdf_url: string;
  created_at: Instant;
  /** Set once the document is voided. */
  void_reason: string | null;
  letterhead: Letterhead;
  facts: Facts;
}

export const LETTER_KINDS = ['enrolment', 'conduct'] as const;
export type LetterKind = (typeof LETTER_KINDS)[number];

export interface LetterTemplate {
  id: LetterKind;
  title: string;
  /** The middle of a letter's number. */
  code: string;
  /** Text with placeholders such as `{nama}`. */
  wording: string;
  revision: number;
}

/** A paragraph or, with a label, one row of aligned facts. */
export interface LetterLine {
  label: string | null;
  text: string;
}

export interface LetterContent {
  kind: LetterKind;
  purpose: string;
  lines: LetterLine[];
  issued_on: Day;
}

export interface DocumentsCollections {
  documents: IssuedDocument;
  letter_templates: LetterTemplate;
}
