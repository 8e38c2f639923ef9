import type { Student } from '@rehal/domain';
import { list, need, read } from '@rehal/functions/core/database';
import { expect, test, vi } from 'vitest';
import { CAST, classId, studentId } from '../../dev/school/cast';
import { clubsHistory } from '../../dev/school/clubs';
import { workbookOf } from '../support/files';
import { everythingStored, expectRefusal, testSchool, type TestSchool } from '../support/school';
import { csvOf, emisListOf, toFileInput, xlsxOf, type ListFixture } from './enrolmentLists';

const HEADINGS = 'Nama;NIS;NISN;Kelas;Tanggal Lahir;Nama Orang Tua;HP Orang Tua';

const previewOf = (school: TestSchool, file: ListFixture) =>
  school.as('staff').run('previewImport', { ...toFileInput(file), language: 'en' });

async function confirm(school: TestSchool, id: string, file: ListFixture, sibling_phones?: string[]) {
  const preview = await previewOf(school, file);
  const { fingerprint, siblings } = preview;
  await school.as('staff').run('confirmImport', {
    id,
    ...toFileInput(file),
    fingerprint,
    sibling_phones: sibling_phones ?? siblings.map(({ phone }) => phone),
  });
  return preview;
}

async function finish(school: TestSchool, id: string) {
  const { finished } = await school.as('staff').run('runImport', { id, file_name: 'siswa' });
  if (!finished) await finish(school, id);
}

async function importList(...[school, id, file, siblingPhones]: Parameters<typeof confirm>) {
  const preview = await confirm(school, id, file, siblingPhones);
  await finish(school, id);
  return preview;
}

const accountAt = async ({ db }: TestSchool, key: string) =>
  need(db.ref('users', (await need(db.ref('login_ids', key))).user_id));
const studentNamed = async ({ db }: TestSchool, name: string) =>
  (await list(db.all('students').where('name', '==', name)))[0] as Student;

test('a preview writes nothing, and the import makes classes, students and accounts with no password', async () => {
  const school = await testSchool();
  const file = csvOf(
    `${HEADINGS};NIK;Penghasilan;Disabilitas;No Rekening`,
    'Hana;00123;91234567;10 1;17/08/2010;Umar;80000009001;9999000000000001;Rp4.750.000;Tunarungu;7123456789',
    'Zaki;123;;XI IPA 2',
  );
  const before = await everythingStored(school);
  expect(await previewOf(school, file)).toMatchObject({
    created: [{ name: 'Hana', class_name: 'X-1', parents: ['Umar, 080000009001'] }, { name: 'Zaki' }],
    new_classes: [{ name: 'XI IPA 2', students: 1 }],
    without_parent: 1,
    problems: [],
  });
  expect(await everythingStored(school)).toEqual(before);

  await confirm(school, 'first', file);
  expect(JSON.stringify(await everythingStored(school))).not.toMatch(
    /9999000000000001|4\.750|Tunarungu|7123456789|base64/,
  );
  await finish(school, 'first');

  const hana = await studentNamed(school, 'Hana');
  const [student, parent] = [await accountAt(school, '0091234567'), await accountAt(school, '080000009001')];
  expect(hana).toMatchObject({
    user_id: student.id,
    parent_ids: [parent.id],
    class_history: [{ class_id: classId(1), from: '2027-01-11' }],
  });
  expect(student).toMatchObject({ login_id: '00123', student_ids: [hana.id], must_change_password: true });
  expect(parent).toMatchObject({
    name: 'Umar',
    student_ids: [hana.id],
    audience_keys: ['parent:all', 'parent:class-1'],
  });
  const user = await school.auth.getUser(parent.id);
  expect([user.customClaims, user.passwordHash]).toEqual([{ roles: ['parent'], active: true }, undefined]);
  const zaki = await studentNamed(school, 'Zaki');
  expect(await need(school.db.ref('classes', zaki.class_id))).toMatchObject({ name: 'XI IPA 2', grade_level: 11 });
  expect(zaki.class_history[0]?.from).toBe('2027-01-01');

  expect(await previewOf(school, file)).toMatchObject({ created: [], changed: [], new_classes: [], unchanged: 2 });
  await expectRefusal(confirm(school, 'second', file), 'nothing-to-import');
});

