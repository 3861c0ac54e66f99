import { countDays, getLocalDate, type CalendarDate } from '@/lib/dates/calendar-date';
import { Decimal } from '@/lib/numbers/decimal';

export type CurrencyPair = { from: string; to: string };

/** 1 `from` = `rate` `to`. `updatedAt` is an ISO date-time. */
export type CurrencyRate = CurrencyPair & { rate: string; updatedAt: string };

export type ResolvedRate = {
  source: 'sameCurrency' | 'direct' | 'inverse';
  /** Units of the target currency per 1 of the source currency. */
  rate: Decimal;
  /** Multiplies by a direct rate or divides by an inverse one, with no rounding in between. */
  convert: (amount: Decimal) => Decimal;
  /** The table row that was used; absent for the same currency. */
  row?: CurrencyRate;
};

const MAX_FRESH_AGE_DAYS = 30;
const PREFERRED_INTERMEDIATES = ['USD', 'EUR'];

export function getRateAgeDays({ updatedAt }: CurrencyRate, today: CalendarDate): number {
  return Math.max(0, countDays(getLocalDate(updatedAt), today));
}

export function isRateStale(row: CurrencyRate, today: CalendarDate): boolean {
  return getRateAgeDays(row, today) > MAX_FRESH_AGE_DAYS;
}

/** Returns the row of exactly this ordered pair. */
export function findRateRow(
  rates: readonly CurrencyRate[],
  from: string,
  to: string,
): CurrencyRate | undefined {
  return rates.find((row) => row.from === from && row.to === to);
}

export function findRate(rates: readonly CurrencyRate[], from: string, to: string): ResolvedRate | undefined {
  if (from === to) return { source: 'sameCurrency', rate: new Decimal(1), convert: (amount) => amount };

  const direct = findRateRow(rates, from, to);
  if (direct) {
    const rate = new Decimal(direct.rate);
    return { source: 'direct', row: direct, rate, convert: (amount) => amount.times(rate) };
  }
  const inverse = findRateRow(rates, to, from);
  if (!inverse) return undefined;
  const convert = (amount: Decimal): Decimal => amount.dividedBy(inverse.rate);
  return { source: 'inverse', row: inverse, rate: convert(new Decimal(1)), convert };
}

export function listRatedCurrencies(rates: readonly CurrencyRate[]): string[] {
  return [...new Set(rates.flatMap((row) => [row.from, row.to]))].sort();
}

/** Derives a rate through one intermediate currency, preferring the one whose older leg is newest. */
export function suggestRate(
  rates: readonly CurrencyRate[],
  from: string,
  to: string,
  today: CalendarDate,
): { rate: Decimal; intermediateCurrency: string } | undefined {
  const intermediates = new Set([...PREFERRED_INTERMEDIATES, ...listRatedCurrencies(rates)]);
  const candidates = [...intermediates].flatMap((intermediateCurrency) => {
    const first = findRate(rates, from, intermediateCurrency);
    const second = findRate(rates, intermediateCurrency, to);
    if (!first?.row || !second?.row) return [];
    const ageDays = Math.max(getRateAgeDays(first.row, today), getRateAgeDays(second.row, today));
    return [{ intermediateCurrency, ageDays, rate: second.convert(first.rate) }];
  });
  const lowestAgeDays = Math.min(...candidates.map((candidate) => candidate.ageDays));
  return candidates.find((candidate) => candidate.ageDays === lowestAgeDays);
}
