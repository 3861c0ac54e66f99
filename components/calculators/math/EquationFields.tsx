import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { InputField } from '@/components/calculator/fields/FieldList';
import { SPACING } from '@/constants/tokens';
import { useCalculatorSession, useSessionState } from '@/context/calculator-session';
import { useFormatter } from '@/context/preferences';
import { getFieldText } from '@/lib/calculators/form-values';
import { formatSum, type Term } from '@/lib/calculators/math/equation-text';
import { localizeDecimalSeparator } from '@/lib/numbers/format-number';
import { parseNumber } from '@/lib/numbers/parse-number';
import { ProblemStatement } from './ProblemStatement';

/** The variable that each input multiplies, by input key; '' for a constant. */
type Side = Record<string, string>;

const MIN_ROW_WIDTH = 280;

function EquationStatement({ sides }: { sides: Side[] }): ReactNode {
  const { translate, locale } = useFormatter();
  const formValues = useSessionState((state) => state.formValues);
  const createTerm = ([key, variable]: [string, string]): Term => {
    const parsed = parseNumber(getFieldText(formValues[key]), locale);
    return { variable, coefficient: parsed.isValid ? parsed.value : translate(`inputs.${key}`) };
  };
  const equation = sides.map((side) => formatSum(Object.entries(side).map(createTerm))).join(' = ');
  return <ProblemStatement text={localizeDecimalSeparator(equation, locale)} />;
}

/** A live equation over a row of its coefficients. An empty side is 0. */
export function EquationFields({ left, right = {} }: { left: Side; right?: Side }): ReactNode {
  const { inputs } = useCalculatorSession();
  const { width, fontScale } = useWindowDimensions();
  const isRow = width / fontScale >= MIN_ROW_WIDTH;
  return (
    <>
      <EquationStatement sides={[left, right]} />
      <View style={[styles.fields, isRow && styles.row]}>
        {Object.entries({ ...left, ...right }).map(([key, variable]) => {
          const input = inputs[key];
          const suffix = variable ? ({ type: 'text', value: variable } as const) : undefined;
          return (
            <View key={key} style={isRow && styles.column}>
              <InputField path={key} input={input.type === 'number' ? { ...input, suffix } : input} />
            </View>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1, minWidth: 0 },
});
