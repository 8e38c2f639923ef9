import { list } from '@rehal/functions/core/database';
import { pdfText } from '../support/files';
import { button, chooseFile, downloadFrom, expect, field, signIn, test, text } from './fixtures';

test.use({ emptySchool: true });

const LIST = `Nama;NIS;Kelas;Tgl Lahir;Nama Ayah;No HP
Hana Salsabila;00123;X-1;17/08/2010;Umar Said;080000009001
Zaki Mubarok;123;11 IPA 2;3 Mei 2009;Umar Said;+6280000009001
Tanggal Salah;124;x.1;31/02/2010;;`;

test('a school moves in from its list, and a parent signs in with their slip', async ({ open, school }) => {
  const page = await open('staff', '/impor-siswa');
  await chooseFile(page, button(page, 'Pilih berkas'), {
    name: 'siswa.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(LIST),
  });
  await expect(text(page, 'siswa.csv · baris 4 · kolom D')).toBeVisible();
  await expect(text(page, 'XI IPA 2 · 1 siswa')).toBeVisible();
  expect(await list(school.db.all('classes'))).toEqual([]);

  await page.getByRole('checkbox', { name: 'Hana Salsabila' }).click();
  await page.route('**/command', (route) =>
    route.request().postData()?.includes('runImport') ? route.abort() : route.continue(),
  );
  await button(page, 'Impor 2 siswa').click();
  await expect(button(page, 'Lanjutkan impor')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Lanjutkan impor').click();
  await button(page, 'Cetak slip masuk').click();
  expect((await list(school.db.all('students'))).map(({ nis }) => nis).sort()).toEqual(['00123', '123']);

  const firstClass = page.getByRole('group', { name: 'X-1' });
  const slips = await pdfText(await downloadFrom(page, button(firstClass, 'Cetak')));
  await button(firstClass, 'Cetak ulang').click();
  await expect(text(page, 'Slip lama yang belum dipakai tidak akan berlaku lagi')).toBeVisible();

  const parent = await open();
  await signIn(parent, '080000009001', /080000009001 Kata sandi ?(\w{10})/.exec(slips)?.[1]);
  await field(parent, 'Kata sandi baru').fill('rahasia kami');
  await field(parent, 'Ulangi kata sandi baru').fill('rahasia kami');
  await button(parent, 'Simpan').click();
  await expect(parent.getByRole('radio', { name: /Hana|Zaki/ })).toHaveCount(2);
});
