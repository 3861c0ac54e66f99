import { fireEvent, screen } from 'expo-router/testing-library';
import { pressButton, renderApp, waitForIdle } from '@/dev/testing/render-app';

const getResult = () => screen.getByTestId('result-value');

async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await waitForIdle();
}

async function focusField(label) {
  fireEvent(screen.getByLabelText(label), 'focus');
  await waitForIdle();
}

describe('calculator screen', () => {
  it('recomputes the result on a change', async () => {
    await renderApp('/calculator/loan-payment');
    await typeText('Loan amount', '20000');
    expect(getResult()).toHaveTextContent('$608.44 / month');
  });

  it('shows a message and no result for an invalid field', async () => {
    await renderApp('/calculator/loan-payment');
    await typeText('Term', '601');
    expect(screen.getByText('Enter a value from 1 to 600')).toBeOnTheScreen();
    expect(getResult()).toHaveTextContent('—');
  });

  it('echoes the value of an expression', async () => {
    await renderApp('/calculator/loan-payment');
    await typeText('Loan amount', '12×1,000');
    expect(screen.getByText('= 12000')).toBeOnTheScreen();
  });

  it('replaces the example with the first key', async () => {
    await renderApp('/calculator/loan-payment');
    await focusField('Loan amount');
    await pressButton('5');
    await pressButton('0');
    expect(screen.getByLabelText('Loan amount')).toHaveDisplayValue('50');
  });

  it('closes the keypad on the back button', async () => {
    const { pressBack } = await renderApp('/calculator/loan-payment');
    await focusField('Loan amount');
    expect(pressBack()).toBe(true);
    expect(screen.queryByTestId('keypad')).toBeNull();
  });

  it('restores the example on Reset', async () => {
    await renderApp('/calculator/loan-payment');
    await typeText('Loan amount', '5');
    await pressButton('Reset');
    expect(getResult()).toHaveTextContent('$304.22 / month');
  });

  it('saves once on a double tap', async () => {
    const { storage } = await renderApp('/calculator/loan-payment');
    await pressButton('Save');
    await pressButton('Save');
    expect((await storage.dumpTables()).saved_results).toHaveLength(1);
  });

  it('stores a note for the saved result', async () => {
    const { storage } = await renderApp('/calculator/loan-payment');
    await pressButton('Save');
    await pressButton('Add note');
    await typeText('Note', 'Car');
    fireEvent(screen.getByLabelText('Note'), 'submitEditing');
    await waitForIdle();
    expect((await storage.dumpTables()).saved_results).toMatchObject([{ note: 'Car' }]);
  });

  it('refuses a second pin', async () => {
    await renderApp('/calculator/loan-payment');
    await pressButton('Pin');
    await pressButton('Pinned');
    expect(screen.getByText('Already pinned')).toBeOnTheScreen();
  });

  it('shows a failed save and keeps the typed text', async () => {
    const { storage } = await renderApp('/calculator/loan-payment');
    await typeText('Loan amount', '777');
    storage.failStatements(/INSERT/);
    await pressButton('Save');
    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Loan amount')).toHaveDisplayValue('777');
  });

  it('copies the plain value', async () => {
    const { services } = await renderApp('/calculator/loan-payment');
    await typeText('Loan amount', '100000');
    await pressButton('Copy result');
    expect(services.copyText).toHaveBeenCalledWith('3042.19');
  });

  it('shares the inputs and the result as text', async () => {
    const { services } = await renderApp('/calculator/loan-payment');
    await pressButton('Share');
    expect(services.shareText).toHaveBeenCalledWith(
      'Loan payment\nLoan amount: $10,000\nInterest rate: 6%\nTerm: 36 months\n\nMonthly payment: $304.22 / month',
    );
  });

  it('shows the not-found screen for an unknown id', async () => {
    await renderApp('/calculator/unknown');
    expect(screen.getByText('There’s nothing here')).toBeOnTheScreen();
  });
});
