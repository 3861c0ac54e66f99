/** In order of growth. Every value fits a double for sizes up to 1e12. */
export const POLYNOMIAL_GROWTH_FUNCTIONS = {
  constant: (): number => 1,
  logarithmic: (size: number): number => Math.log2(size),
  squareRoot: (size: number): number => Math.sqrt(size),
  linear: (size: number): number => size,
  linearithmic: (size: number): number => size * Math.log2(size),
  quadratic: (size: number): number => size * size,
  cubic: (size: number): number => size * size * size,
};

export const COMPLEXITY_NOTATIONS = {
  constant: 'O(1)',
  logarithmic: 'O(log n)',
  squareRoot: 'O(√n)',
  linear: 'O(n)',
  linearithmic: 'O(n log n)',
  quadratic: 'O(n²)',
  cubic: 'O(n³)',
  exponential: 'O(2ⁿ)',
  factorial: 'O(n!)',
};

export type ComplexityClassId = keyof typeof COMPLEXITY_NOTATIONS;

export const COMPLEXITY_CLASS_IDS = Object.keys(COMPLEXITY_NOTATIONS) as ComplexityClassId[];
