import { normalizeCharacters } from '@/lib/numbers/normalize-characters';
import { NAME_ALIASES, SYMBOL_ALIASES } from './unit-aliases';
import { CONVERTER_UNIT_IDS, getUnitDimension, type ConverterUnitId } from './unit-table';

/** The content of a language's units.json. */
export type UnitTexts = { names: Record<string, string>; symbols: Record<string, string> };

/** A lower `rank` is a closer match. */
export type UnitMatch = { unitId: ConverterUnitId; rank: number };

type Spellings = { symbols: string[]; names: string[]; shortNames: string[] };
type UnitIndex = Record<(typeof MATCH_KINDS)[number], Map<string, ConverterUnitId[]>>;

/** Closest first. */
const MATCH_KINDS = ['symbol', 'lowercaseSymbol', 'name', 'shortName', 'pluralSymbol'] as const;

const QUALIFIER_PATTERN = /\(.*\)|^US[ -]| США$|^米/g;
const RUSSIAN_ENDING_PATTERN = /(?:ов|ев|[аяыи]х|[аеиоуыьюя]+)$/;
const MIN_STEM_LENGTH = 3;

/** NFKD is safe here, unlike in numbers: "m²" must equal "m2". */
function getSymbolKey(text: string): string {
  return normalizeCharacters(text)
    .normalize('NFKD')
    .replace(/[ .^·*-]/g, '')
    .replace(/\u03BC/g, 'u');
}

function getLowercaseKey(text: string): string {
  return getSymbolKey(text)
    .toLowerCase()
    .replace(/°(?=[a-z])/, '');
}

/** Removes plural and case endings, so that "mile" equals "miles" and "метров" equals "метры". */
function getWordStem(word: string): string {
  const singular = word.length > 2 ? word.replace(/s$/, '') : word;
  const stem = singular.replace(/(?:en|[aeio]+)$/, '').replace(RUSSIAN_ENDING_PATTERN, '');
  return stem.length >= MIN_STEM_LENGTH ? stem : singular;
}

function getNameKey(text: string): string {
  return normalizeCharacters(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036F]/g, '')
    .replace(/ß/g, 'ss')
    .replace(/(met|lit)er/g, '$1re')
    .split(/[ ().-]+/)
    .map(getWordStem)
    .join('');
}

function createIndex(getSpellings: (unitId: ConverterUnitId) => Spellings): UnitIndex {
  const index = Object.fromEntries(MATCH_KINDS.map((kind) => [kind, new Map()])) as UnitIndex;
  for (const unitId of CONVERTER_UNIT_IDS) {
    const { symbols, names, shortNames } = getSpellings(unitId);
    const addKeys = (kind: keyof UnitIndex, keys: string[]): void =>
      keys.forEach((key) => index[kind].set(key, [...(index[kind].get(key) ?? []), unitId]));
    const lowercaseKeys = symbols.map(getLowercaseKey);
    addKeys('symbol', symbols.map(getSymbolKey));
    addKeys('lowercaseSymbol', lowercaseKeys);
    addKeys('name', names.map(getNameKey));
    addKeys('shortName', shortNames.map(getNameKey));
    addKeys(
      'pluralSymbol',
      lowercaseKeys.filter((key) => key.length > 1).map((key) => `${key}s`),
    );
  }
  return index;
}

/** "US gallons" is also typed "gallons", and "Degrees Celsius" "Celsius". */
function listShortNames(unitId: ConverterUnitId, name: string): string[] {
  const isTemperatureScale = getUnitDimension(unitId) === 'temperature' && unitId !== 'gas-mark';
  const shortName = isTemperatureScale ? name.replace(/^\S+ /, '') : name.replace(QUALIFIER_PATTERN, '');
  return shortName === name ? [] : [shortName];
}

const indexesByTexts = new WeakMap<UnitTexts, UnitIndex>();
let aliasIndex: UnitIndex | undefined;

function getLanguageIndex(texts: UnitTexts): UnitIndex {
  const index =
    indexesByTexts.get(texts) ??
    createIndex((unitId) => ({
      symbols: [texts.symbols[unitId]],
      names: [texts.names[unitId]],
      shortNames: listShortNames(unitId, texts.names[unitId]),
    }));
  indexesByTexts.set(texts, index);
  return index;
}

/** A unit's id is its English singular, which covers irregular plurals such as "feet". */
function getAliasIndex(): UnitIndex {
  aliasIndex ??= createIndex((unitId) => ({
    symbols: SYMBOL_ALIASES[unitId] ?? [],
    names: [unitId],
    shortNames: NAME_ALIASES[unitId] ?? [],
  }));
  return aliasIndex;
}

/** Lists the units that `text` can mean, closest first. `unitTexts` is in order of preference. */
export function matchUnitText(text: string, unitTexts: readonly UnitTexts[]): UnitMatch[] {
  const lowercaseKey = getLowercaseKey(text);
  if (lowercaseKey === '') return [];
  const nameKey = getNameKey(text);
  const keys = {
    symbol: getSymbolKey(text),
    lowercaseSymbol: lowercaseKey,
    name: nameKey,
    shortName: nameKey,
    pluralSymbol: lowercaseKey,
  };
  const indexes = [...unitTexts.map(getLanguageIndex), getAliasIndex()];
  return MATCH_KINDS.flatMap((kind, rank) =>
    indexes.flatMap((index) => index[kind].get(keys[kind]) ?? []).map((unitId) => ({ unitId, rank })),
  );
}
