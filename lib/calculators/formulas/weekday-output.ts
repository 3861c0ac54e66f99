import { getWeekdayIndex, WEEKDAY_IDS, type CalendarDate } from '@/lib/dates/calendar-date';
import type { VerdictOutput } from '@/lib/text/display-text';
import { createVerdictOutput } from '@/lib/text/outputs';

export function createWeekdayOutput(date: CalendarDate): VerdictOutput {
  return createVerdictOutput(WEEKDAY_IDS[getWeekdayIndex(date)]);
}
