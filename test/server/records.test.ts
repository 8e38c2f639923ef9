import { list, need } from '@rehal/functions/core/database';
import { expect, test } from 'vitest';
import { CAST } from '../../dev/school/cast';
import { LATE_ARRIVAL } from '../access/records';
import { expectRefusal, testSchool } from '../support/school';
import { inboxTitles } from './clubsSetup';

test('violations and achievements are totalled apart, through corrections and deletions', async () => {
  const school = await testSchool();
  const teacher = school.as('teacher');
  const totals = () => need(school.db.ref('discipline_totals', LATE_ARRIVAL.student_id));
  await teacher.run('saveDisciplineEntry', LATE_ARRIVAL);
  await teacher.run('saveDisciplineEntry', { ...LATE_ARRIVAL, id: 'speech', points: '100' });
  expect(await totals()).toMatchObject({ violation: 105, achievement: 0 });

  const correction = { ...LATE_ARRIVAL, id: 'speech', revision: 1, category: 'achievement', points: 20 } as const;
  await expectRefusal(school.as('otherTeacher').run('saveDisciplineEntry', correction), 'not-authorized');
  await teacher.run('saveDisciplineEntry', correction);
  await expectRefusal(school.as('staff').run('saveDisciplineEntry', { ...correction, points: 30 }), 'stale');
  expect(await totals()).toMatchObject({ violation: 5, achievement: 20 });

  await teacher.run('removeDisciplineEntry', { id: LATE_ARRIVAL.id });
  expect(await totals()).toMatchObject({ violation: 0, achievement: 20 });
  for (const { id } of [CAST.parent, CAST.student])
    expect(await inboxTitles(school, id)).toEqual(['Catatan prestasi (ralat): Aisyah Putri Hakim']);
});

test('points of 0 or 101, and a day still to come, are refused', async () => {
  const school = await testSchool();
  const save = (changes: Partial<typeof LATE_ARRIVAL>) =>
    school.as('teacher').run('saveDisciplineEntry', { ...LATE_ARRIVAL, ...changes });
  for (const points of [0, 101, -5, '2,5']) await expectRefusal(save({ points }), 'points-out-of-range');
  await expectRefusal(save({ date: '2027-01-12' }), 'future-date');
  expect(await list(school.db.all('discipline_entries'))).toEqual([]);
});
