import {
  composeLetter,
  letterNumber,
  Problem,
  STANDARD_LETTERS,
  type CheckedInput,
  type IssuedDocument,
  type LetterContent,
  type LetterKind,
} from '@rehal/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { openCounter } from '../core/counters';
import { need, read, type Database } from '../core/database';
import { isNewEdit } from '../core/edits';
import type { Handler } from '../core/topic';
import { familyOf, notify } from '../notifications/notify';
import { fileDocument } from './issue';

const readTemplate = async (db: Database, tx: Transaction, kind: LetterKind) =>
  (await read(db.ref('letter_templates', kind), tx)) ?? STANDARD_LETTERS[kind];

function matchesInput(document: IssuedDocument, input: CheckedInput<'issueLetter'>): boolean {
  if (document.layout !== 'letter' || document.owner_student_id !== input.student_id) return false;
  const { kind, purpose } = document.facts as LetterContent;
  return kind === input.kind && purpose === input.purpose;
}

export const issueLetter: Handler<'issueLetter'> = (input, context) => {
  const { id, student_id, kind, purpose } = input;
  const { db, school, today } = context;
  return db.transaction(async (tx) => {
    const [issued, student, template, nextSerial] = await Promise.all([
      read(db.ref('documents', id), tx),
      need(db.ref('students', student_id), tx),
      readTemplate(db, tx, kind),
      openCounter(db, tx, `letters_${today.slice(0, 4)}`),
    ]);
    if (issued) {
      // The user may have edited the form between a lost response and the retry.
      if (!matchesInput(issued, input)) throw new Problem('letter-already-issued', { number: issued.number });
      return issued;
    }
    if (kind === 'enrolment' && !student.active) throw new Problem('letter-for-leaver');
    const { lines, missing } = composeLetter(template.wording, { student, school, purpose });
    if (missing.includes('keperluan')) throw new Problem('required', {}, 'purpose');
    if (missing.length > 0)
      throw new Problem('letter-fact-missing', { names: missing.join(', ').replaceAll('_', ' ') });

    const letter = fileDocument<LetterContent>(context, tx, student, {
      id,
      layout: 'letter',
      title: template.title,
      number: letterNumber(nextSerial(), template.code, today),
      facts: { kind, purpose, lines, issued_on: today },
    });
    notify(context, tx, familyOf(student), {
      key: `document_${id}`,
      target: { type: 'document', id },
      words: {
        id: { title: 'Dokumen baru', body: `${letter.title} untuk ${student.name} sudah bisa diunduh.` },
        en: { title: 'New document', body: `${letter.title} for ${student.name} is ready to download.` },
      },
    });
    return letter;
  });
};

/** The letter keeps its number, and is stamped as void from then on. */
export const voidLetter: Handler<'voidLetter'> = ({ id, reason }, { db }) =>
  db.transaction(async (tx) => {
    const ref = db.ref('documents', id);
    const document = await need(ref, tx);
    // A receipt is voided with its payment.
    if (document.layout !== 'letter') throw new Problem('not-found');
    if (document.void_reason === null) tx.update(ref, { void_reason: reason });
  });

export const saveLetterTemplate: Handler<'saveLetterTemplate'> = ({ revision, ...edited }, { db }) =>
  db.transaction(async (tx) => {
    const current = await readTemplate(db, tx, edited.id);
    if (!isNewEdit(current, revision, edited)) return current;
    const saved = { ...edited, revision: current.revision + 1 };
    tx.set(db.ref('letter_templates', saved.id), saved);
    return saved;
  });
