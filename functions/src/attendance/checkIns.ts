import {
  Problem,
  schoolInstant,
  schoolTime,
  teacherCheckInId,
  type Day,
  type Instant,
  type TeacherCheckIn,
  type TimeOfDay,
} from '@rehal/domain';
import { audit } from '../core/audit';
import { need, read } from '../core/database';
import type { Handler } from '../core/topic';

export const clockTeacher: Handler<'clockTeacher'> = ({ leaving }, { db, caller, today, now }) =>
  db.transaction(async (tx) => {
    const refOn = (date: Day) => db.ref('teacher_attendance', teacherCheckInId(caller.id, date));
    const ref = refOn(today);
    function save(record: TeacherCheckIn) {
      tx.set(ref, record);
      return record;
    }

    if (leaving) {
      const opened = await need(refOn(leaving), tx);
      if (opened.check_out) return opened;
      if (leaving === today) return save({ ...opened, check_out: now });
    }
    return (
      (await read(ref, tx)) ??
      save({
        id: ref.id,
        teacher_id: caller.id,
        teacher_name: caller.name,
        date: today,
        check_in: now,
        check_out: null,
        corrected_by_name: null,
      })
    );
  });

export const correctCheckIn: Handler<'correctCheckIn'> = async ({ teacher_id, date, ...times }, context) => {
  const { db, caller, school, today } = context;
  if (date > today) throw new Problem('future-date');
  const teacher = await need(db.ref('users', teacher_id));
  const ref = db.ref('teacher_attendance', teacherCheckInId(teacher_id, date));
  // A time left as it was keeps its seconds.
  const instantOf = (time: TimeOfDay, stored: Instant | null | undefined) =>
    stored && schoolTime(new Date(stored), school.zone) === time
      ? stored
      : schoolInstant(date, time, school.zone).toISOString();

  await db.transaction(async (tx) => {
    const before = await read(ref, tx);
    if (!before && !teacher.roles.includes('teacher')) throw new Problem('not-found');
    const check_in = instantOf(times.check_in, before?.check_in);
    const check_out = times.check_out && instantOf(times.check_out, before?.check_out);
    if (check_in === before?.check_in && check_out === before.check_out) return;

    tx.set(ref, {
      id: ref.id,
      teacher_id,
      teacher_name: teacher.name,
      date,
      check_in,
      check_out,
      corrected_by_name: caller.name,
    });
    const from = before && { check_in: before.check_in, check_out: before.check_out };
    audit(context, tx, { type: 'teacher_attendance', id: ref.id }, { from, to: { check_in, check_out } });
  });
};
