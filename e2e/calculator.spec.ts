import { expect, getButton, getField, getResult, getText, openTab, pressKeys, test } from './fixtures';

test('check 2: the loan payment shows 304.22 in airplane mode', async ({ page, context }) => {
  await page.goto('/calculator/loan-payment');
  await getField(page, 'Loan amount').fill('1');
  await context.setOffline(true);
  await getField(page, 'Loan amount').fill('10000');
  await getField(page, 'Interest rate').fill('6');
  await getField(page, 'Term').fill('36');
  await expect(getResult(page)).toContainText('$304.22');
});

test('check 11: a /33 prefix shows an error and no result', async ({ page }) => {
  await page.goto('/calculator/subnet');
  await getField(page, 'Address with prefix or mask').fill('192.168.1.0/33');
  await expect(page.getByTestId('field-error')).toHaveText('The prefix must be from /0 to /32');
  await expect(getResult(page)).toHaveText('—');
  await expect(getText(page, 'First host')).toBeHidden();
});

test('Next moves the keypad to the following field', async ({ page }) => {
  await page.goto('/calculator/loan-payment');
  await getField(page, 'Loan amount').click();
  await pressKeys(page, ['1', '2', '0', '0', 'Next', '0', 'Next', '1', '2', 'Done']);
  await expect(getResult(page)).toContainText('$100.00');
  await expect(page.getByTestId('keypad')).toBeHidden();
});

test('a key is inserted at the caret', async ({ page }) => {
  await page.goto('/calculator/loan-payment');
  await getField(page, 'Loan amount').click();
  await pressKeys(page, '13');
  await page.keyboard.press('ArrowLeft', { delay: 100 });
  await pressKeys(page, '20');
  await expect(getField(page, 'Loan amount')).toHaveValue('1203');
});

test('a short screen keeps the focused field and the result in view', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/calculator/loan-payment');
  await getField(page, 'Term').click();
  await expect(page.getByTestId('keypad')).toBeVisible();
  await expect(getField(page, 'Term')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('compact-result')).toContainText('$304.22');
});

test('the unit picker switches an untouched example and relabels a typed number', async ({ page }) => {
  await page.goto('/calculator/body-mass-index');
  await getButton(page, /^Unit of Weight/).click();
  await page.getByRole('radio', { name: /^Pounds/ }).click();
  await expect(getField(page, 'Weight')).toHaveValue('154');
  await getField(page, 'Weight').fill('80');
  await getButton(page, /^Unit of Weight/).click();
  await page.getByRole('radio', { name: /^Kilograms/ }).click();
  await expect(getField(page, 'Weight')).toHaveValue('80');
});

test('a calculator reopens with the inputs last used', async ({ page }) => {
  await page.goto('/category/finance');
  await getButton(page, /^Loan payment/).click();
  await getField(page, 'Loan amount').fill('2500');
  await getButton(page, 'Back').click();
  await getButton(page, /^Loan payment/).click();
  await expect(getField(page, 'Loan amount')).toHaveValue('2500');
});

test('search forgives a typo', async ({ page }) => {
  await page.goto('/');
  await openTab(page, 'Calculators');
  await page.getByRole('searchbox').fill('morgage');
  await expect(page.getByTestId('search-results').getByRole('button').first()).toContainText('Mortgage');
});

test('search answers a conversion and opens the converter filled in', async ({ page }) => {
  await page.goto('/calculators');
  await page.getByRole('searchbox').fill('5 km to mi');
  await getButton(page, /3\.106855961/).click();
  await expect(getResult(page)).toContainText('3.106855961');
});

test('search says when nothing matches', async ({ page }) => {
  await page.goto('/calculators');
  await page.getByRole('searchbox').fill('zzqqx');
  await expect(getText(page, 'Nothing matches “zzqqx”')).toBeVisible();
});
