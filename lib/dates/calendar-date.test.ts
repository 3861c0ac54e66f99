import {
  addDays,
  addMonths,
  countDays,
  countDaysInMonth,
  getLocalDate,
  getLocalTime,
  getWeekdayIndex,
  isValidDate,
} from './calendar-date';

describe('isValidDate', () => {
  it.each(['0001-01-01', '0099-12-31', '2000-02-29', '9999-12-31'])('accepts %s', (text) => {
    expect(isValidDate(text)).toBe(true);
  });

  it.each([
    '',
    '0000-12-31',
    '1900-02-29',
    '2023-02-30',
    '2026-13-01',
    '2026-00-10',
    '2026-1-1',
    '10000-01-01',
  ])('rejects "%s"', (text) => {
    expect(isValidDate(text)).toBe(false);
  });
});

describe('addDays', () => {
  it.each([
    ['2024-02-28', 1, '2024-02-29'],
    ['2026-01-01', -1, '2025-12-31'],
    ['0099-12-31', 1, '0100-01-01'],
    ['1582-10-04', 1, '1582-10-05'],
  ])('moves %s by %d to %s', (date, dayCount, expected) => {
    expect(addDays(date, dayCount)).toBe(expected);
  });
});

describe('addMonths', () => {
  it.each([
    ['2025-01-31', 1, '2025-02-28'],
    ['2024-01-31', 1, '2024-02-29'],
    ['2025-01-31', 2, '2025-03-31'],
    ['2026-01-15', -13, '2024-12-15'],
  ])('moves %s by %d to %s', (date, monthCount, expected) => {
    expect(addMonths(date, monthCount)).toBe(expected);
  });
});

describe('countDays', () => {
  it('is negative when the end date is earlier', () => {
    expect(countDays('2026-03-30', '2026-03-07')).toBe(-23);
  });
});

describe('countDaysInMonth', () => {
  it.each([
    [1900, 2, 28],
    [2000, 2, 29],
    [4, 2, 29],
    [2026, 12, 31],
  ])('gives year %d, month %d a length of %d', (year, month, expected) => {
    expect(countDaysInMonth(year, month)).toBe(expected);
  });
});

describe('getWeekdayIndex', () => {
  it.each([
    ['0001-01-01', 1],
    ['1969-12-28', 0],
    ['9999-12-31', 5],
  ])('gives %s the index %d', (date, expected) => {
    expect(getWeekdayIndex(date)).toBe(expected);
  });
});

describe('local date and time', () => {
  it("follow the device's clock up to midnight", () => {
    const instant = new Date(2026, 11, 31, 23, 59);
    expect([getLocalDate(instant), getLocalTime(instant)]).toEqual(['2026-12-31', '23:59']);
  });
});
