import {
  evaluateErrors,
  evaluateNoteKeys,
  evaluateOutputs,
  TEST_CONTEXT,
} from '@/dev/testing/calculator-assertions';
import { evaluateCalculator } from '../evaluate-calculator';

const EXAMPLE = {
  mode: 'exchangeCash',
  amount: '500',
  fromCurrency: 'EUR',
  toCurrency: 'USD',
  quoteType: 'margin',
  marginPercent: '3',
};
const CONTEXT = {
  currencyRates: [{ from: 'EUR', to: 'USD', rate: '1.1', updatedAt: '2026-06-10T12:00:00.000Z' }],
};

describe('currency-exchange', () => {
  it('takes the margin off the cash received', () => {
    expect(evaluateOutputs('currency-exchange', EXAMPLE, CONTEXT)).toMatchObject({
      finalAmount: '533.50',
      referenceAmount: '550.00',
      totalCost: '16.50',
      costPercent: '3',
      effectiveRate: '1.067',
    });
  });

  it('takes cash fees before converting', () => {
    const inputs = {
      ...EXAMPLE,
      quoteType: 'offeredRate',
      offeredRate: '1.05',
      commissionPercent: '2',
      fixedFee: '10',
    };
    expect(evaluateOutputs('currency-exchange', inputs, CONTEXT).finalAmount).toBe('504.00');
  });

  it('adds the margin, commission and fee to a card bill', () => {
    const inputs = { ...EXAMPLE, mode: 'payByCard', commissionPercent: '2', fixedFee: '10' };
    expect(evaluateOutputs('currency-exchange', inputs, CONTEXT)).toMatchObject({
      finalAmount: '587.83',
      totalCost: '37.83',
    });
  });

  it('divides by an inverted offered rate', () => {
    const inputs = { ...EXAMPLE, quoteType: 'offeredRate', offeredRate: '0.8', isRateInverted: true };
    expect(evaluateOutputs('currency-exchange', inputs, CONTEXT).finalAmount).toBe('625.00');
  });

  it('uses the inverse of the opposite saved pair', () => {
    const inputs = { ...EXAMPLE, fromCurrency: 'usd', toCurrency: 'eur' };
    expect(evaluateOutputs('currency-exchange', inputs, CONTEXT).referenceAmount).toBe('454.55');
  });

  it('shows the age of the saved rate', () => {
    expect(evaluateNoteKeys('currency-exchange', EXAMPLE, CONTEXT)).toEqual(['rateAge']);
  });

  it('calls a rate older than 30 days stale', () => {
    expect(evaluateNoteKeys('currency-exchange', EXAMPLE, { ...CONTEXT, today: '2026-08-01' })).toEqual([
      'staleRate',
    ]);
  });

  it('questions a rate better than the saved one', () => {
    const inputs = { ...EXAMPLE, quoteType: 'offeredRate', offeredRate: '1.12' };
    expect(evaluateNoteKeys('currency-exchange', inputs, CONTEXT)).toEqual([
      'betterThanSavedRate',
      'rateAge',
    ]);
  });

  it('questions the direction of a rate that costs more than 25%', () => {
    const inputs = { ...EXAMPLE, quoteType: 'offeredRate', offeredRate: '0.8' };
    expect(evaluateNoteKeys('currency-exchange', inputs, CONTEXT)).toEqual(['checkRateDirection', 'rateAge']);
  });

  it('asks for a saved rate even with an offered rate', () => {
    const inputs = { ...EXAMPLE, quoteType: 'offeredRate', offeredRate: '1.05' };
    expect(evaluateCalculator('currency-exchange', inputs, TEST_CONTEXT).status).toBe('missingRate');
  });

  it('rejects equal currencies', () => {
    const inputs = { ...EXAMPLE, toCurrency: 'eur' };
    expect(evaluateErrors('currency-exchange', inputs, CONTEXT)).toEqual({ toCurrency: 'sameCurrency' });
  });

  it('reports fees that leave nothing before a missing rate', () => {
    const inputs = { ...EXAMPLE, toCurrency: 'GBP', fixedFee: '500' };
    expect(evaluateErrors('currency-exchange', inputs, CONTEXT)).toEqual({ fixedFee: 'feesLeaveNothing' });
  });

  it('rejects an amount whose reference rounds to zero', () => {
    const currencyRates = [{ ...CONTEXT.currencyRates[0], rate: '0.000001' }];
    expect(evaluateErrors('currency-exchange', EXAMPLE, { currencyRates })).toEqual({
      amount: 'amountTooSmall',
    });
  });
});
