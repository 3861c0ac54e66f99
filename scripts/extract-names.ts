/**
 * Writes units.json, currencies.json and timeZones.json for every language.
 * Run it with `npx tsx scripts/extract-names.ts` after adding a unit or updating the cldr-* packages.
 *
 * Names come from the Unicode Common Locale Data Repository (CLDR) 48, © Unicode, Inc., used under the
 * Unicode License v3 (https://www.unicode.org/license.txt). The model-translated tables in names/tables/
 * supply the names that CLDR lacks and replace the ambiguous ones.
 */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGE_CODES, type Language } from '@/constants/languages';
import { DIMENSION_IDS, UNIT_IDS } from '@/lib/units/unit-table';
import { getCurrencyNames } from './names/currency-names';
import { mapIdsToText, readOwnTable } from './names/name-tables';
import { getTimeZoneNames } from './names/time-zone-names';
import { getUnitName } from './names/unit-names';
import { getUnitSymbol } from './names/unit-symbols';

function writeLocaleFile(language: Language, fileName: string, content: object): void {
  const outputDirectory = path.join(__dirname, '..', 'locales', language);
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(path.join(outputDirectory, fileName), `${JSON.stringify(content, null, 2)}\n`);
}

for (const language of LANGUAGE_CODES) {
  const dimensionNames = readOwnTable(language, 'dimension-names');
  writeLocaleFile(language, 'units.json', {
    names: mapIdsToText(UNIT_IDS, (unitId) => getUnitName(unitId, language)),
    symbols: mapIdsToText(UNIT_IDS, (unitId) => getUnitSymbol(unitId, language)),
    dimensions: mapIdsToText(DIMENSION_IDS, (dimensionId) => dimensionNames[dimensionId]),
  });
  writeLocaleFile(language, 'currencies.json', getCurrencyNames(language));
  writeLocaleFile(language, 'timeZones.json', getTimeZoneNames(language));
}
