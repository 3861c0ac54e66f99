import type { UnitDefinitions } from './unit-definition';

/** Units of calculator inputs and outputs that the converter does not offer, keyed by base unit. */
export const SUPPLEMENTARY_UNITS = {
  volt: { microvolt: '1e-6', millivolt: '0.001', volt: '1', kilovolt: '1000' },
  ampere: { nanoampere: '1e-9', microampere: '1e-6', milliampere: '0.001', ampere: '1', kiloampere: '1000' },
  ohm: { milliohm: '0.001', ohm: '1', kiloohm: '1000', megaohm: '1e6', gigaohm: '1e9' },
  farad: { picofarad: '1e-12', nanofarad: '1e-9', microfarad: '1e-6', millifarad: '0.001', farad: '1' },
  watt: {
    picowatt: '1e-12',
    nanowatt: '1e-9',
    microwatt: '1e-6',
    'kilocalorie-per-day': 'kilocalorie / day',
    'kilocalorie-per-hour': 'kilocalorie / hour',
  },
  joule: { 'milliwatt-hour': '0.001 watt-hour' },
  second: { picosecond: '1e-12' },
  hertz: { millihertz: '0.001', 'beat-per-minute': '1 / minute' },
  'square-meter-per-cubic-meter': {
    'square-foot-per-gallon': 'square-foot / gallon',
    'square-meter-per-liter': 'square-meter / liter',
  },
  'kilogram-per-second': { 'pound-per-week': 'pound / week', 'kilogram-per-week': 'kilogram / week' },
  'kilogram-per-kilogram': { 'gram-per-kilogram': 'gram / kilogram', 'gram-per-pound': 'gram / pound' },
  'kilogram-per-square-meter': { 'kilogram-per-square-meter': '1' },
  'milliliter-per-kilogram-minute': { 'milliliter-per-kilogram-minute': '1' },
  pixel: { pixel: '1', megapixel: '1e6' },
  'pixel-per-inch': { 'pixel-per-inch': '1' },
  item: { item: '1' },
  percent: { percent: '1' },
  decibel: { decibel: '1' },
  'decibel-watt': { 'decibel-watt': '1' },
} as const satisfies Record<string, UnitDefinitions>;
