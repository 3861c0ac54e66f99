import { formatValueField, getValueEcho, parseTrackValue } from './track-value';

describe('parseTrackValue', () => {
  it.each([
    ['0', 'en-US', 0],
    [' 2,100 ', 'en-US', 2100],
    ['70,5', 'de-DE', 70.5],
    ['２５０', 'ja-JP', 250],
    ['0.1+0.2', 'en-US', 0.3],
    ['10/3', 'en-US', 3.333],
  ])('reads "%s" in %s as %d', (text, locale, value) => {
    expect(parseTrackValue(text, locale)).toEqual({ isValid: true, value });
  });

  it.each([
    ['', 'errors.required'],
    ['-1', 'errors.range'],
    ['1000000000', 'errors.range'],
    ['0.0001', 'tracks:errors.tooManyDecimals'],
  ])('refuses "%s" with %s', (text, key) => {
    expect(parseTrackValue(text, 'en-US')).toMatchObject({ errors: [{ message: { key } }] });
  });

  it.each(['en-US', 'de-DE', 'fr-FR'])('reads back its own field text in %s', (locale) => {
    expect(parseTrackValue(formatValueField(1.234, locale), locale)).toEqual({ isValid: true, value: 1.234 });
  });
});

describe('getValueEcho', () => {
  it('shows the rounded value of a calculation', () => {
    expect(getValueEcho('10/3', 'de-DE')).toBe('= 3,333');
  });

  it('is absent for a plain number', () => {
    expect(getValueEcho('10', 'en-US')).toBeUndefined();
  });
});
