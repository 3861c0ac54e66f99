import { createTextList, type NumberOutput, type TextList } from '@/lib/text/display-text';
import { createIntegerOutput } from '@/lib/text/outputs';

const PERIOD_UNITS = ['years', 'months', 'weeks', 'days'] as const;

export type PeriodUnit = (typeof PERIOD_UNITS)[number];

/** Returns "11 months 24 days" without its zero parts, or "0 days". */
export function describePeriod(period: Partial<Record<PeriodUnit, number>>): TextList {
  const describePart = (unitLabel: PeriodUnit): NumberOutput =>
    createIntegerOutput(period[unitLabel] ?? 0, { unitLabel });
  const parts = PERIOD_UNITS.filter((unit) => period[unit]).map(describePart);
  return createTextList(parts.length > 0 ? parts : [describePart('days')], ' ');
}
