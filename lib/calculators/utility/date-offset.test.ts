import fc from 'fast-check';
import { evaluateErrors, evaluateNoteKeys, evaluateOutputs } from '@/dev/testing/calculator-assertions';
import { addDays, countDays, MAX_DATE, MIN_DATE } from '@/lib/dates/calendar-date';

const BUSINESS_DAYS = { offsetMode: 'businessDays', weekendDays: 'saturdaySunday' };

function getResultDate(startDate: string, otherValues: object): string {
  return evaluateOutputs('date-offset', { startDate, ...otherValues }).resultDate;
}

describe('date-offset', () => {
  it('adds days', () => {
    expect(evaluateOutputs('date-offset', { startDate: '2026-01-01', days: '90' })).toEqual({
      resultDate: '2026-04-01',
      weekday: 'wednesday',
      totalDays: '90',
      isoWeekNumber: '14',
    });
  });

  it('reads empty fields as 0', () => {
    expect(getResultDate('2026-01-01', {})).toBe('2026-01-01');
  });

  it('moves years and months in one step', () => {
    expect(getResultDate('2024-02-29', { years: '1', months: '1' })).toBe('2025-03-29');
  });

  it('subtracts the months before the days', () => {
    expect(getResultDate('2008-03-10', { operation: 'subtract', months: '1', days: '10' })).toBe(
      '2008-01-31',
    );
  });

  it('notes a month that is too short for the day', () => {
    expect(evaluateNoteKeys('date-offset', { startDate: '2026-01-31', months: '1' })).toEqual(['shortMonth']);
  });

  it('skips weekends and holidays', () => {
    const values = { ...BUSINESS_DAYS, businessDays: '5', holidays: [{ date: '2026-12-25' }] };
    expect(getResultDate('2026-12-19', values)).toBe('2026-12-28');
  });

  it('subtracts business days', () => {
    const values = { ...BUSINESS_DAYS, operation: 'subtract', businessDays: '1' };
    expect(getResultDate('2026-06-15', values)).toBe('2026-06-12');
  });

  it('stays on a weekend day for 0 business days', () => {
    expect(getResultDate('2026-12-19', { ...BUSINESS_DAYS, businessDays: '0' })).toBe('2026-12-19');
  });

  it('reaches the first date of the calendar', () => {
    expect(getResultDate('9999-01-01', { operation: 'subtract', years: '9998' })).toBe('0001-01-01');
  });

  it.each([
    [{ startDate: '9999-12-30', days: '2' }, 'resultTooLate'],
    [{ startDate: '9999-12-31', years: '9998', months: '120000' }, 'resultTooLate'],
    [{ startDate: '0001-01-01', operation: 'subtract', days: '1' }, 'resultTooEarly'],
    [{ startDate: '2026-01-01', operation: 'subtract', months: '120000' }, 'resultTooEarly'],
    [
      { startDate: '0001-01-01', operation: 'subtract', ...BUSINESS_DAYS, businessDays: '1' },
      'resultTooEarly',
    ],
  ])('rejects %j as %s', (inputs, expected) => {
    expect(evaluateErrors('date-offset', inputs)).toEqual({ startDate: expected });
  });

  it('inverts the period of date-difference', () => {
    const dateArbitrary = fc
      .nat(countDays(MIN_DATE, MAX_DATE))
      .map((dayCount) => addDays(MIN_DATE, dayCount));
    const property = fc.property(dateArbitrary, dateArbitrary, (...dates) => {
      const [startDate, endDate] = [...dates].sort();
      const { years, months, days } = evaluateOutputs('date-difference', { startDate, endDate });
      expect(getResultDate(startDate, { years, months, days })).toBe(endDate);
    });
    fc.assert(property, { seed: 8601, numRuns: 1000 });
  });
});
