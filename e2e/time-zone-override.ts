import type { Page } from '@playwright/test';

/**
 * Returns a function that sets the page's time zone and keeps its storage, which a new browser context would
 * lose. Chromium allows one override, so the test must set Playwright's `timezoneId` to ''.
 */
export async function createTimeZoneSetter(page: Page): Promise<(timezoneId: string) => Promise<void>> {
  const session = await page.context().newCDPSession(page);
  return async (timezoneId) => {
    await session.send('Emulation.setTimezoneOverride', { timezoneId });
  };
}