test('importing again matches by NISN, then NIS, and erases nothing', async () => {
  const school = await testSchool();
  const [aisyah, bagas] = [
    await studentNamed(school, CAST.student.name),
    await studentNamed(school, CAST.otherStudent.name),
  ];
  const userBefore = await school.auth.getUser(aisyah.user_id);
  const preview = await importList(
    school,
    'again',
    csvOf(HEADINGS, `Aisyah P. Hakim;777;${aisyah.nisn};XI-1`, `${bagas.name};${bagas.nis};;XI-1;01/02/2009`),
  );
  expect(preview.created).toEqual([]);
  expect(preview.changed.map(({ changes }) => changes.map(({ field }) => field))).toEqual([
    ['name', 'nis', 'class'],
    ['birth_date'],
  ]);

  expect(await list(school.db.all('students'))).toHaveLength(9);
  expect(await need(school.db.ref('students', aisyah.id))).toMatchObject({
    nis: '777',
    birth_date: aisyah.birth_date,
    address: aisyah.address,
    parent_ids: [CAST.parent.id],
    class_history: [
      { class_id: classId(1), to: '2027-01-10' },
      { class_id: classId(2), from: '2027-01-11' },
    ],
  });
  expect(await need(school.db.ref('students', bagas.id))).toMatchObject({ nisn: bagas.nisn, birth_date: '2009-02-01' });
  expect(await accountAt(school, '777')).toMatchObject({
    name: 'Aisyah P. Hakim',
    must_change_password: false,
    audience_keys: ['student:all', 'student:class-2'],
  });
  expect((await need(school.db.ref('users', CAST.parent.id))).audience_keys).not.toContain('parent:class-1');
  expect(await read(school.db.ref('login_ids', CAST.student.login))).toBeNull();
  expect((await need(school.db.ref('login_ids', '777'))).email).toBe(userBefore.email);
  expect((await school.auth.getUser(aisyah.user_id)).toJSON()).toEqual(userBefore.toJSON());
});

test('a row that would double, replace or revive someone is refused', async () => {
  const school = await testSchool();
  await school.db.ref('students', studentId(1, 2)).update({ name: 'Sudah Keluar', active: false });
  const preview = await previewOf(
    school,
    csvOf(
      HEADINGS,
      `${CAST.student.name};555;;X-1`,
      `Anak Lain;${CAST.otherStudent.login};0012345678;X-1`,
      `Nomor Guru;${CAST.teacher.login};;X-1`,
      'Sudah Keluar;260102;;X-1',
      'Maryam Nur Hakim;260201;;XI-1;;Abdul Hakim;080000009999',
    ),
  );
  expect(preview).toMatchObject({ created: [], changed: [], unchanged: 1 });
  expect(preview.problems.map(({ row, message }) => [row, message.split(/\. |, so/)[0]])).toEqual([
    [2, 'Aisyah Putri Hakim seems to be enrolled already, under NISN 0099260101'],
    [3, 'The number 260202 already belongs to Bagas Prasetyo in Rehal'],
    [4, 'The number 2001 already belongs to Ahmad Fauzi in Rehal'],
    [5, 'Sudah Keluar is recorded as having left'],
    [6, 'Abdul Hakim already has an account under 080000001001'],
  ]);
});

