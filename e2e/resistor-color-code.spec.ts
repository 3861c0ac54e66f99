import { expect } from '@playwright/test';
import { test } from './fixtures';

test('recomputes the resistance when a band gets another color', async ({ page }) => {
  await page.goto('/calculator/resistor-color-code');
  await page.getByRole('button', { name: '1st digit, Yellow' }).click();
  await page.getByRole('radio', { name: 'Brown' }).click();
  await expect(page.getByTestId('result-value')).toHaveText('1.7 kΩ ±5%');
});
