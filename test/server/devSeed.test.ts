import { list } from '@rehal/functions/core/database';
import { expect, test } from 'vitest';
import { CAST } from '../../dev/school/cast';
import { writeEmptySchool, writeSchool } from '../../dev/school/people';
import { seedOnce } from '../../dev/stack/seedOnce';
import { testSchool } from '../support/school';

test('a restart keeps the edits made after a completed seed', async () => {
  const school = await testSchool();
  await seedOnce(school, () => writeEmptySchool(school));
  await school.as('staff').run('editAccount', { id: CAST.staff.id, name: 'Siti Aminah' });
  await seedOnce(school, () => writeEmptySchool(school));
  expect(await list(school.db.all('users'))).toMatchObject([{ name: 'Siti Aminah' }]);
});

test('a restart replaces the data of an interrupted seed', async () => {
  const school = await testSchool();
  const seedAndFail = () => writeSchool(school, [4, 3, 2]).then(() => Promise.reject(new Error('interrupted')));
  await expect(seedOnce(school, seedAndFail)).rejects.toThrow('interrupted');
  await seedOnce(school, () => writeEmptySchool(school));
  expect(await list(school.db.all('users'))).toMatchObject([{ id: CAST.staff.id }]);
});
