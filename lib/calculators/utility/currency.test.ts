import { evaluateErrors, evaluateOutputs, TEST_CONTEXT } from '@/dev/testing/calculator-assertions';
import { evaluateCalculator } from '../evaluate-calculator';

const FORM = { amount: '100', fromCurrency: 'EUR', toCurrency: 'USD' };

function createRate(from: string, to: string, rate: string, date = '2026-06-15') {
  return { from, to, rate, updatedAt: `${date}T12:00:00` };
}

describe('currency', () => {
  it('multiplies by a direct rate', () => {
    expect(evaluateOutputs('currency', FORM, { currencyRates: [createRate('EUR', 'USD', '1.08')] })).toEqual({
      convertedAmount: '108.00',
      exchangeRate: '1.08',
      rateSource: 'direct',
      rateAgeDays: '0',
      rateStatus: 'fresh',
    });
  });

  it('divides by an inverse rate', () => {
    const outputs = evaluateOutputs('currency', FORM, { currencyRates: [createRate('USD', 'EUR', '0.92')] });
    expect(outputs).toMatchObject({ convertedAmount: '108.70', rateSource: 'inverse' });
  });

  it('prefers an old direct rate to a new inverse one', () => {
    const currencyRates = [createRate('USD', 'EUR', '0.5'), createRate('EUR', 'USD', '1.08', '2025-01-01')];
    expect(evaluateOutputs('currency', FORM, { currencyRates }).convertedAmount).toBe('108.00');
  });

  it('needs no rate for the same currency', () => {
    expect(evaluateOutputs('currency', { ...FORM, toCurrency: 'EUR' })).toEqual({
      convertedAmount: '100.00',
      exchangeRate: '1',
      rateSource: 'sameCurrency',
    });
  });

  it.each([
    ['2026-05-16', 'fresh'],
    ['2026-05-15', 'stale'],
  ])('calls a rate of %s %s on June 15', (date, expected) => {
    const currencyRates = [createRate('EUR', 'USD', '1.08', date)];
    expect(evaluateOutputs('currency', FORM, { currencyRates }).rateStatus).toBe(expected);
  });

  it.each([
    ['0.01005', '1.01'],
    ['0.0100499999999999', '1.00'],
  ])('rounds only once, half-up, at a rate of %s', (rate, expected) => {
    const currencyRates = [createRate('EUR', 'USD', rate)];
    expect(evaluateOutputs('currency', FORM, { currencyRates }).convertedAmount).toBe(expected);
  });

  it('suggests a rate through one intermediate currency without using it', () => {
    const currencyRates = [createRate('EUR', 'GBP', '0.85'), createRate('GBP', 'USD', '1.27')];
    expect(evaluateCalculator('currency', FORM, { ...TEST_CONTEXT, currencyRates })).toMatchObject({
      status: 'missingRate',
      suggestedRate: '1.0795',
    });
  });

  it('reports an invalid amount before a missing rate', () => {
    expect(evaluateErrors('currency', { ...FORM, amount: '-5' })).toEqual({ amount: 'range' });
  });
});
