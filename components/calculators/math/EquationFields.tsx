import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useInputField } from '@/components/calculator/fields/field-props';
import { FieldError } from '@/components/form/FieldFrame';
import { NumberField } from '@/components/form/NumberField';
import { SPACING } from '@/constants/tokens';
import { useCalculatorSession, useFieldError, useSessionState } from '@/context/calculator-session';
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

function CoefficientField({ path }: { path: string }): ReactNode {
  const { inputs } = useCalculatorSession();
  const { value, setValue, texts } = useInputField({ path, input: inputs[path] });
  // An empty error marks the field as invalid; the message needs the full width under the row.
  return (
    <NumberField {...texts} error={texts.error && ''} value={getFieldText(value)} onChangeText={setValue} />
  );
}

function CoefficientError({ path }: { path: string }): ReactNode {
  const error = useFieldError(path);
  return error ? <FieldError text={error} /> : null;
}

/** A live equation over a row of its coefficients. An empty side is 0. */
export function EquationFields({ left, right = {} }: { left: Side; right?: Side }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const isRow = width / fontScale >= MIN_ROW_WIDTH;
  const paths = Object.keys({ ...left, ...right });
  return (
    <>
      <EquationStatement sides={[left, right]} />
      <View style={[styles.fields, isRow && styles.row]}>
        {paths.map((path) => (
          <View key={path} style={isRow && styles.column}>
            <CoefficientField path={path} />
          </View>
        ))}
      </View>
      {paths.map((path) => (
        <CoefficientError key={path} path={path} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1, minWidth: 0 },
});
