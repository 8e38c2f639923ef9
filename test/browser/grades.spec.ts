import { list } from '@rehal/functions/core/database';
import { CAST, classId, studentId } from '../../dev/school/cast';
import { assessmentInput } from '../../dev/school/grades';
import { button, expect, field, test, text } from './fixtures';

test('check 6: a score of 105 is rejected with "0–100"; a cleared score stays empty', async ({ open, school }) => {
  const stored = () => list(school.db.all('grades'));
  const scores = async () => (await stored()).map(({ score }) => score);
  const page = await open('teacher');
  await button(page, 'Input nilai').click();
  await page.getByRole('radio', { name: 'Fikih' }).click();
  await button(page, 'Tambah penilaian').click();
  await field(page, 'Nama penilaian').fill('Ulangan Zakat');
  await button(page, 'Simpan').click();

  const cell = field(page, CAST.student.name);
  const save = button(page, 'Simpan nilai');
  for (const typed of ['100,5', '1e2', '105']) {
    await cell.fill('');
    await expect(text(page, '0–100')).toBeHidden();
    await cell.fill(typed);
    await expect(text(page, '0–100')).toBeVisible();
  }
  await save.click();
  await expect(text(page, 'Ada isian yang belum benar')).toBeVisible();
  expect(await scores()).toEqual([]);

  await cell.fill('89.5');
  await cell.press('Enter');
  await page.keyboard.insertText('87,5');
  await page.reload();
  await expect(cell).toHaveValue('89.5');
  await save.click();
  await expect(cell).toHaveValue('89,5');
  expect(await scores()).toEqual([89.5, 87.5]);

  await cell.fill('');
  await save.click();
  await expect.poll(scores).toEqual([null, 87.5]);
  await expect(cell).toBeEditable();
  await page.reload();
  await expect(text(page, '1 dari 30 terisi')).toBeVisible();
  await expect(cell).toHaveValue('');

  await cell.fill('75');
  const assessment_id = (await stored())[0]?.assessment_id ?? '';
  await school
    .as('staff')
    .run('enterScores', { assessment_id, cells: [{ student_id: studentId(1, 1), revision: 2, score: 60 }] });
  await save.click();
  await expect(text(page, 'Tersimpan di tempat lain: 60')).toBeVisible();
  await button(page, 'Pakai isian saya').click();
  await expect.poll(scores).toEqual([75, 87.5]);
});

test("check 10: a parent sees their child's grades, and is refused another student's", async ({ open, school }) => {
  const staff = school.as('staff');
  const entered = [
    { id: 'quiz', weight: 2, room: 1, seat: 1, score: 80 },
    { id: 'midterm', weight: 3, room: 1, seat: 1, score: 0 },
    { id: 'final', weight: 5, room: 1, seat: 1, score: 90 },
    { id: 'practice', weight: 0, room: 2, seat: 1, score: 77 },
    { id: 'private', weight: 1, room: 2, seat: 2, score: 43 },
  ];
  for (const { id, weight, room, seat, score } of entered) {
    await staff.run('defineAssessment', assessmentInput(school, { id, weight, class_id: classId(room) }));
    await staff.run('enterScores', {
      assessment_id: id,
      cells: [{ student_id: studentId(room, seat), revision: 0, score }],
    });
  }
  const page = await open('parent', '/nilai');
  await expect(text(page, '61,0')).toBeVisible();
  await page.getByRole('radio', { name: 'Maryam' }).click();
  await expect(text(page, /^77$/)).toBeVisible();
  await expect(text(page, 'Rata-rata')).toBeHidden();

  await button(page, 'Kembali').click();
  await page.getByRole('tab', { name: 'Profil' }).click();
  await text(page, 'English').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  const reply = page.waitForResponse((response) => {
    const asked = response.request().postData() ?? '';
    return asked.includes('"grades"') && asked.includes(studentId(2, 2));
  });
  await page.goto(`/nilai/${studentId(2, 2)}`);
  expect((await reply).status()).toBe(403);
  await expect(text(page, 'Not authorized')).toBeVisible();
  await expect(text(page, new RegExp(`^43|${CAST.otherStudent.name}`))).toBeHidden();
});
