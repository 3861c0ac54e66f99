import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CalculatorLayout } from '@/components/calculator/CalculatorLayout';
import { ResultActions } from '@/components/calculator/ResultActions';
import { ResultDetails } from '@/components/calculator/ResultDetails';
import { useResultTexts } from '@/components/calculator/use-result-texts';
import { FieldFrame } from '@/components/form/FieldFrame';
import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import { AppText } from '@/components/ui/AppText';
import { Deferred } from '@/components/ui/Deferred';
import { GradientPanel } from '@/components/ui/GradientPanel';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { NO_VALUE_SEGMENTS, ValueText } from '@/components/ui/ValueText';
import { SPACING } from '@/constants/tokens';
import { useCalculatorSession, useFormField, useSessionState } from '@/context/calculator-session';
import { useFormatter } from '@/context/preferences';
import { getFieldText } from '@/lib/calculators/form-values';
import { getModeInputs, selectMode } from '@/lib/calculators/inputs/input-group';
import { WORD_SIZE_INPUT } from '@/lib/calculators/utility/number-base';
import { splitNumeralText } from '@/lib/number-base/numeral';
import { getSourceBase } from '@/lib/number-base/parse-numeral';
import { getNumberSymbols } from '@/lib/numbers/number-symbols';
import { getBaseLayout, MAX_KEYPAD_BASE } from './base-keypad';
import { BasePicker, BaseShortcuts } from './BasePicker';
import { NumeralText } from './NumeralText';
import { SwapBasesButton } from './SwapBasesButton';

const RESULT_OFFSET = 210;

function SourceField(): ReactNode {
  const { translate, formatText, locale } = useFormatter();
  const { inputs, store, exampleContext, setFormValues } = useCalculatorSession();
  const { value, setValue, error } = useFormField('numberText');
  const baseId = useSessionState(({ formValues }) => getFieldText(formValues.fromBase));
  const base = Number(baseId);
  const text = getFieldText(value);
  const echo = getModeInputs(inputs.fromBase, baseId).numberText?.getEcho?.(text, locale);

  function selectBase(newBase: number): void {
    const selection = { key: 'fromBase', modeId: String(newBase) };
    setFormValues(selectMode(inputs, store.getState().formValues, selection, exampleContext));
  }

  const pickerProps = { label: translate('inputs.fromBase'), base, onSelect: selectBase };
  const fieldProps = {
    label: translate('inputs.numberText'),
    value: text,
    error,
    echo: echo && formatText(echo),
    onChangeText: setValue,
    trailing: <BasePicker {...pickerProps} />,
  };
  return (
    <View style={styles.source}>
      {base > MAX_KEYPAD_BASE ? (
        <TextField {...fieldProps} isCode />
      ) : (
        <NumberField
          {...fieldProps}
          layout={getBaseLayout(getSourceBase(text, base))(getNumberSymbols(locale).decimalSeparator)}
        />
      )}
      <View style={styles.controls}>
        <BaseShortcuts {...pickerProps} />
        <SwapBasesButton />
      </View>
    </View>
  );
}

function TargetBaseControls(): ReactNode {
  const { translate } = useFormatter();
  const { value, setValue } = useFormField('toBase');
  const pickerProps = {
    label: translate('inputs.toBase'),
    base: Number(getFieldText(value)),
    isOnGradient: true,
    onSelect: (base: number) => setValue(String(base)),
  };
  return (
    <View style={[styles.controls, styles.targetControls]}>
      <BaseShortcuts {...pickerProps} />
      <BasePicker {...pickerProps} />
    </View>
  );
}

function ConvertedNumber(): ReactNode {
  const { summary } = useResultTexts();
  const toBase = useSessionState(({ formValues }) => Number(getFieldText(formValues.toBase)));
  const text = useSessionState(({ evaluation }) =>
    evaluation.status === 'ok' ? evaluation.outputs.convertedNumber.value : undefined,
  );
  const valueProps = { testID: 'result-value', variant: 'result', color: 'onGradient' } as const;
  return (
    <>
      {text === undefined ? (
        <ValueText {...valueProps} segments={NO_VALUE_SEGMENTS} />
      ) : (
        <NumeralText {...valueProps} numeral={splitNumeralText(text, toBase)} />
      )}
      <AppText testID="result-summary" color="onGradient" style={styles.summary}>
        {summary}
      </AppText>
    </>
  );
}

/** Five short options, which the general choice field would put in a sheet. */
function WordSizeField(): ReactNode {
  const { translate, formatText } = useFormatter();
  const { value, setValue, error } = useFormField('wordSize');
  const label = translate('inputs.wordSize');
  const options = WORD_SIZE_INPUT.options.map((id) => ({
    id,
    label: formatText(WORD_SIZE_INPUT.getOptionLabel(id)),
  }));
  return (
    <FieldFrame label={label} error={error}>
      <SegmentedControl
        label={label}
        options={options}
        selectedId={getFieldText(value)}
        onSelect={setValue}
      />
    </FieldFrame>
  );
}

export function NumberBaseScreen(): ReactNode {
  return (
    <CalculatorLayout resultOffset={RESULT_OFFSET}>
      <SourceField />
      <GradientPanel style={styles.panel}>
        <TargetBaseControls />
        <ConvertedNumber />
        <ResultActions getCopyText={({ outputs }) => outputs.convertedNumber.value} />
      </GradientPanel>
      <WordSizeField />
      <Deferred>
        <ResultDetails />
      </Deferred>
    </CalculatorLayout>
  );
}

const styles = StyleSheet.create({
  source: { gap: SPACING.sm, marginBottom: -SPACING.xs },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.xs },
  targetControls: { marginHorizontal: -SPACING.xs, marginBottom: SPACING.xs },
  panel: { paddingTop: SPACING.sm },
  summary: { marginTop: SPACING.xs, fontSize: 14, lineHeight: 20 },
});
