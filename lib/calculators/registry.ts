import { CATEGORY_IDS, type CategoryId } from '@/constants/categories';
import type { CalculatorEntry } from './define-calculator';
import { ELECTRONICS_CALCULATORS } from './electronics';
import { FASHION_CALCULATORS } from './fashion';
import { FINANCE_CALCULATORS } from './finance';
import { FITNESS_CALCULATORS } from './fitness';
import { HEALTH_CALCULATORS } from './health';
import { HOME_CALCULATORS } from './home';
import { MATH_CALCULATORS } from './math';
import { NETWORKING_CALCULATORS } from './networking';
import { SOFTWARE_CALCULATORS } from './software';
import { TRAVEL_CALCULATORS } from './travel';
import { UTILITY_CALCULATORS } from './utility';
import { VEHICLE_CALCULATORS } from './vehicle';

export type RegisteredCalculator = CalculatorEntry & { id: string; categoryId: CategoryId };

const ENTRIES_BY_CATEGORY: Record<CategoryId, Record<string, CalculatorEntry>> = {
  finance: FINANCE_CALCULATORS,
  health: HEALTH_CALCULATORS,
  fitness: FITNESS_CALCULATORS,
  travel: TRAVEL_CALCULATORS,
  home: HOME_CALCULATORS,
  vehicle: VEHICLE_CALCULATORS,
  electronics: ELECTRONICS_CALCULATORS,
  math: MATH_CALCULATORS,
  networking: NETWORKING_CALCULATORS,
  software: SOFTWARE_CALCULATORS,
  fashion: FASHION_CALCULATORS,
  utility: UTILITY_CALCULATORS,
};

export const CALCULATORS: readonly RegisteredCalculator[] = CATEGORY_IDS.flatMap((categoryId) =>
  Object.entries(ENTRIES_BY_CATEGORY[categoryId]).map(([id, entry]) => ({ ...entry, id, categoryId })),
);

const CALCULATORS_BY_ID = new Map(CALCULATORS.map((calculator) => [calculator.id, calculator]));

/** For ids from a route or the database, which this version may not know. */
export function findRegisteredCalculator(calculatorId: string): RegisteredCalculator | undefined {
  return CALCULATORS_BY_ID.get(calculatorId);
}

export function getRegisteredCalculator(calculatorId: string): RegisteredCalculator {
  const calculator = findRegisteredCalculator(calculatorId);
  if (!calculator) throw new Error(`Unknown calculatorId=${calculatorId}`);
  return calculator;
}

export function listCategoryCalculators(categoryId: CategoryId): RegisteredCalculator[] {
  return CALCULATORS.filter((calculator) => calculator.categoryId === categoryId);
}

/** Returns the Formatter key prefixes of a calculator's texts, most specific first. */
export function getTextKeyPrefixes(calculatorId: string): string[] {
  const categoryId = findRegisteredCalculator(calculatorId)?.categoryId;
  return categoryId ? [`${categoryId}:${calculatorId}.`, `${categoryId}:shared.`] : [];
}
