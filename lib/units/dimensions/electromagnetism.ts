import type { Dimension } from '../unit-definition';

export const ELECTROMAGNETISM_DIMENSIONS = {
  electricCharge: {
    base: 'coulomb',
    openingPair: ['milliampere-hour', 'coulomb'],
    units: {
      'elementary-charge': '1.602176634e-19',
      microcoulomb: '1e-6',
      millicoulomb: '0.001',
      coulomb: '1',
      'milliampere-hour': 'milliampere hour',
      'ampere-hour': 'ampere hour',
    },
  },
  illuminance: {
    base: 'lux',
    openingPair: ['lux', 'foot-candle'],
    units: {
      lux: '1',
      'foot-candle': '1 / square-foot',
      kilolux: '1000',
      phot: '10000',
    },
  },
  luminance: {
    base: 'candela-per-square-meter',
    openingPair: ['candela-per-square-meter', 'foot-lambert'],
    units: {
      'candela-per-square-meter': '1',
      'foot-lambert': 'candela-per-square-foot / pi',
      'candela-per-square-foot': '1 / square-foot',
    },
  },
  radiationDose: {
    base: 'sievert',
    openingPair: ['millisievert', 'millirem'],
    units: {
      microsievert: '1e-6',
      millirem: '0.001 rem',
      millisievert: '0.001',
      rem: '0.01',
      sievert: '1',
    },
  },
} as const satisfies Record<string, Dimension>;
