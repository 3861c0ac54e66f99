import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/tokens';
import { useSessionState } from '@/context/calculator-session';
import { useFormatter } from '@/context/preferences';
import { getValueAtPath, isEmptyField } from '@/lib/calculators/form-values';
import type { Inputs } from '@/lib/calculators/inputs/input';
import { ChoiceField } from './ChoiceField';
import { getLabelKey, type FieldProps } from './field-props';
import { NumberInputField } from './NumberInputField';
import { QuantityField } from './QuantityField';
import { RowsField } from './RowsField';
import { DateInputField, DurationField, TextInputField, ToggleField } from './SimpleFields';
import { TimeField } from './TimeField';

/** The screen width from which two half-width fields fit. A field with a picker needs more room. */
const MIN_PAIR_WIDTHS = { number: 300, other: 360 };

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
  const { width, fontScale } = useWindowDimensions();
  const isNeeded = useSessionState(
    ({ formValues, evaluation }) =>
      !input.isOptional ||
      !isEmptyField(getValueAtPath(formValues, path)) ||
      (evaluation.status === 'invalid' && evaluation.errors.some((error) => error.path === path)),
  );
  const [openedBy, setOpenedBy] = useState<'content' | 'user' | undefined>(isNeeded ? 'content' : undefined);
  if (isNeeded && !openedBy) setOpenedBy('content');

  if (!openedBy) {
    return (
      <View style={styles.fullWidth}>
        <AddButton
          label={translate(`inputs.${getLabelKey({ path, input })}`)}
          onPress={() => setOpenedBy('user')}
        />
      </View>
    );
  }
  const fitsPair = width / fontScale >= MIN_PAIR_WIDTHS[input.type === 'number' ? 'number' : 'other'];
  return (
    <View style={input.isHalfWidth && fitsPair ? styles.halfWidth : styles.fullWidth}>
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
