import { defineCurrencyInput } from './currency-input';

const input = defineCurrencyInput({ example: 'EUR' });

describe('defineCurrencyInput', () => {
  it.each(['usd', ' USD ', 'ＵＳＤ'])('reads "%s" as USD', (text) => {
    expect(input.parse(text, 'en-US')).toEqual({ isValid: true, value: 'USD' });
  });

  it('accepts three letters that are not an ISO 4217 code', () => {
    expect(input.parse('btc', 'en-US')).toEqual({ isValid: true, value: 'BTC' });
  });

  it.each(['', 'EU', 'EURO', 'E1R', 'ßs'])('rejects "%s"', (text) => {
    expect(input.parse(text, 'en-US').isValid).toBe(false);
  });

  it('describes a stored code in upper case', () => {
    expect(input.describe('chf')).toEqual({ type: 'text', value: 'CHF' });
  });
});
