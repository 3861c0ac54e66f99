import { fireEvent, screen } from 'expo-router/testing-library';
import { renderApp, waitForIdle } from '@/dev/testing/render-app';

describe('quadratic screen', () => {
  it('restates the equation with the typed coefficients', async () => {
    await renderApp('/calculator/quadratic');
    fireEvent.changeText(screen.getByLabelText('a'), '-2');
    await waitForIdle();
    expect(screen.getByText('−2x² − 3x + 2 = 0')).toBeOnTheScreen();
  });
});

describe('fraction screen', () => {
  it('applies the selected operation', async () => {
    await renderApp('/calculator/fraction');
    fireEvent.press(screen.getByRole('radio', { name: 'Multiply' }));
    await waitForIdle();
    expect(screen.getByTestId('result-value')).toHaveTextContent('5/8');
  });
});
