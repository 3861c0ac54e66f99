import { createPrefixedOutput } from './si-prefix';

describe('si-prefix', () => {
  it('keeps the unrounded value in the given unit', () => {
    expect(createPrefixedOutput('0.02553191', 'ampere')).toMatchObject({
      value: '0.02553191',
      unit: 'ampere',
    });
  });

  it('displays the prefix that puts the figure in 1–999.9', () => {
    expect(createPrefixedOutput('0.02553191', 'ampere').display).toMatchObject({
      value: '25.53',
      unit: 'milliampere',
    });
  });

  it('moves to the next prefix when rounding reaches 1000', () => {
    expect(createPrefixedOutput('999.97', 'ohm').display).toMatchObject({ value: '1', unit: 'kiloohm' });
  });

  it('accepts a unit that already has a prefix', () => {
    expect(createPrefixedOutput('0.05', 'milliampere').display).toMatchObject({
      value: '50',
      unit: 'microampere',
    });
  });

  it('displays zero without a prefix', () => {
    expect(createPrefixedOutput(0, 'ohm').display).toMatchObject({ value: '0', unit: 'ohm' });
  });

  it('takes the nearest prefix beyond the end of a scale', () => {
    expect(createPrefixedOutput('1e-15', 'farad').display).toMatchObject({
      value: '0.001',
      unit: 'picofarad',
    });
  });
});
