import {
  findRate,
  getRateAgeDays,
  isRateStale,
  type CurrencyRate,
  type ResolvedRate,
} from '@/lib/currency/find-rate';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import { roundToCents, ZERO, type Decimal } from '@/lib/numbers/decimal';
import { createMessage, type MoneyOutput } from '@/lib/text/display-text';
import { createMoneyOutput, createNumberOutput } from '@/lib/text/outputs';
import {
  createFieldError,
  createMissingRate,
  createNote,
  defineCalculator,
  type Note,
} from '../define-calculator';
import { calculateShare, calculateSharePercent } from '../formulas/shares';
import {
  defineModeInput,
  defineNumberInput,
  defineOptionalInput,
  definePercentInput,
  defineToggleInput,
} from '../inputs';
import { defineCurrencyInput } from '../inputs/currency-input';
import type { ParsedValues } from '../inputs/input';

const SUSPICIOUS_COST_PERCENT = 25;
const RATE_FORMAT = { significantDigits: 6 };

/** The amounts are plain numbers, since a money field would show the currency chosen in Settings. */
function defineExchangeInputs(labelKeys: { amount: string; fromCurrency: string; toCurrency: string }) {
  return {
    fromCurrency: defineCurrencyInput({
      example: 'EUR',
      labelKey: labelKeys.fromCurrency,
      isHalfWidth: true,
    }),
    toCurrency: defineCurrencyInput({ example: 'USD', labelKey: labelKeys.toCurrency, isHalfWidth: true }),
    amount: defineNumberInput({ min: 0.01, max: 1e12, example: 500, labelKey: labelKeys.amount }),
  };
}

const INPUTS = {
  mode: defineModeInput({
    labelKey: 'paymentMethod',
    modes: {
      exchangeCash: defineExchangeInputs({
        amount: 'cashAmount',
        fromCurrency: 'givenCurrency',
        toCurrency: 'receivedCurrency',
      }),
      payByCard: defineExchangeInputs({
        amount: 'priceAbroad',
        fromCurrency: 'priceCurrency',
        toCurrency: 'cardCurrency',
      }),
    },
  }),
  quoteType: defineModeInput({
    modes: {
      margin: { marginPercent: definePercentInput({ min: 0, max: 50, example: 3 }) },
      offeredRate: {
        offeredRate: defineNumberInput({ min: 1e-9, max: 1e9, example: 1.05 }),
        isRateInverted: defineToggleInput(),
      },
    },
  }),
  commissionPercent: defineOptionalInput(definePercentInput({ min: 0, max: 50 })),
  fixedFee: defineOptionalInput(defineNumberInput({ min: 0, max: 1e9 })),
};

type Quote = ParsedValues<typeof INPUTS>['quoteType'];

/** A charge lowers what you receive in cash and raises what a card bills. */
function applyCharge(amount: Decimal, chargePercent: Decimal, isCash: boolean): Decimal {
  const charge = calculateShare(amount, chargePercent);
  return isCash ? amount.minus(charge) : amount.plus(charge);
}

function convertAtQuote(
  amount: Decimal,
  quote: Quote,
  referenceRate: ResolvedRate,
  isCash: boolean,
): Decimal {
  if (quote.id === 'margin') return referenceRate.convert(applyCharge(amount, quote.marginPercent, isCash));
  return quote.isRateInverted ? amount.dividedBy(quote.offeredRate) : amount.times(quote.offeredRate);
}

function createRateNote(row: CurrencyRate, today: CalendarDate): Note {
  const count = getRateAgeDays(row, today);
  const parameters = { count, from: row.from, to: row.to, rate: createNumberOutput(row.rate, RATE_FORMAT) };
  if (isRateStale(row, today)) return createNote('warning', 'staleRate', parameters);
  return createNote('info', count === 0 ? 'rateFromToday' : 'rateAge', parameters);
}

export const currencyExchange = defineCalculator({
  inputs: INPUTS,
  compute({ mode, quoteType, commissionPercent = ZERO, fixedFee = ZERO }, context) {
    const { amount, fromCurrency, toCurrency } = mode;
    if (fromCurrency === toCurrency) return createFieldError('toCurrency', 'sameCurrency');
    const isCash = mode.id === 'exchangeCash';
    const exchangedAmount = applyCharge(amount, commissionPercent, isCash).minus(isCash ? fixedFee : 0);
    if (exchangedAmount.lte(0)) return createFieldError('fixedFee', 'feesLeaveNothing');

    const referenceRate = findRate(context.currencyRates, fromCurrency, toCurrency);
    if (!referenceRate?.row) return createMissingRate(fromCurrency, toCurrency, context);
    const reference = roundToCents(referenceRate.convert(amount));
    if (reference.isZero()) return createFieldError('amount', 'amountTooSmall', { currency: toCurrency });

    const final = roundToCents(
      convertAtQuote(exchangedAmount, quoteType, referenceRate, isCash).plus(isCash ? 0 : fixedFee),
    );
    const cost = isCash ? reference.minus(final) : final.minus(reference);
    const costPercent = calculateSharePercent(cost, reference);
    const createAmount = (value: Decimal): MoneyOutput =>
      createMoneyOutput(value, { currencyCode: toCurrency });
    const createPercent = (value: Decimal) =>
      createNumberOutput(value, { unit: 'percent', fractionDigits: 2 });
    const effectiveRate = createNumberOutput(final.dividedBy(amount), RATE_FORMAT);
    const finalLabel = createMessage(isCash ? 'labels.received' : 'labels.billed');
    const costParameters = { cost: createAmount(cost), percent: createPercent(costPercent) };
    const notes = [
      cost.lessThan(0) && createNote('warning', 'betterThanSavedRate'),
      costPercent.abs().greaterThan(SUSPICIOUS_COST_PERCENT) && createNote('warning', 'checkRateDirection'),
      createRateNote(referenceRate.row, context.today),
    ];

    return {
      primaryKey: 'finalAmount',
      outputs: {
        finalAmount: createAmount(final),
        referenceAmount: createAmount(reference),
        totalCost: costParameters.cost,
        costPercent: costParameters.percent,
        effectiveRate: {
          ...effectiveRate,
          display: createMessage('labels.rate', { from: fromCurrency, to: toCurrency, rate: effectiveRate }),
        },
      },
      summary: createMessage(isCash ? 'summaries.exchangeCash' : 'summaries.payByCard', {
        amount: createMoneyOutput(amount, { currencyCode: fromCurrency }),
      }),
      detailKeys: ['effectiveRate'],
      notes: notes.filter((note) => note !== false),
      cardDetail: createMessage('labels.cost', costParameters),
      getVisuals: () => [
        {
          type: 'comparisonBars',
          title: createMessage('labels.cost', costParameters),
          bars: [
            {
              label: createMessage('outputs.referenceAmount'),
              value: reference.toNumber(),
              valueText: createAmount(reference),
            },
            {
              label: finalLabel,
              value: final.toNumber(),
              valueText: createAmount(final),
              target: reference.toNumber(),
              isHighlighted: true,
            },
          ],
        },
      ],
    };
  },
});
