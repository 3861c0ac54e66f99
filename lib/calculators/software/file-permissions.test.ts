import { evaluateErrors, evaluateOutputs } from '@/dev/testing/calculator-assertions';
import { toggleModeBit } from './file-mode';

describe('file-permissions', () => {
  it.each([
    ['755', 'rwxr-xr-x'],
    ['0644', 'rw-r--r--'],
    ['04755', 'rwsr-xr-x'],
    ['7000', '--S--S--T'],
  ])('writes %s as %s', (permissions, expectedMode) => {
    expect(evaluateOutputs('file-permissions', { permissions }).symbolicMode).toBe(expectedMode);
  });

  it.each([
    ['drwxrwxrwt', '1777'],
    ['-rw-r--r--@', '644'],
    ['rw-r-S---.', '2640'],
    ['---------', '000'],
    ['rw-r—r—', '644'],
  ])('reads %s as chmod %s', (permissions, expectedMode) => {
    expect(evaluateOutputs('file-permissions', { permissions }).chmodCommand).toBe(`chmod ${expectedMode}`);
  });

  it.each([
    ['4777', 'worldWritable'],
    ['1777', 'ordinary'],
    ['2755', 'elevatedExecution'],
  ])('rates %s as %s', (permissions, expectedRisk) => {
    expect(evaluateOutputs('file-permissions', { permissions }).riskLevel).toBe(expectedRisk);
  });

  it('clears the umask bits instead of subtracting', () => {
    expect(evaluateOutputs('file-permissions', { permissions: '666', umask: '0033' })).toMatchObject({
      maskedOctalMode: '644',
      maskedSymbolicMode: 'rw-r--r--',
    });
  });

  it.each([
    ['758', 'invalidOctalMode'],
    ['75', 'invalidOctalMode'],
    ['17550', 'invalidOctalMode'],
    ['wrxr-xr-x', 'invalidSymbolicMode'],
    ['rwtr-xr-x', 'invalidSymbolicMode'],
    ['u+x', 'relativeMode'],
  ])('rejects %s with %s', (permissions, expectedError) => {
    expect(evaluateErrors('file-permissions', { permissions })).toEqual({ permissions: expectedError });
  });

  it('rejects a umask with a special digit', () => {
    expect(evaluateErrors('file-permissions', { permissions: '755', umask: '1022' })).toEqual({
      umask: 'invalidUmask',
    });
  });

  it.each([
    ['755', '775'],
    ['drwxr-xr-x', 'rwxrwxr-x'],
  ])('flips a bit of %s in its own notation, giving %s', (text, expectedText) => {
    expect(toggleModeBit(text, 0o020)).toBe(expectedText);
  });
});
