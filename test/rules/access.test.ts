import { readFileSync } from 'node:fs';
import { deleteDoc, doc, getDoc, setDoc, updateDoc, type Firestore } from 'firebase/firestore/lite';
import { afterAll, describe, expect, test } from 'vitest';
import { CAST } from '../../dev/school/cast';
import { fetchList } from '../../src/services/firestoreReads';
import { tables } from '../access';
import { callersOf, inOrder } from '../access/callers';
import { appQueries } from '../support/queries';
import { openSchool, testSchool, type TestSchool } from '../support/school';
import { clientOf, isPermitted } from './client';

/** Gives a function that tries a request as every caller, and names those who got through. */
async function audienceOf(school: TestSchool) {
  const callers = [...(await callersOf(school)), ['a signed-out visitor', null] as const];
  const clients = callers.map(([name, token]) => ({ name, client: clientOf(school, token) }));
  return async (request: (client: Firestore) => Promise<unknown>) => {
    const outcomes = await Promise.all(clients.map(({ client }) => isPermitted(request(client))));
    return clients.filter((_, index) => outcomes[index]).map(({ name }) => name);
  };
}

const collections = tables.flatMap((table) => Object.entries(table.collections ?? {}));
const queryRows = tables.flatMap((table) => table.queries ?? []);
const declared = await appQueries();
const inRules = [...readFileSync('firestore.rules', 'utf8').matchAll(/match \/(\w+)\/\{id\}/g)].map(
  (match) => match[1],
);

describe('collections', () => {
  test('every collection in the rules is in the table', () => {
    expect(collections.map(([name]) => name).sort()).toEqual(inRules.sort());
  });

  test.each(collections)('%s', async (name, { arrange, allowed, writers = [] }) => {
    const school = await testSchool();
    const id = await arrange(school);
    const stored = (await school.firestore.collection(name).doc(id).get()).data();
    const whoMay = await audienceOf(school);

    expect(stored).toBeDefined();
    expect(inRules).toEqual(expect.arrayContaining((await school.firestore.listCollections()).map((each) => each.id)));
    expect(await whoMay((client) => getDoc(doc(client, name, id))), 'read').toEqual(inOrder(allowed));
    expect(await whoMay((client) => setDoc(doc(client, name, id), { ...stored })), 'write').toEqual(inOrder(writers));
    expect(await whoMay((client) => setDoc(doc(client, name, 'forged'), { ...stored })), 'create').toEqual([]);
    expect(await whoMay((client) => deleteDoc(doc(client, name, id))), 'delete').toEqual([]);
  });
});

describe("the app's queries", async () => {
  const school = await openSchool();
  const whoMay = await audienceOf(school);
  afterAll(school.close);

  test.each(declared)('%s', async (_name, shape) => {
    const rows = queryRows.filter((row) => row.shape === shape);
    expect(rows, 'rows in the table').not.toHaveLength(0);
    for (const { values, allowed } of rows)
      expect(await whoMay((client) => fetchList(client, shape, values))).toEqual(inOrder(allowed));
  });
});

describe('roles', () => {
  test('nobody can give themselves or anyone else a role', async () => {
    const whoMay = await audienceOf(await testSchool());
    expect(await whoMay((client) => updateDoc(doc(client, 'users', CAST.teacher.id), { roles: ['staff'] }))).toEqual(
      [],
    );
  });

  test('a role counts only when both the token and the live account hold it', async () => {
    const school = await testSchool();
    const readAccount = async (actor: 'staff' | 'teacher', roles: string[]) =>
      isPermitted(
        getDoc(doc(clientOf(school, { ...(await school.as(actor).token()), roles }), 'users', CAST.parent.id)),
      );
    expect(await readAccount('staff', ['staff'])).toBe(true);
    expect(await readAccount('staff', ['teacher'])).toBe(false);
    expect(await readAccount('teacher', ['staff'])).toBe(false);
  });

  test('a deactivated user still reads their own account, to learn of it', async () => {
    const school = await testSchool();
    const client = clientOf(school, await school.as('teacher').token());
    await school.db.ref('users', CAST.teacher.id).update({ active: false });
    expect((await getDoc(doc(client, 'users', CAST.teacher.id))).get('active')).toBe(false);
  });
});
