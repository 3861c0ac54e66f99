import type { ChartColor } from '@/constants/colors';
import { addDays, getDateOfDayNumber, getDayNumber } from '@/lib/dates/calendar-date';
import { createMessage, type DateOutput } from '@/lib/text/display-text';
import { createDateOutput, createIntegerOutput, createVerdictOutput } from '@/lib/text/outputs';
import type { Timeline } from '../charts';
import { createFieldError, createNote, defineCalculator } from '../define-calculator';
import { defineDateInput, defineOptionalInput, defineRowsInput } from '../inputs';
import type { FieldError, ParsedValues } from '../inputs/input';
import {
  calculateMaximumStay,
  clipStays,
  countPresentDays,
  countRangeDays,
  findEarliestEntry,
  getWindow,
  hasOverstay,
  MAX_STAY_DAY_COUNT,
  mergeStays,
  type DayRange,
} from './schengen-rule';

const INPUTS = {
  stays: defineRowsInput({
    minRowCount: 0,
    maxRowCount: 100,
    fields: {
      entryDate: defineDateInput({ isHalfWidth: true }),
      exitDate: defineDateInput({ isHalfWidth: true }),
    },
    getExampleRows: ({ today }) => [{ entryDate: addDays(today, -100), exitDate: addDays(today, -71) }],
  }),
  // The range keeps the window before this date, and the dates calculated after it, within years 1–9999.
  plannedEntryDate: defineDateInput({
    min: '1900-01-01',
    max: '2999-12-31',
    getExampleDate: (today) => today,
  }),
  plannedExitDate: defineOptionalInput(defineDateInput()),
};

function listDateErrors({
  stays,
  plannedEntryDate,
  plannedExitDate,
}: ParsedValues<typeof INPUTS>): FieldError[] {
  const errors = stays.flatMap(({ entryDate, exitDate }, index) => {
    const path = `stays.${index}.exitDate`;
    if (exitDate < entryDate) return createFieldError(path, 'exitBeforeEntry').errors;
    return exitDate > plannedEntryDate ? createFieldError(path, 'exitAfterPlannedEntry').errors : [];
  });
  const isPlanReversed = plannedExitDate !== undefined && plannedExitDate < plannedEntryDate;
  return isPlanReversed
    ? [...errors, ...createFieldError('plannedExitDate', 'exitBeforeEntry').errors]
    : errors;
}

function classifyStay(maximumDayCount: number, plannedDayCount: number | undefined): string {
  if (maximumDayCount === 0) return 'noDaysAvailable';
  if (plannedDayCount === undefined) return 'entryPossible';
  return plannedDayCount <= maximumDayCount ? 'withinLimit' : 'exceedsLimit';
}

function createDayOutput(day: number, style?: DateOutput['style']): DateOutput {
  return createDateOutput(getDateOfDayNumber(day), style);
}

function createTimeline(
  recentStays: DayRange[],
  allowedDays: DayRange,
  plannedExitDay: number | undefined,
): Timeline {
  const windowStart = getWindow(allowedDays.firstDay).firstDay;
  const lastDay = Math.max(plannedExitDay ?? allowedDays.lastDay, allowedDays.firstDay);
  const createSpans = (ranges: DayRange[], color: ChartColor, labelKey: string): Timeline['spans'] =>
    ranges
      .filter((range) => countRangeDays(range) > 0)
      .map((range) => ({
        start: range.firstDay,
        end: range.lastDay + 1,
        color,
        label: createMessage(labelKey),
      }));
  const createMarker = (day: number, labelKey: string) => ({
    position: day,
    label: createMessage(labelKey),
    detail: createDayOutput(day, 'monthDay'),
  });
  const excessDays = plannedExitDay === undefined ? [] : [{ firstDay: allowedDays.lastDay + 1, lastDay }];
  return {
    type: 'timeline',
    title: createMessage('labels.timeline'),
    start: windowStart,
    end: lastDay + 1,
    spans: [
      ...createSpans(recentStays, 'accent', 'inputs.stays'),
      ...createSpans(
        [{ ...allowedDays, lastDay: Math.min(allowedDays.lastDay, lastDay) }],
        'green',
        'labels.allowedDays',
      ),
      ...createSpans(excessDays, 'red', 'labels.excessDays'),
    ],
    markers: [
      createMarker(windowStart, 'labels.windowStart'),
      createMarker(allowedDays.firstDay, 'inputs.entryDate'),
      ...(lastDay > allowedDays.firstDay
        ? [{ ...createMarker(lastDay, 'inputs.exitDate'), position: lastDay + 1 }]
        : []),
    ],
  };
}

export const schengenStay = defineCalculator({
  inputs: INPUTS,
  compute(values) {
    const errors = listDateErrors(values);
    if (errors.length > 0) return { status: 'invalid', errors };

    const stays = mergeStays(
      values.stays.map(({ entryDate, exitDate }) => ({
        firstDay: getDayNumber(entryDate),
        lastDay: getDayNumber(exitDate),
      })),
    );
    const entryDay = getDayNumber(values.plannedEntryDate);
    const exitDay = values.plannedExitDate === undefined ? undefined : getDayNumber(values.plannedExitDate);
    const plannedDayCount = exitDay === undefined ? undefined : exitDay - entryDay + 1;
    const entryWindow = getWindow(entryDay);
    const recentStays = clipStays(stays, entryWindow);
    const maximumDayCount = calculateMaximumStay(recentStays, entryDay);
    const allowedDays = { firstDay: entryDay, lastDay: entryDay + maximumDayCount - 1 };
    const earliestEntryDay = findEarliestEntry(recentStays, entryDay, plannedDayCount ?? 1);
    const statusId = classifyStay(maximumDayCount, plannedDayCount);
    const latestExitDate = maximumDayCount > 0 ? createDayOutput(allowedDays.lastDay) : undefined;
    const hasPastOverstay = hasOverstay(stays);
    const excessDayCount = (plannedDayCount ?? 0) - maximumDayCount;
    const notes = [
      excessDayCount > 0 && createNote('warning', 'visitTooLong', { count: excessDayCount }),
      earliestEntryDay === undefined && createNote('warning', 'neverAllowed', { limit: MAX_STAY_DAY_COUNT }),
      hasPastOverstay && createNote('warning', 'pastOverstay'),
    ];
    const stayStatus = createVerdictOutput(statusId);

    return {
      primaryKey: 'maximumStayDays',
      outputs: {
        maximumStayDays: createIntegerOutput(maximumDayCount, { unitLabel: 'days' }),
        latestExitDate,
        daysUsed: createIntegerOutput(countPresentDays(recentStays, entryWindow), { unitLabel: 'days' }),
        stayStatus,
        earliestEntryDate: earliestEntryDay === undefined ? undefined : createDayOutput(earliestEntryDay),
        historyStatus: createVerdictOutput(hasPastOverstay ? 'pastOverstay' : 'compliant'),
      },
      summary: latestExitDate ? createMessage('summary', { stayStatus, latestExitDate }) : stayStatus,
      detailKeys: ['daysUsed', earliestEntryDay === entryDay ? 'historyStatus' : 'earliestEntryDate'],
      notes: notes.filter((note) => note !== false),
      cardDetail: latestExitDate ? createMessage('labels.leaveBy', { latestExitDate }) : stayStatus,
      getVisuals: () => [createTimeline(recentStays, allowedDays, exitDay)],
    };
  },
});
