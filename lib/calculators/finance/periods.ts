import { createMessage } from '@/lib/text/display-text';
import type { ChartAxis } from '../charts';

export const PERIODS_PER_YEAR = {
  daily: 365,
  weekly: 52,
  biweekly: 26,
  semimonthly: 24,
  monthly: 12,
  quarterly: 4,
  semiannually: 2,
  annually: 1,
};

export const TERM_UNITS_PER_YEAR = { years: 1, months: 12, days: 365 };

export const MAX_TERM_YEARS = 100;
export const MAX_TERM_MONTHS = MAX_TERM_YEARS * TERM_UNITS_PER_YEAR.months;

/** A projected amount from this value up is refused. */
export const RESULT_LIMIT = 1e18;

export const YEAR_AXIS: ChartAxis = { label: createMessage('labels.years') };
export const MONTH_AXIS: ChartAxis = { label: createMessage('labels.months') };
