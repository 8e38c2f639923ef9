import type { AgendaEntry, Day } from '@rehal/domain';
import { list, need } from '@rehal/functions/core/database';
import { expect, test } from 'vitest';
import { submittedAgenda } from '../../dev/school/agenda';
import { CAST, lessonId, studentId } from '../../dev/school/cast';
import { boardPicture } from '../../dev/school/pictures';
import { pdfText } from '../support/files';
import { expectRefusal, testSchool, type TestSchool } from '../support/school';

const picture = boardPicture(0, 40, 30);

async function store(school: TestSchool, session: string, date: Day, written?: Partial<AgendaEntry>) {
  const entry = submittedAgenda(await need(school.db.ref('sessions', session)), date, written);
  await school.db.ref('agenda_entries', entry.id).set(entry);
  return entry;
}

test('a correction keeps the owner, names who made it, and is refused when stale', async () => {
  const school = await testSchool();
  const entry = await store(school, lessonId(1, 1, 1), '2027-01-11');
  const photo_urls = [await school.as('staff').upload('agenda_entries', entry.id, picture)];
  await school.as('staff').run('correctAgendaEntry', { ...entry, topic: 'Zakat fitrah', photo_urls });
  await expectRefusal(school.as('otherStaff').run('correctAgendaEntry', { ...entry, topic: 'Haji' }), 'stale');

  expect(await list(school.db.all('agenda_entries'))).toMatchObject([
    { topic: 'Zakat fitrah', photo_urls, revision: 2, teacher_id: CAST.teacher.id, corrected_by_name: CAST.staff.name },
  ]);
  expect(await list(school.db.all('audit_entries'))).toMatchObject([{ details: { before: { topic: entry.topic } } }]);
});

test("a correction cannot name another entry's photo", async () => {
  const school = await testSchool();
  const entry = await store(school, lessonId(1, 1, 1), '2027-01-11');
  const photo_urls = [await school.as('teacher').upload('agenda_entries', `${entry.session_id}_2027-01-04`, picture)];
  await expectRefusal(school.as('staff').run('correctAgendaEntry', { ...entry, photo_urls }), 'file-not-uploaded');
});

test("before an entry exists, only its lesson's teacher uploads photos for it", async () => {
  const school = await testSchool();
  const upload = (who: string, record: string) => school.as(who).upload('agenda_entries', record, picture);
  const id = `${lessonId(1, 1, 1)}_2027-01-11`;
  await expectRefusal(upload('otherTeacher', id), 'not-authorized');
  await expectRefusal(upload('teacher', 'no-lesson'), 'not-authorized');
  expect(await upload('teacher', id)).toContain(id);
});

test("the journal lists one teacher's month in order, with attendance counts where they were recorded", async () => {
  const school = await testSchool({ clock: '2027-02-01T05:00:00Z', classSizes: [7, 3, 2] });
  await Promise.all([
    store(school, lessonId(3, 7, 3), '2027-01-31', { topic: 'Hari terakhir' }),
    store(school, lessonId(1, 5, 1), '2027-01-01', { topic: 'Ṭahārah <b>', material: 'Wudu', notes: 'Lancar' }),
    store(school, lessonId(1, 4, 1), '2026-12-31', { topic: 'Bukan bulan ini' }),
    store(school, lessonId(1, 1, 1), '2027-02-01', { topic: 'Bukan bulan ini' }),
    store(school, lessonId(2, 1, 1), '2027-01-11', { topic: 'Bukan guru ini' }),
  ]);
  const marks = ['present', 'present', 'present', 'present', 'sick', 'absent', 'absent'] as const;
  await school.as('staff').run('recordAttendance', {
    session_id: lessonId(1, 5, 1),
    date: '2027-01-01',
    revision: 0,
    marks: Object.fromEntries(marks.map((mark, index) => [studentId(1, index + 1), mark])),
  });

  const print = (month: string) =>
    school.as('teacher').run('printAgendaJournal', { teacher_id: CAST.teacher.id, month });
  const journal = await pdfText(await print('2027-01'));
  expect(journal).toContain('Ahmad Fauzi · Januari 2027');
  expect(journal).toContain(
    'H S I A 1 Jumat, 1 Jan 07.00–08.30 X-1 Fikih Ṭahārah <b> Wudu Lancar 4 1 0 2 2 Ahad, 31 Jan',
  );
  expect(journal).toContain('XII-1 Fikih Hari terakhir H: hadir');
  expect(journal).not.toContain('Bukan');
  await expectRefusal(print('2026-11'), 'agenda-month-empty');
});
