import {
  evaluateErrors,
  evaluateNoteKeys,
  evaluateOutputs,
  evaluateValid,
} from '@/dev/testing/calculator-assertions';
import { dateDifference } from './date-difference';

function evaluateDates(startDate: string, endDate: string, otherValues = {}): Record<string, string> {
  return evaluateOutputs('date-difference', { startDate, endDate, ...otherValues });
}

describe('date-difference', () => {
  it('counts the days, the period, the weeks, the hours and the business days', () => {
    expect(evaluateDates('2026-01-01', '2026-12-25')).toEqual({
      totalDays: '358',
      years: '0',
      months: '11',
      days: '24',
      totalWeeks: '51',
      remainderDays: '1',
      totalHours: '8592',
      businessDays: '256',
      weekendDayCount: '102',
      direction: 'forward',
    });
  });

  it('counts a calendar year as one year when the end date is included', () => {
    const outputs = evaluateDates('2026-01-01', '2026-12-31', { includeEndDate: true });
    expect(outputs).toMatchObject({ totalDays: '365', years: '1', months: '0', days: '0' });
  });

  it.each([
    [false, '0'],
    [true, '1'],
  ])('counts equal dates with includeEndDate=%s as %s', (includeEndDate, totalDays) => {
    expect(evaluateDates('2026-03-10', '2026-03-10', { includeEndDate })).toMatchObject({
      totalDays,
      direction: 'sameDay',
    });
  });

  it('changes only the direction when the dates are swapped', () => {
    const forwardOutputs = evaluateDates('2024-02-10', '2026-06-15');
    expect(evaluateDates('2026-06-15', '2024-02-10')).toEqual({ ...forwardOutputs, direction: 'backward' });
  });

  it('notes an end date before the start date', () => {
    const inputs = { startDate: '2026-06-15', endDate: '2026-06-14' };
    expect(evaluateNoteKeys('date-difference', inputs)).toEqual(['endBeforeStart']);
  });

  it.each([
    ['saturdaySunday', '11'],
    ['fridaySaturday', '10'],
    ['sundayOnly', '14'],
    ['fridayOnly', '13'],
    ['saturdayOnly', '13'],
  ])('counts the business days with the weekend %s', (weekendDays, expected) => {
    expect(evaluateDates('2026-05-01', '2026-05-17', { weekendDays }).businessDays).toBe(expected);
  });

  it('ignores holidays that repeat, fall on a weekend or lie outside the counted days', () => {
    const holidays = ['2026-12-25', '2026-12-25', '2026-12-26', '2026-12-31'].map((date) => ({ date }));
    const outputs = evaluateDates('2026-12-21', '2026-12-31', { holidays });
    expect(outputs).toMatchObject({ businessDays: '7', holidayCount: '1' });
  });

  it('covers the whole calendar', () => {
    const outputs = evaluateDates('0001-01-01', '9999-12-31', { includeEndDate: true });
    expect(outputs).toMatchObject({
      totalDays: '3652059',
      years: '9999',
      days: '0',
      businessDays: '2608615',
    });
  });

  it('counts 24 hours on a day when the clocks change', () => {
    expect(evaluateDates('2026-03-08', '2026-03-09').totalHours).toBe('24');
  });

  it('splits the timeline at today', () => {
    const { getVisuals } = evaluateValid('date-difference', {
      startDate: '2026-06-10',
      endDate: '2026-06-30',
    });
    expect(getVisuals?.()[0]).toMatchObject({
      spans: [
        { start: 0, end: 5 },
        { start: 5, end: 20 },
      ],
    });
  });

  it.each([
    ['2026-12-24', '2026-12-25'],
    ['2026-12-25', '2027-12-25'],
  ])('opens on %s with the end date %s', (today, expected) => {
    const context = { today, measurementSystem: 'metric' as const, translate: String };
    expect(dateDifference.inputs.endDate.getExample(context)).toBe(expected);
  });

  it('rejects a date that does not exist', () => {
    const inputs = { startDate: '2025-02-29', endDate: '2025-03-10' };
    expect(evaluateErrors('date-difference', inputs)).toEqual({ startDate: 'dateDoesNotExist' });
  });

  it('rejects more than 100 holidays', () => {
    const holidays = Array.from({ length: 101 }, () => ({ date: '2026-01-01' }));
    const inputs = { startDate: '2026-01-01', endDate: '2026-02-01', holidays };
    expect(evaluateErrors('date-difference', inputs)).toEqual({ holidays: 'tooManyRows' });
  });
});
