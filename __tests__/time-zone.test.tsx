import { fireEvent, screen } from 'expo-router/testing-library';
import { renderApp, waitForIdle } from '@/dev/testing/render-app';

const TOGGLE_LABEL = 'After the clocks go back';

function renderConverter(inputs) {
  return renderApp(`/calculator/time-zone?inputs=${encodeURIComponent(JSON.stringify(inputs))}`);
}

describe('time zone screen', () => {
  it('swaps the two zones', async () => {
    await renderConverter({ date: '2026-06-15' });
    fireEvent.press(screen.getByRole('button', { name: 'Swap time zones' }));
    await waitForIdle();
    expect(screen.getByTestId('result-value')).toHaveTextContent(/^4:00\sAM$/);
  });

  it('offers the later occurrence of a repeated time', async () => {
    await renderConverter({ date: '2025-11-02', time: '01:30' });
    expect(screen.getByLabelText(TOGGLE_LABEL)).toBeOnTheScreen();
  });

  it('hides that choice for a time that occurs once', async () => {
    await renderConverter({ date: '2025-11-02', time: '02:00' });
    expect(screen.getByTestId('result-value')).toHaveTextContent(/^7:00\sAM$/);
    expect(screen.queryByLabelText(TOGGLE_LABEL)).toBeNull();
  });
});
