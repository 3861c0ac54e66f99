import { fireEvent, screen } from 'expo-router/testing-library';
import { renderApp, waitForIdle } from '@/dev/testing/render-app';

const getResult = () => screen.getByTestId('result-value');

async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await waitForIdle();
}

async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await waitForIdle();
}

describe('unit converter', () => {
  it('copies 15 significant digits', async () => {
    const { services } = await renderApp('/calculator/unit-converter');
    await pressControl('Copy result');
    expect(services.copyText).toHaveBeenCalledWith('5.90551181102362');
  });

  it('restores the typed text after two swaps', async () => {
    await renderApp('/calculator/unit-converter');
    await typeText('Amount', '175+5');
    await pressControl('Swap units');
    expect(getResult()).toHaveTextContent('= 180 cm');
    await pressControl('Swap units');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('175+5');
  });

  it('returns to the pair last used in a dimension', async () => {
    await renderApp('/calculator/unit-converter');
    await pressControl(/^Meters, /);
    await pressControl('Temperature', 'radio');
    await pressControl('Length', 'radio');
    expect(getResult()).toHaveTextContent('= 1.8 m');
  });
});

describe('rate editor', () => {
  it('refuses a rate of 0', async () => {
    await renderApp('/exchange-rates/edit?from=EUR&to=USD');
    await typeText('Rate', '0');
    await pressControl('Save');
    expect(screen.getByText('Enter a rate greater than 0')).toBeOnTheScreen();
  });

  it('keeps the typed rate when the write fails', async () => {
    const { storage } = await renderApp('/exchange-rates/edit?from=EUR&to=USD');
    storage.failStatements(/INTO currency_rates/);
    await typeText('Rate', '1.08');
    await pressControl('Save');
    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Rate')).toHaveDisplayValue('1.08');
  });
});
