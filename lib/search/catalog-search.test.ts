import { createI18n } from '@/lib/i18n/create-i18n';
import { createCatalogSearch } from './catalog-search';
import { LANGUAGE_CODES, LANGUAGES } from '@/constants/languages';

async function search(language, query) {
  const locale = LANGUAGES[language].defaultLocale;
  return (await createCatalogSearch(await createI18n(language, locale), locale))(query);
}

describe('catalog search', () => {
  it.each([
    ['a name in upper case', 'en', 'MORTGAGE', 'mortgage'],
    ['a keyword', 'en', 'EMI', 'loan-payment'],
    ['words in another order', 'en', 'payment loan', 'loan-payment'],
    ['a missing letter', 'en', 'morgage', 'mortgage'],
    ['swapped letters', 'en', 'compuond', 'compound-interest'],
    ['no accent', 'es', 'inflacion', 'inflation'],
    ['English in another language', 'de', 'body mass', 'body-mass-index'],
    ['ё for е', 'ru', 'ипотёка', 'mortgage'],
    ['the inside of a Japanese word', 'ja', '宅ローン', 'mortgage'],
    ['hiragana for katakana', 'ja', '住宅ろーん', 'mortgage'],
    ['half-width katakana', 'ja', 'ｻﾌﾞﾈｯﾄ分割', 'subnet-split'],
    ['full-width letters', 'ja', 'ｃｈｍｏｄ', 'file-permissions'],
  ])('ranks first the calculator for %s', async (_name, language, query, expectedId) => {
    expect((await search(language, query)).calculators[0].id).toBe(expectedId);
  });

  it('finds nothing for unrelated text', async () => {
    expect(await search('en', 'zzqqx')).toEqual({ calculators: [] });
  });

  it.each(LANGUAGE_CODES)('answers the conversion that the %s placeholder suggests', async (language) => {
    const placeholder = (await createI18n(language, 'en-US')).t('catalog:searchPlaceholder');
    const [query] = placeholder.match(/5[^”“»）]*/);
    expect((await search(language, query)).conversionInputs).toEqual({
      amount: '5',
      fromUnit: 'kilometer',
      toUnit: 'mile',
    });
  });
});
