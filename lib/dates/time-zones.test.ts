import {
  findZonedInstants,
  formatUtcOffset,
  getZonedInstant,
  getZonedLocalTime,
  isKnownTimeZone,
} from './time-zones';

function parseEpochMinutes(isoDateTime: string): number {
  return Date.parse(isoDateTime) / 60_000;
}

function listOffsets(zoneId: string, date: string, minuteOfDay: number): number[] {
  return findZonedInstants(zoneId, { date, minuteOfDay }).map((instant) => instant.offsetMinutes);
}

afterEach(() => jest.restoreAllMocks());

describe('getZonedInstant', () => {
  it.each([
    ['America/New_York', '2026-01-15T12:00Z', -300],
    ['America/New_York', '2026-07-15T12:00Z', -240],
    ['Asia/Kathmandu', '2026-07-15T12:00Z', 345],
    ['UTC', '2026-07-15T00:30Z', 0],
  ])('gives %s at %s an offset of %d minutes', (zoneId, isoDateTime, offsetMinutes) => {
    expect(getZonedInstant(zoneId, parseEpochMinutes(isoDateTime)).offsetMinutes).toBe(offsetMinutes);
  });

  it('uses the former id when the platform rejects a renamed zone', () => {
    const { DateTimeFormat } = Intl;
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
      if (options?.timeZone === 'Europe/Kyiv') throw new RangeError('Unknown timeZone=Europe/Kyiv');
      return new DateTimeFormat(locale, options);
    });
    expect(getZonedInstant('Europe/Kyiv', parseEpochMinutes('2024-01-15T12:00Z')).offsetMinutes).toBe(120);
  });
});

describe('getZonedLocalTime', () => {
  it('moves to the previous date behind UTC', () => {
    const instant = { epochMinutes: parseEpochMinutes('2026-01-01T02:00Z'), offsetMinutes: -300 };
    expect(getZonedLocalTime(instant)).toEqual({ date: '2025-12-31', minuteOfDay: 1260 });
  });
});

describe('findZonedInstants', () => {
  it('finds one instant for the first minute after the clocks go forward', () => {
    expect(listOffsets('America/New_York', '2025-03-09', 180)).toEqual([-240]);
  });

  it('lists a time repeated by a half-hour change earliest first', () => {
    expect(listOffsets('Australia/Lord_Howe', '2025-04-06', 105)).toEqual([660, 630]);
  });

  it('finds no instant in a skipped half hour', () => {
    expect(listOffsets('Australia/Lord_Howe', '2025-10-05', 135)).toEqual([]);
  });

  it('finds no instant on a skipped day', () => {
    expect(listOffsets('Pacific/Apia', '2011-12-30', 720)).toEqual([]);
  });
});

describe('isKnownTimeZone', () => {
  it('rejects an id that Intl does not know', () => {
    expect(isKnownTimeZone('Mars/Olympus')).toBe(false);
  });
});

describe('formatUtcOffset', () => {
  it.each([
    [0, 'UTC'],
    [-240, 'UTC−4'],
    [345, 'UTC+5:45'],
    [-210, 'UTC−3:30'],
  ])('writes %d minutes as %s', (offsetMinutes, expected) => {
    expect(formatUtcOffset(offsetMinutes)).toBe(expected);
  });
});
