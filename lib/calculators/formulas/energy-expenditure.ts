import { Decimal, type DecimalValue } from '@/lib/numbers/decimal';
import { createMessage, type NumberOutput } from '@/lib/text/display-text';
import { createIntegerOutput } from '@/lib/text/outputs';
import { defineChoiceInput } from '../inputs';
import type { ChoiceInput } from '../inputs/input';
import type { Sex } from './body-inputs';
import { calculateShare } from './shares';

/** `height` is in centimeters and `weight` in kilograms. Every rate below is in kilocalories a day. */
export type BodyProfile = { sex: Sex; age: number; height: Decimal; weight: Decimal };

type Coefficients = { constant: number; perKilogram: number; perCentimeter: number; perYear: number };

const MIFFLIN_ST_JEOR: Record<Sex, Coefficients> = {
  female: { constant: -161, perKilogram: 10, perCentimeter: 6.25, perYear: -5 },
  male: { constant: 5, perKilogram: 10, perCentimeter: 6.25, perYear: -5 },
};

/** As revised by Roza and Shizgal in 1984. */
const HARRIS_BENEDICT: Record<Sex, Coefficients> = {
  female: { constant: 447.593, perKilogram: 9.247, perCentimeter: 3.098, perYear: -4.33 },
  male: { constant: 88.362, perKilogram: 13.397, perCentimeter: 4.799, perYear: -5.677 },
};

const ACTIVITY_FACTORS = {
  sedentary: 1.2,
  light: 1.375,
  moderate: 1.55,
  veryActive: 1.725,
  extraActive: 1.9,
};

type ActivityLevel = keyof typeof ACTIVITY_FACTORS;

export const BODY_FAT_PERCENT_RANGE = { min: 3, max: 60 };

function applyCoefficients({ age, height, weight }: BodyProfile, coefficients: Coefficients): Decimal {
  return Decimal.sum(
    coefficients.constant,
    weight.times(coefficients.perKilogram),
    height.times(coefficients.perCentimeter),
    Decimal.mul(age, coefficients.perYear),
  );
}

export function calculateMifflinStJeorRate(profile: BodyProfile): Decimal {
  return applyCoefficients(profile, MIFFLIN_ST_JEOR[profile.sex]);
}

export function calculateHarrisBenedictRate(profile: BodyProfile): Decimal {
  return applyCoefficients(profile, HARRIS_BENEDICT[profile.sex]);
}

export function calculateKatchMcArdleRate(weight: Decimal, bodyFatPercent: Decimal): Decimal {
  const leanMass = weight.minus(calculateShare(weight, bodyFatPercent));
  return leanMass.times(21.6).plus(370);
}

/** Rounds half-up to whole kilocalories. */
export function calculateTotalEnergy(restingRate: Decimal, activityLevel: ActivityLevel): Decimal {
  return restingRate.times(ACTIVITY_FACTORS[activityLevel]).round();
}

export function defineActivityLevelInput(example: ActivityLevel): ChoiceInput<ActivityLevel> {
  return defineChoiceInput({
    options: Object.keys(ACTIVITY_FACTORS) as ActivityLevel[],
    example,
    getOptionLabel: (level) => createMessage(`health:shared.activityLevels.${level}`),
  });
}

export function createCalorieOutput(kilocalories: DecimalValue): NumberOutput {
  return createIntegerOutput(kilocalories, { unit: 'kilocalorie' });
}

export function createDailyCalorieOutput(kilocalories: DecimalValue): NumberOutput {
  return createIntegerOutput(kilocalories, { unit: 'kilocalorie-per-day' });
}
