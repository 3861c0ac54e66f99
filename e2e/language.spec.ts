import { expect, getButton, getText, storeExample, test } from './fixtures';

test('check 9: Japanese shows the category names and the fact in Japanese', async ({ page }) => {
  await page.goto('/settings');
  await getButton(page, /^Language/).click();
  await page.getByRole('radio', { name: '日本語' }).click();
  await expect(page.getByRole('heading', { name: '設定' })).toBeVisible();
  await page.getByRole('tab').nth(1).click();
  await expect(getText(page, '健康')).toBeVisible();
  await page.getByRole('tab').nth(0).click();
  await expect(page.getByTestId('daily-fact')).toHaveText(/[ぁ-ん]/);
});

test('a saved result and its insight follow a language change', async ({ page }) => {
  await storeExample(page, 'body-mass-index', 'Pin');
  await page.goto('/settings');
  await getButton(page, /^Language/).click();
  await page.getByRole('radio', { name: 'Русский' }).click();
  await page.getByRole('tab').nth(0).click();
  await expect(page.getByTestId('dashboard-card')).toContainText('22,9\u00A0кг/м²');
  await expect(getText(page, /^ИМТ 22,9/)).toBeVisible();
});

test.describe('on a German device', () => {
  test.use({ locale: 'de-DE' });

  test('the keypad types a decimal comma', async ({ page }) => {
    await page.goto('/calculator/loan-payment');
    await page.getByRole('textbox').nth(1).click();
    for (const text of '4,5') await page.getByTestId('keypad').getByText(text, { exact: true }).click();
    await expect(page.getByTestId('result-value')).toContainText('297,47');
  });
});

test.describe('on a device in an unsupported language', () => {
  test.use({ locale: 'ko-KR' });

  test('the app is in English', async ({ page }) => {
    await page.goto('/');
    await expect(getText(page, 'My Dashboards')).toBeVisible();
  });
});
