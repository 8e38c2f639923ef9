import type { Page, Route } from '@playwright/test';
import { nameFailure } from '@rehal/functions/core/failures';
import { CAST } from '../../dev/school/cast';
import type { School } from '../../dev/school/connect';
import { writeSchool } from '../../dev/school/people';
import { test as base, button, expect, signIn } from './fixtures';

/** Implements the callable protocol on the in-process server, because the Functions emulator's clock cannot be set. */
async function handleCommand(route: Route, school: School) {
  const request = route.request();
  const idToken = request.headers().authorization?.replace('Bearer ', '') ?? '';
  try {
    const result = await school.server.command(await school.auth.verifyIdToken(idToken), request.postDataJSON().data);
    await route.fulfill({ json: { result } });
  } catch (error) {
    const details = nameFailure(error).toJSON();
    await route.fulfill({ status: 400, json: { error: { status: 'FAILED_PRECONDITION', details } } });
  }
}

/** Sets the server and browser clocks to `time`, and fires the event of a return to the foreground. */
export async function setClocks(page: Page, school: School, time: string) {
  school.setClock(time);
  await page.clock.setFixedTime(time);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

/** Returns a `test` whose seed data, server and browser all start at `startTime`, whatever the system clock reads. */
export function createTestAt(startTime: string) {
  return base.extend({
    keepSchool: true,
    async school({ school }, provide) {
      school.setClock(startTime);
      await school.wipe();
      await writeSchool(school, [30, 40, 2]);
      await provide(school);
    },
    async open({ open, school }, provide) {
      await provide(async (user, path) => {
        const page = await open(undefined, path);
        await page.context().route(/\/command$/, (route) => handleCommand(route, school));
        await page.clock.setFixedTime(school.server.parts.clock());
        if (user) {
          await signIn(page, CAST[user].login);
          await expect(button(page, 'Lupa kata sandi')).toBeHidden();
        }
        return page;
      });
    },
  });
}
