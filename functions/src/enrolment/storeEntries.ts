import {
  loginKey,
  movedTo,
  searchKeys,
  type Day,
  type ImportEntry,
  type LoginId,
  type Role,
  type Student,
} from '@rehal/domain';
import { isEqual, omitBy, uniq, uniqBy } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { accessOf } from '../accounts/access';
import { planAccount, planIdentity } from '../accounts/newAccount';
import type { ServerContext } from '../core/context';
import { readMany } from '../core/database';
import { numbersOf } from './existingRecords';

function applyEntry(
  { student_id, login, facts, joins, parents }: ImportEntry,
  before: Student | undefined,
  today: Day,
): Student {
  const base: Student = before ?? {
    ...facts,
    id: student_id,
    user_id: login.user_id,
    photo_url: null,
    class_id: '',
    class_name: '',
    class_history: [],
    class_ids: [],
    parent_ids: [],
    active: true,
    search_keys: [],
  };
  const student = { ...base, ...omitBy(facts, (value) => value === null) };
  return {
    // An existing student moves on the day of the write, so a resumed run never changes a past roster.
    ...(joins ? movedTo(student, joins, before ? today : joins.from) : student),
    parent_ids: uniq([...base.parent_ids, ...parents.map(({ user_id }) => user_id)]),
    search_keys: searchKeys(student.name, student.nis, student.nisn),
  };
}

/**
 * Writes students with their own and their parents' accounts. `existingUserIds` are those whose access may
 * have changed. An identifier that someone else has taken since the import was confirmed stays theirs.
 */
export async function storeEntries(
  { db, today }: ServerContext,
  tx: Transaction,
  entries: ImportEntry[],
): Promise<{ storedStudentIds: string[]; existingUserIds: string[] }> {
  const parentIds = uniq(entries.flatMap(({ parents }) => parents.map(({ user_id }) => user_id)));
  const [stored, storedParents] = await Promise.all([
    readMany(
      entries.map(({ student_id }) => db.ref('students', student_id)),
      tx,
    ),
    readMany(
      parentIds.map((id) => db.ref('users', id)),
      tx,
    ),
  ]);
  const existingParentIds = new Set(storedParents.map(({ id }) => id));
  const identifiers = [
    ...[...stored, ...entries.map(({ facts }) => facts)].flatMap((each) => numbersOf(each)),
    ...entries.flatMap(({ parents }) => parents.map(({ phone }) => phone)),
  ];
  const logins = await readMany(
    uniq(identifiers.map(loginKey)).map((key) => db.ref('login_ids', key)),
    tx,
  );
  const getLogins = (userId: string) => logins.filter(({ user_id }) => user_id === userId);
  const getOwnerId = (identifier: string) => logins.find(({ id }) => id === loginKey(identifier))?.user_id;

  const written = entries.flatMap((entry) => {
    const { user_id, alias } = entry.login;
    const before = stored.find(({ id }) => id === entry.student_id);
    const ownsIdentifiers = numbersOf(entry.facts).every((number) => (getOwnerId(number) ?? user_id) === user_id);
    if (!ownsIdentifiers || before?.active === false) return [];
    const parents = entry.parents.filter(
      (parent) => (getOwnerId(parent.phone) ?? (parent.alias && parent.user_id)) === parent.user_id,
    );
    // A new student whom an interrupted run already wrote may have been edited since.
    const student = before && alias ? before : applyEntry({ ...entry, parents }, before, today);
    return { student, before, alias, parents };
  });

  const sources = { students: written.map(({ student }) => student), taughtClassIds: [], memberships: [] };
  const setLogins = (some: LoginId[]) => some.forEach((login) => tx.set(db.ref('login_ids', login.id), login));
  function create(person: Parameters<typeof planIdentity>[0], role: Role, alias: string) {
    const { account } = planAccount({ ...person, roles: [role] });
    tx.set(db.ref('users', account.id), { ...account, ...accessOf(account, sources) });
    setLogins(planIdentity(person, alias).logins);
  }

  for (const { student, before, alias } of written) {
    if (isEqual(student, before)) continue;
    tx.set(db.ref('students', student.id), student);
    const person = {
      id: student.user_id,
      name: student.name,
      identifiers: numbersOf(student) as [string, ...string[]],
    };
    if (alias) create(person, 'student', alias);
    else if (student.name !== before?.name || !isEqual(person.identifiers, numbersOf(before))) {
      const old = getLogins(person.id);
      const identity = planIdentity(person, old[0]?.email);
      tx.update(db.ref('users', person.id), identity.fields);
      for (const { id } of old)
        if (!identity.logins.some((login) => login.id === id)) tx.delete(db.ref('login_ids', id));
      setLogins(identity.logins);
    }
  }

  const parents = uniqBy(
    written.flatMap((each) => each.parents),
    ({ user_id }) => user_id,
  );
  for (const { user_id, name, phone, alias } of parents)
    if (alias && !existingParentIds.has(user_id)) create({ id: user_id, name, identifiers: [phone] }, 'parent', alias);

  const existingUserIds = [
    ...existingParentIds,
    ...written.flatMap(({ student, before }) => (before ? [student.user_id, ...student.parent_ids] : [])),
  ];
  return { storedStudentIds: written.map(({ student }) => student.id), existingUserIds };
}
