import type { IconName } from './icons';

export const CATEGORY_IDS = [
  'finance',
  'health',
  'fitness',
  'travel',
  'home',
  'vehicle',
  'electronics',
  'math',
  'networking',
  'software',
  'fashion',
  'utility',
] as const;

export type CategoryId = (typeof CATEGORY_IDS)[number];

/** In display order. "more" holds the cards of the categories without a section of their own. */
export const SECTION_IDS = ['health', 'fitness', 'finance', 'vehicle', 'home', 'more'] as const;

export type SectionId = (typeof SECTION_IDS)[number];

export const CATEGORIES: Record<CategoryId, { icon: IconName; sectionId: SectionId }> = {
  finance: { icon: 'wallet-outline', sectionId: 'finance' },
  health: { icon: 'heart-outline', sectionId: 'health' },
  fitness: { icon: 'barbell-outline', sectionId: 'fitness' },
  travel: { icon: 'airplane-outline', sectionId: 'more' },
  home: { icon: 'home-outline', sectionId: 'home' },
  vehicle: { icon: 'car-sport-outline', sectionId: 'vehicle' },
  electronics: { icon: 'hardware-chip-outline', sectionId: 'more' },
  math: { icon: 'shapes-outline', sectionId: 'more' },
  networking: { icon: 'git-network-outline', sectionId: 'more' },
  software: { icon: 'code-slash-outline', sectionId: 'more' },
  fashion: { icon: 'shirt-outline', sectionId: 'more' },
  utility: { icon: 'swap-horizontal-outline', sectionId: 'more' },
};

export function isCategoryId(id: string): id is CategoryId {
  return CATEGORY_IDS.some((categoryId) => categoryId === id);
}
