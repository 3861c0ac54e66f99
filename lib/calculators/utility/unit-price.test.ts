import {
  evaluateErrors,
  evaluateOutputs,
  evaluateValid,
  roundOutput,
} from '@/dev/testing/calculator-assertions';
import { createI18n } from '@/lib/i18n/create-i18n';
import { createFormatter } from '@/lib/text/formatter';
import type { FormValues } from '../form-values';
import { getTextKeyPrefixes } from '../registry';

function createOffer(price: string, size: string, unit: string, packCount = ''): FormValues {
  return { price, size: { value: size, unit }, packCount };
}

async function formatBestPrice(formValues: FormValues): Promise<string> {
  const i18n = await createI18n('en', 'en-US');
  const keyPrefixes = getTextKeyPrefixes('unit-price');
  const { formatText } = createFormatter({ i18n, locale: 'en-US', currencyCode: 'USD', keyPrefixes });
  return formatText(evaluateValid('unit-price', formValues).outputs.bestUnitPrice);
}

const OFFERS = [createOffer('2.49', '500', 'gram'), createOffer('4.29', '1', 'kilogram')];

describe('unit-price', () => {
  it('finds the lowest price per basis unit', () => {
    const outputs = evaluateOutputs('unit-price', { offers: OFFERS });
    expect(outputs).toMatchObject({ bestUnitPrice: '4.29', priceBasis: 'perKilogram', bestOfferNumber: '2' });
  });

  it('measures the saving against the highest unit price', () => {
    const offers = [...OFFERS, createOffer('4.50', '1', 'kilogram')];
    expect(roundOutput(evaluateOutputs('unit-price', { offers }).savingPercent, 2)).toBe('13.86');
  });

  it('multiplies the size by the pack count', () => {
    const offers = [createOffer('3', '500', 'milliliter', '6'), createOffer('2.19', '2', 'liter')];
    expect(evaluateOutputs('unit-price', { offers })).toMatchObject({
      bestUnitPrice: '1',
      bestOfferNumber: '1',
    });
  });

  it('compares unrounded prices', () => {
    const offers = [createOffer('10.01', '1000', 'item'), createOffer('10', '1000', 'item')];
    expect(evaluateOutputs('unit-price', { offers }).bestOfferNumber).toBe('2');
  });

  it('gives an exact tie across units to the earlier row', () => {
    const offers = [createOffer('3', '1', 'pound'), createOffer('3', '16', 'ounce')];
    expect(evaluateOutputs('unit-price', { offers })).toMatchObject({
      bestOfferNumber: '1',
      savingPercent: '0',
    });
  });

  it('marks every tied row', () => {
    const offers = [
      createOffer('1', '3', 'item'),
      createOffer('1', '2', 'item'),
      createOffer('2', '6', 'item'),
    ];
    expect(evaluateValid('unit-price', { offers }).getVisuals?.()).toMatchObject([
      { bars: [{ isHighlighted: true }, { isHighlighted: false }, { isHighlighted: true }] },
    ]);
  });

  it.each([
    ['automatic', '$4.29/kg'],
    ['pound', '$1.95/lb'],
    ['gram', '$0.43/100\u00A0g'],
  ])('shows the price per %s as %s', async (massPriceUnit, expected) => {
    expect(await formatBestPrice({ offers: OFFERS, massPriceUnit })).toBe(expected);
  });

  it('ignores the price unit of another kind', async () => {
    expect(await formatBestPrice({ offers: OFFERS, volumePriceUnit: 'gallon' })).toBe('$4.29/kg');
  });

  it('shows the price per 1000 when 100 cost less than 0.10', async () => {
    const offers = [createOffer('5', '10000', 'item'), createOffer('1', '100', 'item')];
    expect(await formatBestPrice({ offers })).toBe('$0.50/1,000\u00A0pcs');
  });

  it('rejects a size of another kind than the first', () => {
    const offers = [createOffer('2', '500', 'gram'), createOffer('3', '1', 'liter')];
    expect(evaluateErrors('unit-price', { offers })).toEqual({ 'offers.1.size': 'differentKind' });
  });

  it('rejects a single offer', () => {
    expect(evaluateErrors('unit-price', { offers: [OFFERS[0]] })).toEqual({ offers: 'tooFewRows' });
  });
});
