import type { Language } from '@/constants/languages';
import { capitalizeText, mapIdsToText, readJson, type NameTable } from './name-tables';

type CurrencyPeriods = Record<string, { _to?: string; _tender?: string }>[];

/** Returns the ISO 4217 codes that are legal tender in some region and have no end date there. */
function getTenderCodes(): string[] {
  const periodsByRegion = readJson<Record<string, CurrencyPeriods>>(
    'cldr-core/supplemental/currencyData.json',
    ['supplemental', 'currencyData', 'region'],
  );
  const codes = Object.values(periodsByRegion)
    .flat()
    .flatMap((period) => Object.entries(period))
    .filter(([, { _to, _tender }]) => _to === undefined && _tender !== 'false')
    .map(([code]) => code);
  return [...new Set(codes)].sort();
}

function findCurrencyName(code: string, language: Language): string | undefined {
  const currencies = readJson<Record<string, NameTable | undefined>>(
    `cldr-numbers-full/main/${language}/currencies.json`,
    ['main', language, 'numbers', 'currencies'],
  );
  return currencies[code]?.displayName;
}

export function getCurrencyNames(language: Language): Record<string, string> {
  return mapIdsToText(getTenderCodes(), (code) => {
    const name = findCurrencyName(code, language) ?? findCurrencyName(code, 'en');
    return name && capitalizeText(name);
  });
}
