import { fireEvent, screen } from 'expo-router/testing-library';
import { renderApp, waitForIdle } from '@/dev/testing/render-app';

async function pressControl(role: 'button' | 'checkbox', name: string) {
  fireEvent.press(screen.getByRole(role, { name }));
  await waitForIdle();
}

describe('software calculator controls', () => {
  it('rewrites the value when a bit is pressed', async () => {
    await renderApp('/calculator/binary-hex');
    await pressControl('checkbox', 'Bit 7');
    expect(screen.getByLabelText('Value')).toHaveDisplayValue('86');
  });

  it('rewrites the permissions when a box is ticked', async () => {
    await renderApp('/calculator/file-permissions');
    await pressControl('checkbox', 'Group, Write');
    expect(screen.getByLabelText('Permissions')).toHaveDisplayValue('775');
  });

  it('swaps the text and background colors', async () => {
    await renderApp('/calculator/color-contrast');
    await pressControl('button', 'Swap colors');
    expect(screen.getByLabelText('Background color')).toHaveDisplayValue('#767676');
  });
});
