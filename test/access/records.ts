import type { CommandInput } from '@rehal/domain';
import { studentId } from '../../dev/school/cast';
import { boardPicture } from '../../dev/school/pictures';
import { entriesOfStudent } from '../../src/services/records/queries';
import type { TestSchool } from '../support/school';
import { EMPLOYEES, FAMILY, queryRow, type AccessTable } from './table';

const student_id = studentId(1, 1);
const SCHOOL_AND_FAMILY = [...EMPLOYEES, ...FAMILY];

export const LATE_ARRIVAL: CommandInput<'saveDisciplineEntry'> = {
  id: 'late',
  revision: 0,
  student_id,
  date: '2027-01-11',
  category: 'violation',
  points: 5,
  description: 'Terlambat',
};

const recordLateness = (school: TestSchool) => school.as('teacher').run('saveDisciplineEntry', LATE_ARRIVAL);
const uploadPortrait = async (school: TestSchool) => ({
  student_id,
  photo_url: await school.as('staff').upload('students', student_id, boardPicture(0, 30, 40)),
});

export const records: AccessTable = {
  collections: {
    discipline_entries: {
      arrange: (school) => recordLateness(school).then(() => LATE_ARRIVAL.id),
      allowed: SCHOOL_AND_FAMILY,
    },
    discipline_totals: {
      arrange: (school) => recordLateness(school).then(() => student_id),
      allowed: SCHOOL_AND_FAMILY,
    },
  },
  queries: [queryRow(entriesOfStudent, { student_id }, SCHOOL_AND_FAMILY)],
  commands: {
    saveDisciplineEntry: { arrange: () => LATE_ARRIVAL, allowed: EMPLOYEES },
    removeDisciplineEntry: {
      arrange: (school) => recordLateness(school).then(() => ({ id: LATE_ARRIVAL.id })),
      allowed: ['staff', 'teacher'],
    },
    saveStudentPortrait: { arrange: uploadPortrait, allowed: ['staff', 'teacher'] },
  },
  media: {
    students: {
      async arrange(school) {
        const portrait = await uploadPortrait(school);
        await school.as('staff').run('saveStudentPortrait', portrait);
        return portrait.photo_url;
      },
      uploaders: ['staff', 'teacher'],
      readers: SCHOOL_AND_FAMILY,
    },
  },
};
