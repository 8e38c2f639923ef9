import { need } from '@rehal/functions/core/database';
import { submittedAgenda } from '../../dev/school/agenda';
import { CAST, classId, lessonId } from '../../dev/school/cast';
import { boardPicture } from '../../dev/school/pictures';
import {
  agendaBefore,
  agendaOfDay,
  previousAgenda,
  teacherAgendaBefore,
  teacherAgendaOfDay,
} from '../../src/services/agenda/queries';
import type { TestSchool } from '../support/school';
import { EMPLOYEES, queryRow, STAFF, type AccessTable } from './table';

const teacher_id = CAST.teacher.id;
const date = '2027-01-11';
const taught_at = `${date}T24:00`;

async function storedEntry(school: TestSchool) {
  const entry = submittedAgenda(await need(school.db.ref('sessions', lessonId(1, 1, 1))), date);
  const photo = await school.as('teacher').upload('agenda_entries', entry.id, boardPicture(0, 40, 30));
  await school.db.ref('agenda_entries', entry.id).set({ ...entry, photo_urls: [photo] });
  return { id: entry.id, photo };
}

export const agenda: AccessTable = {
  collections: {
    agenda_entries: {
      arrange: async (school) => (await storedEntry(school)).id,
      allowed: EMPLOYEES,
      writers: ['teacher'],
    },
  },
  queries: [
    queryRow(agendaOfDay, { date }, EMPLOYEES),
    queryRow(teacherAgendaOfDay, { teacher_id, date }, EMPLOYEES),
    queryRow(agendaBefore, { taught_at }, EMPLOYEES),
    queryRow(teacherAgendaBefore, { teacher_id, taught_at }, EMPLOYEES),
    queryRow(previousAgenda, { class_id: classId(1), subject: 'Fikih', taught_at }, EMPLOYEES),
  ],
  commands: {
    correctAgendaEntry: {
      async arrange(school) {
        const { id, photo } = await storedEntry(school);
        return { id, revision: 1, topic: 'Zakat fitrah', material: '', notes: '', photo_urls: [photo] };
      },
      allowed: STAFF,
    },
    printAgendaJournal: {
      arrange: (school) => storedEntry(school).then(() => ({ teacher_id, month: '2027-01' })),
      allowed: ['staff', 'teacher'],
    },
  },
  media: {
    agenda_entries: {
      arrange: async (school) => (await storedEntry(school)).photo,
      uploaders: ['staff', 'teacher'],
      readers: EMPLOYEES,
    },
  },
};
