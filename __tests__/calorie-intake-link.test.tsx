import { fireEvent, screen } from 'expo-router/testing-library';
import { renderApp, waitForIdle } from '@/dev/testing/render-app';

describe('daily energy screen', () => {
  it('opens Calorie intake with the same body and activity', async () => {
    await renderApp('/calculator/total-daily-energy-expenditure');
    fireEvent.press(await screen.findByRole('button', { name: /^Calorie intake/ }));
    await waitForIdle();
    // 2,556 kcal of maintenance minus 499 kcal for the US example of 1 lb a week.
    expect(screen.getByTestId('result-value')).toHaveTextContent('2,057 kcal / day');
  });
});
