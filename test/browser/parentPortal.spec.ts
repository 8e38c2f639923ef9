import { need } from '@rehal/functions/core/database';
import { CAST } from '../../dev/school/cast';
import { button, expect, test } from './fixtures';

const CHILD_MODULES = [
  'Kehadiran',
  'Tahfidz',
  'Nilai',
  'Tugas',
  'Ekstrakurikuler',
  'Tagihan',
  'Dokumen',
  'Catatan siswa',
];

test("check 2: a parent's Home has the children's modules and no teacher or staff module", async ({ open, school }) => {
  expect(await need(school.db.ref('users', CAST.parent.id))).toMatchObject({ roles: ['parent'] });
  const page = await open('parent');
  for (const name of CHILD_MODULES) await expect(page.getByRole('button', { name, exact: true })).toBeVisible();
  await expect(page.getByText(/^(Input nilai|Presensi|Verifikasi( pembayaran)?)$/)).toHaveCount(0);
});

test('the child selected on Home stays selected in every module', async ({ open }) => {
  const page = await open('parent');
  const childOption = page.getByRole('radio', { name: 'Maryam' });
  await childOption.click();
  for (const name of CHILD_MODULES) {
    await page.getByRole('button', { name, exact: true }).click();
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
    await expect(childOption).toBeChecked();
    await button(page, 'Kembali').click();
  }
});
