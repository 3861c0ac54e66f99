import type { ConverterUnitId } from './unit-table';

type Aliases = Partial<Record<ConverterUnitId, string[]>>;

/** Everyday and irregular names. A unit's own name takes precedence, so "ounces" is a mass when it can be. */
export const NAME_ALIASES: Aliases = {
  micrometer: ['micron'],
  centimeter: ['センチ'],
  kilometer: ['キロ'],
  kilogram: ['kilo', 'кило', 'キロ'],
  'square-meter': ['平米'],
  'fluid-ounce': ['ounce'],
  day: ['день'],
  year: ['лет'],
};

/** Abbreviations that people type instead of a unit's symbol. */
export const SYMBOL_ALIASES: Aliases = {
  inch: ['"', '″', '”'],
  foot: ["'", '′'],
  thou: ['mils'],
  microgram: ['mcg'],
  'square-inch': ['sq in'],
  'square-foot': ['sq ft'],
  'square-yard': ['sq yd'],
  'square-mile': ['sq mi'],
  'square-meter': ['sq m', 'qm', 'кв м'],
  'square-kilometer': ['sq km', 'qkm'],
  'cubic-centimeter': ['cc', 'ccm'],
  'cubic-inch': ['cu in'],
  'cubic-foot': ['cu ft'],
  'cubic-yard': ['cu yd'],
  'fluid-ounce': ['oz'],
  'kilometer-per-hour': ['kph', 'kmh', 'kmph'],
  'foot-per-second': ['fps'],
  knot: ['kt'],
  second: ['sec', 'сек'],
  hour: ['hr', 'Std'],
  degree: ['deg'],
  kilobit: ['Kb'],
  megabit: ['Mb'],
  gigabit: ['Gb'],
  'bit-per-second': ['bps'],
  'kilobit-per-second': ['kbps', 'Kb/s'],
  'megabit-per-second': ['Mbps', 'Mb/s'],
  'gigabit-per-second': ['Gbps', 'Gb/s'],
  'kilobyte-per-second': ['kBps', 'KBps'],
  'megabyte-per-second': ['MBps'],
  'gigabyte-per-second': ['GBps'],
  'pound-force-foot': ['ft lb', 'lb ft'],
  'pound-force-inch': ['in lb', 'lb in'],
};
