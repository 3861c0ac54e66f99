import type { Page } from '@playwright/test';
import { expect, getButton, getField, getResult, getText, pressKeys, test } from './fixtures';

async function chooseOption(page: Page, pickerName: string | RegExp, query: string): Promise<void> {
  await getButton(page, pickerName).click();
  await page.getByRole('searchbox').fill(query);
  await page.getByRole('dialog').getByRole('radio').first().click();
}

/** Starts and ends on the rate table. */
async function addRate(page: Page, from: string, to: string, rate: string): Promise<void> {
  await getButton(page, 'Add rate').click();
  await chooseOption(page, /^From, /, from);
  await chooseOption(page, /^To, /, to);
  await getField(page, 'Rate').fill(rate);
  await getButton(page, 'Save').click();
  await expect(getText(page, `1 ${from} = ${rate} ${to}`)).toHaveCount(1);
  await expect(getField(page, 'Rate')).toBeHidden();
}

async function openTableWithRate(page: Page): Promise<void> {
  await page.goto('/exchange-rates');
  await addRate(page, 'EUR', 'USD', '1.08');
}

test.describe('unit converter', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/calculator/unit-converter');
  });

  test('the first key after a swap replaces the amount, and the colon key adds inches', async ({ page }) => {
    await pressKeys(page, '175');
    await getButton(page, 'Swap units').click();
    await pressKeys(page, ['5', 'ft : in', '1', '1']);
    await expect(getText(page, '= 5 ft 11 in')).toBeVisible();
    await expect(getResult(page)).toHaveText('= 180.34 cm');
  });

  test('a unit found in another dimension switches both sides', async ({ page }) => {
    await chooseOption(page, 'Search all units', '°F');
    await expect(getResult(page)).toHaveText('≈ 82.22222222 °C');
  });

  test('a row of the table becomes the target', async ({ page }) => {
    await getButton(page, /^Yards, /).click();
    await expect(getResult(page)).toHaveText('≈ 1.968503937 yd');
  });
});

test.describe('currency converter', () => {
  test('check 10: USD to GBP with no rate stored prompts to add one, then converts', async ({ page }) => {
    await page.goto('/calculator/currency');
    await getButton(page, 'Swap currencies').click();
    await chooseOption(page, /^To, /, 'GBP');
    await expect(getResult(page)).toHaveText('—');

    await getButton(page, 'Add a rate for USD→GBP').click();
    await getField(page, 'Rate').fill('0.8');
    await expect(getText(page, '1 GBP = 1.25 USD')).toBeVisible();
    await getButton(page, 'Save').click();
    await expect(getResult(page)).toHaveText('£80.00');
  });

  test('a suggested rate fills in the editor', async ({ page }) => {
    await page.goto('/calculator/currency');
    await getButton(page, 'Exchange rates').click();
    await addRate(page, 'EUR', 'GBP', '0.85');
    await addRate(page, 'GBP', 'USD', '1.27');
    await getButton(page, 'Back').click();
    await getButton(page, 'Use this rate').click();
    await expect(getField(page, 'Rate')).toHaveValue('1.0795');
  });

  test('a reopened result states the rate that it was saved with', async ({ page }) => {
    await openTableWithRate(page);
    await page.goto('/calculator/currency');
    await getButton(page, 'Save').click();
    await expect(getText(page, 'Saved to History')).toBeVisible();
    await getButton(page, /Update the EUR→USD rate$/).click();
    await getField(page, 'Rate').fill('1.2');
    await getButton(page, 'Save').click();
    await expect(getResult(page)).toHaveText('$120.00');

    await page.goto('/history');
    await getButton(page, /^Currency converter.*\$108\.00/).click();
    await expect(
      getText(page, 'When you saved this result, it was $108.00 at a rate of 1.08.'),
    ).toBeVisible();
  });
});

test.describe('rate table', () => {
  test('a rate is stale after 31 days', async ({ page }) => {
    await page.clock.setFixedTime('2026-05-15T12:00:00');
    await openTableWithRate(page);
    await page.clock.setFixedTime('2026-06-15T12:00:00');
    await page.reload();
    await expect(getText(page, 'Stale · Set 31 days ago')).toBeVisible();
  });

  test('Undo brings back a deleted rate', async ({ page }) => {
    await openTableWithRate(page);
    await getButton(page, 'Delete the EUR→USD rate').click();
    await expect(getText(page, 'No rates yet')).toBeVisible();
    await getButton(page, 'Undo').click();
    await expect(getText(page, '1 EUR = 1.08 USD')).toBeVisible();
  });

  test('saving a row under a custom code keeps the original row', async ({ page }) => {
    await openTableWithRate(page);
    await getButton(page, /^1 EUR = 1\.08 USD/).click();
    await chooseOption(page, /^From, /, 'Other code');
    await getField(page, 'Currency code').fill('xyz');
    await getButton(page, 'Use code').click();
    await getButton(page, 'Save').click();
    await expect(getButton(page, /^1 (EUR|XYZ) = 1\.08 USD/)).toHaveCount(2);
  });

  test('a pair that already has a rate warns before it is replaced', async ({ page }) => {
    await openTableWithRate(page);
    await getButton(page, 'Add rate').click();
    await chooseOption(page, /^From, /, 'EUR');
    await expect(getText(page, /1 EUR = 1\.08 USD\. Saving replaces it\.$/)).toBeVisible();
  });

  test('leaving with unsaved text asks first', async ({ page }) => {
    await page.goto('/exchange-rates');
    await getButton(page, 'Add rate').click();
    await getField(page, 'Rate').fill('1.08');
    await getButton(page, 'Back').click();
    await getButton(page, 'Keep editing').click();
    await expect(getField(page, 'Rate')).toHaveValue('1.08');
  });
});
