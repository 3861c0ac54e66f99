import { Decimal } from '@/lib/numbers/decimal';
import { calculateGrowthFactor } from '../formulas/compound-growth';

/** Returns the unrounded value after a number of years. */
export type ValueCurve = (years: Decimal) => Decimal;

type UsefulLife = { usefulLifeYears: number; salvageValue: Decimal };

function calculateRetainedShare(ratePercent: Decimal, years: Decimal): Decimal {
  const rate = ratePercent.dividedBy(-100);
  return years.isInteger() ? rate.plus(1).pow(years) : calculateGrowthFactor(rate, years);
}

export function createDecliningBalanceCurve(
  price: Decimal,
  {
    annualRatePercent,
    firstYearRatePercent = annualRatePercent,
  }: { annualRatePercent: Decimal; firstYearRatePercent?: Decimal },
): ValueCurve {
  return (years) =>
    price
      .times(calculateRetainedShare(firstYearRatePercent, Decimal.min(years, 1)))
      .times(calculateRetainedShare(annualRatePercent, Decimal.max(years.minus(1), 0)));
}

export function createStraightLineCurve(
  price: Decimal,
  { usefulLifeYears, salvageValue }: UsefulLife,
): ValueCurve {
  return (years) =>
    price.minus(
      price.minus(salvageValue).times(Decimal.min(years, usefulLifeYears)).dividedBy(usefulLifeYears),
    );
}

function sumIntegersUpTo(count: number): number {
  return (count * (count + 1)) / 2;
}

export function createSumOfYearsDigitsCurve(
  price: Decimal,
  { usefulLifeYears, salvageValue }: UsefulLife,
): ValueCurve {
  return (years) => {
    const elapsedYears = Decimal.min(years, usefulLifeYears);
    const currentYearDigit = usefulLifeYears - elapsedYears.floor().toNumber();
    const remainingDigits = new Decimal(sumIntegersUpTo(currentYearDigit)).minus(
      elapsedYears.mod(1).times(currentYearDigit),
    );
    return salvageValue.plus(
      price.minus(salvageValue).times(remainingDigits).dividedBy(sumIntegersUpTo(usefulLifeYears)),
    );
  };
}
