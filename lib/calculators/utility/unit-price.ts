import type Fraction from 'fraction.js';
import { convertDecimalToFraction, convertFractionToDecimal, type Decimal } from '@/lib/numbers/decimal';
import { createMessage, createUnitSymbol, type DisplayText } from '@/lib/text/display-text';
import {
  createIntegerOutput,
  createPercentOutput,
  createTextOutput,
  createUnroundedMoneyOutput,
  createVerdictOutput,
} from '@/lib/text/outputs';
import { getConversionRatio } from '@/lib/units/convert';
import { isUnitId, type UnitId } from '@/lib/units/unit-table';
import type { ComparisonBars } from '../charts';
import { createFieldError, defineCalculator } from '../define-calculator';
import { getValueAtPath, isQuantityValue } from '../form-values';
import {
  defineChoiceInput,
  defineIntegerInput,
  defineLabelInput,
  defineMeasurementInput,
  defineMoneyInput,
  defineOptionalInput,
  defineRowsInput,
} from '../inputs';
import type { ChoiceInput, ExampleContext } from '../inputs/input';
import {
  createPriceDescriber,
  getDefaultPriceUnit,
  getSizeKind,
  SIZE_KINDS,
  type SizeKind,
} from './price-units';

/** `unitPrice` is exact, per basis unit. */
type PricedOffer = { name: DisplayText; unitPrice: Fraction };

const [FIRST_SIZE_UNIT, ...OTHER_SIZE_UNITS] = Object.values(SIZE_KINDS).flatMap(
  (kind: SizeKind) => kind.units,
);

function getExampleRows({ measurementSystem }: ExampleContext) {
  const isMetric = measurementSystem === 'metric';
  return [
    { price: '2.49', size: isMetric ? { value: '500', unit: 'gram' } : { value: '16', unit: 'ounce' } },
    { price: '4.29', size: isMetric ? { value: '1', unit: 'kilogram' } : { value: '2', unit: 'pound' } },
  ];
}

/** "Show prices per", offered while the first row's size is of `kind`. */
function definePriceUnitInput(kind: SizeKind): ChoiceInput<UnitId | 'automatic'> {
  const input = defineChoiceInput<UnitId | 'automatic'>({
    labelKey: 'priceUnit',
    options: ['automatic', ...kind.units],
    getOptionLabel: (id) => createMessage(isUnitId(id) ? `units:names.${id}` : 'options.automatic'),
    getOptionDetail: (id) =>
      isUnitId(id) ? createUnitSymbol(id) : createMessage('labels.followsFirstOffer'),
    isShown(formValues) {
      const size = getValueAtPath(formValues, 'offers.0.size');
      return isQuantityValue(size) && getSizeKind(size.unit) === kind;
    },
  });
  return {
    ...input,
    describe: (storedValue) => (storedValue === 'automatic' ? undefined : input.describe(storedValue)),
  };
}

function getPercentDifference(price: Fraction, referencePrice: Fraction): Decimal {
  return convertFractionToDecimal(price.div(referencePrice).sub(1).abs().mul(100));
}

/** A difference too small for one decimal keeps its digits, so that it is not mistaken for a tie. */
function describePercent(percent: Decimal): ReturnType<typeof createPercentOutput> {
  const output = createPercentOutput(percent, 1);
  return percent.gte(0.1) ? output : { ...output, maxFractionDigits: undefined, significantDigits: 2 };
}

function createPriceBars(
  offers: PricedOffer[],
  lowestPrice: Fraction,
  describePrice: (price: Decimal) => DisplayText,
): ComparisonBars {
  const bars = offers.map(({ name, unitPrice }) => {
    const price = convertFractionToDecimal(unitPrice);
    const isBest = unitPrice.equals(lowestPrice);
    const percent = describePercent(getPercentDifference(unitPrice, lowestPrice));
    return {
      label: name,
      value: price.toNumber(),
      valueText: describePrice(price),
      isHighlighted: isBest,
      detail: isBest ? createMessage('labels.bestValue') : createMessage('labels.costsMore', { percent }),
    };
  });
  return { type: 'comparisonBars', bars };
}

export const unitPrice = defineCalculator({
  inputs: {
    offers: defineRowsInput({
      fields: {
        price: defineMoneyInput({ min: 0.01, max: 1e9, isHalfWidth: true }),
        size: defineMeasurementInput({
          units: [FIRST_SIZE_UNIT, ...OTHER_SIZE_UNITS],
          min: 0.001,
          max: 1e9,
          isHalfWidth: true,
        }),
        packCount: defineOptionalInput(defineIntegerInput({ min: 1, max: 10_000, isHalfWidth: true })),
        label: defineLabelInput({ isHalfWidth: true }),
      },
      minRowCount: 2,
      maxRowCount: 10,
      getExampleRows,
    }),
    massPriceUnit: definePriceUnitInput(SIZE_KINDS.mass),
    volumePriceUnit: definePriceUnitInput(SIZE_KINDS.volume),
    lengthPriceUnit: definePriceUnitInput(SIZE_KINDS.length),
    areaPriceUnit: definePriceUnitInput(SIZE_KINDS.area),
  },
  compute({ offers, ...priceUnitChoices }) {
    const firstUnit = offers[0].size.unit;
    const { basisUnit, priceBasis } = getSizeKind(firstUnit);
    const pricedOffers: PricedOffer[] = [];
    for (const [index, { price, size, packCount = 1, label }] of offers.entries()) {
      const ratio = getConversionRatio(size.unit, basisUnit);
      if (!ratio) {
        const units = { unit: createUnitSymbol(size.unit), firstUnit: createUnitSymbol(firstUnit) };
        return createFieldError(`offers.${index}.size`, 'differentKind', units);
      }
      const totalSize = convertDecimalToFraction(size.amount).mul(ratio).mul(packCount);
      pricedOffers.push({
        name: label ? createTextOutput(label) : createMessage('rows.offers.title', { number: index + 1 }),
        unitPrice: convertDecimalToFraction(price).div(totalSize),
      });
    }

    const sortedPrices = pricedOffers
      .map((offer) => offer.unitPrice)
      .sort((left, right) => left.compare(right));
    const [lowestPrice, secondPrice] = sortedPrices;
    const bestIndex = pricedOffers.findIndex((offer) => offer.unitPrice.equals(lowestPrice));
    const bestName = pricedOffers[bestIndex].name;
    const bestPrice = convertFractionToDecimal(lowestPrice);
    const savingPercent = describePercent(getPercentDifference(lowestPrice, sortedPrices[offers.length - 1]));
    const priceUnit = Object.values(priceUnitChoices).find(isUnitId) ?? getDefaultPriceUnit(firstUnit);
    const describePrice = createPriceDescriber(priceUnit, bestPrice);

    return {
      primaryKey: 'bestUnitPrice',
      outputs: {
        bestUnitPrice: createUnroundedMoneyOutput(bestPrice, { display: describePrice(bestPrice) }),
        priceBasis: createVerdictOutput(priceBasis),
        bestOfferNumber: createIntegerOutput(bestIndex + 1),
        savingPercent,
      },
      summary: secondPrice.equals(lowestPrice)
        ? createMessage('summaryTie', {
            count: sortedPrices.filter((price) => price.equals(lowestPrice)).length,
          })
        : createMessage('summary', { name: bestName, percent: savingPercent }),
      detailKeys: [],
      cardDetail: bestName,
      getVisuals: () => [createPriceBars(pricedOffers, lowestPrice, describePrice)],
    };
  },
});
