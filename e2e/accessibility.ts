import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const RULES_ABOUT_COLOR = ['color-contrast', 'link-in-text-block'];

/** Waits for the page with this heading, and runs axe on it in light and in dark. */
export async function expectAccessible(page, heading) {
  await page.getByRole('heading', { name: heading }).waitFor();
  await page.waitForLoadState();
  // The usual mode opens a second page to check other sites' frames, and these pages have none.
  const axe = new AxeBuilder({ page }).setLegacyMode();

  await page.emulateMedia({ colorScheme: 'light' });
  expect((await axe.analyze()).violations, `${heading}, light`).toEqual([]);

  await page.emulateMedia({ colorScheme: 'dark' });
  axe.withRules(RULES_ABOUT_COLOR);
  expect((await axe.analyze()).violations, `${heading}, dark`).toEqual([]);
}
