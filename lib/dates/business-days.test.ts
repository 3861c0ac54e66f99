import fc from 'fast-check';
import { countDaysByKind, findBusinessDayNumber, type BusinessCalendar, type DayStep } from './business-days';
import { addDays, getDateOfDayNumber, getWeekdayIndex } from './calendar-date';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 500 };
const dateArbitrary = fc.nat(60).map((dayCount) => addDays('1969-12-01', dayCount));
const calendarArbitrary = fc.record({
  weekendIndexes: fc.uniqueArray(fc.nat(6), { maxLength: 2 }),
  holidays: fc.array(dateArbitrary, { minLength: 10, maxLength: 30 }),
});

function isBusinessDay(date: string, { weekendIndexes, holidays }: BusinessCalendar): boolean {
  return !weekendIndexes.includes(getWeekdayIndex(date)) && !holidays.includes(date);
}

describe('countDaysByKind', () => {
  it('counts a holiday on a weekend as a weekend day', () => {
    const calendar = { weekendIndexes: [6, 0], holidays: ['2026-12-25', '2026-12-26'] };
    expect(countDaysByKind('2026-12-21', 7, calendar)).toEqual({
      businessDays: 4,
      weekendDays: 2,
      holidays: 1,
    });
  });

  it('agrees with checking each day', () => {
    const property = fc.property(
      dateArbitrary,
      fc.nat(50),
      calendarArbitrary,
      (startDate, dayCount, calendar) => {
        const dates = Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
        const expected = dates.filter((date) => isBusinessDay(date, calendar)).length;
        expect(countDaysByKind(startDate, dayCount, calendar).businessDays).toBe(expected);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('findBusinessDayNumber', () => {
  it('agrees with stepping a day at a time', () => {
    const stepArbitrary = fc.constantFrom<DayStep>(1, -1);
    const property = fc.property(
      dateArbitrary,
      fc.nat(30),
      stepArbitrary,
      calendarArbitrary,
      (startDate, count, step, calendar) => {
        const dates = Array.from({ length: 100 }, (_, index) => addDays(startDate, (index + 1) * step));
        const expected = [startDate, ...dates.filter((date) => isBusinessDay(date, calendar))][count];
        expect(getDateOfDayNumber(findBusinessDayNumber(startDate, count, step, calendar))).toBe(expected);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
