import { defineIntegerInput, definePercentInput } from '../inputs';

export const HOME_LOAN_INPUTS = {
  annualRatePercent: definePercentInput({ min: 0, max: 50, example: 6, isHalfWidth: true }),
  termYears: defineIntegerInput({ min: 1, max: 50, example: 30, unitLabel: 'years', isHalfWidth: true }),
};
