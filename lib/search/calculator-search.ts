import Fuse from 'fuse.js';
import type { i18n as I18n } from 'i18next';
import { CALCULATORS, type RegisteredCalculator } from '@/lib/calculators/registry';
import { createSearchEntries, searchEntries } from './filter-by-query';
import { normalizeSearchText } from './normalize-search-text';

type Texts = { name: string; description: string; keywords: string };

export type DescribedCalculator = RegisteredCalculator & Texts;

const MIN_FUZZY_QUERY_LENGTH = 4;
const MAX_FUZZY_QUERY_LENGTH = 32;
const MAX_FUZZY_RESULT_COUNT = 8;

function getTexts(i18n: I18n, { id, categoryId }: RegisteredCalculator): Texts {
  const { name, description, keywords } = i18n.getResource(i18n.language, categoryId, id) ?? {};
  return { name, description, keywords };
}

export function listCalculatorTexts(i18n: I18n): DescribedCalculator[] {
  return CALCULATORS.map((calculator) => ({ ...calculator, ...getTexts(i18n, calculator) }));
}

/** Returns a search over the current language and English. Approximate matches serve only when no text matches. */
export function createCalculatorSearch(
  i18n: I18n,
  englishI18n: I18n,
): (query: string) => DescribedCalculator[] {
  const entries = createSearchEntries(listCalculatorTexts(i18n), (calculator) => {
    const english = getTexts(englishI18n, calculator);
    const category = i18n.t(`categories.${calculator.categoryId}`);
    return [
      calculator.name,
      calculator.keywords,
      english.name,
      english.keywords,
      category,
      calculator.description,
    ];
  });
  const fuzzyIndex = new Fuse(entries, {
    keys: [
      { name: 'name', weight: 3, getFn: ({ texts }) => [texts[0], texts[2]] },
      { name: 'keywords', weight: 1, getFn: ({ texts }) => [texts[1], texts[3]] },
    ],
    threshold: 0.34,
    ignoreLocation: true,
  });

  return (query) => {
    const matches = searchEntries(entries, query);
    const phrase = normalizeSearchText(query);
    const allowsTypo = phrase.length >= MIN_FUZZY_QUERY_LENGTH && phrase.length <= MAX_FUZZY_QUERY_LENGTH;
    if (matches.length > 0 || !allowsTypo) return matches;
    return fuzzyIndex.search(phrase, { limit: MAX_FUZZY_RESULT_COUNT }).map((match) => match.item.item);
  };
}
