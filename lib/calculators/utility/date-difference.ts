import type { ChartColor } from '@/constants/colors';
import { countDaysByKind } from '@/lib/dates/business-days';
import { addDays, countDays, joinDate, splitDate, type CalendarDate } from '@/lib/dates/calendar-date';
import { getCalendarPeriod } from '@/lib/dates/calendar-period';
import { createMessage, createTextList, type NumberOutput } from '@/lib/text/display-text';
import {
  createDateOutput,
  createIntegerOutput,
  createPercentOutput,
  createVerdictOutput,
} from '@/lib/text/outputs';
import type { ProgressBar, Timeline } from '../charts';
import { createNote, defineCalculator } from '../define-calculator';
import { defineDateInput, defineToggleInput } from '../inputs';
import { BUSINESS_CALENDAR_INPUTS, createBusinessCalendar } from './business-calendar';
import { describePeriod } from './date-texts';

function getNextDecember25(today: CalendarDate): CalendarDate {
  const { year, month, day } = splitDate(today);
  return joinDate({ year: month === 12 && day >= 25 ? year + 1 : year, month: 12, day: 25 });
}

function getDirection(signedDayCount: number): 'forward' | 'backward' | 'sameDay' {
  if (signedDayCount === 0) return 'sameDay';
  return signedDayCount > 0 ? 'forward' : 'backward';
}

/** Stores `count` and shows it with the days that are left over: 49 wk 6 d. */
function createCountWithDays(count: number, unit: 'week' | 'month', dayCount: number): NumberOutput {
  const output = createIntegerOutput(count, { unit });
  if (dayCount === 0) return output;
  return {
    ...output,
    display: createTextList([output, createIntegerOutput(dayCount, { unit: 'day' })], ' '),
  };
}

/** When today lies between the dates, the line is split into the days that have passed and those left. */
function createTimeline(earlierDate: CalendarDate, laterDate: CalendarDate, today: CalendarDate): Timeline {
  const end = Math.max(1, countDays(earlierDate, laterDate));
  const passedCount = countDays(earlierDate, today);
  const createMarker = (position: number, date: CalendarDate) => ({
    position,
    label: createDateOutput(date),
    detail: createDateOutput(date, 'weekday'),
  });
  const passedLabel = createMessage('labels.daysPassed', { count: passedCount });
  const leftLabel = createMessage('labels.daysLeft', { count: end - passedCount });
  return {
    type: 'timeline',
    start: 0,
    end,
    spans:
      passedCount > 0 && passedCount < end
        ? [
            { start: 0, end: passedCount, color: 'mutedAccent', label: passedLabel },
            { start: passedCount, end, color: 'accent', label: leftLabel },
          ]
        : [{ start: 0, end, color: 'accent' }],
    markers: [createMarker(0, earlierDate), createMarker(end, laterDate)],
  };
}

function createDayKindBar(counts: ReturnType<typeof countDaysByKind>, totalDays: number): ProgressBar {
  const createSegment = (labelKey: string, value: number, color: ChartColor) => ({
    label: createMessage(labelKey),
    value,
    color,
    valueText: createPercentOutput((100 * value) / totalDays, 1),
  });
  const segments = [
    createSegment('outputs.businessDays', counts.businessDays, 'accent'),
    createSegment('outputs.weekendDayCount', counts.weekendDays, 'gray'),
    createSegment('inputs.holidays', counts.holidays, 'amber'),
  ];
  return { type: 'progressBar', max: totalDays, segments: segments.filter(({ value }) => value > 0) };
}

export const dateDifference = defineCalculator({
  inputs: {
    startDate: defineDateInput({ getExampleDate: (today) => today }),
    endDate: defineDateInput({ getExampleDate: getNextDecember25 }),
    includeEndDate: defineToggleInput(),
    ...BUSINESS_CALENDAR_INPUTS,
  },
  compute({ startDate, endDate, includeEndDate, ...calendarValues }, { today }) {
    const direction = getDirection(countDays(startDate, endDate));
    const [earlierDate, laterDate] = [startDate, endDate].sort();
    const exclusiveEndDate = includeEndDate ? addDays(laterDate, 1) : laterDate;
    const totalDays = countDays(earlierDate, exclusiveEndDate);
    const period = getCalendarPeriod(earlierDate, exclusiveEndDate);
    const totalMonths = period.years * 12 + period.months;
    const weekPeriod = { weeks: Math.floor(totalDays / 7), days: totalDays % 7 };
    const counts = countDaysByKind(earlierDate, totalDays, createBusinessCalendar(calendarValues));
    const dateRange = createTextList([createDateOutput(startDate), createDateOutput(endDate)], ' – ');

    return {
      primaryKey: 'totalDays',
      outputs: {
        totalDays: createIntegerOutput(totalDays, { unitLabel: 'days' }),
        years: createIntegerOutput(period.years),
        months: createIntegerOutput(period.months),
        days: createIntegerOutput(period.days),
        totalWeeks: createCountWithDays(weekPeriod.weeks, 'week', weekPeriod.days),
        remainderDays: createIntegerOutput(weekPeriod.days),
        businessDays: createIntegerOutput(counts.businessDays),
        weekendDayCount: createIntegerOutput(counts.weekendDays),
        holidayCount: counts.holidays > 0 ? createIntegerOutput(counts.holidays) : undefined,
        totalMonths: period.years > 0 ? createCountWithDays(totalMonths, 'month', period.days) : undefined,
        totalHours: createIntegerOutput(totalDays * 24),
        direction: createVerdictOutput(direction),
      },
      // Below a week, the period would only repeat the primary value.
      summary: totalDays < 7 ? dateRange : describePeriod(totalMonths > 0 ? period : weekPeriod),
      detailKeys: [
        'businessDays',
        'weekendDayCount',
        'holidayCount',
        'totalMonths',
        'totalWeeks',
        'totalHours',
      ],
      notes: direction === 'backward' ? [createNote('info', 'endBeforeStart')] : [],
      cardDetail: dateRange,
      getVisuals: () =>
        totalDays === 0
          ? []
          : [createTimeline(earlierDate, laterDate, today), createDayKindBar(counts, totalDays)],
    };
  },
});
