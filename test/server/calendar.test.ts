import type { CommandInput } from '@rehal/domain';
import { list } from '@rehal/functions/core/database';
import { expect, test } from 'vitest';
import { CAST, classId } from '../../dev/school/cast';
import { eventsOfMonth } from '../../src/services/calendar/queries';
import { testSchool, type TestSchool } from '../support/school';

const save = (school: TestSchool, event: Partial<CommandInput<'saveSchoolEvent'>>) =>
  school.as('staff').run('saveSchoolEvent', {
    id: 'camp',
    title: 'Perkemahan',
    type: 'activity',
    start: '2027-01-30',
    end: '2027-02-02',
    class_ids: [],
    ...event,
  });

test('an event from 30 January to 2 February is in both months, and follows its dates when edited', async () => {
  const school = await testSchool();
  const counts = () =>
    Promise.all(
      ['2026-12', '2027-01', '2027-02', '2027-03'].map(
        async (months) => (await list(school.db.query(eventsOfMonth, { months }))).length,
      ),
    );
  await save(school, {});
  expect(await counts()).toEqual([0, 1, 1, 0]);
  await save(school, { start: '2027-02-28', end: '2027-03-01' });
  expect(await counts()).toEqual([0, 0, 1, 1]);
  await school.as('staff').run('removeSchoolEvent', { id: 'camp' });
  expect(await counts()).toEqual([0, 0, 0, 0]);
});

test('an event that ends before it starts, lasts years or names no real class is refused at its field', async () => {
  const school = await testSchool();
  await expect(save(school, { end: '2027-01-29' })).rejects.toMatchObject({ reason: 'end-before-start', field: 'end' });
  await expect(save(school, { end: '2072-02-02' })).rejects.toMatchObject({ reason: 'event-too-long', field: 'end' });
  await expect(save(school, { start: '2027-02-30' })).rejects.toMatchObject({ reason: 'bad-date', field: 'start' });
  await expect(save(school, { class_ids: ['nowhere'] })).rejects.toMatchObject({
    reason: 'invalid',
    field: 'class_ids',
  });
});

test("the daily job reminds those concerned of tomorrow's events, once even if it runs twice", async () => {
  // Still 10 January in UTC.
  const school = await testSchool({ clock: '2027-01-10T23:00:00Z' });
  await Promise.all([
    save(school, { id: 'a', title: 'Ujian X', start: '2027-01-12', class_ids: [classId(1)] }),
    save(school, { id: 'b', title: 'Wisuda XII', start: '2027-01-12', class_ids: [classId(3)] }),
    save(school, { id: 'c', title: 'Sudah mulai', start: '2027-01-11' }),
    save(school, { id: 'd', title: 'Khataman', start: '2027-01-13' }),
    school.db.ref('users', CAST.otherStaff.id).update({ active: false }),
  ]);
  const remindersFor = (day: string) => list(school.db.all('notifications').where('target_id', '==', day));

  await school.server.daily();
  await school.as('parent').run('readInbox', { through: '2027-01-11T00:00:00.000Z' });
  const reminders = await remindersFor('2027-01-12');
  const titlesOf = ({ id }: { id: string }) =>
    reminders.filter(({ user_id }) => user_id === id).map(({ title }) => title);
  expect(titlesOf(CAST.parent)).toEqual(['Besok: Ujian X, Wisuda XII']);
  expect(titlesOf(CAST.teacher)).toEqual(['Besok: Ujian X, Wisuda XII']);
  expect(titlesOf(CAST.student)).toEqual(['Besok: Ujian X']);
  expect([CAST.otherParent, CAST.otherStudent].flatMap(titlesOf)).toEqual([]);

  school.setClock('2027-01-10T23:05:00Z');
  await school.server.daily();
  expect(await remindersFor('2027-01-12')).toEqual(reminders);

  school.setClock('2027-01-11T23:00:00Z');
  await school.server.daily();
  const everyoneActive = school.plan.people.map(({ id }) => id).filter((id) => id !== CAST.otherStaff.id);
  expect((await remindersFor('2027-01-13')).map(({ user_id }) => user_id).sort()).toEqual(everyoneActive.sort());
});
