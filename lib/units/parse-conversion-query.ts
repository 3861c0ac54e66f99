import { normalizeCharacters } from '@/lib/numbers/normalize-characters';
import { getCompoundUnits } from './compound-units';
import { matchUnitText, type UnitMatch, type UnitTexts } from './match-unit-text';
import { serializeAmountText } from './stored-amount';
import { areUnitsCompatible, type UnitId } from './unit-table';

/** The unit converter's stored inputs; `amount` is locale-neutral. */
export type ConversionQuery = { amount: string; fromUnit: UnitId; toUnit: UnitId };

type Options = { locale: string; /** The current language, then English. */ unitTexts: readonly UnitTexts[] };

type SourceMatch = UnitMatch & { amountText: string };

const MAX_QUERY_LENGTH = 200;

const NUMBER_START_PATTERN = /^[-+(., ]*[\d¼-¾⅓-⅞]/;
const CONNECTOR_PATTERN =
  / (?:to|into|in|as|a|à|en|vers|nach|zu|para|pra|em|в|во|на)(?= )|[-=]?>|[=→]|を|から|は何?/gi;
const QUESTION_END_PATTERN = /(?:に変換|に換算|に|へ|で)?\??$/;
const AMOUNT_AND_UNIT_PATTERN = /^((?:[\d.,:+\-*/() ¼-¾⅓-⅞]|'(?=\d)|e(?=[+-]?\d))+)(.*)$/i;
const TWO_PARTS_PATTERN = /^(-?\d+)([^\d.,]+)(\d+(?:[.,]\d+)?)(\D*)$/;

function matchSingleSource(text: string, { unitTexts }: Options): SourceMatch[] {
  const match = AMOUNT_AND_UNIT_PATTERN.exec(text);
  if (!match) return [];
  return matchUnitText(match[2], unitTexts).map((unit) => ({ ...unit, amountText: match[1] }));
}

/** Reads 5'11", "5 ft 11" and "1 h 30 min". */
function matchTwoPartSource(text: string, { unitTexts }: Options): SourceMatch[] {
  const match = TWO_PARTS_PATTERN.exec(text);
  if (!match) return [];
  const [, firstPart, firstUnitText, secondPart, secondUnitText] = match;
  const secondUnits = matchUnitText(secondUnitText, unitTexts);
  return matchUnitText(firstUnitText, unitTexts)
    .filter(
      ({ unitId }) =>
        secondUnitText === '' || secondUnits.some((unit) => unit.unitId === getCompoundUnits(unitId)?.[1]),
    )
    .map((unit) => ({ ...unit, amountText: `${firstPart}:${secondPart}` }));
}

function findConversion(
  sourceText: string,
  targetText: string,
  options: Options,
): ConversionQuery | undefined {
  const targets = matchUnitText(targetText, options.unitTexts);
  const pairs = [...matchSingleSource(sourceText, options), ...matchTwoPartSource(sourceText, options)]
    .flatMap((source) => targets.map((target) => ({ source, target, rank: source.rank + target.rank })))
    .filter(({ source, target }) => areUnitsCompatible(source.unitId, target.unitId))
    .sort((left, right) => left.rank - right.rank);
  for (const { source, target } of pairs) {
    const amount = serializeAmountText(source.amountText, source.unitId, options.locale);
    if (amount !== undefined) return { amount, fromUnit: source.unitId, toUnit: target.unitId };
  }
  return undefined;
}

/** Reads a search such as "5 km to mi". Of the units that a symbol can mean, the closest compatible pair wins. */
export function parseConversionQuery(query: string, options: Options): ConversionQuery | undefined {
  const text = normalizeCharacters(query);
  if (!NUMBER_START_PATTERN.test(text) || text.length > MAX_QUERY_LENGTH) return undefined;

  // A connecting word can also be a unit or part of one ("12 in in cm"), so each occurrence is tried.
  for (const { 0: connector, index } of text.matchAll(CONNECTOR_PATTERN)) {
    const targetText = text.slice(index + connector.length).replace(QUESTION_END_PATTERN, '');
    const conversion = findConversion(text.slice(0, index).trim(), targetText, options);
    if (conversion) return conversion;
  }
  return undefined;
}
