import { acceptValue, mapParseResult, type ParseResult } from '@/lib/calculators/inputs/input';
import { parseNumberField } from '@/lib/calculators/inputs/number-input';
import type { Decimal } from '@/lib/numbers/decimal';
import { localizeDecimalSeparator } from '@/lib/numbers/format-number';
import { roundInputValue } from '@/lib/numbers/stored-number';
import { createMessage, type Message } from '@/lib/text/display-text';
import { createNumberOutput } from '@/lib/text/outputs';
import { normalizeCurrencyCode } from './currency-codes';
import { findRateRow, type CurrencyPair, type CurrencyRate } from './find-rate';

/** `from` and `to` are a code or empty; `rate` is text as typed. */
export type RateFormValues = CurrencyPair & { rate: string };

export type ParsedRateForm = {
  /** Present when the rate field is valid, whatever the currencies are. */
  rate?: Decimal;
  errors: Partial<Record<keyof RateFormValues, Message>>;
};

const MIN_RATE = createNumberOutput('1e-12', { maxFractionDigits: 12 });
export const MAX_RATE = createNumberOutput('1e12');

/** Fills the form from a link's parameters. A suggested `rate` takes precedence over the saved one. */
export function getInitialRateForm(
  parameters: Partial<RateFormValues>,
  { rates, locale, currencyCode }: { rates: readonly CurrencyRate[]; locale: string; currencyCode: string },
): RateFormValues {
  const from = normalizeCurrencyCode(parameters.from ?? '') ?? '';
  const to = normalizeCurrencyCode(parameters.to ?? currencyCode) ?? '';
  const rate = parameters.rate ?? findRateRow(rates, from, to)?.rate ?? '';
  return { from, to, rate: localizeDecimalSeparator(rate, locale) };
}

function createError(errorKey: string): Message {
  return createMessage(`converters:editor.errors.${errorKey}`, { min: MIN_RATE, max: MAX_RATE });
}

function parseRate(text: string, locale: string): ParseResult<Decimal> {
  const rejectRate = (errorKey: string): ParseResult<never> => ({
    isValid: false,
    errors: [{ path: '', message: createError(errorKey) }],
  });
  return mapParseResult(parseNumberField(text, locale), (value) => {
    const rate = roundInputValue(value);
    if (rate.lte(0)) return rejectRate('rateNotPositive');
    if (rate.lt(MIN_RATE.value)) return rejectRate('rateTooSmall');
    return rate.gt(MAX_RATE.value) ? rejectRate('rateTooLarge') : acceptValue(rate);
  });
}

export function parseRateForm(values: RateFormValues, locale: string): ParsedRateForm {
  const errors: ParsedRateForm['errors'] = {};
  if (values.from === '') errors.from = createError('currencyRequired');
  if (values.to === '') errors.to = createError('currencyRequired');
  else if (values.to === values.from) errors.to = createError('sameCurrency');

  const rate = parseRate(values.rate, locale);
  return rate.isValid
    ? { rate: rate.value, errors }
    : { errors: { ...errors, rate: rate.errors[0].message } };
}
