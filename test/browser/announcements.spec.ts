import { list } from '@rehal/functions/core/database';
import { announcementInput } from '../../dev/school/announcements';
import { button, expect, field, signIn, test, text } from './fixtures';

test('check 11: cached announcements show offline and after a restart, with Create disabled', async ({
  open,
  school,
}) => {
  const { title, body } = announcementInput();
  await school.as('staff').run('publishAnnouncement', announcementInput({ audience_roles: ['teacher'] }));
  const page = await open('staff', '/pengumuman');
  async function expectOfflineList() {
    await expect(text(page, 'Offline. Hanya data tersimpan.')).toBeVisible();
    await expect(button(page, title)).toBeVisible();
    await expect(button(page, 'Buat pengumuman')).toBeDisabled();
  }
  await expect(button(page, title)).toBeVisible();
  await expect(button(page, 'Buat pengumuman')).toBeEnabled();
  await page.waitForFunction(() =>
    Object.values(localStorage).some((kept: string) => kept.includes('"pinned":"desc"')),
  );

  await button(page, 'Kembali').click();
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Lihat semua' }).last().click();
  await expectOfflineList();

  // A phone holds the app itself, so only the requests for data fail.
  await page.route('**/*', (route) =>
    ['fetch', 'xhr'].includes(route.request().resourceType()) ? route.abort() : route.continue(),
  );
  await page.context().setOffline(false);
  await page.reload();
  await expectOfflineList();
  await button(page, title).click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await expect(text(page, body)).toBeVisible();
  await expect(button(page, 'Hapus')).toBeDisabled();
  expect(await list(school.db.all('announcements'))).toMatchObject([{ title, revision: 1 }]);
});

test.describe('in an empty school', () => {
  test.use({ emptySchool: true });

  test('check 12: staff create a class, a student and an announcement, which the student sees', async ({
    open,
    school,
  }) => {
    const staff = await open('staff');
    await expect(text(staff, 'Belum ada pengumuman')).toBeVisible();
    await button(staff, /^Kelas$/).click();
    await button(staff, 'Tambah kelas').click();
    await field(staff, 'Nama kelas').fill('X-1');
    await button(staff, 'Simpan').click();
    await expect(button(staff, 'X-1')).toBeVisible();
    await button(staff, 'Kembali').click();

    await button(staff, /^Data siswa$|^Siswa$/).click();
    await button(staff, 'Tambah siswa').click();
    await field(staff, 'Nama lengkap').fill('Zaid Abdullah');
    await field(staff, 'NIS').fill('270001');
    await button(staff, 'Simpan').click();
    await button(staff, 'Kata sandi sementara').click();
    await button(staff, 'Buat kata sandi').click();
    const password = await text(staff.getByRole('status'), /^[a-z2-9]{10}$/).innerText();
    await button(staff, 'Tutup').click();
    await button(staff, 'Kembali').click();
    await expect(button(staff, 'Zaid Abdullah')).toBeVisible();
    await button(staff, 'Kembali').click();

    await button(staff, /^Pengumuman$/).click();
    await button(staff, 'Buat pengumuman').click();
    await field(staff, 'Judul').fill('Selamat datang');
    await field(staff, 'Isi').fill('Masa taaruf dimulai hari Senin.');
    await staff.getByRole('checkbox', { name: 'X-1' }).click();
    await button(staff, 'Terbitkan').click();
    await expect(button(staff, 'Selamat datang')).toBeVisible();

    const student = await open();
    await signIn(student, '270001', password);
    await field(student, 'Kata sandi baru').fill('rahasia zaid');
    await field(student, 'Ulangi kata sandi baru').fill('rahasia zaid');
    await button(student, 'Simpan').click();
    await expect(button(student, 'Selamat datang')).toBeVisible();
    await student.getByRole('tab', { name: 'Pesan, 1 belum dibaca' }).click();
    await button(student, 'Selamat datang').click();
    await expect(student.getByRole('heading', { name: 'Selamat datang' })).toBeVisible();

    const classes = await list(school.db.all('classes'));
    const class_id = classes[0]?.id;
    expect(classes).toMatchObject([{ name: 'X-1' }]);
    expect(await list(school.db.all('students'))).toMatchObject([{ name: 'Zaid Abdullah', class_id }]);
    expect(await list(school.db.all('announcements'))).toMatchObject([
      { title: 'Selamat datang', class_ids: [class_id] },
    ]);
  });
});
