import type { Page } from '@playwright/test';
import { expect, getButton, getField, getResult, getText, test } from './fixtures';
import { createTimeZoneSetter } from './time-zone-override';

async function chooseDate(page: Page, label: string, typedDate: string): Promise<void> {
  await getButton(page, new RegExp(`^${label}, `)).click();
  await getField(page, 'Type a date').fill(typedDate);
  await getField(page, 'Type a date').press('Enter');
}

/** Answers the first-use question with 1 January 2026. */
async function logFirstPeriod(page: Page): Promise<void> {
  await page.clock.setFixedTime('2026-03-01T00:30:00+01:00');
  await page.goto('/calculator/period');
  await chooseDate(page, 'Last start date', '1/1/2026');
  await getButton(page, 'Show my forecast').click();
  await expect(getResult(page)).toHaveText('Jan 29');
}

async function logPeriod(page: Page, typedDate: string, expectedResult: string): Promise<void> {
  await getButton(page, 'Log a period').click();
  await chooseDate(page, 'Start date', typedDate);
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await expect(getResult(page)).toHaveText(expectedResult);
}

test('check 7: starts on 1 Jan, 29 Jan and 26 Feb forecast 26 Mar, with ovulation on 12 Mar', async ({
  page,
}) => {
  await logFirstPeriod(page);
  await logPeriod(page, '1/29/2026', 'Feb 26');
  await logPeriod(page, '2/26/2026', 'Mar 26');

  await expect(getButton(page, 'Average cycle, 28 days')).toBeVisible();
  await expect(getButton(page, 'Ovulation, Mar 12')).toBeVisible();
  await expect(getButton(page, 'Fertile window, Mar 7 – Mar 13')).toBeVisible();
  await expect(getButton(page, 'Thursday, March 26, 2026, Predicted period')).toBeVisible();
  await expect(
    getText(page, 'Predictions are estimates and are not contraception.').first(),
  ).toBeInViewport();
});

test('an end before its start is refused under the end date', async ({ page }) => {
  await logFirstPeriod(page);
  await page.getByTestId('period-row').click();
  await chooseDate(page, 'End date', '12/31/2025');
  await expect(page.getByTestId('field-error')).toHaveText('The end can’t be before the start');
  await expect(page.getByRole('dialog').getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('Undo restores a deleted log', async ({ page }) => {
  await logFirstPeriod(page);
  await page.getByTestId('period-row').click();
  await getButton(page, 'Delete period').click();
  await expect(getText(page, 'When did your last period start?')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(getResult(page)).toHaveText('Jan 29');
});

test('the pinned card follows a new log', async ({ page }) => {
  await logFirstPeriod(page);
  await getButton(page, 'Pin').click();
  await logPeriod(page, '1/31/2026', 'Mar 2');
  await getButton(page, 'Back').click();
  await expect(getText(page, 'Next period around Mar 2')).toBeVisible();
});

test('the pinned card shows no forecast once the only log is deleted', async ({ page }) => {
  await logFirstPeriod(page);
  await getButton(page, 'Pin').click();
  await page.getByTestId('period-row').click();
  await getButton(page, 'Delete period').click();
  await getButton(page, 'Back').click();
  await expect(getText(page, 'No periods logged')).toBeVisible();
  await expect(getText(page, /Jan 29/)).toHaveCount(0);
});

test.describe('when traveling', () => {
  test.use({ timezoneId: '' });

  test('a move from UTC+1 to UTC−7 changes no logged date or forecast', async ({ page }) => {
    const setTimeZone = await createTimeZoneSetter(page);
    await setTimeZone('Europe/Berlin');
    await logFirstPeriod(page);
    await setTimeZone('America/Phoenix');
    await page.reload();

    await expect(getButton(page, /February 28, 2026, Today/)).toBeVisible();
    await expect(getResult(page)).toHaveText('Jan 29');
    await expect(page.getByTestId('period-row')).toContainText('Jan 1, 2026');
  });
});
