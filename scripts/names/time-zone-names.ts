import type { Language } from '@/constants/languages';
import { capitalizeText, readJson, type NameTable } from './name-tables';

type Bcp47Zone = { _alias?: string; _iana?: string; _region?: string; _deprecated?: boolean };
type CityTree = { exemplarCity?: string } & { [segment: string]: CityTree | undefined };

/** `cldrId` keys CLDR's names and never changes (Asia/Calcutta); `ianaId` is current (Asia/Kolkata). */
type Zone = { ianaId: string; cldrId: string; regionCode: string };

export type TimeZoneNames = { cities: Record<string, string>; countries: Record<string, string> };

const GEOGRAPHIC_ZONE_PATTERN = /^(Africa|America|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//;

/** Zones without a permanent population; the pattern above already excludes Antarctica. */
const UNINHABITED_ZONE_IDS = [
  'America/Danmarkshavn',
  'Atlantic/South_Georgia',
  'Indian/Kerguelen',
  'Pacific/Midway',
  'Pacific/Wake',
];

function getInhabitedZones(): Zone[] {
  const zonesByKey = readJson<Record<string, Bcp47Zone>>('cldr-bcp47/bcp47/timezone.json', [
    'keyword',
    'u',
    'tz',
  ]);
  return Object.entries(zonesByKey)
    .flatMap(([key, { _alias, _iana, _region, _deprecated }]) => {
      if (!_alias || _deprecated) return [];
      const [cldrId] = _alias.split(' ');
      // A BCP 47 key starts with the region code, unless _region overrides it.
      return { ianaId: _iana ?? cldrId, cldrId, regionCode: _region ?? key.slice(0, 2).toUpperCase() };
    })
    .filter(({ ianaId }) => GEOGRAPHIC_ZONE_PATTERN.test(ianaId) && !UNINHABITED_ZONE_IDS.includes(ianaId))
    .sort((first, second) => first.ianaId.localeCompare(second.ianaId, 'en'));
}

function readZoneNames<Value>(language: Language, keyPath: string[]): Value {
  return readJson(`cldr-dates-full/main/${language}/timeZoneNames.json`, [
    'main',
    language,
    'dates',
    'timeZoneNames',
    'zone',
    ...keyPath,
  ]);
}

/** CLDR omits a city whose name is the last segment of its zone id. */
function getCityName({ ianaId, cldrId }: Zone, language: Language): string {
  const cityTree = readZoneNames<CityTree>(language, []);
  const city = cldrId.split('/').reduce<CityTree | undefined>((tree, segment) => tree?.[segment], cityTree);
  return city?.exemplarCity ?? ianaId.slice(ianaId.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

function getCountryName({ regionCode }: Zone, language: Language): string {
  const countries = readJson<NameTable>(`cldr-localenames-full/main/${language}/territories.json`, [
    'main',
    language,
    'localeDisplayNames',
    'territories',
  ]);
  const name = countries[regionCode];
  if (!name) throw new Error(`Missing country name: regionCode=${regionCode}, language=${language}`);
  return name;
}

/** UTC has no country, so its long name takes that position. */
export function getTimeZoneNames(language: Language): TimeZoneNames {
  const utcName = readZoneNames<string>(language, ['Etc', 'UTC', 'long', 'standard']);
  const names: TimeZoneNames = { cities: { UTC: 'UTC' }, countries: { UTC: capitalizeText(utcName) } };
  for (const zone of getInhabitedZones()) {
    names.cities[zone.ianaId] = capitalizeText(getCityName(zone, language));
    names.countries[zone.ianaId] = capitalizeText(getCountryName(zone, language));
  }
  return names;
}
