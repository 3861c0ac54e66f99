import type { BusinessCalendar } from '@/lib/dates/business-days';
import { defineChoiceInput, defineDateInput, defineRowsInput } from '../inputs';
import type { ParsedValues } from '../inputs/input';

const WEEKEND_INDEXES = {
  saturdaySunday: [6, 0],
  fridaySaturday: [5, 6],
  sundayOnly: [0],
  fridayOnly: [5],
  saturdayOnly: [6],
};

export const BUSINESS_CALENDAR_INPUTS = {
  weekendDays: defineChoiceInput({
    options: Object.keys(WEEKEND_INDEXES) as (keyof typeof WEEKEND_INDEXES)[],
  }),
  holidays: defineRowsInput({ fields: { date: defineDateInput() }, minRowCount: 0, maxRowCount: 100 }),
};

export function createBusinessCalendar(
  values: ParsedValues<typeof BUSINESS_CALENDAR_INPUTS>,
): BusinessCalendar {
  return {
    weekendIndexes: WEEKEND_INDEXES[values.weekendDays],
    holidays: values.holidays.map(({ date }) => date),
  };
}
