import { formatDate, formatTime, usesTwelveHourClock } from './format-date';

describe('formatDate', () => {
  it.each([
    ['en-US', 'medium', 'Dec 24, 2026'],
    ['en-US', 'numeric', '12/24/2026'],
    ['de-DE', 'numeric', '24.12.2026'],
    ['de-DE', 'full', 'Donnerstag, 24. Dezember 2026'],
    ['ja-JP', 'monthYear', '2026年12月'],
  ] as const)('writes %s in the %s style as %s', (locale, style, expected) => {
    expect(formatDate('2026-12-24', locale, style)).toBe(expected);
  });

  it.each([
    ['0001-01-01', 'Monday, January 1, 1'],
    ['0099-12-31', 'Thursday, December 31, 99'],
    ['1582-10-10', 'Sunday, October 10, 1582'],
  ])('keeps the Gregorian calendar for %s', (date, expected) => {
    expect(formatDate(date, 'en-US', 'full')).toBe(expected);
  });

  it('pads an early year in the numeric style', () => {
    expect(formatDate('0099-12-31', 'de-DE', 'numeric')).toBe('31.12.0099');
  });
});

describe('formatTime', () => {
  it('uses the 12-hour clock in en-US', () => {
    expect(formatTime('13:05', 'en-US')).toMatch(/^1:05[ \u00A0]PM$/);
  });

  it('uses the 24-hour clock in de-DE', () => {
    expect(formatTime('13:05', 'de-DE')).toBe('13:05');
  });
});

describe('usesTwelveHourClock', () => {
  it.each([
    ['en-US', true],
    ['en-GB', false],
    ['ja-JP', false],
  ])('returns for %s %s', (locale, expected) => {
    expect(usesTwelveHourClock(locale)).toBe(expected);
  });
});
