import { addMonths, countDays, isValidDate, type CalendarDate } from '@/lib/dates/calendar-date';
import { getCalendarPeriod } from '@/lib/dates/calendar-period';
import { createMessage } from '@/lib/text/display-text';
import { createDateOutput, createIntegerOutput } from '@/lib/text/outputs';
import type { ProgressBar } from '../charts';
import { createFieldError, createNote, defineCalculator } from '../define-calculator';
import { createWeekdayOutput } from '../formulas/weekday-output';
import { defineDateInput, defineOptionalInput } from '../inputs';
import { describePeriod } from './date-texts';

type Birthday = { age: number; date: CalendarDate; previousDate: CalendarDate; remainingDayCount: number };

/** Returns the first birthday on or after `referenceDate`, or undefined when it is after the year 9999. */
function findNextBirthday(
  birthDate: CalendarDate,
  referenceDate: CalendarDate,
  years: number,
): Birthday | undefined {
  const getBirthdayDate = (age: number): CalendarDate => addMonths(birthDate, 12 * age);
  const age = years > 0 && getBirthdayDate(years) === referenceDate ? years : years + 1;
  const date = getBirthdayDate(age);
  if (!isValidDate(date)) return undefined;
  return {
    age,
    date,
    previousDate: getBirthdayDate(age - 1),
    remainingDayCount: countDays(referenceDate, date),
  };
}

function createBirthdayBar({ age, date, previousDate, remainingDayCount }: Birthday): ProgressBar {
  const yearLength = countDays(previousDate, date);
  return {
    type: 'progressBar',
    title: createMessage(remainingDayCount === 0 ? 'labels.birthday' : 'labels.nextAge', { age }),
    max: yearLength,
    segments: [{ value: yearLength - remainingDayCount, color: 'accent' }],
    startLabel: createDateOutput(previousDate),
    endLabel: createDateOutput(date),
  };
}

export const age = defineCalculator({
  inputs: {
    birthDate: defineDateInput({ getExampleDate: () => '1990-05-15' }),
    referenceDate: defineOptionalInput(defineDateInput()),
  },
  compute(values, { today }) {
    const { birthDate, referenceDate = today } = values;
    if (birthDate > referenceDate) {
      return createFieldError('birthDate', 'birthAfterReference', { date: createDateOutput(referenceDate) });
    }

    const period = getCalendarPeriod(birthDate, referenceDate);
    const birthday = findNextBirthday(birthDate, referenceDate, period.years);
    return {
      primaryKey: 'years',
      outputs: {
        years: createIntegerOutput(period.years, { unitLabel: 'yearsOfAge' }),
        months: createIntegerOutput(period.months),
        days: createIntegerOutput(period.days),
        totalDays: createIntegerOutput(countDays(birthDate, referenceDate)),
        nextBirthday: birthday && createDateOutput(birthday.date),
        daysUntilBirthday: birthday && createIntegerOutput(birthday.remainingDayCount),
        nextBirthdayWeekday: birthday && createWeekdayOutput(birthday.date),
        birthWeekday: createWeekdayOutput(birthDate),
      },
      summary: createMessage('summary', {
        period: describePeriod(period),
        date: createDateOutput(referenceDate),
      }),
      detailKeys: ['daysUntilBirthday', 'nextBirthdayWeekday', 'totalDays', 'birthWeekday'],
      notes: birthDate.endsWith('-02-29') ? [createNote('info', 'leapDayBirthday')] : [],
      cardDetail: createMessage('cardDetail', { date: createDateOutput(birthDate) }),
      getVisuals: () => (birthday ? [createBirthdayBar(birthday)] : []),
    };
  },
});
