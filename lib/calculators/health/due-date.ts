import { addDays, countDays, type CalendarDate } from '@/lib/dates/calendar-date';
import { createMessage, createTextList } from '@/lib/text/display-text';
import { createDateOutput, createIntegerOutput, createVerdictOutput } from '@/lib/text/outputs';
import type { ProgressBar } from '../charts';
import { createFieldError, createNote, defineCalculator } from '../define-calculator';
import { DAYS_PER_WEEK } from '../formulas/time-units';
import { defineDateInput, defineIntegerInput, defineModeInput } from '../inputs';

// Gestational age counts days from the first day of the last period of a standard cycle.
const STANDARD_CYCLE_DAYS = 28;
const AGE_AT_CONCEPTION = 14;
const SECOND_TRIMESTER_AGE = 98;
const THIRD_TRIMESTER_AGE = 196;
const AGE_AT_DUE_DATE = 280;
const MAX_AGE = 308;

type Method =
  | { id: 'lastPeriod'; cycleLength: number }
  | { id: 'conception' }
  | { id: 'embryoTransfer'; embryoAgeDays: number }
  | { id: 'ultrasound'; scanWeeks: number; scanDays: number };

const defineReferenceDateInput = (labelKey: string) =>
  defineDateInput({ labelKey, getExampleDate: (today) => addDays(today, -70) });

function calculateAgeAtReferenceDate(method: Method): number {
  switch (method.id) {
    case 'lastPeriod':
      return STANDARD_CYCLE_DAYS - method.cycleLength;
    case 'conception':
      return AGE_AT_CONCEPTION;
    case 'embryoTransfer':
      return AGE_AT_CONCEPTION + method.embryoAgeDays;
    case 'ultrasound':
      return method.scanWeeks * DAYS_PER_WEEK + method.scanDays;
  }
}

function classifyStage(age: number): string {
  if (age < SECOND_TRIMESTER_AGE) return 'firstTrimester';
  if (age < THIRD_TRIMESTER_AGE) return 'secondTrimester';
  return age <= AGE_AT_DUE_DATE ? 'thirdTrimester' : 'pastDueDate';
}

function createProgressBar(age: number, dueDate: CalendarDate): ProgressBar {
  const createDateAtAge = (markAge: number) =>
    createDateOutput(addDays(dueDate, markAge - AGE_AT_DUE_DATE), 'monthDay');
  return {
    type: 'progressBar',
    max: AGE_AT_DUE_DATE,
    segments: [{ value: age, color: 'accent' }],
    marks: [
      { value: SECOND_TRIMESTER_AGE, labelKey: 'labels.secondTrimester' },
      { value: THIRD_TRIMESTER_AGE, labelKey: 'labels.thirdTrimester' },
    ].map(({ value, labelKey }) => ({
      value,
      label: createMessage(labelKey, { date: createDateAtAge(value) }),
    })),
    startLabel: createDateAtAge(0),
    endLabel: createDateAtAge(AGE_AT_DUE_DATE),
    title: createMessage('labels.trimesters'),
  };
}

export const dueDate = defineCalculator({
  inputs: {
    method: defineModeInput({
      modes: {
        lastPeriod: {
          referenceDate: defineReferenceDateInput('lastPeriodDate'),
          cycleLength: defineIntegerInput({
            min: 21,
            max: 45,
            example: STANDARD_CYCLE_DAYS,
            unitLabel: 'days',
          }),
        },
        conception: { referenceDate: defineReferenceDateInput('conceptionDate') },
        embryoTransfer: {
          referenceDate: defineReferenceDateInput('transferDate'),
          embryoAgeDays: defineIntegerInput({ min: 2, max: 7, example: 5, unitLabel: 'days' }),
        },
        ultrasound: {
          referenceDate: defineReferenceDateInput('scanDate'),
          scanWeeks: defineIntegerInput({
            min: 5,
            max: 40,
            example: 12,
            unitLabel: 'weeks',
            isHalfWidth: true,
          }),
          scanDays: defineIntegerInput({ min: 0, max: 6, example: 0, unitLabel: 'days', isHalfWidth: true }),
        },
      },
    }),
  },
  compute({ method }, { today }) {
    if (method.referenceDate > today) return createFieldError('referenceDate', 'futureDate');

    const date = addDays(method.referenceDate, AGE_AT_DUE_DATE - calculateAgeAtReferenceDate(method));
    const daysRemaining = countDays(today, date);
    const age = Math.max(AGE_AT_DUE_DATE - daysRemaining, 0);
    if (age > MAX_AGE) return createFieldError('referenceDate', 'tooLongAgo');

    const stageId = classifyStage(age);
    const pregnancyStage = createVerdictOutput(stageId);
    const gestationalWeeks = createIntegerOutput(Math.floor(age / DAYS_PER_WEEK), { unitLabel: 'weeks' });
    const gestationalDays = createIntegerOutput(age % DAYS_PER_WEEK, { unitLabel: 'days' });
    const ageText = createTextList([gestationalWeeks, gestationalDays], ' ');

    return {
      primaryKey: 'dueDate',
      outputs: {
        dueDate: createDateOutput(date),
        gestationalWeeks,
        gestationalDays,
        pregnancyStage,
        daysRemaining: createIntegerOutput(daysRemaining),
      },
      summary: createTextList([ageText, pregnancyStage]),
      detailKeys: ['daysRemaining'],
      notes: stageId === 'pastDueDate' ? [createNote('warning', 'pastDueDate')] : [],
      insight: createMessage('insight', { age: ageText, date: createDateOutput(date, 'monthDay') }),
      cardDetail: createMessage('outputs.dueDate'),
      getVisuals: () => [createProgressBar(age, date)],
    };
  },
});
