import type { Locator, Page } from '@playwright/test';
import { expect, getButton, getField, getText, pressKeys, test } from './fixtures';
import { createTimeZoneSetter } from './time-zone-override';

const getEntryRows = (page: Page): Locator => page.getByTestId('entry-row').filter({ visible: true });
const getChart = (page: Page): Locator => page.getByRole('img', { name: /^Last 7 days/ });

async function createWaterTrack(page: Page, time = '2026-06-15T12:00:00-04:00'): Promise<void> {
  await page.clock.setFixedTime(time);
  await page.goto('/tracks');
  await getButton(page, 'New track').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Water, At least 2,000\smL$/ })
    .click();
  await getButton(page, 'Create track').click();
}

async function logValue(page: Page, day: 'Today' | 'Yesterday', digits: string): Promise<void> {
  await getButton(page, 'Log').click();
  await page.getByRole('radio', { name: day }).click();
  await pressKeys(page, digits);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('check 5: a water track from a template shows a streak of 2 and two bars at the goal line or over it', async ({
  page,
}) => {
  await createWaterTrack(page);
  await logValue(page, 'Today', '2100');
  await logValue(page, 'Yesterday', '2000');

  await expect(page.getByLabel('Current streak, 2 days')).toBeVisible();
  await expect(getChart(page)).toHaveAccessibleName(
    /June 14: 2,000\smL, goal met\. Monday, June 15: 2,100\smL, goal met\.$/,
  );
  const bars = page.getByTestId('day-bar');
  await expect(bars).toHaveCount(2);
  const goalY = Number(await page.getByTestId('goal-line').getAttribute('y1'));
  expect(Number(await bars.first().getAttribute('y'))).toBe(goalY);
  expect(Number(await bars.last().getAttribute('y'))).toBeLessThan(goalY);
});

test('check 6: logging again for today replaces the entry', async ({ page }) => {
  await createWaterTrack(page);
  await logValue(page, 'Today', '2100');
  await logValue(page, 'Today', '900');
  await expect(getEntryRows(page)).toHaveText([/Today900\smL/]);
});

test('quick-adds on the list sum up, and Undo takes back the last one', async ({ page }) => {
  await createWaterTrack(page);
  await expect(getButton(page, 'Edit track')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Water, +250 mL').dblclick();
  await expect(page.getByTestId('track-value')).toHaveText(/^500 \//);
  await getButton(page, 'Undo').click();
  await expect(page.getByTestId('track-value')).toHaveText(/^250 \//);
});

test('a future day cannot be logged', async ({ page }) => {
  await createWaterTrack(page);
  await getButton(page, 'Log a past day').click();
  await page.getByRole('radio', { name: 'Other day' }).click();
  await expect(getButton(page, 'Tuesday, June 16, 2026')).toBeDisabled();
});

test('deleting an entry updates the best streak', async ({ page }) => {
  await createWaterTrack(page);
  await logValue(page, 'Today', '2100');
  await logValue(page, 'Yesterday', '2000');
  await getButton(page, /^Yesterday, 2,000/).click();
  await getButton(page, 'Delete entry').click();
  await expect(page.getByLabel('Best streak, 1 day')).toBeVisible();
});

test('a blank track shows a message under each invalid field', async ({ page }) => {
  await page.goto('/tracks');
  await getButton(page, /^Blank track/).click();
  await getField(page, 'Unit').fill('a very long unit name');
  await getButton(page, 'Create track').click();
  await expect(page.getByTestId('field-error')).toHaveText([
    'Give your track a name',
    'Use at most 16 characters',
    'Enter a value',
  ]);
});

test('an archived track can be restored', async ({ page }) => {
  await createWaterTrack(page);
  await getButton(page, 'Edit track').click();
  await getButton(page, /^Archive/).click();
  await getButton(page, 'Restore Water').click();
  await expect(getButton(page, 'Log Water')).toBeVisible();
});

test('a track is deleted after confirmation, even with unsaved edits', async ({ page }) => {
  await createWaterTrack(page);
  await getButton(page, 'Edit track').click();
  await getField(page, 'Name').fill('Tea');
  await getButton(page, 'Delete track').click();
  await getButton(page, 'Delete').click();
  await expect(getText(page, 'Build a daily habit')).toBeVisible();
});

test('saving in the linked calculator offers to log its result', async ({ page }) => {
  await createWaterTrack(page);
  await getButton(page, 'Edit track').click();
  await getButton(page, 'Linked calculator, None').click();
  await page.getByRole('searchbox').fill('hydration');
  await page.getByRole('dialog').getByRole('radio').first().click();
  await getButton(page, 'Save').click();
  await getButton(page, /Save a result there/).click();
  await getButton(page, 'Save').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Log' }).click();
  await expect(getEntryRows(page)).toHaveText([/Today2,400\smL/]);
});

test.describe('in Europe/Berlin', () => {
  test.use({ timezoneId: 'Europe/Berlin' });

  test('the chart covers 21 to 27 March at 00:30 after the change to summer time', async ({ page }) => {
    await createWaterTrack(page, '2023-03-27T00:30:00+02:00');
    const summary = await getChart(page).getAttribute('aria-label');
    expect(summary?.match(/(?<=March )\d+/g)).toEqual(['21', '22', '23', '24', '25', '26', '27']);
  });
});

test.describe('when traveling', () => {
  test.use({ timezoneId: '' });

  test('a move from UTC+1 to UTC−7 changes no stored date or streak', async ({ page }) => {
    const setTimeZone = await createTimeZoneSetter(page);
    await setTimeZone('Europe/Berlin');
    await createWaterTrack(page, '2026-03-04T00:30:00+01:00');
    await logValue(page, 'Today', '2100');
    await logValue(page, 'Yesterday', '2000');
    await setTimeZone('America/Phoenix');
    await page.reload();

    await expect(page.getByLabel('Current streak, 2 days')).toBeVisible();
    await expect(getChart(page)).toHaveAccessibleName(/March 3: 2,000\smL, goal met\.$/);
    await expect(getButton(page, /^Wed, Mar 4, 2,100/)).toBeVisible();
  });
});
