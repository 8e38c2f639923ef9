import type { Club, ClubRequest, Student } from '@rehal/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../core/context';
import { list, type Database } from '../core/database';
import { familyOf, notify } from '../notifications/notify';
import { answerNotice } from './notices';

export const readPendingRequests = (db: Database, clubId: string, tx: Transaction): Promise<ClubRequest[]> =>
  list(db.all('club_requests').where('club_id', '==', clubId).where('status', '==', 'pending'), tx);

/** Answers those of the requests that come from these students, and tells each family. */
export function answerRequests(
  context: ServerContext,
  tx: Transaction,
  { club, requests, students }: { club: Club; requests: ClubRequest[]; students: Student[] },
  answer: Pick<ClubRequest, 'status' | 'reason'>,
): void {
  for (const request of requests) {
    const student = students.find(({ id }) => id === request.student_id);
    if (!student) continue;
    tx.update(context.db.ref('club_requests', request.id), answer);
    notify(context, tx, familyOf(student), answerNotice(club, { ...request, ...answer }));
  }
}
