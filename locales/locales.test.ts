import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { CATEGORY_IDS } from '@/constants/categories';
import { DAILY_FACTS } from '@/constants/daily-facts';
import { LANGUAGE_CODES } from '@/constants/languages';
import { CALCULATORS, findRegisteredCalculator } from '@/lib/calculators/registry';
import { createI18n } from '@/lib/i18n/create-i18n';

const PLURAL_SUFFIX_PATTERN = /_(one|few|many|other)$/;
/** CLDR's cardinal categories. In es, fr, it and pt, "many" applies to whole millions. */
const PLURAL_CATEGORIES = {
  en: ['one', 'other'],
  de: ['one', 'other'],
  es: ['one', 'many', 'other'],
  fr: ['one', 'many', 'other'],
  it: ['one', 'many', 'other'],
  pt: ['one', 'many', 'other'],
  ru: ['one', 'few', 'many', 'other'],
  ja: ['other'],
};
/** Written by scripts/extract-names.ts and looked up by ids that come from data. */
const GENERATED_NAMESPACES = ['units', 'currencies', 'timeZones'];
const SOURCE_DIRECTORIES = ['app', 'components', 'constants', 'context', 'lib'];

function flattenTexts(value, key) {
  if (typeof value === 'string') return [[key, value]];
  return Object.entries(value).flatMap(([name, child]) => flattenTexts(child, `${key}.${name}`));
}

function readTexts(language) {
  const directory = path.join(__dirname, language);
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.json'));
  const readFile = (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8'));
  return new Map(
    fileNames.flatMap((fileName) => flattenTexts(readFile(fileName), path.parse(fileName).name)),
  );
}

function readSource(directory) {
  const root = path.join(__dirname, '..', directory);
  return readdirSync(root, { recursive: true })
    .filter((fileName) => /(?<!\.test)\.tsx?$/.test(fileName))
    .map((fileName) => readFileSync(path.join(root, fileName), 'utf8'))
    .join('\n');
}

const listParameters = (text) => [...new Set(text.match(/{{.*?}}/g))].sort().join();
const getEnglishKey = (key) => key.replace(PLURAL_SUFFIX_PATTERN, '_other');

const ENGLISH_TEXTS = readTexts('en');

describe.each(LANGUAGE_CODES)('locales/%s', (language) => {
  const getExpectedKeys = () =>
    [...ENGLISH_TEXTS.keys()].flatMap((key) =>
      PLURAL_SUFFIX_PATTERN.test(key)
        ? PLURAL_CATEGORIES[language].map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`))
        : [key],
    );

  it('has every key and plural form', () => {
    const texts = readTexts(language);
    expect([...new Set(getExpectedKeys())].filter((key) => !texts.get(key))).toEqual([]);
  });

  it('has no key that English lacks', () => {
    const expectedKeys = new Set(getExpectedKeys());
    expect([...readTexts(language).keys()].filter((key) => !expectedKeys.has(key))).toEqual([]);
  });

  it('has the parameters of the English text', () => {
    const mismatches = [...readTexts(language)].filter(([key, text]) => {
      const englishTexts = [ENGLISH_TEXTS.get(getEnglishKey(key))];
      // English may write a singular without its number; in Russian, 21 is a singular too.
      if (key.endsWith('_one') && language !== 'ru') englishTexts.push(ENGLISH_TEXTS.get(key));
      return !englishTexts.some((englishText = '') => listParameters(englishText) === listParameters(text));
    });
    expect(mismatches).toEqual([]);
  });

  it('has no narrow no-break space, which the typeface lacks', () => {
    expect([...readTexts(language)].filter(([, text]) => text.includes('\u202F'))).toEqual([]);
  });

  it('gives every calculator its own name', () => {
    const texts = readTexts(language);
    const names = CALCULATORS.map(({ id, categoryId }) => texts.get(`${categoryId}.${id}.name`));
    expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
  });

  it('is loaded with every namespace', async () => {
    const i18n = await createI18n(language, 'en-US');
    expect(
      new Map(flattenTexts(i18n.getDataByLanguage(language), '').map(([key, text]) => [key.slice(1), text])),
    ).toEqual(readTexts(language));
  });
});

describe.each(LANGUAGE_CODES.slice(1))('locales/%s', (language) => {
  it('has no sentence left in English', () => {
    const untranslated = [...readTexts(language)].filter(
      ([key, text]) => text === ENGLISH_TEXTS.get(key) && /([a-z]{2,} ){3}/.test(text),
    );
    expect(untranslated).toEqual([]);
  });
});

describe('the English texts', () => {
  it('are all named in the source', () => {
    const getWords = (source) =>
      new Set(source.match(/[\w-]+/g).flatMap((word) => [word, ...word.split('-')]));
    const allWords = getWords(SOURCE_DIRECTORIES.map(readSource).join('\n'));
    const unusedKeys = [...ENGLISH_TEXTS.keys()].filter((key) => {
      const [namespace, ...segments] = key.replace(PLURAL_SUFFIX_PATTERN, '').split('.');
      return !GENERATED_NAMESPACES.includes(namespace) && !segments.every((segment) => allWords.has(segment));
    });
    expect(unusedKeys).toEqual([]);
  });

  it('describe only registered calculators', () => {
    const ids = [...ENGLISH_TEXTS.keys()]
      .map((key) => key.split('.'))
      .filter(([namespace, id]) => CATEGORY_IDS.includes(namespace) && id !== 'shared')
      .map(([, id]) => id);
    expect(ids.filter((id) => !findRegisteredCalculator(id))).toEqual([]);
  });
});

describe('Russian plurals', () => {
  it.each([
    [1, '1 калькулятор'],
    [2, '2 калькулятора'],
    [5, '5 калькуляторов'],
    [21, '21 калькулятор'],
  ])('are right for %i', async (count, expectedText) => {
    const i18n = await createI18n('ru', 'ru-RU');
    expect(i18n.t('catalog:calculatorCount', { count })).toBe(expectedText);
  });

  it('come from the polyfill, not from the engine', () => {
    expect(Intl.PluralRules.polyfilled).toBe(true);
  });
});

describe('the daily facts', () => {
  it('link to registered calculators', () => {
    expect(DAILY_FACTS.filter((fact) => !findRegisteredCalculator(fact.calculatorId))).toEqual([]);
  });
});
