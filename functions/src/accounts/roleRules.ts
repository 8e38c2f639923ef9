import { Problem, SCHOOL_ID, type Account, type Role } from '@rehal/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { list, need, type Database } from '../core/database';
import { openClassesOf } from '../school/lookups';

const isActiveStaff = ({ roles, active }: Account) => active && roles.includes('staff');

/** Refuses a change that would leave the school without staff, or a lesson or a child with the wrong adult. */
export async function checkRoleChange(db: Database, tx: Transaction, before: Account, after: Account): Promise<void> {
  const loses = (role: Role) => before.roles.includes(role) && !after.roles.includes(role);
  const isStudent = [...before.roles, ...after.roles].includes('student');
  if (isStudent && String(before.roles) !== String(after.roles)) throw new Problem('student-account');

  if (isActiveStaff(before) && !isActiveStaff(after)) {
    const staff = db.all('users').where('roles', 'array-contains', 'staff').where('active', '==', true);
    if ((await list(staff, tx)).length < 2) throw new Problem('last-staff', {}, 'roles');
  }
  if (loses('teacher')) {
    const lessons = db.all('sessions').where('teacher_id', '==', after.id).where('to', '==', null);
    const [lesson] = await list(lessons.limit(1), tx);
    if (lesson) throw new Problem('still-teaching', { subject: lesson.subject, class: lesson.class_name }, 'roles');
    const { academic_year } = await need(db.ref('school', SCHOOL_ID));
    const room = (await openClassesOf(db, academic_year, tx)).find((each) => each.homeroom_teacher_id === after.id);
    if (room) throw new Problem('still-homeroom', { class: room.name }, 'roles');
  }
  if (loses('parent')) {
    const [child] = await list(db.all('students').where('parent_ids', 'array-contains', after.id).limit(1), tx);
    if (child) throw new Problem('still-parent', { name: child.name }, 'roles');
  }
}
