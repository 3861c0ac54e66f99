import { Decimal, type DecimalValue } from '@/lib/numbers/decimal';
import { createTextList, type NumberOutput, type TextList } from '@/lib/text/display-text';
import type { Formatter } from '@/lib/text/formatter';
import { createNumberOutput, createTextOutput } from '@/lib/text/outputs';
import { createEquation } from '@/lib/units/equations';
import { CURRENCY_CODES } from './currency-codes';
import type { CurrencyPair } from './find-rate';

type PairRate = CurrencyPair & { rate: DecimalValue };

export function createRateOutput(rate: DecimalValue): NumberOutput {
  return createNumberOutput(rate, { significantDigits: 6 });
}

/** Returns "1 EUR = 1.08 USD", or "1 USD ≈ 0.925926 EUR" when the rate is displayed rounded. */
export function describeRate({ from, to, rate }: PairRate): TextList {
  const equation = createEquation(createTextOutput(`1 ${from}`), createRateOutput(rate));
  return createTextList([equation, createTextOutput(to)], ' ');
}

/** The inverse has 30 digits, so that inverting 1 ÷ 1.08 gives exactly 1.08 again. */
export function describeInverseRate({ from, to, rate }: PairRate): TextList {
  return describeRate({ from: to, to: from, rate: Decimal.div(1, rate).toSignificantDigits(30) });
}

/** Returns "EUR · Euro", or only the code when it is the user's own. */
export function formatCurrencyLabel(code: string, { translate }: Formatter): string {
  return CURRENCY_CODES.includes(code) ? `${code} · ${translate(`currencies:${code}`)}` : code;
}
