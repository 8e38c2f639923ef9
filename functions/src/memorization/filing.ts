import type { Day, IssuedDocument, Student } from '@rehal/domain';
import { isEqual, omit } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { openCounter } from '../core/counters';
import { list, type Database } from '../core/database';
import type { LayoutOf } from '../core/topic';
import { fileDocument } from '../documents/issue';
import { pdfFile } from '../print';

const NUMBER_PREFIXES = { memorization_report: 'THF', juz_certificate: 'SYH' };
type Layout = keyof typeof NUMBER_PREFIXES;

export type Dated<Facts> = Facts & { issued_on: Day };

export async function validDocuments<Facts>(db: Database, tx: Transaction, studentId: string, layout: Layout) {
  const query = db.all('documents').where('owner_student_id', '==', studentId).where('layout', '==', layout);
  return (await list(query.where('void_reason', '==', null), tx)) as IssuedDocument<Dated<Facts>>[];
}

/** While nothing in it has changed, printing again files nothing new. */
export async function fileOnce<Facts extends object>(
  context: ServerContext,
  tx: Transaction,
  student: Student,
  { layout, title, facts }: { layout: Layout; title: string; facts: Facts },
): Promise<IssuedDocument<Dated<Facts>>> {
  const { db, today } = context;
  const same = (await validDocuments<Facts>(db, tx, student.id, layout)).find(
    (document) => document.student_name === student.name && isEqual(omit(document.facts, ['issued_on']), facts),
  );
  if (same) return same;

  const series = [NUMBER_PREFIXES[layout], today.slice(0, 4)];
  const takeNumber = await openCounter(db, tx, series.join('-'));
  const parts = [...series, String(takeNumber()).padStart(5, '0')];
  const dated: Dated<Facts> = { ...facts, issued_on: today };
  return fileDocument(context, tx, student, {
    id: parts.join('-'),
    number: parts.join('/'),
    layout,
    title,
    facts: dated,
  });
}

export const printFiled = <Facts>(context: ServerContext, layout: LayoutOf<Facts>, document: IssuedDocument<Facts>) =>
  pdfFile(context, {
    ...layout(document),
    title: `${document.title} ${document.student_name}`,
    letterhead: document.letterhead,
  });
