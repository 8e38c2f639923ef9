import { courseKey } from '@rehal/domain';
import { chunk } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';
import type { Database } from '../core/database';

const WRITES_PER_BATCH = 500;

/**
 * Moves a year's coursework to a subject's new name, so that it keeps its teacher and one average.
 * A year's grades are too many for one transaction. A second call finishes one that was cut short.
 */
export async function renameCourseworkSubject(db: Database, academicYear: string, from: string, subject: string) {
  // Assessments go first: a score saved meanwhile takes its subject from them.
  for (const name of ['assessments', 'assignments', 'grades'] as const) {
    const query: Query = db.all(name).where('academic_year', '==', academicYear).where('subject', '==', from);
    const { docs } = await query.select('class_id').get();
    for (const some of chunk(docs, WRITES_PER_BATCH)) {
      const batch = db.batch();
      for (const record of some) {
        const course_key = courseKey({ class_id: record.get('class_id') as string, subject });
        batch.update(record.ref, name === 'assignments' ? { subject, course_key } : { subject });
      }
      await batch.commit();
    }
  }
}
