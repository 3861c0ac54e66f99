import { test as base, expect, type Locator, type Page } from '@playwright/test';

/** Every test also fails on an uncaught error, or on a request to anything but the preview's own files. */
export const test = base.extend<{ guards: void }>({
  guards: [
    async ({ context, baseURL }, runTest) => {
      const violations: string[] = [];
      context.on('weberror', (webError) => violations.push(`Uncaught error: ${webError.error().message}`));
      await context.route(
        (url) => url.origin !== baseURL,
        (route) => {
          violations.push(`External request: ${route.request().url()}`);
          return route.abort();
        },
      );
      await runTest();
      expect(violations).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };

// Screens under the current one stay in the DOM, so these locators keep to what is visible.

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, label: string): Locator {
  return page.getByRole('textbox', { name: label, exact: true });
}

export function getText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getResult(page: Page): Locator {
  return page.getByTestId('result-value').filter({ visible: true });
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}

export async function pressKeys(page: Page, keyLabels: Iterable<string>): Promise<void> {
  for (const name of keyLabels)
    await page.getByTestId('keypad').getByRole('button', { name, exact: true }).click();
}

/** Opens a calculator with its example and presses Save or Pin. */
export async function storeExample(page: Page, calculatorId: string, action: 'Save' | 'Pin'): Promise<void> {
  await page.goto(`/calculator/${calculatorId}`);
  await getButton(page, action).click();
  await expect(
    getText(page, action === 'Save' ? 'Saved to History' : 'Pinned to your dashboard'),
  ).toBeVisible();
}
