import type { Instant } from '../core/days';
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

export interface DocumentsCollections {
  documents: IssuedDocument;
}
