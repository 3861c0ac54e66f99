import { parseTypedDate } from './parse-typed-date';

describe('parseTypedDate', () => {
  it.each([
    ['3/4/2026', 'en-US', '2026-03-04'],
    ['3/4/2026', 'en-GB', '2026-04-03'],
    [' 24. 12. 2026 ', 'de-DE', '2026-12-24'],
    ['2026-12-24', 'de-DE', '2026-12-24'],
    ['24122026', 'de-DE', '2026-12-24'],
    ['20261224', 'ja-JP', '2026-12-24'],
    ['２０２６年１２月２４日', 'ja-JP', '2026-12-24'],
    ['1/1/0001', 'en-US', '0001-01-01'],
  ])('reads "%s" in %s as %s', (text, locale, date) => {
    expect(parseTypedDate(text, locale)).toEqual({ isValid: true, date });
  });

  it.each([
    ['', 'dateFormat'],
    ['12/24', 'dateFormat'],
    ['tomorrow', 'dateFormat'],
    ['12/24/26', 'dateYearDigits'],
    ['2/29/2025', 'dateDoesNotExist'],
    ['24/12/2026', 'dateDoesNotExist'],
    ['1/1/0000', 'dateDoesNotExist'],
  ])('rejects "%s" in en-US as %s', (text, reason) => {
    expect(parseTypedDate(text, 'en-US')).toEqual({ isValid: false, reason });
  });
});
