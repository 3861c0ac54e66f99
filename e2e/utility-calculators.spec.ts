import type { Locator, Page } from '@playwright/test';
import { expect, getButton, getField, getResult, getText, pressKeys, test } from './fixtures';

async function typeDate(page: Page, buttonName: string | RegExp, text: string): Promise<void> {
  await getButton(page, buttonName).click();
  await getField(page, 'Type a date').fill(text);
  await getField(page, 'Type a date').press('Enter');
  await expect(getField(page, 'Type a date')).toBeHidden();
}

function getBaseShortcut(page: Page, groupName: string, name: string): Locator {
  return page.getByRole('radiogroup', { name: groupName }).getByRole('radio', { name, exact: true });
}

test.describe('date difference', () => {
  test.beforeEach(async ({ page }) => {
    await page.clock.setFixedTime('2027-01-10T23:30:00-05:00');
    await page.goto('/calculator/date-difference');
  });

  test('opens from the local date to the next December 25', async ({ page }) => {
    await expect(getResult(page)).toHaveText('349 days');
    await expect(getText(page, 'Sunday · today')).toBeVisible();
  });

  test('counts whole days between typed dates across a clock change', async ({ page }) => {
    await typeDate(page, /^From, /, '3/13/2027');
    await typeDate(page, /^To, /, '3/15/2027');
    await expect(getButton(page, 'Hours, 48')).toBeVisible();
  });

  test('says that an earlier picked end date counts backward', async ({ page }) => {
    await getButton(page, /^From, /).click();
    await getButton(page, 'Next year').click();
    await getButton(page, 'Saturday, January 1, 2028').click();
    await expect(getResult(page)).toHaveText('7 days');
    await expect(getText(page, /counts backward/)).toBeVisible();
  });

  test('leaves an added holiday out of the business days', async ({ page }) => {
    await typeDate(page, 'Add a holiday', '7/5/2027');
    await expect(getButton(page, 'Business days, 249')).toBeVisible();
  });

  test('counts business days with another weekend', async ({ page }) => {
    await getButton(page, 'Weekend, Sat + Sun').click();
    await page.getByRole('radio', { name: 'Sunday only' }).click();
    await expect(getButton(page, 'Business days, 299')).toBeVisible();
  });

  test('passes the start date to the date offset calculator', async ({ page }) => {
    await typeDate(page, /^From, /, '1/1/2026');
    await getButton(page, 'Add or subtract days').click();
    await expect(getResult(page)).toHaveText('Apr 1, 2026');
  });
});

test.describe('number base', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/calculator/number-base');
  });

  test('converts a hexadecimal fraction typed on the keypad', async ({ page }) => {
    await getBaseShortcut(page, 'From base', 'Hexadecimal').click();
    await getBaseShortcut(page, 'To base', 'Decimal').click();
    await getField(page, 'Number').click();
    await pressKeys(page, ['5', 'F', 'Decimal separator', '8']);
    await expect(getResult(page)).toHaveText('95.5');
    await expect(getText(page, '5×16 + 15 + 8÷16')).toBeVisible();
  });

  test('disables the keys that are not digits of the base', async ({ page }) => {
    await getBaseShortcut(page, 'From base', 'Octal').click();
    await getField(page, 'Number').click();
    await expect(getButton(page, '7')).toBeEnabled();
    await expect(getButton(page, '8')).toBeDisabled();
  });

  test('says which base a prefix selects', async ({ page }) => {
    await getField(page, 'Number').fill('0xF0');
    await expect(getText(page, 'Read as base 16')).toBeVisible();
    await expect(getResult(page)).toHaveText('1111 0000');
  });

  test('names an invalid digit', async ({ page }) => {
    await getBaseShortcut(page, 'From base', 'Octal').click();
    await getField(page, 'Number').fill('128');
    await expect(getText(page, '“8” is not a digit in base 8. Use 0–7.')).toBeVisible();
  });

  test('swaps a repeating fraction without changing its value', async ({ page }) => {
    await getField(page, 'Number').fill('0.1');
    await getButton(page, 'Swap bases').click();
    await expect(getField(page, 'Number')).toHaveValue('0.0(0011)');
    await expect(getResult(page)).toHaveText('0.1');
  });

  test('undoes a swap that cut off digits', async ({ page }) => {
    await getField(page, 'Number').fill('0.001');
    await getButton(page, 'Swap bases').click();
    await getButton(page, 'Undo').click();
    await expect(getField(page, 'Number')).toHaveValue('0.001');
  });

  test('converts letters of a base picked from the list', async ({ page }) => {
    await getBaseShortcut(page, 'To base', 'Decimal').click();
    await getButton(page, 'From base, Base 10').click();
    await page.getByPlaceholder('Search').fill('36');
    await page.getByRole('radio', { name: /^Base 36/ }).click();
    await getField(page, 'Number').fill('zz');
    await expect(getResult(page)).toHaveText('1 295');
  });
});
