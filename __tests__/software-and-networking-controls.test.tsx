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

  it('fills in the current timestamp', async () => {
    const { storage } = await renderApp('/calculator/unix-timestamp');
    storage.setCurrentTime('2030-01-01T00:00:07Z');
    await pressControl('button', 'Now');
    expect(screen.getByLabelText('Timestamp')).toHaveDisplayValue('1893456007');
  });
});

describe('address block list', () => {
  it('copies one block per line', async () => {
    const inputs = JSON.stringify({ startAddress: '10.0.0.1', endAddress: '10.0.0.3' });
    const { services } = await renderApp(`/calculator/ip-cidr?inputs=${encodeURIComponent(inputs)}`);
    await pressControl('button', 'Copy');
    expect(services.copyText).toHaveBeenCalledWith('10.0.0.1/32\n10.0.0.2/31');
  });
});
