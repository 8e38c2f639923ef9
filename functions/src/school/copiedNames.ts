import type { CollectionName, Collections } from '@rehal/domain';
import type { Query, Transaction } from 'firebase-admin/firestore';
import { need, type Database } from '../core/database';

const copy = <Name extends CollectionName>(
  collection: Name,
  key: keyof Collections[Name] & string,
  field: keyof Collections[Name] & string,
) => ({ collection: collection as CollectionName, key: key as string, field: field as string });

/** Where a name is shown as it is now. A record of something that happened keeps the name that it was made with. */
const COPIES = {
  users: [
    copy('sessions', 'teacher_id', 'teacher_name'),
    copy('classes', 'homeroom_teacher_id', 'homeroom_teacher_name'),
  ],
  classes: (['sessions', 'students', 'assessments', 'assignments', 'bills'] as const).map((name) =>
    copy(name, 'class_id', 'class_name'),
  ),
  students: [copy('bills', 'student_id', 'student_name'), copy('club_requests', 'student_id', 'student_name')],
};

async function rewrite(tx: Transaction, places: { query: Query; field: string }[], value: string) {
  const found = await Promise.all(places.map(async ({ query, field }) => ({ field, all: await tx.get(query) })));
  for (const { field, all } of found)
    for (const record of all.docs) if (record.get(field) !== value) tx.update(record.ref, field, value);
}

/** Works from the stored name, so a repeated command repairs one that was cut short. */
export const spreadName = (db: Database, source: keyof typeof COPIES, id: string): Promise<void> =>
  db.transaction(async (tx) => {
    const { name } = await need(db.ref(source, id), tx);
    const places = COPIES[source].map(({ collection, key, field }) => ({
      query: db.all(collection).where(key, '==', id),
      field,
    }));
    await rewrite(tx, places, name);
  });

/** Earlier years read as they did. */
export function renameLessons(db: Database, tx: Transaction, academicYear: string, from: string, to: string) {
  const query = db.all('sessions').where('academic_year', '==', academicYear).where('subject', '==', from);
  return rewrite(tx, [{ query, field: 'subject' }], to);
}
