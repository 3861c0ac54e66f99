import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import Papa from 'papaparse';
import { expect, getButton, getText, openTab, storeExample, test } from './fixtures';

async function exportAllAsCsv(page: Page): Promise<string[][]> {
  await getButton(page, 'Select').click();
  await getButton(page, 'Select all').click();
  await getButton(page, 'Export').click();
  const download = page.waitForEvent('download', { timeout: 60_000 });
  await getButton(page, /^CSV/).click();
  const content = await readFile(await (await download).path(), 'utf8');
  return Papa.parse<string[]>(content, { skipEmptyLines: true }).data;
}

test('check 8: three saved results export as a header and three rows', async ({ page }) => {
  for (const id of ['subnet', 'body-mass-index', 'loan-payment']) await storeExample(page, id, 'Save');
  await page.goto('/history');
  const rows = await exportAllAsCsv(page);
  expect(rows[0]).toEqual(['Date', 'Category', 'Calculator', 'Inputs', 'Result', 'Unit']);
  expect(rows.slice(1).map((row) => row.slice(1))).toEqual([
    ['Finance', 'Loan payment', 'Loan amount: $10,000; Interest rate: 6%; Term: 36 months', '304.22', 'USD'],
    ['Health', 'Body mass index', 'Weight: 70\u00A0kg; Height: 1.75\u00A0m', '22.9', 'kg/m²'],
    ['Networking', 'IPv4 subnet', 'Address with prefix or mask: 192.168.1.0/24', '254', 'hosts'],
  ]);
});

test('Select all exports 10,000 results, loaded or not', async ({ page }) => {
  await page.goto('/history?sample=large');
  await expect(page.getByTestId('history-row').first()).toBeVisible({ timeout: 60_000 });
  expect(await exportAllAsCsv(page)).toHaveLength(10_001);
});

test('a swiped result is deleted and comes back with Undo', async ({ page }) => {
  await storeExample(page, 'loan-payment', 'Save');
  await page.goto('/history');
  const row = page.getByTestId('history-row');
  await row.hover();
  const y = ((await row.boundingBox())?.y ?? 0) + 25;
  await page.mouse.down();
  await page.mouse.move(20, y, { steps: 12 });
  await page.mouse.up();
  await page.getByLabel('Delete', { exact: true }).click();
  await expect(getText(page, 'No saved results yet')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(row).toContainText('$304.22');
});

test('check 12: Delete all data asks twice and empties the app', async ({ page }) => {
  await page.goto('/settings?sample=year');
  await getButton(page, 'Delete all data').click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Delete everything').click();
  await expect(getText(page, 'All data deleted')).toBeVisible();
  await expect(getButton(page, 'Exchange rates, None yet')).toBeVisible();
  await openTab(page, 'Home');
  await expect(getText(page, 'Pin a calculator to see it here')).toBeVisible();
  await page.goto('/history');
  await expect(getText(page, 'No saved results yet')).toBeVisible();
  await openTab(page, 'Tracks');
  await expect(getText(page, 'Build a daily habit')).toBeVisible();
});

test('the chosen theme survives a restart', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS('color', 'rgb(240, 244, 255)');
});
