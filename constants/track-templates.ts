import type { CategoryId } from './categories';
import type { IconName } from './icons';

export type GoalDirection = 'atLeast' | 'atMost';

type TemplateDefaults = {
  /** A unit id, a key under `countUnits` in tracks.json, or "currency" for the currency chosen in Settings. */
  unit: string;
  goal: number;
  quickAddSteps: readonly number[];
};

export type TrackTemplate = {
  accentId: CategoryId;
  icon: IconName;
  direction: GoalDirection;
  /** A reading that continues from the previous one, where other tracks add up from 0 each day. */
  isMeasurement?: boolean;
  metric: TemplateDefaults;
  /** Absent where the metric defaults apply everywhere. */
  us?: TemplateDefaults;
};

const TEMPLATES = {
  water: {
    accentId: 'travel',
    icon: 'water-outline',
    direction: 'atLeast',
    metric: { unit: 'milliliter', goal: 2000, quickAddSteps: [250, 500] },
    us: { unit: 'fluid-ounce', goal: 64, quickAddSteps: [8, 16] },
  },
  steps: {
    accentId: 'fitness',
    icon: 'footsteps-outline',
    direction: 'atLeast',
    metric: { unit: 'steps', goal: 8000, quickAddSteps: [500, 1000] },
  },
  sleep: {
    accentId: 'math',
    icon: 'moon-outline',
    direction: 'atLeast',
    metric: { unit: 'hour', goal: 8, quickAddSteps: [1, 0.5] },
  },
  reading: {
    accentId: 'fashion',
    icon: 'book-outline',
    direction: 'atLeast',
    metric: { unit: 'minute', goal: 20, quickAddSteps: [10, 30] },
  },
  weight: {
    accentId: 'networking',
    icon: 'scale-outline',
    direction: 'atMost',
    isMeasurement: true,
    metric: { unit: 'kilogram', goal: 70, quickAddSteps: [-0.1, 0.1] },
    us: { unit: 'pound', goal: 155, quickAddSteps: [-0.2, 0.2] },
  },
  calories: {
    accentId: 'health',
    icon: 'restaurant-outline',
    direction: 'atMost',
    metric: { unit: 'kilocalorie', goal: 2000, quickAddSteps: [100, 500] },
  },
  distance: {
    accentId: 'electronics',
    icon: 'map-outline',
    direction: 'atLeast',
    metric: { unit: 'kilometer', goal: 5, quickAddSteps: [1, 5] },
    us: { unit: 'mile', goal: 3, quickAddSteps: [1, 0.5] },
  },
  workouts: {
    accentId: 'vehicle',
    icon: 'barbell-outline',
    direction: 'atLeast',
    metric: { unit: 'workouts', goal: 1, quickAddSteps: [1] },
  },
  savings: {
    accentId: 'finance',
    icon: 'wallet-outline',
    direction: 'atLeast',
    metric: { unit: 'currency', goal: 10, quickAddSteps: [5, 10] },
  },
  spending: {
    accentId: 'home',
    icon: 'card-outline',
    direction: 'atMost',
    metric: { unit: 'currency', goal: 30, quickAddSteps: [5, 10] },
  },
} satisfies Record<string, TrackTemplate>;

export type TemplateId = keyof typeof TEMPLATES;

export const TRACK_TEMPLATES: Record<TemplateId, TrackTemplate> = TEMPLATES;

/** In display order. */
export const TEMPLATE_IDS = Object.keys(TEMPLATES) as TemplateId[];

export function findTemplateId(id: string | undefined): TemplateId | undefined {
  return TEMPLATE_IDS.find((templateId) => templateId === id);
}
