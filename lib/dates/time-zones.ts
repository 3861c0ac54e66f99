import { memoize } from '@/lib/memoize';
import { getDateOfDayNumber, getDayNumber, getDayNumberOfParts, type CalendarDate } from './calendar-date';

/** What a clock shows. */
export type LocalTime = { date: CalendarDate; minuteOfDay: number };

/** An instant, in minutes since 1970-01-01 00:00 UTC, with a zone's UTC offset at that instant. */
export type ZonedInstant = { epochMinutes: number; offsetMinutes: number };

export const MINUTES_PER_DAY = 1440;
const MILLISECONDS_PER_MINUTE = 60_000;

/** Older phones know these zones only by the ids that they had before IANA renamed them. */
const FORMER_ZONE_IDS: Partial<Record<string, string>> = {
  'America/Nuuk': 'America/Godthab',
  'Asia/Ho_Chi_Minh': 'Asia/Saigon',
  'Asia/Kathmandu': 'Asia/Katmandu',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

function createClockFormat(timeZone: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    hour12: false,
  });
}

/** Throws a RangeError when the platform does not know `zoneId`. */
const getClockFormat = memoize((zoneId: string): Intl.DateTimeFormat => {
  try {
    return createClockFormat(zoneId);
  } catch (error) {
    const formerZoneId = FORMER_ZONE_IDS[zoneId];
    if (formerZoneId === undefined) throw error;
    return createClockFormat(formerZoneId);
  }
});

export function isKnownTimeZone(zoneId: string): boolean {
  try {
    getClockFormat(zoneId);
    return true;
  } catch {
    return false;
  }
}

/** Reads the digits of the formatted clock, because Hermes has neither formatToParts nor offset names. */
export function getZonedInstant(zoneId: string, epochMinutes: number): ZonedInstant {
  const text = getClockFormat(zoneId).format(epochMinutes * MILLISECONDS_PER_MINUTE);
  const [month, day, year, hour, minute] = text.split(/\D+/).map(Number);
  // With hour12 off, some engines write the hour after midnight as 24.
  const localMinutes =
    getDayNumberOfParts({ year, month, day }) * MINUTES_PER_DAY + (hour % 24) * 60 + minute;
  return { epochMinutes, offsetMinutes: localMinutes - epochMinutes };
}

export function getZonedLocalTime({ epochMinutes, offsetMinutes }: ZonedInstant): LocalTime {
  const localMinutes = epochMinutes + offsetMinutes;
  const dayNumber = Math.floor(localMinutes / MINUTES_PER_DAY);
  return { date: getDateOfDayNumber(dayNumber), minuteOfDay: localMinutes - dayNumber * MINUTES_PER_DAY };
}

/** Returns the instants at which the zone shows `localTime`, earliest first: none if skipped, two if repeated. */
export function findZonedInstants(zoneId: string, { date, minuteOfDay }: LocalTime): ZonedInstant[] {
  const localMinutes = getDayNumber(date) * MINUTES_PER_DAY + minuteOfDay;
  // No offset reaches a day, so these are the offsets before and after any clock change near the time.
  const nearbyOffsets = [-MINUTES_PER_DAY, MINUTES_PER_DAY].map(
    (shift) => getZonedInstant(zoneId, localMinutes + shift).offsetMinutes,
  );
  return [...new Set(nearbyOffsets)]
    .map((offsetMinutes) => getZonedInstant(zoneId, localMinutes - offsetMinutes))
    .filter(({ epochMinutes, offsetMinutes }) => epochMinutes + offsetMinutes === localMinutes);
}

/** Returns "UTC", "UTC−4" or "UTC+5:45". */
export function formatUtcOffset(offsetMinutes: number): string {
  if (offsetMinutes === 0) return 'UTC';
  const magnitude = Math.abs(offsetMinutes);
  const minutesText = magnitude % 60 === 0 ? '' : `:${String(magnitude % 60).padStart(2, '0')}`;
  return `UTC${offsetMinutes < 0 ? '−' : '+'}${Math.floor(magnitude / 60)}${minutesText}`;
}
