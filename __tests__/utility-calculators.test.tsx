import { fireEvent, screen, within } from 'expo-router/testing-library';
import { renderApp, waitForIdle, type TestApp } from '@/dev/testing/render-app';
import type { FormValues } from '@/lib/calculators/form-values';

const getResult = () => screen.getByTestId('result-value');

function openCalculator(calculatorId: string, inputs: FormValues): Promise<TestApp> {
  return renderApp(`/calculator/${calculatorId}?inputs=${encodeURIComponent(JSON.stringify(inputs))}`);
}

async function pressControl(role: string, name: string): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await waitForIdle();
}

describe('date difference screen', () => {
  const WEEK = { startDate: '2026-12-21', endDate: '2026-12-28' };

  it('counts the end date when asked to', async () => {
    await openCalculator('date-difference', WEEK);
    await pressControl('switch', 'Include the end date');
    expect(getResult()).toHaveTextContent('8 days');
  });

  it('counts a removed holiday as a business day again', async () => {
    await openCalculator('date-difference', { ...WEEK, holidays: [{ date: '2026-12-25' }] });
    await pressControl('button', 'Remove Dec 25, 2026');
    expect(screen.getByRole('button', { name: 'Business days, 5' })).toBeOnTheScreen();
  });

  it('asks for a new date in place of a damaged stored one', async () => {
    await openCalculator('date-difference', { ...WEEK, startDate: 'damaged' });
    expect(screen.getByRole('button', { name: 'From, Choose a date' })).toBeOnTheScreen();
  });
});

describe('number base screen', () => {
  it('draws a line over the repeating digits only', async () => {
    await openCalculator('number-base', { numberText: '0.1', fromBase: '6', toBase: '10' });
    expect(within(getResult()).getByTestId('repeating-digits')).toHaveTextContent('6');
  });

  it('copies the result without groups and with its period in parentheses', async () => {
    const { services } = await openCalculator('number-base', { numberText: '16.1' });
    await pressControl('button', 'Copy result');
    expect(services.copyText).toHaveBeenCalledWith('10000.0(0011)');
  });

  it('rewrites the number when a bit is pressed', async () => {
    await openCalculator('number-base', { numberText: '5', wordSize: 'bits8' });
    await pressControl('checkbox', 'Bit 7');
    expect(screen.getByLabelText('Number')).toHaveDisplayValue('-123');
  });

  it('keeps the number when the result is too long to swap', async () => {
    const numberText = '9'.repeat(400);
    await openCalculator('number-base', { numberText });
    await pressControl('button', 'Swap bases');
    expect(screen.getByLabelText('Number')).toHaveDisplayValue(numberText);
  });

  it('opens the system keyboard above base 16', async () => {
    await openCalculator('number-base', { fromBase: '36' });
    expect(screen.getByLabelText('Number')).not.toHaveProp('showSoftInputOnFocus', false);
  });
});
