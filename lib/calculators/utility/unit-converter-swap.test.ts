import { evaluateOutputs } from '@/dev/testing/calculator-assertions';
import type { ConverterUnitId } from '@/lib/units/unit-table';
import { shortenRestoredAmount, swapUnits } from './unit-converter-swap';

function swapTypedAmount(
  amount: string,
  fromUnit: ConverterUnitId,
  toUnit: ConverterUnitId,
  locale = 'en-US',
) {
  return swapUnits({ amount, shownAmount: amount, fromUnit, toUnit }, undefined, locale);
}

describe('swapUnits', () => {
  it('converts the exact result and shows it rounded', () => {
    expect(swapTypedAmount('180', 'centimeter', 'foot', 'de-DE').after).toEqual({
      amount: '750/127',
      shownAmount: '5,905511811',
      fromUnit: 'foot',
      toUnit: 'centimeter',
    });
  });

  it.each<[string, ConverterUnitId, ConverterUnitId]>([
    ['180', 'centimeter', 'foot'],
    ['100', 'fahrenheit', 'celsius'],
    ['7', 'liter-per-100-kilometer', 'mile-per-gallon'],
    ['45', 'degree', 'radian'],
    ['17', 'beaufort', 'knot'],
  ])('gives back exactly %s %s from %s', (amount, fromUnit, toUnit) => {
    const { after } = swapTypedAmount(amount, fromUnit, toUnit);
    expect(evaluateOutputs('unit-converter', after).convertedAmount).toBe(amount);
  });

  it('restores the typed text on the second swap', () => {
    const swap = swapTypedAmount('175+5', 'centimeter', 'foot');
    expect(swapUnits(swap.after, swap, 'en-US').after.shownAmount).toBe('175+5');
  });

  it('converts anew when a unit changed since the last swap', () => {
    const swap = swapTypedAmount('180', 'centimeter', 'foot');
    expect(swapUnits({ ...swap.after, toUnit: 'meter' }, swap, 'en-US').after.amount).toBe('1.8');
  });

  it('keeps the text when there is no result', () => {
    expect(swapTypedAmount('5+', 'meter', 'foot').after).toMatchObject({ amount: '5+', fromUnit: 'foot' });
  });
});

describe('shortenRestoredAmount', () => {
  it('shows a computed fraction as a decimal', () => {
    expect(shortenRestoredAmount('750/127', 'en-US')?.shownAmount).toBe('5.905511811');
  });

  it('leaves an everyday fraction as it is', () => {
    expect(shortenRestoredAmount('1/3', 'en-US')).toBeUndefined();
  });
});
