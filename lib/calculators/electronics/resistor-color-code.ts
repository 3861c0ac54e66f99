import type { Decimal } from '@/lib/numbers/decimal';
import { createMessage, createTextList, type DisplayText } from '@/lib/text/display-text';
import { createIntegerOutput, createPercentOutput, createTextOutput } from '@/lib/text/outputs';
import { createFieldError, createNote, defineCalculator, type Calculation } from '../define-calculator';
import { defineChoiceInput, defineModeInput, defineQuantityInput } from '../inputs';
import type { ChoiceInput, FieldOptions } from '../inputs/input';
import {
  decodeResistance,
  DIGIT_COLORS,
  encodeResistance,
  getMultiplier,
  MULTIPLIER_COLORS,
  TOLERANCE_PERCENTS,
  type BandColor,
  type DigitColor,
  type ToleranceColor,
} from './color-code';
import { createPrefixedOutput } from './si-prefix';

const DIGIT_COUNTS = { fourBands: 2, fiveBands: 3 };
/** Three digits times a tolerance factor such as 0.9975 have at most eight. */
const EXACT_DIGIT_COUNT = 8;

function defineBandInput<Color extends BandColor>({
  describeColor,
  ...settings
}: FieldOptions & {
  options: readonly Color[];
  example: NoInfer<Color>;
  describeColor: (color: Color) => DisplayText;
}): ChoiceInput<Color> {
  return defineChoiceInput({
    ...settings,
    getOptionDetail: (color) => describeColor(color as Color),
  });
}

function describeDigit(color: DigitColor): DisplayText {
  return createIntegerOutput(DIGIT_COLORS.indexOf(color));
}

function describeMultiplier(color: BandColor): DisplayText {
  return createTextList([createTextOutput('×'), createPrefixedOutput(getMultiplier(color), 'ohm')], '');
}

function describeTolerance(color: ToleranceColor): DisplayText {
  return createTextList([createTextOutput('±'), createPercentOutput(TOLERANCE_PERCENTS[color])], '');
}

function describeResistor(
  ohms: Decimal,
  valueColors: BandColor[],
  toleranceColor: ToleranceColor,
): Calculation {
  const bandColors = [...valueColors, toleranceColor];
  const colorNames = createTextList(bandColors.map((color) => createMessage(`options.${color}`)));
  const deviation = ohms.times(TOLERANCE_PERCENTS[toleranceColor]).dividedBy(100);
  const tolerance = describeTolerance(toleranceColor);
  const resistance = createPrefixedOutput(ohms, 'ohm');
  return {
    primaryKey: 'resistance',
    outputs: {
      resistance: { ...resistance, display: createTextList([resistance, tolerance], ' ') },
      tolerancePercent: { ...createPercentOutput(TOLERANCE_PERCENTS[toleranceColor]), display: tolerance },
      minimumResistance: createPrefixedOutput(ohms.minus(deviation), 'ohm', EXACT_DIGIT_COUNT),
      maximumResistance: createPrefixedOutput(ohms.plus(deviation), 'ohm', EXACT_DIGIT_COUNT),
      bandColors: createTextOutput(bandColors.join(' '), { display: colorNames }),
    },
    summary: colorNames,
    cardDetail: colorNames,
    detailKeys: ['minimumResistance', 'maximumResistance'],
    notes: toleranceColor === 'gray' ? [createNote('info', 'grayTolerance')] : [],
  };
}

const bandCount = defineChoiceInput({ options: ['fourBands', 'fiveBands'] });
const digitBand = { options: DIGIT_COLORS, describeColor: describeDigit };

export const resistorColorCode = defineCalculator({
  inputs: {
    mode: defineModeInput({
      modes: {
        colorsToValue: {
          bandCount,
          firstDigitColor: defineBandInput({
            ...digitBand,
            options: DIGIT_COLORS.slice(1),
            example: 'yellow',
          }),
          secondDigitColor: defineBandInput({ ...digitBand, example: 'violet' }),
          thirdDigitColor: defineBandInput({
            ...digitBand,
            example: 'black',
            isShown: (formValues) => formValues.bandCount === 'fiveBands',
          }),
          multiplierColor: defineBandInput({
            options: MULTIPLIER_COLORS,
            example: 'red',
            describeColor: describeMultiplier,
          }),
        },
        valueToColors: {
          bandCount,
          targetResistance: defineQuantityInput({
            units: ['ohm', 'kiloohm', 'megaohm'],
            min: 0.01,
            max: 999e9,
            example: 4.7,
            exampleUnit: 'kiloohm',
          }),
        },
      },
    }),
    toleranceColor: defineBandInput({
      options: Object.keys(TOLERANCE_PERCENTS) as ToleranceColor[],
      example: 'gold',
      describeColor: describeTolerance,
    }),
  },
  compute({ mode, toleranceColor }) {
    const digitCount = DIGIT_COUNTS[mode.bandCount];
    if (mode.id === 'colorsToValue') {
      const digitColors = [mode.firstDigitColor, mode.secondDigitColor, mode.thirdDigitColor].slice(
        0,
        digitCount,
      );
      const ohms = decodeResistance(digitColors, mode.multiplierColor);
      return describeResistor(ohms, [...digitColors, mode.multiplierColor], toleranceColor);
    }

    const ohms = mode.targetResistance;
    const valueColors = encodeResistance(ohms, digitCount);
    if (valueColors) return describeResistor(ohms, valueColors, toleranceColor);
    if (encodeResistance(ohms, DIGIT_COUNTS.fiveBands))
      return createFieldError('targetResistance', 'needsFiveBands');
    if (encodeResistance(ohms, DIGIT_COUNTS.fourBands))
      return createFieldError('targetResistance', 'needsFourBands');
    return createFieldError('targetResistance', 'noColorCode');
  },
});
