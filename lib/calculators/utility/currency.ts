import { createRateOutput, describeRate } from '@/lib/currency/describe-rate';
import { findRate, getRateAgeDays, isRateStale } from '@/lib/currency/find-rate';
import type { Decimal } from '@/lib/numbers/decimal';
import { createMessage, type MoneyOutput } from '@/lib/text/display-text';
import { createIntegerOutput, createMoneyOutput, createVerdictOutput } from '@/lib/text/outputs';
import { createMissingRate, defineCalculator } from '../define-calculator';
import { defineNumberInput } from '../inputs';
import { defineCurrencyInput } from '../inputs/currency-input';

/** Not a money input, which History would show in the currency of Settings instead of `fromCurrency`. */
export const currencyAmountInput = defineNumberInput({ min: 0, max: 1e15, example: 100 });

/** Rounds to cents in one step, with no intermediate rounding. */
export function createCurrencyOutput(amount: Decimal, currencyCode: string): MoneyOutput {
  return createMoneyOutput(amount.toDecimalPlaces(2), { currencyCode });
}

export const currency = defineCalculator({
  inputs: {
    amount: currencyAmountInput,
    fromCurrency: defineCurrencyInput({ example: 'EUR' }),
    toCurrency: defineCurrencyInput({ example: 'USD' }),
  },
  compute({ amount, fromCurrency, toCurrency }, context) {
    const resolvedRate = findRate(context.currencyRates, fromCurrency, toCurrency);
    if (!resolvedRate) return createMissingRate(fromCurrency, toCurrency, context);

    const { source, rate, row, convert } = resolvedRate;
    const exchangeRate = createRateOutput(rate);
    return {
      primaryKey: 'convertedAmount',
      outputs: {
        convertedAmount: createCurrencyOutput(convert(amount), toCurrency),
        exchangeRate,
        rateSource: createVerdictOutput(source),
        rateAgeDays: row && createIntegerOutput(getRateAgeDays(row, context.today), { unitLabel: 'days' }),
        rateStatus: row && createVerdictOutput(isRateStale(row, context.today) ? 'stale' : 'fresh'),
      },
      summary: describeRate({ from: fromCurrency, to: toCurrency, rate }),
      cardDetail: createMessage('labels.amountAtRate', {
        amount: createCurrencyOutput(amount, fromCurrency),
        rate: exchangeRate,
      }),
    };
  },
});
