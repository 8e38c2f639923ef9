import type { Page } from '@playwright/test';
import type { Handles } from '../../dev/TestHandles';
import type { TourLink } from '../tour/stop';

declare global {
  var rehal: Handles;
}

/** Waits until a page is drawn and nothing on it is still loading. */
export async function untilLoaded(page: Page): Promise<void> {
  await page.waitForFunction(
    () =>
      globalThis.rehal && ![...document.querySelectorAll('[aria-busy=true]')].some((part) => part.checkVisibility()),
  );
}

export async function goHome(page: Page): Promise<void> {
  await page.evaluate(async () => {
    rehal.openScreen('HomeTab');
    await new Promise(requestAnimationFrame);
  });
}

export async function visit(page: Page, link: TourLink): Promise<void> {
  await goHome(page);
  await page.evaluate(async ({ name, params }) => {
    rehal.openScreen(name, params);
    await new Promise(requestAnimationFrame);
  }, link);
  await untilLoaded(page);
}
