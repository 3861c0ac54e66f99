import type { Language } from '@/constants/languages';
import { findCldrUnit, splitUnitPrefix } from './cldr-units';
import { capitalizeText, readOwnTable } from './name-tables';

/** CLDR's Portuguese prefixes carry the stress mark of "quilômetro", which other units do not have. */
function removeStressMarks(prefixPattern: string, language: Language): string {
  return language === 'pt' ? prefixPattern.normalize('NFD').replace(/\p{Mark}/gu, '') : prefixPattern;
}

/** A `per-<denominator>` entry of the own table is a pattern such as "{0} per second". */
function composeName(unitId: string, language: Language): string | undefined {
  const [numeratorId, denominatorId] = unitId.split('-per-');
  if (denominatorId) {
    const pattern = readOwnTable(language, 'unit-names')[`per-${denominatorId}`];
    return pattern?.replace('{0}', getUnitName(numeratorId, language));
  }

  const prefixedUnit = splitUnitPrefix(unitId, language, 'long');
  if (!prefixedUnit) return undefined;
  const name = getUnitName(prefixedUnit.unprefixedId, language);
  return removeStressMarks(prefixedUnit.prefixPattern, language).replace(
    '{0}',
    name.charAt(0).toLowerCase() + name.slice(1),
  );
}

/** Returns the capitalized plural name: our own, otherwise CLDR's, otherwise one composed from its parts. */
export function getUnitName(unitId: string, language: Language): string {
  const name =
    readOwnTable(language, 'unit-names')[unitId] ??
    findCldrUnit(unitId, language, 'long')?.displayName ??
    composeName(unitId, language);
  if (!name) throw new Error(`Missing unit name: unitId=${unitId}, language=${language}`);
  return capitalizeText(name);
}
