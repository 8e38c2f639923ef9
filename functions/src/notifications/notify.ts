import type { InboxWords, Language, Role, Student } from '@rehal/domain';
import type { ServerContext } from '../core/context';
import { readMany, type Writer } from '../core/database';

export interface Recipient {
  user_id: string;
  role: Role | null;
  student_id: string | null;
}

export interface Notice {
  /** A recipient has one item per key. Writing the key again updates that item and makes it unread. */
  key: string;
  /** The app's `inboxTargets` turn this into a screen. */
  target: { type: string; id: string };
  words: Record<Language, InboxWords>;
}

export const parentsOf = (student: Student): Recipient[] =>
  student.parent_ids.map((user_id) => ({ user_id, role: 'parent', student_id: student.id }));

export const studentOf = (student: Student): Recipient => ({
  user_id: student.user_id,
  role: 'student',
  student_id: student.id,
});

export const familyOf = (student: Student): Recipient[] => [studentOf(student), ...parentsOf(student)];

export const inboxItemRef = ({ db }: ServerContext, userId: string, key: string) =>
  db.ref('notifications', `${key}_${userId}`);

export function notify(context: ServerContext, writer: Writer, recipients: Recipient[], notice: Notice): void {
  for (const { user_id, role, student_id } of recipients) {
    const ref = inboxItemRef(context, user_id, notice.key);
    writer.set(ref, {
      id: ref.id,
      user_id,
      role,
      student_id,
      ...notice.words.id,
      en: notice.words.en,
      target_type: notice.target.type,
      target_id: notice.target.id,
      read: false,
      created_at: context.now,
    });
  }
}

/** For work that may be repeated, such as a run's chunk or the daily job: an item already there stays as it is. */
export async function notifyOnce(context: ServerContext, items: { to: Recipient; notice: Notice }[]): Promise<void> {
  const refOf = ({ to, notice }: (typeof items)[number]) => inboxItemRef(context, to.user_id, notice.key);
  const delivered = new Set((await readMany(items.map(refOf))).map((item) => item.id));
  const batch = context.db.batch();
  for (const item of items) {
    const { id } = refOf(item);
    if (!delivered.has(id)) notify(context, batch, [item.to], item.notice);
    delivered.add(id);
  }
  await batch.commit();
}
