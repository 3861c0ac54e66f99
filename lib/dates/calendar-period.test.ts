import { getCalendarPeriod } from './calendar-period';

describe('getCalendarPeriod', () => {
  it.each([
    ['2025-01-31', '2025-02-27', 0, 0, 27],
    ['2025-01-31', '2025-02-28', 0, 1, 0],
    ['2025-01-31', '2025-03-01', 0, 1, 1],
    ['2026-04-30', '2026-05-31', 0, 1, 1],
    ['2024-02-29', '2025-02-28', 1, 0, 0],
    ['2024-02-29', '2025-03-28', 1, 0, 28],
    ['0099-12-31', '0100-03-01', 0, 2, 1],
  ])('counts %s to %s as %d years %d months %d days', (startDate, endDate, years, months, days) => {
    expect(getCalendarPeriod(startDate, endDate)).toEqual({ years, months, days });
  });
});
