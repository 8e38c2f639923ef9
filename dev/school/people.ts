import { blankSchool, type CollectionName, type Collections } from '@rehal/domain';
import { accessOf } from '@rehal/functions/accounts/access';
import { planAccount } from '@rehal/functions/accounts/newAccount';
import { chunk } from 'es-toolkit';
import { CAST, TEST_PASSWORD } from './cast';
import type { School } from './connect';
import { planSchool, type SchoolPlan } from './plan';

/** Stores records as they are, without going through a command. */
export async function writeRecords<Name extends CollectionName>(
  { firestore }: School,
  name: Name,
  records: (Collections[Name] & { id: string })[],
): Promise<void> {
  for (const some of chunk(records, 500)) {
    const batch = firestore.batch();
    for (const record of some) batch.set(firestore.collection(name).doc(record.id), record);
    await batch.commit();
  }
}

async function writeAccounts(
  school: School,
  { people, students, lessons }: Pick<SchoolPlan, 'people' | 'students' | 'lessons'>,
) {
  const planned = people.map(({ id, name, roles, login }) => planAccount({ id, name, roles, identifiers: [login] }));
  const cast = people.filter(({ id }) => Object.values(CAST).some((member) => member.id === id));
  const accounts = planned.map(({ account }) => {
    const taughtClassIds = lessons
      .filter((lesson) => lesson.teacher_id === account.id)
      .map((lesson) => lesson.class_id);
    const access = accessOf(account, { students, taughtClassIds, memberships: [] });
    return {
      ...account,
      ...access,
      must_change_password: false,
      has_signed_in: cast.some(({ id }) => id === account.id),
    };
  });
  await Promise.all([
    writeRecords(school, 'users', accounts),
    writeRecords(
      school,
      'login_ids',
      planned.flatMap(({ logins }) => logins),
    ),
    ...chunk(planned, 1000).map((some) => school.auth.importUsers(some.map(({ authUser }) => authUser))),
  ]);
  await Promise.all(cast.map(({ id }) => school.auth.updateUser(id, { password: TEST_PASSWORD })));
}

/** Settings, people, classes and a timetable, with no history. */
export async function writeSchool(school: School, classSizes: readonly number[]): Promise<SchoolPlan> {
  const plan = planSchool(school.today(), classSizes);
  await Promise.all([
    writeRecords(school, 'school', [plan.settings]),
    writeRecords(school, 'classes', plan.classes),
    writeRecords(school, 'sessions', plan.lessons),
    writeRecords(school, 'students', plan.students),
    writeAccounts(school, plan),
  ]);
  return plan;
}

/** A school on its first day: one staff account and nothing else. */
export async function writeEmptySchool(school: School): Promise<void> {
  await writeRecords(school, 'school', [blankSchool(school.today())]);
  await writeAccounts(school, { people: [{ ...CAST.staff, roles: ['staff'] }], students: [], lessons: [] });
}
