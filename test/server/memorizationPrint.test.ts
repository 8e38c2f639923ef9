import { need } from '@rehal/functions/core/database';
import { expect, test } from 'vitest';
import { pdfText, workbookOf } from '../support/files';
import { testSchool } from '../support/school';
import { AISYAH, CIRCLE, formCircle, JUZ_30, mulk, recite } from './memorizationSetup';

test("a semester's report shows that semester alone", async () => {
  const school = await testSchool();
  await formCircle(school);
  const teacher = school.as('teacher');
  await teacher.run('changeHifzPlan', { student_id: AISYAH, opening_added: JUZ_30, target_pages: 20 });
  await recite(school, { id: 'december', date: '2026-12-10', ranges: [{ from: [2, 282], to: [2, 282] }] });
  await recite(school, { ranges: mulk(1, 30), note: 'Perhatikan <mad> & ghunnah' });
  const reportOf = async (semester: 1 | 2) =>
    pdfText(await teacher.run('issueHifzReport', { student_id: AISYAH, academic_year: '2026/2027', semester }));

  const current = await reportOf(2);
  expect(current).toContain('26,2 halaman 1 juz 2,2 halaman 20 halaman (belum tercapai) 0 hari');
  expect(current).toContain('Perhatikan <mad> & ghunnah');
  expect(await reportOf(1)).toContain('24 halaman 1 juz 1 halaman Tidak ditetapkan');
  const { pdf_url } = await need(school.db.ref('documents', 'THF-2027-00001'));
  expect(await pdfText(await school.as('student').download(pdf_url))).toBe(current);
});

test("the month's workbook keeps text as text, and those who have since moved", async () => {
  const school = await testSchool();
  await formCircle(school);
  await recite(school, { ranges: mulk(1, 30), note: '=1+1' });
  await recite(school, { id: 'december', date: '2026-12-31', ranges: JUZ_30 });
  await school.as('teacher').run('markUnheard', { student_id: AISYAH, date: '2027-01-02', kind: 'udzur' });
  await school.as('staff').run('moveToCircle', { circle_id: null, student_ids: [AISYAH] });

  const sheets = await workbookOf(
    await school.as('teacher').run('exportCircleMonth', { circle_id: CIRCLE.id, month: '2027-01' }),
  );
  const [totals, register, entries] = sheets.map(({ data }) =>
    data.filter(([name]) => name === 'Aisyah Putri Hakim').map((row) => row.slice(1).filter((cell) => cell !== null)),
  );
  expect(totals).toEqual([['260101', 'X-1', 1, 0, 0, 0, 1, 2.2, 25.2, 1]]);
  expect(register).toEqual([['U', 'Z']]);
  expect(entries).toEqual([
    ['2027-01-02', 'Ahmad Fauzi', 'Udzur'],
    ['2027-01-11', 'Ahmad Fauzi', 'Ziyadah', 'Al-Mulk', '1–30', 2.2, 'A', '=1+1'],
  ]);
});
