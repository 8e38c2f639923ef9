import { isClubQuiet, schoolInstant } from '@rehal/domain';
import { list } from '@rehal/functions/core/database';
import { expect, test } from 'vitest';
import { clubsHistory } from '../../dev/school/clubs';
import { SCHOOL_SIZES } from '../../dev/school/demo';
import { recordsHistory } from '../../dev/school/records';
import { testSchool } from '../support/school';

test.each([
  ['2027-07-01', '00:00'],
  ['2028-12-31', '23:59'],
])('the demo clubs and records have the same state when seeded on %s at %s', async (day, time) => {
  const school = await testSchool({ clock: schoolInstant(day, time, 'WIB').toISOString() });
  await clubsHistory(school, school.plan, SCHOOL_SIZES.demo);
  await recordsHistory(school, school.plan, SCHOOL_SIZES.demo);

  const clubs = await list(school.db.all('clubs'));
  expect({
    inactiveClubIds: clubs.filter((club) => isClubQuiet(club, day)).map(({ id }) => id),
    cancelledClubIds: clubs.filter((club) => club.cancelled_days.length > 0).map(({ id }) => id),
    entryCount: (await list(school.db.all('discipline_entries'))).length,
  }).toEqual({ inactiveClubIds: ['kaligrafi'], cancelledClubIds: ['futsal'], entryCount: 9 });
});
