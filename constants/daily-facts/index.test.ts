import { CATEGORY_IDS, type CategoryId } from '@/constants/categories';
import { LANGUAGE_CODES } from '@/constants/languages';

import { DAILY_FACTS, FACTS_BY_CATEGORY } from '.';
import type { DailyFact } from './daily-fact';

const TRANSLATED_LANGUAGES = LANGUAGE_CODES.filter((language) => language !== 'en');

function findCategoryId(fact: DailyFact): CategoryId | undefined {
  return CATEGORY_IDS.find((categoryId) => FACTS_BY_CATEGORY[categoryId].includes(fact));
}

describe('DAILY_FACTS', () => {
  it.each(CATEGORY_IDS)('has ten facts of the category %s', (categoryId) => {
    expect(DAILY_FACTS.filter((fact) => findCategoryId(fact) === categoryId)).toHaveLength(10);
  });

  it('includes every fact of the category modules', () => {
    expect(DAILY_FACTS).toHaveLength(Object.values(FACTS_BY_CATEGORY).flat().length);
  });

  it('has unique ids', () => {
    expect(new Set(DAILY_FACTS.map((fact) => fact.id)).size).toBe(DAILY_FACTS.length);
  });

  it('changes category between consecutive facts, including from the last to the first', () => {
    const categoryIds = DAILY_FACTS.map(findCategoryId);

    const repeatedCategoryIds = categoryIds.filter(
      (categoryId, index) => categoryId === categoryIds[(index + 1) % categoryIds.length],
    );

    expect(repeatedCategoryIds).toEqual([]);
  });

  it('limits the English text to 120 characters', () => {
    expect(DAILY_FACTS.filter((fact) => fact.textByLang.en.length > 120)).toEqual([]);
  });

  it.each(LANGUAGE_CODES)('has a text in %s for every fact', (language) => {
    expect(DAILY_FACTS.filter((fact) => fact.textByLang[language].trim() === '')).toEqual([]);
  });

  it.each(TRANSLATED_LANGUAGES)('has texts in %s that differ from the English ones', (language) => {
    expect(DAILY_FACTS.filter((fact) => fact.textByLang[language] === fact.textByLang.en)).toEqual([]);
  });

  it.each(LANGUAGE_CODES)('has no narrow no-break space (U+202F) in %s', (language) => {
    expect(DAILY_FACTS.filter((fact) => fact.textByLang[language].includes('\u202f'))).toEqual([]);
  });
});
