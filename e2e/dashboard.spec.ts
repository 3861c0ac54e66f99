import type { Page } from '@playwright/test';
import { expect, getButton, getField, getText, openTab, storeExample, test } from './fixtures';

const DRAG_HOLD_MS = 600;

async function pinTwoCards(page: Page): Promise<void> {
  await storeExample(page, 'body-mass-index', 'Pin');
  await storeExample(page, 'loan-payment', 'Pin');
  await page.goto('/');
}

test('check 1: a fresh install shows the empty states and the daily fact', async ({ page }) => {
  await page.goto('/');
  await expect(getText(page, 'Pin a calculator to see it here')).toBeVisible();
  await expect(page.getByTestId('daily-fact')).toHaveText(/.{20,}/);
  await expect(page.getByText(/sign in|log in|sign up/i)).toHaveCount(0);
  await openTab(page, 'History');
  await expect(getText(page, 'No saved results yet')).toBeVisible();
  await openTab(page, 'Tracks');
  await expect(getText(page, 'Build a daily habit')).toBeVisible();
});

test('check 3: a saved BMI appears on its pinned card', async ({ page }) => {
  await page.goto('/');
  await getButton(page, /^Health/).click();
  await getField(page, 'Weight').fill('90');
  await getButton(page, 'Pin').click();
  await getField(page, 'Weight').fill('70');
  await getField(page, 'Height').fill('1.75');
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
  await expect(page.getByTestId('dashboard-card')).toContainText('22.9');
  await expect(getText(page, 'BMI 22.9 – normal range')).toBeVisible();
});

test('check 4: a dragged order survives a restart', async ({ page }) => {
  await pinTwoCards(page);
  await getButton(page, 'Edit').click();
  const rows = page.getByTestId('editable-card');
  // The list accepts a drag once it has measured its rows.
  await page.waitForTimeout(DRAG_HOLD_MS);
  await rows.nth(1).getByText('Loan payment').hover();
  await page.mouse.down();
  await page.waitForTimeout(DRAG_HOLD_MS);
  const target = await rows.nth(0).boundingBox();
  await page.mouse.move(160, (target?.y ?? 0) + 10, { steps: 25 });
  await page.waitForTimeout(DRAG_HOLD_MS);
  await page.mouse.up();
  await page.waitForTimeout(DRAG_HOLD_MS);
  await getButton(page, 'Done').click();
  await expect(page.getByTestId('dashboard-card')).toHaveText([/Loan payment/, /Body mass index/]);
  await page.reload();
  await expect(page.getByTestId('dashboard-card')).toHaveText([/Loan payment/, /Body mass index/]);
});

test('a card reopens its calculator with the saved inputs', async ({ page }) => {
  await page.goto('/calculator/loan-payment');
  await getField(page, 'Loan amount').fill('4321');
  await getButton(page, 'Pin').click();
  await getField(page, 'Loan amount').fill('999');
  await getButton(page, 'Back').click();
  await page.getByTestId('dashboard-card').click();
  await expect(getField(page, 'Loan amount')).toHaveValue('4321');
});

test('Swap gives a position to another calculator', async ({ page }) => {
  await pinTwoCards(page);
  await getButton(page, 'Edit').click();
  await getButton(page, 'Swap Body mass index').click();
  await page.getByRole('searchbox').fill('subnet');
  await page.getByRole('radio', { name: 'IPv4 subnet' }).click();
  await getButton(page, 'Done').click();
  await expect(page.getByTestId('dashboard-card')).toHaveText([/IPv4 subnet.*No result yet/, /Loan payment/]);
});

test('unpinning the last card shows the empty state', async ({ page }) => {
  await storeExample(page, 'loan-payment', 'Pin');
  await page.goto('/');
  await getButton(page, 'Edit').click();
  await getButton(page, 'Unpin Loan payment').click();
  await expect(getText(page, 'Pin a calculator to see it here')).toBeVisible();
});

test('a second tab cannot open the database and offers Retry', async ({ page, context }) => {
  await page.goto('/');
  await expect(page.getByTestId('daily-fact')).toBeVisible();
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(getText(secondPage, 'Your data can’t be opened')).toBeVisible();
  await expect(getButton(secondPage, 'Retry')).toBeVisible();
});
