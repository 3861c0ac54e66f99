import { normalizeCurrencyCode } from './currency-codes';
import { getInitialRateForm, parseRateForm } from './rate-form';

const FORM = { from: 'EUR', to: 'USD', rate: '1.08' };
const CONTEXT = {
  rates: [{ ...FORM, updatedAt: '2026-06-15T12:00:00' }],
  locale: 'de-DE',
  currencyCode: 'CHF',
};

describe('parseRateForm', () => {
  it.each([
    ['1,08', '1.08'],
    ['1/0,8', '1.25'],
    ['1e12', '1000000000000'],
    ['1e-12', '0.000000000001'],
  ])('reads the rate %s', (rate, expected) => {
    expect(parseRateForm({ ...FORM, rate }, 'de-DE').rate?.toFixed()).toBe(expected);
  });

  it.each([
    ['', 'errors.required'],
    ['0', 'converters:editor.errors.rateNotPositive'],
    ['-1', 'converters:editor.errors.rateNotPositive'],
    ['1e-400', 'converters:editor.errors.rateTooSmall'],
    ['1000000000001', 'converters:editor.errors.rateTooLarge'],
  ])('rejects the rate "%s"', (rate, expected) => {
    expect(parseRateForm({ ...FORM, rate }, 'en-US').errors.rate?.key).toBe(expected);
  });

  it('rejects equal currencies', () => {
    expect(parseRateForm({ ...FORM, to: 'EUR' }, 'en-US').errors.to?.key).toBe(
      'converters:editor.errors.sameCurrency',
    );
  });
});

describe('normalizeCurrencyCode', () => {
  it.each([
    [' btc ', 'BTC'],
    ['ＥＴＨ', 'ETH'],
    ['USDT', undefined],
    ['U$D', undefined],
  ])('reads "%s"', (text, expected) => {
    expect(normalizeCurrencyCode(text)).toBe(expected);
  });
});

describe('getInitialRateForm', () => {
  it('fills in the saved rate of the pair', () => {
    expect(getInitialRateForm({ from: 'eur', to: 'usd' }, CONTEXT)).toEqual({ ...FORM, rate: '1,08' });
  });

  it('prefers a suggested rate', () => {
    expect(getInitialRateForm({ ...FORM, rate: '1.125' }, CONTEXT).rate).toBe('1,125');
  });

  it('starts a new rate with the currency of Settings as its target', () => {
    expect(getInitialRateForm({}, CONTEXT)).toEqual({ from: '', to: 'CHF', rate: '' });
  });
});