test('students who share a phone are linked only once staff confirm it', async () => {
  const school = await testSchool();
  const file = csvOf(
    HEADINGS,
    'Kakak;1;;XI-1;;Umar;080000009001',
    'Adik;2;;X-1;;UMAR;+62 800-0000-9001',
    'Santri Satu;3;;X-1;;Ali;080000009002',
    'Santri Dua;4;;X-1;;Budi;080000009002',
    `Salah Ketik;5;;X-1;;Candra;${CAST.parent.login}`,
  );
  const { siblings } = await importList(school, 'first', file, ['080000009001']);
  expect(
    siblings.map(({ phone, names_agree, account_name, children }) => [
      phone,
      names_agree,
      account_name,
      children.length,
    ]),
  ).toEqual([
    ['080000009001', true, null, 2],
    ['080000009002', false, null, 2],
    [CAST.parent.login, false, CAST.parent.name, 4],
  ]);
  expect((await accountAt(school, '080000009001')).student_ids).toHaveLength(2);
  expect(await read(school.db.ref('login_ids', '080000009002'))).toBeNull();
  expect((await studentNamed(school, 'Salah Ketik')).parent_ids).toEqual([]);
  expect((await accountAt(school, CAST.parent.login)).student_ids).toHaveLength(3);

  expect((await importList(school, 'second', file, [CAST.parent.login])).siblings).toHaveLength(2);
  expect((await accountAt(school, CAST.parent.login)).student_ids).toHaveLength(4);
});

test("the office's number on every row makes nobody's parent", async () => {
  const rows = Array.from({ length: 11 }, (_, index) => `Santri;${index + 101};;X-1;;Pondok;080000009001`);
  const preview = await previewOf(await testSchool(), csvOf(HEADINGS, ...rows));
  expect(preview).toMatchObject({ siblings: [], without_parent: 11 });
  expect(preview.problems[0]).toMatchObject({ row: 2, column: 'G', skipped: false });
});

test('a cut run resumes, and never hands importUsers an existing account', async () => {
  const school = await testSchool();
  await confirm(school, 'cut', await emisListOf(60));
  const importUsers = school.auth.importUsers.bind(school.auth);
  const spy = vi.spyOn(school.auth, 'importUsers').mockImplementationOnce(async (users) => {
    await importUsers(users);
    throw new Error('The connection was cut.');
  });
  await expectRefusal(finish(school, 'cut'), 'server-fault');
  expect(await need(school.db.ref('runs', 'runImport_cut'))).toMatchObject({
    finished: false,
    input: '{"id":"cut","file_name":"siswa"}',
  });
  await finish(school, 'cut');

  const handed = spy.mock.calls.flatMap(([users]) => users.map(({ uid }) => uid));
  expect([handed.length, new Set(handed).size]).toEqual([117, 117]);
  expect(await list(school.db.all('students'))).toHaveLength(69);
  const { users } = await school.auth.listUsers();
  for (const login of await list(school.db.all('login_ids')))
    expect(users.find(({ uid }) => uid === login.user_id)?.email).toBe(login.email);
  // These two siblings are the list's 50th and 51st, where a part ends.
  expect((await accountAt(school, '080010000049')).student_ids).toHaveLength(2);
  expect((await list(school.db.all('import_parts'))).flatMap(({ entries }) => entries)).toEqual([]);
});

test('a confirmed import is resumable before its first run request', async () => {
  const school = await testSchool();
  await confirm(school, 'pending', csvOf(HEADINGS, 'Hana;1;;X-2'));
  expect(await list(school.db.all('runs').where('finished', '==', false))).toMatchObject([
    { command: 'runImport', input: '{"id":"pending","file_name":"siswa.csv"}', done: 0, total: 1 },
  ]);
});

test('a resumed import moves an existing student on the day it resumes', async () => {
  const school = await testSchool();
  await confirm(school, 'delayed', csvOf(HEADINGS, `${CAST.student.name};${CAST.student.login};;XI-1`));
  school.setClock('2027-01-18T01:00:00Z');
  await finish(school, 'delayed');
  expect((await studentNamed(school, CAST.student.name)).class_history).toMatchObject([
    { class_id: classId(1), to: '2027-01-17' },
    { class_id: classId(2), from: '2027-01-18' },
  ]);
});

