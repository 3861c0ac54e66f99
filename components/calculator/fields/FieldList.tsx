import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { estimateTextWidth } from '@/lib/text/text-width';
import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/tokens';
import { useSessionState } from '@/context/calculator-session';
import { useFormatter } from '@/context/preferences';
import { getValueAtPath, isEmptyField, isQuantityValue } from '@/lib/calculators/form-values';
import type { Inputs } from '@/lib/calculators/inputs/input';
import { isTwoPartUnit } from '@/lib/text/outputs';
import { ChoiceField } from './ChoiceField';
import { getLabelKey, type FieldProps } from './field-props';
import { NumberInputField } from './NumberInputField';
import { QuantityField } from './QuantityField';
import { RowsField } from './RowsField';
import { DateInputField, DurationField, TextInputField, ToggleField } from './SimpleFields';
import { TimeField } from './TimeField';

/** A field with a picker needs more room than a plain number. */
const MIN_HALF_WIDTHS = { number: 130, other: 140 };
/** The screen's and the card's padding on both sides, and the gap between two fields. */
const PAIR_MARGINS = 4 * SPACING.lg + SPACING.md;
/** Labels are 13 points, in a weight that is narrower than the estimate's. */
const LABEL_WIDTH_PER_EM = 12;

export function AddButton({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return <Button variant="text" icon="add" label={label} onPress={onPress} style={styles.addButton} />;
}

export function InputField({ input, ...props }: FieldProps): ReactNode {
  switch (input.type) {
    case 'number':
      return <NumberInputField {...props} input={input} />;
    case 'quantity':
      return <QuantityField {...props} input={input} />;
    case 'choice':
      return <ChoiceField {...props} input={input} />;
    case 'text':
      return <TextInputField {...props} input={input} />;
    case 'rows':
      return <RowsField {...props} input={input} />;
    case 'toggle':
      return <ToggleField {...props} input={input} />;
    case 'date':
      return <DateInputField {...props} input={input} />;
    case 'time':
      return <TimeField {...props} input={input} />;
    case 'duration':
      return <DurationField {...props} input={input} />;
  }
}

/** An optional field waits behind a "+" row until it is asked for, filled in or invalid. */
function FieldSlot({ path, input }: FieldProps): ReactNode {
  const { translate } = useFormatter();
  const label = translate(`inputs.${getLabelKey({ path, input })}`);
  const { width, fontScale } = useWindowDimensions();
  const isNeeded = useSessionState(
    ({ formValues, evaluation }) =>
      !input.isOptional ||
      !isEmptyField(getValueAtPath(formValues, path)) ||
      (evaluation.status === 'invalid' && evaluation.errors.some((error) => error.path === path)),
  );
  const hasTwoParts = useSessionState(({ formValues }) => {
    const value = getValueAtPath(formValues, path);
    return isQuantityValue(value) && isTwoPartUnit(value.unit);
  });
  const [openedBy, setOpenedBy] = useState<'content' | 'user' | undefined>(isNeeded ? 'content' : undefined);
  if (isNeeded && !openedBy) setOpenedBy('content');

  if (!openedBy) {
    return (
      <View style={styles.fullWidth}>
        <AddButton label={label} onPress={() => setOpenedBy('user')} />
      </View>
    );
  }
  // A label that wraps would push its box out of line with its neighbor's.
  const halfWidth = (Math.min(width, MAX_CONTENT_WIDTH) / fontScale - PAIR_MARGINS) / 2;
  const labelWidth = estimateTextWidth(label) * LABEL_WIDTH_PER_EM;
  const fitsPair =
    halfWidth >= Math.max(labelWidth, MIN_HALF_WIDTHS[input.type === 'number' ? 'number' : 'other']);
  return (
    <View style={input.isHalfWidth && fitsPair && !hasTwoParts ? styles.halfWidth : styles.fullWidth}>
      <InputField path={path} input={input} autoFocus={openedBy === 'user'} />
    </View>
  );
}

export function FieldList({ inputs, pathPrefix = '' }: { inputs: Inputs; pathPrefix?: string }): ReactNode {
  return (
    <View style={styles.list}>
      {Object.entries(inputs).map(([key, input]) => (
        <FieldSlot key={key} path={pathPrefix + key} input={input} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  fullWidth: { width: '100%' },
  halfWidth: { flexGrow: 1, flexBasis: '40%', minWidth: 0 },
  addButton: { justifyContent: 'flex-start', marginVertical: -6 },
});
