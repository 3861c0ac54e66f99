import type { Language } from '@/constants/languages';
import { isUnitId } from '@/lib/units/unit-table';
import { readJson, type NameTable } from './name-tables';

type Width = 'long' | 'short';

type PrefixedUnit = { prefixPattern: string; unprefixedId: string };

function readUnits(language: Language, width: Width): Record<string, NameTable> {
  return readJson(`cldr-units-full/main/${language}/units.json`, ['main', language, 'units', width]);
}

/** CLDR keys a unit as `<category>-<unitId>`, such as "length-meter". */
export function findCldrUnit(unitId: string, language: Language, width: Width): NameTable | undefined {
  const units = Object.entries(readUnits(language, width));
  return units.find(([key]) => key.slice(key.indexOf('-') + 1) === unitId)?.[1];
}

/** Splits "kiloohm" into the pattern "kilo{0}" or "k{0}" and the unit "ohm". */
export function splitUnitPrefix(unitId: string, language: Language, width: Width): PrefixedUnit | undefined {
  const prefixes = readJson<Record<string, NameTable>>('cldr-core/supplemental/units.json', [
    'supplemental',
    'unitPrefixes',
  ]);
  const prefix = Object.keys(prefixes).find(
    (name) => unitId.startsWith(name) && isUnitId(unitId.slice(name.length)),
  );
  if (!prefix) return undefined;

  const { _power10, _power2 } = prefixes[prefix];
  const patternKey = _power10 ? `10p${_power10}` : `1024p${Number(_power2) / 10}`;
  const prefixPattern = readUnits(language, width)[patternKey].unitPrefixPattern;
  if (!prefixPattern) throw new Error(`Missing prefix pattern: prefix=${prefix}, language=${language}`);
  return { prefixPattern, unprefixedId: unitId.slice(prefix.length) };
}
