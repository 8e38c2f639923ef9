import { list } from '@rehal/functions/core/database';
import { announcementInput } from '../../dev/school/announcements';
import { button, expect, test, text } from './fixtures';

test('check 11: cached announcements show offline and after a restart, with Create disabled', async ({
  open,
  school,
}) => {
  const { title, body } = announcementInput();
  await school.as('staff').run('publishAnnouncement', announcementInput({ audience_roles: ['teacher'] }));
  const page = await open('staff', '/pengumuman');
  async function expectOfflineList() {
    await expect(text(page, 'Offline. Menampilkan data tersimpan.')).toBeVisible();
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
