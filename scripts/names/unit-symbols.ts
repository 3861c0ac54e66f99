import type { Language } from '@/constants/languages';
import { findCldrUnit, splitUnitPrefix } from './cldr-units';
import { readOwnTable } from './name-tables';

const POWER_SUFFIXES: Record<string, string> = { square: '²', cubic: '³' };

/** Russian has Cyrillic symbols; the other languages default to the international ones listed under English. */
function getSymbolLanguage(language: Language): Language {
  return language === 'ru' ? 'ru' : 'en';
}

function findOwnSymbol(key: string, language: Language): string | undefined {
  return (
    readOwnTable(language, 'unit-symbols')[key] ??
    readOwnTable(getSymbolLanguage(language), 'unit-symbols')[key]
  );
}

function findCldrSymbol(unitId: string, language: Language): string | undefined {
  const unit = findCldrUnit(unitId, getSymbolLanguage(language), 'short');
  const pattern = unit?.['unitPattern-count-one'] ?? unit?.['unitPattern-count-other'];
  return pattern?.replace('{0}', '').trim();
}

/** A `per-<denominator>` entry of the own table replaces the symbol after a slash. */
function composeSymbol(unitId: string, language: Language): string | undefined {
  const [numeratorId, denominatorId] = unitId.split('-per-');
  if (denominatorId) {
    const denominator =
      findOwnSymbol(`per-${denominatorId}`, language) ?? getUnitSymbol(denominatorId, language);
    return `${getUnitSymbol(numeratorId, language)}/${denominator}`;
  }

  const [firstWord, ...otherWords] = unitId.split('-');
  if (/^\d+$/.test(firstWord)) return `${firstWord} ${getUnitSymbol(otherWords.join('-'), language)}`;
  if (firstWord in POWER_SUFFIXES)
    return getUnitSymbol(otherWords.join('-'), language) + POWER_SUFFIXES[firstWord];

  const prefixedUnit = splitUnitPrefix(unitId, getSymbolLanguage(language), 'short');
  return prefixedUnit?.prefixPattern.replace('{0}', getUnitSymbol(prefixedUnit.unprefixedId, language));
}

/** Composition precedes CLDR's symbol, so that one own symbol (French "o" for byte) reaches "Mo" and "Mo/s". */
export function getUnitSymbol(unitId: string, language: Language): string {
  const symbol =
    findOwnSymbol(unitId, language) ?? composeSymbol(unitId, language) ?? findCldrSymbol(unitId, language);
  if (!symbol) throw new Error(`Missing unit symbol: unitId=${unitId}, language=${language}`);
  // Latin fonts have the micro sign and the middle dot, but often not Greek mu and the dot operator.
  return symbol.replace('\u03BC', '\u00B5').replace('\u22C5', '\u00B7');
}
