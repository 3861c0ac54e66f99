import type { CategoryId } from '@/constants/categories';

import type { DailyFact } from './daily-fact';
import { ELECTRONICS_FACTS } from './electronics';
import { FASHION_FACTS } from './fashion';
import { FINANCE_FACTS } from './finance';
import { FITNESS_FACTS } from './fitness';
import { HEALTH_FACTS } from './health';
import { HOME_FACTS } from './home';
import { MATH_FACTS } from './math';
import { NETWORKING_FACTS } from './networking';
import { SOFTWARE_FACTS } from './software';
import { TRAVEL_FACTS } from './travel';
import { UTILITY_FACTS } from './utility';
import { VEHICLE_FACTS } from './vehicle';

const FACTS_PER_CATEGORY = 10;

export const FACTS_BY_CATEGORY: Record<CategoryId, readonly DailyFact[]> = {
  finance: FINANCE_FACTS,
  health: HEALTH_FACTS,
  fitness: FITNESS_FACTS,
  travel: TRAVEL_FACTS,
  home: HOME_FACTS,
  vehicle: VEHICLE_FACTS,
  electronics: ELECTRONICS_FACTS,
  math: MATH_FACTS,
  networking: NETWORKING_FACTS,
  software: SOFTWARE_FACTS,
  fashion: FASHION_FACTS,
  utility: UTILITY_FACTS,
};

/** Interleaves the categories, so that consecutive facts differ in category, also from the last to the first. */
export const DAILY_FACTS: readonly DailyFact[] = Array.from({ length: FACTS_PER_CATEGORY }, (_, index) =>
  Object.values(FACTS_BY_CATEGORY).map((facts) => facts[index]),
).flat();
