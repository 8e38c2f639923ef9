import { deadlineAt, plusDays, rosterOn } from '@rehal/domain';
import { memoize } from 'es-toolkit';
import { list } from '../core/database';
import type { DailyJob } from '../core/topic';
import { everInClass } from '../grades/courses';
import { familyOf, notifyOnce } from '../notifications/notify';
import { dueNotice } from './notices';
import { assignmentsDueBetween } from './queries';
import { querySubmissions } from './submissionRecords';

/** Tells the families of those who have yet to hand in work that is due tomorrow. */
export const remindOfWorkDue: DailyJob = async (context) => {
  const { db, today } = context;
  const { zone } = context.school;
  const tomorrow = plusDays(today, 1);
  const due = await list(
    db.query(assignmentsDueBetween, {
      due_at: [deadlineAt(tomorrow, '00:00', zone), deadlineAt(tomorrow, '23:59', zone)],
    }),
  );
  const rosterOf = memoize(async (classId: string) => rosterOn(await everInClass(context, classId), classId, today));

  await Promise.all(
    due.map(async (assignment) => {
      const [roster, submissions] = await Promise.all([
        rosterOf(assignment.class_id),
        list(querySubmissions(db, assignment.id)),
      ]);
      const items = roster
        .filter(({ id }) => !submissions.some(({ student_id }) => student_id === id))
        .flatMap((student) => familyOf(student).map((to) => ({ to, notice: dueNotice(assignment, student, zone) })));
      await notifyOnce(context, items);
    }),
  );
};
