import { Decimal } from '@/lib/numbers/decimal';
import { normalizeCharacters } from '@/lib/numbers/normalize-characters';
import { convertQuantity } from '@/lib/units/convert';
import { calculateShare } from '../formulas/shares';
import { acceptValue, rejectValue, type ParseResult } from '../inputs';

/** Lengths are in millimeters. `designation` is the size without its load and speed rating. */
export type TyreSize = { designation: string; width: Decimal; diameter: Decimal; rimDiameter: Decimal };

const NUMBER = '(\\d+(?:\\.\\d+)?)';
const CONSTRUCTION = '(?: ?(?:Z?RF?|[DB/-]) ?| )';
const METRIC_PATTERN = new RegExp(
  `^(?:P|LT|ST|T)? ?(\\d+) ?/ ?(\\d+)${CONSTRUCTION}${NUMBER}(?:C|LT)?(?= |$)`,
);
const INCH_PATTERN = new RegExp(`^${NUMBER} ?x ?${NUMBER} ?[R-] ?${NUMBER}(?:LT)?(?= |$)`);

const WIDTH_MILLIMETERS = { min: 100, max: 455 };
const ASPECT_PERCENT = { min: 20, max: 95 };
const RIM_INCHES = { min: 8, max: 30 };
const MAX_DIAMETER_INCHES = 60;

function isInRange(value: Decimal, { min, max }: { min: number; max: number }): boolean {
  return value.gte(min) && value.lte(max);
}

function convertInches(inches: Decimal): Decimal {
  return convertQuantity(inches, 'inch', 'millimeter');
}

function parseMetricSize(match: RegExpExecArray): ParseResult<TyreSize> {
  const [width, aspectPercent, rimInches] = match.slice(1).map((text) => new Decimal(text));
  if (!isInRange(width, WIDTH_MILLIMETERS)) return rejectValue('widthRange', WIDTH_MILLIMETERS);
  if (!isInRange(aspectPercent, ASPECT_PERCENT)) return rejectValue('aspectRange', ASPECT_PERCENT);
  const rimDiameter = convertInches(rimInches);
  const diameter = rimDiameter.plus(calculateShare(width, aspectPercent).times(2));
  return acceptValue({ designation: match[0], width, diameter, rimDiameter });
}

function parseInchSize(match: RegExpExecArray): ParseResult<TyreSize> {
  const inches = match.slice(1).map((text) => new Decimal(text));
  const [diameter, width, rimDiameter] = inches.map(convertInches);
  if (width.isZero()) return rejectValue('unreadableSize');
  if (diameter.lte(rimDiameter) || inches[0].greaterThan(MAX_DIAMETER_INCHES)) {
    return rejectValue('diameterRange', { max: MAX_DIAMETER_INCHES });
  }
  return acceptValue({ designation: match[0], width, diameter, rimDiameter });
}

/** Reads a metric size (205/55R16) or an inch size (31x10.50R15), ignoring anything after a further space. */
export function parseTyreSize(typedText: string): ParseResult<TyreSize> {
  // normalizeCharacters has turned "×" into "*".
  const text = normalizeCharacters(typedText).toUpperCase().replace(/[X*]/g, 'x').replace(/,/g, '.');
  const metricMatch = METRIC_PATTERN.exec(text);
  const match = metricMatch ?? INCH_PATTERN.exec(text);
  if (!match) return rejectValue('unreadableSize');

  const rimInches = new Decimal(match[3]);
  if (!isInRange(rimInches, RIM_INCHES) || !rimInches.times(2).isInteger())
    return rejectValue('rimRange', RIM_INCHES);
  return metricMatch ? parseMetricSize(match) : parseInchSize(match);
}
