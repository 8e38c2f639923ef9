import type { CommandInput } from '@rehal/domain';
import { classId } from '../../dev/school/cast';
import { classesOfEvents, eventsOfMonth, holidaysOfMonth } from '../../src/services/calendar/queries';
import type { TestSchool } from '../support/school';
import { EVERYONE, queryRow, STAFF, type AccessTable } from './table';

const event: CommandInput<'saveSchoolEvent'> = {
  id: 'exam',
  title: 'Penilaian tengah semester',
  type: 'exam',
  start: '2027-01-18',
  end: '2027-01-23',
  class_ids: [classId(1)],
};

async function storedEvent(school: TestSchool) {
  await school.as('staff').run('saveSchoolEvent', event);
  return event.id;
}

export const calendar: AccessTable = {
  collections: { events: { arrange: storedEvent, allowed: EVERYONE } },
  queries: [
    queryRow(holidaysOfMonth, { months: '2027-01', type: 'holiday' }, EVERYONE),
    queryRow(eventsOfMonth, { months: '2027-01' }, EVERYONE),
    queryRow(classesOfEvents, { id: event.class_ids }, EVERYONE),
  ],
  commands: {
    saveSchoolEvent: { arrange: () => event, allowed: STAFF },
    removeSchoolEvent: { arrange: async (school) => ({ id: await storedEvent(school) }), allowed: STAFF },
  },
};
