import type { ChartColor } from '@/constants/colors';
import type { Decimal } from '@/lib/numbers/decimal';
import { createMessage, type DisplayText } from '@/lib/text/display-text';
import { createMoneyOutput, createUnroundedMoneyOutput } from '@/lib/text/outputs';
import type { ChartAxis, ChartPoint, Donut, LegendItem } from '../charts';
import type { Schedule } from './amortization';

const MAX_POINT_COUNT = 120;

export const YEAR_AXIS: ChartAxis = { label: createMessage('labels.years') };
export const MONTH_AXIS: ChartAxis = { label: createMessage('labels.months') };
export const MONEY_AXIS: ChartAxis = {
  describeTick: (amount) => createUnroundedMoneyOutput(amount, { significantDigits: 4 }),
};

/** Returns a donut slice, a bar or a progress segment. */
export function createMoneyItem(
  labelKey: string,
  amount: Decimal,
  color: ChartColor,
): LegendItem & { value: number; valueText: DisplayText } {
  return {
    label: createMessage(labelKey),
    color,
    value: amount.toNumber(),
    valueText: createMoneyOutput(amount),
  };
}

export function createInterestDonut({
  totalPaid,
  totalInterest,
}: Pick<Schedule, 'totalPaid' | 'totalInterest'>): Donut {
  return {
    type: 'donut',
    slices: [
      createMoneyItem('schedule.principal', totalPaid.minus(totalInterest), 'accent'),
      createMoneyItem('schedule.interest', totalInterest, 'amber'),
    ],
    total: { label: createMessage('labels.total'), valueText: createMoneyOutput(totalPaid) },
  };
}

/** Samples `getY` at evenly spaced integers from 0, and at `maxX`. */
export function samplePoints(maxX: number, getY: (x: number) => number): ChartPoint[] {
  const step = Math.ceil(maxX / MAX_POINT_COUNT);
  const xValues = Array.from({ length: Math.ceil(maxX / step) }, (_, index) => index * step);
  return [...xValues, maxX].map((x) => ({ x, y: getY(x) }));
}

/** Returns the balance by month number, where month 0 is the opening balance. */
export function sampleBalances({ installments, totalPaid, totalInterest }: Schedule): ChartPoint[] {
  const principal = totalPaid.minus(totalInterest).toNumber();
  return samplePoints(installments.length, (monthNumber) =>
    monthNumber === 0 ? principal : Number(installments[monthNumber - 1].balanceCents) / 100,
  );
}
