import { getFirstWeekdayIndex, resolveLocale } from './resolve-locale';

function parseDeviceLocale(tag) {
  const [languageCode, regionCode = null] = tag.split('-');
  return { languageCode, regionCode };
}

describe('resolveLocale', () => {
  it.each([
    ['system', ['en-GB'], 'en-GB'],
    ['system', ['es-MX'], 'es-MX'],
    ['system', ['pt-PT'], 'pt-PT'],
    ['system', ['pt'], 'pt-BR'],
    ['system', ['ko-KR'], 'en-US'],
    ['system', ['nl-BE', 'fr-BE'], 'fr-BE'],
    ['de', ['fr-CH'], 'de-CH'],
    ['ja', ['en-US'], 'ja-JP'],
  ])('resolves the setting %s on a device with %j to %s', (setting, deviceTags, expectedLocale) => {
    expect(resolveLocale(setting, deviceTags.map(parseDeviceLocale)).locale).toBe(expectedLocale);
  });
});

describe('getFirstWeekdayIndex', () => {
  it.each([
    ['en-US', 0],
    ['ja-JP', 0],
    ['en-GB', 1],
    ['de-DE', 1],
  ])('starts the week of %s on day %i', (locale, expectedIndex) => {
    expect(getFirstWeekdayIndex(locale)).toBe(expectedIndex);
  });
});
