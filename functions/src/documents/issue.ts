import { letterheadOf, mediaPathOf, termOf, type IssuedDocument, type Student } from '@rehal/domain';
import type { ServerContext } from '../core/context';
import type { Writer } from '../core/database';

type NewDocument<Facts> = Pick<IssuedDocument<Facts>, 'id' | 'layout' | 'title' | 'number' | 'facts'>;

/** Freezes the facts and the letterhead. The PDF is drawn from that copy whenever it is downloaded. */
export function fileDocument<Facts>(
  { db, school, now }: ServerContext,
  writer: Writer,
  student: Student,
  given: NewDocument<Facts>,
): IssuedDocument<Facts> {
  const file = `${given.number.replace(/\W+/g, '-').slice(0, 100)}.pdf`;
  const document: IssuedDocument<Facts> = {
    ...given,
    ...termOf(school),
    type: given.layout === 'receipt' ? 'receipt' : 'letter',
    owner_student_id: student.id,
    student_name: student.name,
    class_id: student.class_id,
    class_name: student.class_name,
    pdf_url: mediaPathOf({ collection: 'documents', record: given.id, uploader: 'school', file }),
    created_at: now,
    void_reason: null,
    letterhead: letterheadOf(school),
  };
  writer.set(db.ref('documents', document.id), document as IssuedDocument);
  return document;
}
