import { getIsoWeekNumber } from './iso-week';

describe('getIsoWeekNumber', () => {
  it.each([
    ['2026-01-01', 1],
    ['2027-01-03', 53],
    ['2024-12-30', 1],
    ['0001-01-01', 1],
    ['9999-12-31', 52],
  ])('puts %s in week %d', (date, expected) => {
    expect(getIsoWeekNumber(date)).toBe(expected);
  });
});
