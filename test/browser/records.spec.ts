import { list } from '@rehal/functions/core/database';
import { CAST } from '../../dev/school/cast';
import { createTestAt } from './fixedClock';
import { button, expect, field, text } from './fixtures';

const test = createTestAt('2027-01-11T08:00:00+07:00');

test('101 points are refused by naming the limit, and a saved entry reaches the parent', async ({ open, school }) => {
  const teacher = await open('teacher', '/catatan-siswa');
  await button(teacher, CAST.student.name).click();
  await button(teacher, 'Tambah catatan').click();
  await field(teacher, 'Keterangan').fill('Terlambat masuk');
  await field(teacher, 'Poin (1–100)').fill('101');
  await button(teacher, 'Simpan').click();
  await expect(text(teacher, 'Poin harus bilangan bulat 1–100')).toBeVisible();
  await field(teacher, 'Poin (1–100)').fill('10');
  await button(teacher, 'Simpan').click();
  await expect(button(teacher, /Pelanggaran.*10 poin/)).toBeVisible();

  const parent = await open('parent', '/pesan');
  await button(parent, 'Catatan pelanggaran').click();
  await expect(text(parent, /^10\s*Poin pelanggaran$/)).toBeVisible();
  await expect(button(parent, 'Tambah catatan')).toBeHidden();
  expect(await list(school.db.all('discipline_totals'))).toMatchObject([{ violation: 10, achievement: 0 }]);
});
