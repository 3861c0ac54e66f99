import { convertDecimalToFraction, Decimal, roundToCents } from '@/lib/numbers/decimal';
import { createMessage } from '@/lib/text/display-text';
import { createIntegerOutput, createMoneyOutput } from '@/lib/text/outputs';
import type { Table, TableRow } from '../charts';
import { NEGLIGIBLE_RATE } from './compound-growth';
import { MONTHS_PER_YEAR } from './time-units';

/** One month of a schedule. Amounts are whole cents: BigInt keeps 600 exact rows within a frame. */
type Installment = { interestCents: bigint; paymentCents: bigint; balanceCents: bigint };

export type Schedule = {
  installments: Installment[];
  totalInterest: Decimal;
  totalPaid: Decimal;
  finalPayment: Decimal;
};

/** Returns the planned payment of a month; the schedule caps it at the amount due. */
export type PaymentRule = (interestCents: bigint, balanceCents: bigint) => bigint;

type ScheduleTerms = {
  principal: Decimal;
  monthlyRate: Decimal;
  /** Month `maxMonthCount` pays all that is still due. */
  maxMonthCount: number;
  getPaymentCents: PaymentRule;
};

/** Half of the 9th decimal of a currency unit is 1/20,000,000 of a cent; see removeRoundingError. */
const ROUNDING_TOLERANCE_DIVISOR = 20_000_000n;

export function convertToCents(amount: Decimal): bigint {
  return BigInt(roundToCents(amount).times(100).toFixed());
}

export function convertFromCents(cents: bigint): Decimal {
  return new Decimal(`${cents}e-2`);
}

export function getNominalMonthlyRate(annualRatePercent: Decimal): Decimal {
  return annualRatePercent.dividedBy(100 * MONTHS_PER_YEAR);
}

/** Returns a function that multiplies non-negative cents by `rate` and rounds as roundToCents does. */
export function createCentsMultiplier(rate: Decimal): (cents: bigint) => bigint {
  const { n, d } = convertDecimalToFraction(rate);
  const numerator = n * ROUNDING_TOLERANCE_DIVISOR;
  const denominator = d * ROUNDING_TOLERANCE_DIVISOR;
  const roundingOffset = denominator / 2n + d;
  return (cents) => (cents * numerator + roundingOffset) / denominator;
}

/** Returns the unrounded P·r / (1 − (1 + r)^−n), or P/n when r is 0. */
export function calculateAnnuityPayment(
  principal: Decimal,
  monthlyRate: Decimal,
  monthCount: number,
): Decimal {
  if (monthlyRate.lessThan(NEGLIGIBLE_RATE)) return principal.dividedBy(monthCount);
  const growth = monthlyRate.plus(1).pow(monthCount);
  return principal.times(monthlyRate).times(growth).dividedBy(growth.minus(1));
}

export function createFixedPaymentRule(payment: Decimal): PaymentRule {
  const paymentCents = convertToCents(payment);
  return () => paymentCents;
}

export function buildSchedule({
  principal,
  monthlyRate,
  maxMonthCount,
  getPaymentCents,
}: ScheduleTerms): Schedule {
  const calculateInterestCents = createCentsMultiplier(monthlyRate);
  const installments: Installment[] = [];
  let balanceCents = convertToCents(principal);
  while (balanceCents > 0n) {
    const interestCents = calculateInterestCents(balanceCents);
    const dueCents = balanceCents + interestCents;
    const plannedCents = getPaymentCents(interestCents, balanceCents);
    const isLastMonth = installments.length + 1 === maxMonthCount;
    const paymentCents = isLastMonth || plannedCents > dueCents ? dueCents : plannedCents;
    balanceCents = dueCents - paymentCents;
    installments.push({ interestCents, paymentCents, balanceCents });
  }

  const total = sumInstallments(installments);
  return {
    installments,
    totalInterest: convertFromCents(total.interestCents),
    totalPaid: convertFromCents(total.paymentCents),
    finalPayment: convertFromCents(installments.at(-1)?.paymentCents ?? 0n),
  };
}

function sumInstallments(installments: Installment[]): Installment {
  const total = {
    interestCents: 0n,
    paymentCents: 0n,
    balanceCents: installments.at(-1)?.balanceCents ?? 0n,
  };
  for (const { interestCents, paymentCents } of installments) {
    total.interestCents += interestCents;
    total.paymentCents += paymentCents;
  }
  return total;
}

function createAmountCells({ interestCents, paymentCents, balanceCents }: Installment): TableRow['cells'] {
  return [paymentCents - interestCents, interestCents, balanceCents].map((cents) =>
    createMoneyOutput(convertFromCents(cents)),
  );
}

/** Returns a table with one row a year that expands to its months. */
export function createScheduleTable({ installments }: Schedule): Table {
  function createYearRow(yearIndex: number): TableRow {
    const firstMonthIndex = yearIndex * MONTHS_PER_YEAR;
    const months = installments.slice(firstMonthIndex, firstMonthIndex + MONTHS_PER_YEAR);
    return {
      cells: [createIntegerOutput(yearIndex + 1), ...createAmountCells(sumInstallments(months))],
      getChildRows: () =>
        months.map((month, index) => ({
          cells: [
            createMessage('schedule.month', { number: firstMonthIndex + index + 1 }),
            ...createAmountCells(month),
          ],
        })),
    };
  }

  const yearCount = Math.ceil(installments.length / MONTHS_PER_YEAR);
  return {
    type: 'table',
    title: createMessage('schedule.title'),
    isCollapsible: true,
    headers: ['year', 'principal', 'interest', 'balance'].map((column) =>
      createMessage(`schedule.${column}`),
    ),
    getRows: () => Array.from({ length: yearCount }, (_, yearIndex) => createYearRow(yearIndex)),
  };
}
