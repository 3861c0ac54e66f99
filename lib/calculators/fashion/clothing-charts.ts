export const COUNTRY_IDS = [
  'unitedStates',
  'unitedKingdom',
  'germany',
  'france',
  'italy',
  'russia',
  'japan',
  'brazil',
] as const;

export type CountryId = (typeof COUNTRY_IDS)[number];

/** Columns of equal length, smallest size first. Girths are in centimeters. */
export type ClothingChart = {
  girthKey: 'bust' | 'chest' | 'neck';
  girths: number[];
  /** How far a measurement may lie outside the first or last row. */
  girthTolerance: number;
  letterSizes: string[];
  labels: Record<CountryId, string[]>;
  exampleRowIndex: number;
};

function offsetSizes(sizes: number[], offset: number): string[] {
  return sizes.map((size) => String(size + offset));
}

const GERMAN_WOMEN_SIZES = [30, 32, 34, 36, 38, 40, 42, 44, 46, 48, 50, 52, 54];

export const WOMEN_CHART: ClothingChart = {
  girthKey: 'bust',
  girths: [72, 76, 80, 84, 88, 92, 96, 100, 104, 110, 116, 122, 128],
  girthTolerance: 3,
  letterSizes: ['XXS', 'XS', 'XS', 'S', 'S', 'M', 'M', 'L', 'L', 'XL', 'XL', 'XXL', 'XXL'],
  labels: {
    unitedStates: offsetSizes(GERMAN_WOMEN_SIZES, -30),
    unitedKingdom: offsetSizes(GERMAN_WOMEN_SIZES, -26),
    germany: offsetSizes(GERMAN_WOMEN_SIZES, 0),
    france: offsetSizes(GERMAN_WOMEN_SIZES, 2),
    italy: offsetSizes(GERMAN_WOMEN_SIZES, 6),
    russia: offsetSizes(GERMAN_WOMEN_SIZES, 6),
    japan: offsetSizes(GERMAN_WOMEN_SIZES, -27),
    brazil: offsetSizes(GERMAN_WOMEN_SIZES, 2),
  },
  exampleRowIndex: 4,
};

/** Men's labels are the same in the United States and United Kingdom, and in most other countries. */
function createMenLabels(inchLabels: string[], metricLabels: string[]): ClothingChart['labels'] {
  return {
    unitedStates: inchLabels,
    unitedKingdom: inchLabels,
    germany: metricLabels,
    france: metricLabels,
    italy: metricLabels,
    russia: metricLabels,
    japan: metricLabels,
    brazil: metricLabels,
  };
}

const GERMAN_JACKET_SIZES = [44, 46, 48, 50, 52, 54, 56, 58, 60, 62, 64];

export const JACKET_CHART: ClothingChart = {
  girthKey: 'chest',
  girths: GERMAN_JACKET_SIZES.map((size) => 2 * size),
  girthTolerance: 3,
  letterSizes: ['S', 'S', 'M', 'M', 'L', 'L', 'XL', 'XL', 'XXL', 'XXL', 'XXL'],
  labels: {
    ...createMenLabels(offsetSizes(GERMAN_JACKET_SIZES, -10), GERMAN_JACKET_SIZES.map(String)),
    japan: ['S', 'M', 'M', 'L', 'L', 'LL', 'LL', '3L', '3L', '4L', '4L'],
  },
  exampleRowIndex: 4,
};

const NECK_GIRTHS = [37, 38, 39, 40, 41, 42, 43, 44, 45, 46];

export const SHIRT_CHART: ClothingChart = {
  girthKey: 'neck',
  girths: NECK_GIRTHS,
  girthTolerance: 1,
  letterSizes: ['S', 'S', 'M', 'M', 'L', 'L', 'XL', 'XL', 'XXL', 'XXL'],
  labels: createMenLabels(
    ['14.5', '15', '15.5', '15.75', '16', '16.5', '17', '17.5', '17.75', '18'],
    NECK_GIRTHS.map(String),
  ),
  exampleRowIndex: 4,
};
