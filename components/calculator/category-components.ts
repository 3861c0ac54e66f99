import type { ComponentType } from 'react';
import { ELECTRONICS_COMPONENTS } from '@/components/calculators/electronics';
import { FASHION_COMPONENTS } from '@/components/calculators/fashion';
import { FITNESS_COMPONENTS } from '@/components/calculators/fitness';
import { HEALTH_COMPONENTS } from '@/components/calculators/health';
import { HOME_COMPONENTS } from '@/components/calculators/home';
import { MATH_COMPONENTS } from '@/components/calculators/math';
import { NETWORKING_COMPONENTS } from '@/components/calculators/networking';
import { SOFTWARE_COMPONENTS } from '@/components/calculators/software';
import { TRAVEL_COMPONENTS } from '@/components/calculators/travel';
import { UTILITY_COMPONENTS } from '@/components/calculators/utility';
import { VEHICLE_COMPONENTS } from '@/components/calculators/vehicle';
import type { CategoryId } from '@/constants/categories';

/** Maps each visual type to a function that returns its component, so that a module loads on first use. */
export type VisualComponents<Data extends { type: string }> = {
  [Type in Data['type']]: () => ComponentType<{ visual: Extract<Data, { type: Type }> }>;
};

export type CategoryComponents<Diagram extends { type: string }> = {
  /** By calculator id, for the calculators that do not use the general form. */
  screens: Partial<Record<string, () => ComponentType>>;
  diagrams: VisualComponents<Diagram>;
};

const COMPONENT_GETTERS = {
  finance: () => ({ screens: {}, diagrams: {} }),
  health: () => HEALTH_COMPONENTS,
  fitness: () => FITNESS_COMPONENTS,
  travel: () => TRAVEL_COMPONENTS,
  home: () => HOME_COMPONENTS,
  vehicle: () => VEHICLE_COMPONENTS,
  electronics: () => ELECTRONICS_COMPONENTS,
  math: () => MATH_COMPONENTS,
  networking: () => NETWORKING_COMPONENTS,
  software: () => SOFTWARE_COMPONENTS,
  fashion: () => FASHION_COMPONENTS,
  utility: () => UTILITY_COMPONENTS,
} satisfies Record<CategoryId, unknown>;

export function getCategoryComponents(categoryId: CategoryId): CategoryComponents<never> {
  return COMPONENT_GETTERS[categoryId]();
}
