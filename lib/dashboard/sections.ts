import { CATEGORIES, SECTION_IDS, type SectionId } from '@/constants/categories';
import { findRegisteredCalculator } from '@/lib/calculators/registry';

export const MAX_CARD_COUNT = 30;

function getSectionId(calculatorId: string): SectionId {
  const categoryId = findRegisteredCalculator(calculatorId)?.categoryId;
  return categoryId ? CATEGORIES[categoryId].sectionId : 'more';
}

/** Groups ordered cards by section. Sections follow the order of their first card. */
export function groupCardsBySection<Card extends { calculatorId: string }>(
  cards: readonly Card[],
): { sectionId: SectionId; cards: Card[] }[] {
  const sectionIds = [...new Set(cards.map((card) => getSectionId(card.calculatorId)))];
  return sectionIds.map((sectionId) => ({
    sectionId,
    cards: cards.filter((card) => getSectionId(card.calculatorId) === sectionId),
  }));
}

/** A new card goes after the last card of its section, or else before the first card of a later section. */
export function findInsertionIndex(pinnedCalculatorIds: readonly string[], calculatorId: string): number {
  const getRank = (id: string): number => SECTION_IDS.indexOf(getSectionId(id));
  const ranks = pinnedCalculatorIds.map(getRank);
  const newRank = getRank(calculatorId);
  if (ranks.includes(newRank)) return ranks.lastIndexOf(newRank) + 1;
  const laterIndex = ranks.findIndex((rank) => rank > newRank);
  return laterIndex === -1 ? ranks.length : laterIndex;
}
