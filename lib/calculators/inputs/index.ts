export { defineChoiceInput, defineModeInput, defineToggleInput } from './choice-input';
export { defineDateInput, defineDurationInput, defineTimeInput } from './date-time-inputs';
export { acceptValue, mapParseResult, rejectValue, type ParseResult } from './input';
export { defineIntegerInput, defineMoneyInput, defineNumberInput, definePercentInput } from './number-input';
export { defineOptionalInput } from './optional-input';
export { defineMeasurementInput, defineQuantityInput } from './quantity-input';
export { defineRowsInput } from './rows-input';
export { defineLabelInput, defineTextInput } from './text-input';
