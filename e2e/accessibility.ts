import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

const AXE = readFileSync(new URL(import.meta.resolve('axe-core/axe.min.js')), 'utf8');
const RULES_ABOUT_COLOR = ['color-contrast', 'link-in-text-block'];

/** Waits for the page with this heading, and runs axe on it in light and in dark. */
export async function expectAccessible(page, heading) {
  await page.getByRole('heading', { name: heading }).waitFor();
  await page.waitForLoadState();
  await page.evaluate(AXE);

  await page.emulateMedia({ colorScheme: 'light' });
  expect(await violationsOn(page, {}), `${heading}, light`).toEqual([]);

  await page.emulateMedia({ colorScheme: 'dark' });
  expect(await violationsOn(page, { runOnly: RULES_ABOUT_COLOR }), `${heading}, dark`).toEqual([]);
}

function violationsOn(page, axeOptions) {
  return page.evaluate(async (options) => (await window.axe.run(options)).violations, axeOptions);
}
