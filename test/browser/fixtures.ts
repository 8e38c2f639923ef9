import { readFile } from 'node:fs/promises';
import { test as base, expect, type BrowserContext, type Locator, type Page } from '@playwright/test';
import sirv from 'sirv';
import { DEV_PROJECT } from '../../dev/project';
import { CAST, TEST_PASSWORD, type CastName } from '../../dev/school/cast';
import { connectSchool, type School } from '../../dev/school/connect';
import { writeEmptySchool, writeSchool } from '../../dev/school/people';
import { startGateway } from '../../dev/stack/gateway';
import { runningEmulators, WEB_BUILD } from '../support/stack';

export { expect };

type Scope = Page | Locator;

// Screens lower in the stack stay in the page, hidden.
export const text = (scope: Scope, words: string | RegExp) => scope.getByText(words).filter({ visible: true }).first();
export const button = (scope: Scope, name: string | RegExp) => scope.getByRole('button', { name }).first();
export const field = (scope: Scope, label: string) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true });

export async function signIn(page: Page, login: string, password: string = TEST_PASSWORD) {
  await field(page, 'Nomor induk, nomor HP, atau email').fill(login);
  await field(page, 'Kata sandi').fill(password);
  await button(page, 'Masuk').click();
}

export async function chooseFile(
  page: Page,
  opener: Locator,
  file: { name: string; mimeType: string; buffer: Buffer },
) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), opener.click()]);
  await chooser.setFiles(file);
}

export async function downloadFrom(page: Page, opener: Locator): Promise<Buffer> {
  const [download] = await Promise.all([page.waitForEvent('download'), opener.click()]);
  return readFile(await download.path());
}

interface Fixtures {
  /** Set with `test.use` for a school with one staff account and nothing else. */
  emptySchool: boolean;
  /** Set with `test.use` to leave the stored school as it is. */
  keepSchool: boolean;
  /** A fresh school with classes of 30, 40 and 2, and no history. */
  school: School;
  /** Opens the app in a new browser profile, signed in if someone is named. */
  open: (who?: CastName, path?: string) => Promise<Page>;
}

export const test = base.extend<Fixtures, { appUrl: string }>({
  emptySchool: [false, { option: true }],
  keepSchool: [false, { option: true }],
  appUrl: [
    async ({}, provide) => {
      const gateway = await startGateway({
        emulators: runningEmulators(),
        app: sirv(WEB_BUILD, { single: true, etag: true }),
      });
      await provide(gateway.url);
      gateway.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ appUrl }, provide) => provide(appUrl),
  school: [
    async ({ emptySchool, keepSchool }, provide) => {
      const school = connectSchool(runningEmulators(), DEV_PROJECT);
      if (!keepSchool) {
        await school.wipe();
        await (emptySchool ? writeEmptySchool(school) : writeSchool(school, [30, 40, 2]));
      }
      await provide(school);
      await school.close();
    },
    { auto: true },
  ],
  async open({ browser }, provide) {
    const profiles: BrowserContext[] = [];
    const crashes: Error[] = [];
    await provide(async (who, path) => {
      const profile = await browser.newContext();
      profiles.push(profile);
      const page = await profile.newPage();
      page.on('pageerror', (error) => crashes.push(error));
      await page.goto(path ?? '/');
      if (who) {
        await signIn(page, CAST[who].login);
        await expect(button(page, 'Lupa kata sandi')).toBeHidden();
      }
      return page;
    });
    await Promise.all(profiles.map((profile) => profile.close()));
    expect(crashes).toEqual([]);
  },
});
