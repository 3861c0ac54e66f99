import type Fraction from 'fraction.js';
import { convertFractionToDecimal } from '@/lib/numbers/decimal';
import { localizeDecimalSeparator, roundForDisplay } from '@/lib/numbers/format-number';
import { parseNumber } from '@/lib/numbers/parse-number';
import { convertAmount } from '@/lib/units/convert';
import { serializeExactAmount } from '@/lib/units/stored-amount';
import type { UnitPair } from '@/lib/units/unit-pairs';
import { parseAmount } from './unit-converter-amount';

/** `amount` is what is converted, such as "750/127"; `shownAmount` is what the field shows, "5.905511811". */
export type AmountTexts = { amount: string; shownAmount: string };

type ConverterState = UnitPair & AmountTexts;

export type UnitSwap = { before: ConverterState; after: ConverterState };

/** Longer than the fractions that people type, such as 15/16. */
const COMPUTED_FRACTION_PATTERN = /^-?(?=.{6})\d+\/\d+$/;

function formatShownAmount(amount: Fraction, locale: string): string {
  return localizeDecimalSeparator(roundForDisplay(convertFractionToDecimal(amount)), locale);
}

function reverseConversion(state: ConverterState, locale: string): ConverterState {
  const { fromUnit, toUnit } = state;
  const swapped = { ...state, fromUnit: toUnit, toUnit: fromUnit };
  const amount = parseAmount(state.amount, fromUnit, locale);
  const result = amount.isValid ? convertAmount(amount.value, fromUnit, toUnit) : undefined;
  if (!result?.isValid) return swapped;
  return {
    ...swapped,
    amount: localizeDecimalSeparator(serializeExactAmount(result.value), locale),
    shownAmount: formatShownAmount(result.value, locale),
  };
}

/** Makes the exact result the amount. Directly after `lastSwap`, it restores the text from before that swap. */
export function swapUnits(state: ConverterState, lastSwap: UnitSwap | undefined, locale: string): UnitSwap {
  const isUnchanged =
    lastSwap?.after.amount === state.amount &&
    lastSwap.after.fromUnit === state.fromUnit &&
    lastSwap.after.toUnit === state.toUnit;
  return { before: state, after: isUnchanged ? lastSwap.before : reverseConversion(state, locale) };
}

/** A swapped amount is stored as its exact fraction, and reopens with the decimal that the field showed. */
export function shortenRestoredAmount(amount: string, locale: string): AmountTexts | undefined {
  const parsed = COMPUTED_FRACTION_PATTERN.test(amount) ? parseNumber(amount, locale) : undefined;
  return parsed?.isValid ? { amount, shownAmount: formatShownAmount(parsed.value, locale) } : undefined;
}

export function getShownAmount(amount: string, amountTexts: AmountTexts | undefined): string {
  return amountTexts?.amount === amount ? amountTexts.shownAmount : amount;
}