test('a resumed import adds nobody to a class that was archived meanwhile', async () => {
  const school = await testSchool();
  await confirm(school, 'delayed', csvOf(HEADINGS, 'Hana;1;;X-1', 'Zaki;2;;XI-1'));
  await school.db.ref('classes', classId(1)).update({ archived: true });
  await finish(school, 'delayed');
  expect(await list(school.db.all('students').where('nis', 'in', ['1', '2']))).toMatchObject([{ name: 'Zaki' }]);
});

test("a student whom a resumed import skips is named in the clerk's inbox", async () => {
  const school = await testSchool();
  await confirm(school, 'delayed', csvOf(HEADINGS, 'Hana;1;;X-1', 'Zaki;2;;XI-1'));
  await school.db.ref('classes', classId(1)).update({ archived: true });
  await finish(school, 'delayed');
  expect(await list(school.db.all('notifications'))).toMatchObject([
    { user_id: school.as('staff').uid, body: expect.stringMatching(/^Hana: /) },
  ]);
});

test("an import updates a member's name and class on club rosters", async () => {
  const school = await testSchool();
  await clubsHistory(school, school.plan, { weeks: 1, large: false });
  await importList(school, 'move', csvOf(HEADINGS, `Aisyah P. Hakim;${CAST.student.login};;XI-1`));
  const rosterLines = (await list(school.db.all('club_rosters'))).flatMap(({ members }) => members);
  expect(rosterLines.find(({ id }) => id === studentId(1, 1))).toMatchObject({
    name: 'Aisyah P. Hakim',
    class_name: 'XI-1',
  });
});

async function createSchoolWithAlumnus() {
  const school = await testSchool();
  await school.db
    .ref('students', studentId(3, 2))
    .update({ name: 'Sudah Lulus', class_id: 'last-year', active: false });
  return school;
}

test("an earlier year's leaver is recognized by number", async () => {
  const preview = await previewOf(await createSchoolWithAlumnus(), csvOf(HEADINGS, 'Sudah Lulus;260302;;XII-1'));
  expect(preview.problems[0]?.message).toContain('Sudah Lulus is recorded as having left');
});

test("an earlier year's leaver with the same name and class name does not block a new student", async () => {
  const preview = await previewOf(await createSchoolWithAlumnus(), csvOf(HEADINGS, 'Sudah Lulus;999;;XII-1'));
  expect(preview).toMatchObject({ created: [{ number: '999' }], problems: [] });
});

test('two imports of one list duplicate nobody, and an outdated preview is not carried out', async () => {
  const school = await testSchool();
  const file = csvOf(HEADINGS, 'Hana;1;;X-2;;Umar;080000009001');
  const { fingerprint } = await confirm(school, 'abandoned', file);
  await importList(school, 'second', file);
  await finish(school, 'abandoned');
  expect(await list(school.db.all('users').where('name', 'in', ['Hana', 'Umar']))).toHaveLength(2);
  expect(await list(school.db.all('classes'))).toHaveLength(4);
  await expectRefusal(
    school.as('staff').run('confirmImport', { id: 'late', ...toFileInput(file), fingerprint, sibling_phones: [] }),
    'preview-outdated',
  );
});

test('the template holds no students, and reads back once it is filled in', async () => {
  const school = await testSchool();
  const template = await school.as('staff').run('makeImportTemplate', {});
  const blank = await previewOf(school, { name: template.name, bytes: Buffer.from(template.base64, 'base64') });
  expect(blank.problems).toMatchObject([
    { message: 'There are no students under the headings. Fill in the list first.' },
  ]);

  const headings = (await workbookOf(template))[0]?.data[0]?.map(String) ?? [];
  const row =
    'Hana;00123;0091234567;X-1;P;Garut;17/08/2010;Jl. Melati;Umar;080000009001;Siti;080000009002;Ali;080000009003'.split(
      ';',
    );
  expect(await previewOf(school, await xlsxOf({ Siswa: [headings, row] }))).toMatchObject({
    created: [
      { number: '00123 / 0091234567', parents: ['Umar, 080000009001', 'Siti, 080000009002', 'Ali, 080000009003'] },
    ],
    unread_columns: [],
  });
});
