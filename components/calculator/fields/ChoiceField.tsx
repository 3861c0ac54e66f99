import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CurrencyPicker } from '@/components/exchange-rates/CurrencyPicker';
import { FieldFrame } from '@/components/form/FieldFrame';
import { SelectField } from '@/components/form/SelectField';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { estimateTextWidth } from '@/lib/text/text-width';
import { useCalculatorSession } from '@/context/calculator-session';
import { useFormatter } from '@/context/preferences';
import { useTheme } from '@/context/theme-context';
import { getFieldText } from '@/lib/calculators/form-values';
import type { ChoiceInput } from '@/lib/calculators/inputs/input';
import { selectMode } from '@/lib/calculators/inputs/input-group';
import { useInputField, type FieldProps } from './field-props';

const MAX_SEGMENT_COUNT = 4;
/** The total label width, in ems, that fits a segmented control on a 390-point screen. */
const MAX_SEGMENTS_WIDTH = 22;
const SEGMENT_PADDING_WIDTH = 1.2;

function Swatch({ color }: { color: string }): ReactNode {
  const { chartColors } = useTheme();
  return <View style={[styles.swatch, { backgroundColor: color, borderColor: chartColors.gray }]} />;
}

/** A few short options are segments; any other choice opens a sheet. */
export function ChoiceField(props: FieldProps<ChoiceInput<unknown>>): ReactNode {
  const { path, input } = props;
  const { inputs, store, exampleContext, setFormValues } = useCalculatorSession();
  const { formatText } = useFormatter();
  const { value, setValue, texts } = useInputField(props);
  const [isOpen, setIsOpen] = useState(false);
  const selectedId = getFieldText(value);

  function selectOption(optionId: string): void {
    if (!input.modes) return setValue(optionId);
    setFormValues(
      selectMode(inputs, store.getState().formValues, { key: path, modeId: optionId }, exampleContext),
    );
  }

  const describeOption = (id: string) => ({
    id,
    label: formatText(input.getOptionLabel(id)),
    detail: input.getOptionDetail && formatText(input.getOptionDetail(id)),
    leading: input.getOptionColor && <Swatch color={input.getOptionColor(id)} />,
  });

  if (input.options.length <= MAX_SEGMENT_COUNT && !input.getOptionDetail && !input.getOptionColor) {
    const options = input.options.map(describeOption);
    const width = options.reduce(
      (total, { label }) => total + estimateTextWidth(label) + SEGMENT_PADDING_WIDTH,
      0,
    );
    if (width <= MAX_SEGMENTS_WIDTH / (input.isHalfWidth ? 2 : 1)) {
      return (
        <FieldFrame {...texts}>
          <SegmentedControl
            label={texts.label}
            options={options}
            selectedId={selectedId}
            onSelect={selectOption}
          />
        </FieldFrame>
      );
    }
  }

  const pickerProps = {
    title: texts.label,
    selectedId,
    onSelect: selectOption,
    onClose: () => setIsOpen(false),
  };
  const { label, detail, leading } = describeOption(selectedId);
  return (
    <>
      <SelectField
        {...texts}
        valueText={label}
        detail={detail}
        leading={leading}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && input.isCurrency && <CurrencyPicker {...pickerProps} />}
      {isOpen && !input.isCurrency && (
        <OptionSheet {...pickerProps} options={input.options.map(describeOption)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ swatch: { width: 22, height: 22, borderRadius: 11, borderWidth: 1 } });
