import type { Page } from '@playwright/test';
import { button, field } from './fixtures';

export async function clickButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await button(page, name).click();
}

export async function fillFields(page: Page, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) await field(page, label).fill(value);
}
