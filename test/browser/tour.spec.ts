import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { savedTour } from '../support/stack';
import { BROKEN_SCREEN } from '../tour/stop';
import { expect, test } from './fixtures';
import { untilLoaded, visit } from './navigation';

test.use({ keepSchool: true });

/** Lists the text and controls that overflow the viewport outside a horizontal scroller. */
const findOverflowingElements = (page: Page) =>
  page.locator('[dir=auto], input, select, [role=button]').evaluateAll((elements) =>
    elements
      .filter((element) => {
        if (element.getBoundingClientRect().right <= innerWidth + 1) return false;
        // The register's date header is an aria-hidden scroller that follows the grid's scroll position.
        if (element.closest('[aria-hidden=true]')) return false;
        for (let parent = element.parentElement; parent; parent = parent.parentElement) {
          if (getComputedStyle(parent).overflowX === 'auto') return false;
        }
        return true;
      })
      .map((element) => element.textContent || element.ariaLabel),
  );

const links = savedTour();

for (const who of new Set(links.map((link) => link.who))) {
  test(`every screen of ${who} loads, fits 320 wide, and has no serious access fault`, async ({ open }) => {
    const page = await open(who);
    await page.setViewportSize({ width: 320, height: 640 });
    await untilLoaded(page);
    for (const link of links.filter((each) => each.who === who)) {
      const { name } = link;
      await visit(page, link);
      await expect.soft(page.getByText(BROKEN_SCREEN).filter({ visible: true }), name).toHaveCount(0, { timeout: 1 });
      expect.soft(await findOverflowingElements(page), name).toEqual([]);
      const { violations } = await new AxeBuilder({ page })
        .options({ resultTypes: ['violations'] })
        .withTags(['wcag2a', 'wcag2aa', 'wcag21aa'])
        .setLegacyMode()
        .analyze();
      const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
      expect
        .soft(
          serious.map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 200)} ${nodes[0]?.failureSummary}`),
          name,
        )
        .toEqual([]);
    }
  });
}
