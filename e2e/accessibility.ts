import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Waits for the page with this heading, and runs axe on it in light and in dark. */
export async function expectAccessible(page, heading) {
  await page.getByRole('heading', { name: heading }).waitFor();
  await page.waitForLoadState();
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect(violations, `${heading}, ${colorScheme}`).toEqual([]);
  }
}
