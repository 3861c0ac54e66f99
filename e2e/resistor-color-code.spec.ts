import { expect, getButton, getResult, test } from './fixtures';

test('recomputes the resistance when a band gets another color', async ({ page }) => {
  await page.goto('/calculator/resistor-color-code');
  await getButton(page, '1st digit, Yellow').click();
  await page.getByRole('radio', { name: 'Brown' }).click();
  await expect(getResult(page)).toHaveText('1.7 kΩ ±5%');
});
