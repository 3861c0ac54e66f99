import Fraction from 'fraction.js';
import { createMessage, createTextList, createUnitSymbol, type DisplayText } from '@/lib/text/display-text';
import { createTextOutput } from '@/lib/text/outputs';
import { convertAmount, getConversionRatio } from '@/lib/units/convert';
import { createAmountOutput, createEqualsSign, createEquation, isOutputRounded } from '@/lib/units/equations';
import type { FormulaId } from '@/lib/units/unit-definition';
import { getUnitScale, type UnitScale } from '@/lib/units/unit-scale';
import { areUnitsCompatible, type UnitId } from '@/lib/units/unit-table';

type TemperatureScale = Extract<UnitScale, { kind: 'temperature' }>;

const ONE = new Fraction(1);

function joinTerms(...terms: (DisplayText | string)[]): DisplayText {
  return createTextList(
    terms.map((term) => (typeof term === 'string' ? createTextOutput(term) : term)),
    ' ',
  );
}

function addParentheses(text: DisplayText): DisplayText {
  return createTextList([createTextOutput('('), text, createTextOutput(')')], '');
}

function addOffset(text: DisplayText, offset: Fraction): DisplayText {
  return offset.equals(0)
    ? text
    : joinTerms(text, offset.gt(0) ? '+' : '−', createAmountOutput(offset.abs()));
}

/** The offset is written on the side of the smaller degree, as in "× 9/5 + 32" and "(°F − 32) × 5/9". */
function describeTemperatureFormula(
  source: DisplayText,
  from: TemperatureScale,
  to: TemperatureScale,
): DisplayText {
  const ratio = from.factor.div(to.factor);
  const offset = from.offset.mul(ratio).sub(to.offset);
  if (ratio.equals(1)) return addOffset(source, offset);
  if (ratio.gt(1) || offset.equals(0)) return addOffset(joinTerms(source, '×', ratio.toFraction()), offset);
  return joinTerms(addParentheses(addOffset(source, offset.div(ratio))), '×', ratio.toFraction());
}

function describeFormulaUnit(formula: FormulaId): DisplayText {
  switch (formula) {
    case 'gasMark':
      return createMessage('labels.gasMarkRule');
    case 'beaufort':
      return createMessage('labels.beaufortRule');
    case 'decibelMilliwatt':
      return createMessage('labels.decibelRule');
  }
}

function describeReciprocalRule(fromUnit: UnitId, toUnit: UnitId): DisplayText | undefined {
  const product = convertAmount(ONE, fromUnit, toUnit);
  if (!product.isValid) return undefined;
  const constant = createAmountOutput(product.value);
  const sign = createEqualsSign(isOutputRounded(constant));
  return joinTerms(createUnitSymbol(toUnit), sign, constant, '÷', addParentheses(createUnitSymbol(fromUnit)));
}

/** Returns the rule in one line, such as "1 ft = 30.48 cm"; equal or incompatible units have none. */
export function describeConversionRule(fromUnit: UnitId, toUnit: UnitId): DisplayText | undefined {
  if (fromUnit === toUnit || !areUnitsCompatible(fromUnit, toUnit)) return undefined;

  const ratio = getConversionRatio(fromUnit, toUnit);
  if (ratio?.lt(1)) return describeConversionRule(toUnit, fromUnit);
  if (ratio) return createEquation(createAmountOutput(ONE, fromUnit), createAmountOutput(ratio, toUnit));

  const from = getUnitScale(fromUnit);
  const to = getUnitScale(toUnit);
  if (from.kind === 'formula') return describeFormulaUnit(from.formula);
  if (to.kind === 'formula') return describeFormulaUnit(to.formula);
  if (from.kind === 'temperature' && to.kind === 'temperature') {
    return joinTerms(
      createUnitSymbol(toUnit),
      '=',
      describeTemperatureFormula(createUnitSymbol(fromUnit), from, to),
    );
  }
  return describeReciprocalRule(fromUnit, toUnit);
}
