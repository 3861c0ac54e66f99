import { countDays, type CalendarDate } from '@/lib/dates/calendar-date';
import { findLogConflict } from '@/lib/period/find-log-conflict';
import { calculateForecast } from '@/lib/period/forecast';
import { createMessage, type Message } from '@/lib/text/display-text';
import {
  createDateOutput,
  createIntegerOutput,
  createNumberOutput,
  createVerdictOutput,
} from '@/lib/text/outputs';
import { createFieldError, createNote, defineCalculator, type Note } from '../define-calculator';
import { defineDateInput, defineIntegerInput, defineOptionalInput, defineRowsInput } from '../inputs';

/** A hundred years of monthly logs. */
const MAX_LOG_COUNT = 1200;
const PREGNANCY_TEST_OVERDUE_DAYS = 7;

const logDateInput = defineDateInput({ min: '1900-01-01', max: '2999-12-31' });

function describePrediction(daysUntilPeriod: number): { status: string; summary: Message } {
  if (daysUntilPeriod === 0) return { status: 'dueToday', summary: createMessage('verdicts.dueToday') };
  const status = daysUntilPeriod > 0 ? 'upcoming' : 'overdue';
  return { status, summary: createMessage(`summaries.${status}`, { count: Math.abs(daysUntilPeriod) }) };
}

function createNotes(daysOverdue: number, startDates: CalendarDate[], today: CalendarDate): Note[] {
  const notes: Note[] = [];
  if (daysOverdue > 0) notes.push(createNote('info', 'overdue', { count: daysOverdue }));
  if (daysOverdue >= PREGNANCY_TEST_OVERDUE_DAYS) notes.push(createNote('warning', 'possiblePregnancy'));
  if (startDates.some((startDate) => startDate > today)) notes.push(createNote('info', 'futureStart'));
  return notes;
}

export const period = defineCalculator({
  inputs: {
    periodLogs: defineRowsInput({
      fields: { startDate: logDateInput, endDate: defineOptionalInput(logDateInput) },
      minRowCount: 1,
      maxRowCount: MAX_LOG_COUNT,
    }),
    typicalCycleLength: defineIntegerInput({ min: 21, max: 45, example: 28, unitLabel: 'days' }),
  },
  compute({ periodLogs, typicalCycleLength }, { today }) {
    const conflict = findLogConflict(periodLogs);
    if (conflict) return createFieldError(`periodLogs.${conflict.index}.${conflict.field}`, conflict.reason);

    const forecast = calculateForecast(periodLogs, typicalCycleLength);
    const [nextCycle, secondCycle, thirdCycle] = forecast.cycles;
    const nextPeriodDate = createDateOutput(nextCycle.period.startDate, 'monthDay');
    const daysUntilPeriod = countDays(today, nextCycle.period.startDate);
    const daysOverdue = Math.max(-daysUntilPeriod, 0);
    const { status, summary } = describePrediction(daysUntilPeriod);
    const startDates = periodLogs.map((log) => log.startDate);

    return {
      primaryKey: 'nextPeriodDate',
      outputs: {
        nextPeriodDate,
        averageCycleLength: createNumberOutput(forecast.averageCycleLength, {
          maxFractionDigits: 1,
          unitLabel: 'days',
        }),
        ovulationDate: createDateOutput(nextCycle.ovulationDate),
        fertileWindowStart: createDateOutput(nextCycle.fertileWindow.startDate),
        fertileWindowEnd: createDateOutput(nextCycle.fertileWindow.endDate),
        secondPeriodDate: createDateOutput(secondCycle.period.startDate),
        thirdPeriodDate: createDateOutput(thirdCycle.period.startDate),
        averageSource: createVerdictOutput(forecast.averageSource),
        irregularGapCount: createIntegerOutput(
          forecast.loggedPeriods.filter((log) => log.isIrregular).length,
        ),
        predictionStatus: createVerdictOutput(status),
        daysOverdue: createIntegerOutput(daysOverdue),
      },
      summary,
      detailKeys: ['averageCycleLength', 'ovulationDate', 'secondPeriodDate', 'thirdPeriodDate'],
      notes: createNotes(daysOverdue, startDates, today),
      insight: createMessage('insight', { date: nextPeriodDate }),
      // The card is drawn from a stored result, so it omits the summary's count of days from today.
      cardDetail: createMessage('outputs.nextPeriodDate'),
    };
  },
});
