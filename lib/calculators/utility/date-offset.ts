import { findBusinessDayNumber, type DayStep } from '@/lib/dates/business-days';
import {
  addMonths,
  getDateOfDayNumber,
  getDayNumber,
  MAX_DATE,
  MIN_DATE,
  splitDate,
  type CalendarDate,
} from '@/lib/dates/calendar-date';
import { getCalendarPeriod } from '@/lib/dates/calendar-period';
import { getIsoWeekNumber } from '@/lib/dates/iso-week';
import { createMessage, type DisplayText } from '@/lib/text/display-text';
import { createDateOutput, createIntegerOutput } from '@/lib/text/outputs';
import { createFieldError, createNote, defineCalculator, type Note } from '../define-calculator';
import { createWeekdayOutput } from '../formulas/weekday-output';
import {
  defineChoiceInput,
  defineDateInput,
  defineIntegerInput,
  defineModeInput,
  defineOptionalInput,
} from '../inputs';
import type { NumberInput, ParsedValues } from '../inputs/input';
import { BUSINESS_CALENDAR_INPUTS, createBusinessCalendar } from './business-calendar';
import { describePeriod, type PeriodUnit } from './date-texts';

/** `dayNumber` may lie outside the calendar's range. */
type Movement = { dayNumber: number; offsetText: DisplayText; notes: Note[] };

/** The field's label already names the unit, and History leaves out a part that is 0. */
function definePeriodInput(unitLabel: PeriodUnit, max: number, example = 0): NumberInput<number | undefined> {
  const input = defineIntegerInput({ min: 0, max, example, unitLabel, isHalfWidth: true });
  return defineOptionalInput<NumberInput<number>>({
    ...input,
    suffix: undefined,
    describe: (storedValue) => (storedValue === '0' ? undefined : input.describe(storedValue)),
  });
}

const CALENDAR_INPUTS = {
  years: definePeriodInput('years', 9998),
  months: definePeriodInput('months', 120_000),
  weeks: definePeriodInput('weeks', 530_000),
  days: definePeriodInput('days', 3_700_000, 90),
};

const BUSINESS_DAY_INPUTS = {
  businessDays: defineIntegerInput({ min: 0, max: 100_000, example: 10 }),
  ...BUSINESS_CALENDAR_INPUTS,
};

/** Returns undefined when the months alone lead to a date before the year 1. */
function moveByPeriod(
  startDate: CalendarDate,
  step: DayStep,
  { years = 0, months = 0, weeks = 0, days = 0 }: ParsedValues<typeof CALENDAR_INPUTS>,
): Movement | undefined {
  const monthCount = years * 12 + months;
  const elapsed = getCalendarPeriod(MIN_DATE, startDate);
  if (step < 0 && monthCount > elapsed.years * 12 + elapsed.months) return undefined;

  const monthDate = addMonths(startDate, monthCount * step);
  const { day } = splitDate(monthDate);
  const shortMonthNote = createNote('info', 'shortMonth', {
    month: createDateOutput(monthDate, 'monthYear'),
    count: day,
    date: createDateOutput(monthDate, 'monthDay'),
  });
  return {
    dayNumber: getDayNumber(monthDate) + (weeks * 7 + days) * step,
    offsetText: describePeriod({ years, months, weeks, days }),
    notes: day < splitDate(startDate).day ? [shortMonthNote] : [],
  };
}

function moveByBusinessDays(
  startDate: CalendarDate,
  step: DayStep,
  values: ParsedValues<typeof BUSINESS_DAY_INPUTS>,
): Movement {
  return {
    dayNumber: findBusinessDayNumber(startDate, values.businessDays, step, createBusinessCalendar(values)),
    offsetText: createIntegerOutput(values.businessDays, { unitLabel: 'businessDays' }),
    notes: values.holidays.length === 0 ? [createNote('info', 'noBuiltInHolidays')] : [],
  };
}

function isDayNumberInRange(dayNumber: number): boolean {
  return dayNumber >= getDayNumber(MIN_DATE) && dayNumber <= getDayNumber(MAX_DATE);
}

export const dateOffset = defineCalculator({
  inputs: {
    startDate: defineDateInput({ getExampleDate: (today) => today }),
    operation: defineChoiceInput({ options: ['add', 'subtract'] }),
    offsetMode: defineModeInput({ modes: { calendar: CALENDAR_INPUTS, businessDays: BUSINESS_DAY_INPUTS } }),
  },
  compute({ startDate, operation, offsetMode }) {
    const step = operation === 'add' ? 1 : -1;
    const movement =
      offsetMode.id === 'calendar'
        ? moveByPeriod(startDate, step, offsetMode)
        : moveByBusinessDays(startDate, step, offsetMode);
    if (!movement || !isDayNumberInRange(movement.dayNumber)) {
      return createFieldError('startDate', operation === 'add' ? 'resultTooLate' : 'resultTooEarly');
    }

    const resultDate = getDateOfDayNumber(movement.dayNumber);
    const weekday = createWeekdayOutput(resultDate);
    const summary = createMessage(operation === 'add' ? 'summaryAdded' : 'summarySubtracted', {
      date: createDateOutput(startDate),
      offset: movement.offsetText,
    });
    return {
      primaryKey: 'resultDate',
      outputs: {
        resultDate: createDateOutput(resultDate),
        weekday,
        totalDays: createIntegerOutput(Math.abs(movement.dayNumber - getDayNumber(startDate))),
        isoWeekNumber: createIntegerOutput(getIsoWeekNumber(resultDate)),
      },
      summary,
      notes: movement.notes,
      cardDetail: weekday,
      getVisuals: () => [{ type: 'month', date: resultDate }],
    };
  },
});
