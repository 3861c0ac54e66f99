import timeZoneNames from '@/locales/en/timeZones.json';

/** "UTC" followed by the current IANA ids of the zones of inhabited places, in alphabetical order. */
export const TIME_ZONE_IDS: readonly string[] = Object.keys(timeZoneNames.cities);
