import { DAYS_PER_YEAR, MONTHS_PER_YEAR } from '../formulas/time-units';
import { defineNumberInput } from '../inputs';

export const PERIODS_PER_YEAR = {
  daily: DAYS_PER_YEAR,
  weekly: 52,
  biweekly: 26,
  semimonthly: 24,
  monthly: MONTHS_PER_YEAR,
  quarterly: 4,
  semiannually: 2,
  annually: 1,
};

export const TERM_UNITS_PER_YEAR = { years: 1, months: MONTHS_PER_YEAR, days: DAYS_PER_YEAR };

export const MAX_TERM_YEARS = 100;
export const MAX_TERM_MONTHS = MAX_TERM_YEARS * MONTHS_PER_YEAR;

export const TERM_YEARS_INPUT = defineNumberInput({
  min: 0.01,
  max: MAX_TERM_YEARS,
  example: 10,
  unitLabel: 'years',
  isHalfWidth: true,
});

/** A projected amount from this value up is refused. */
export const RESULT_LIMIT = 1e18;
