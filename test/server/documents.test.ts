import { SCHOOL_ID, STANDARD_LETTERS } from '@rehal/domain';
import { list } from '@rehal/functions/core/database';
import { expect, test } from 'vitest';
import { CAST, studentId } from '../../dev/school/cast';
import { pdfText } from '../support/files';
import { expectRefusal, testSchool } from '../support/school';

const request = { id: 'first', student_id: studentId(1, 1), kind: 'enrolment', purpose: 'pengajuan beasiswa' } as const;

test('a letter reaches the family, and a reprint never changes', async () => {
  const school = await testSchool();
  const staff = school.as('staff');
  const letter = await staff.run('issueLetter', request);
  const printed = await pdfText(await school.as('parent').download(letter.pdf_url));
  for (const words of [
    'MA NURUL ILMI',
    'SURAT KETERANGAN AKTIF Nomor: 001/SKA/I/2027',
    'Nama : Aisyah Putri Hakim',
    'semester genap tahun ajaran 2026/2027',
    'keperluan pengajuan beasiswa.',
    'Tasikmalaya, 11 Januari 2027',
    'H. Mahmud Yunus, M.Pd.',
  ])
    expect(printed).toContain(words);
  const inbox = await list(school.db.all('notifications'));
  expect(inbox.map(({ user_id, target_type }) => [user_id, target_type])).toEqual([
    [CAST.parent.id, 'document'],
    [CAST.student.id, 'document'],
  ]);

  await staff.run('saveLetterTemplate', {
    ...STANDARD_LETTERS.enrolment,
    code: 'MA.01',
    wording: '{nama} masih belajar.',
  });
  await school.db.ref('school', SCHOOL_ID).update({ head_name: 'Kepala Baru' });
  await school.db.ref('students', request.student_id).update({ name: 'Ḥalīmah' });
  expect(await pdfText(await staff.download(letter.pdf_url))).toBe(printed);
  const second = await staff.run('issueLetter', { ...request, id: 'second', purpose: '' });
  expect(await pdfText(await staff.download(second.pdf_url))).toContain('002/MA.01/I/2027 Ḥalīmah masih belajar.');

  await staff.run('voidLetter', { id: letter.id, reason: 'Salah keperluan' });
  expect(await pdfText(await staff.download(letter.pdf_url))).toContain('DIBATALKAN');
});

test("numbers have no gaps or doubles, and start again with the school's new year", async () => {
  const school = await testSchool({ clock: '2026-12-31T16:59:00Z' });
  const issue = async (id: string, at?: string) =>
    (await school.as('staff', at).run('issueLetter', { ...request, id })).number;
  expect([await issue('a'), await issue('b'), await issue('a')]).toEqual([
    '001/SKA/XII/2026',
    '002/SKA/XII/2026',
    '001/SKA/XII/2026',
  ]);
  expect(await issue('c', '2026-12-31T17:00:00Z')).toBe('001/SKA/I/2027');
});

test('a retry with a different student, kind or purpose is refused with the number already issued', async () => {
  const staff = (await testSchool()).as('staff');
  const { number } = await staff.run('issueLetter', request);
  for (const changes of [{ student_id: studentId(1, 2) }, { kind: 'conduct' }, { purpose: 'lomba' }] as const)
    await expect(staff.run('issueLetter', { ...request, ...changes })).rejects.toMatchObject({
      reason: 'letter-already-issued',
      facts: { number },
    });
});

test('a missing fact is named, and no number is used', async () => {
  const school = await testSchool();
  const staff = school.as('staff');
  await expect(staff.run('issueLetter', { ...request, purpose: '' })).rejects.toMatchObject({ field: 'purpose' });
  await school.db.ref('students', request.student_id).update({ birth_place: null, birth_date: null });
  await expect(staff.run('issueLetter', request)).rejects.toMatchObject({
    reason: 'letter-fact-missing',
    facts: { names: 'tempat lahir, tanggal lahir' },
  });

  const leaver = { ...request, student_id: studentId(1, 2) };
  await school.db.ref('students', leaver.student_id).update({ active: false });
  await expectRefusal(staff.run('issueLetter', leaver), 'letter-for-leaver');
  expect((await staff.run('issueLetter', { ...leaver, kind: 'conduct' })).number).toBe('001/SKBB/I/2027');
});

test('wording with an unknown placeholder, or from an older version, is refused', async () => {
  const staff = (await testSchool()).as('staff');
  const save = (wording: string) => staff.run('saveLetterTemplate', { ...STANDARD_LETTERS.conduct, wording });
  await expect(save('Untuk {nama_siswa}')).rejects.toMatchObject({
    reason: 'unknown-placeholder',
    facts: { placeholder: '{nama_siswa}' },
    field: 'wording',
  });
  await save('Untuk {nama}');
  await expectRefusal(save('Bagi {nama}'), 'stale');
});
