import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FieldError } from '@/components/form/FieldFrame';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/tokens';
import { useCalculatorSession, useFieldError } from '@/context/calculator-session';
import { useFormatter } from '@/context/preferences';
import { getFieldRows } from '@/lib/calculators/form-values';
import type { RowsInput } from '@/lib/calculators/inputs/input';
import { createEmptyRow } from '@/lib/calculators/inputs/rows-input';
import { createMessage } from '@/lib/text/display-text';
import { AddButton } from './FieldList';
import { getLabelKey, type FieldProps } from './field-props';
import { RowEditor } from './RowEditor';

/** Rows that hold more fields than this start as one-line summaries, so that the results stay in reach. */
const MAX_EXPANDED_FIELD_COUNT = 8;

export function RowsField(props: FieldProps<RowsInput<unknown>>): ReactNode {
  const { path, input } = props;
  const { translate, hasTranslation, formatText } = useFormatter();
  const { form, store, exampleContext } = useCalculatorSession();
  const { fields: rows, append, remove } = useFieldArray({ control: form.control, name: path });
  const error = useFieldError(path);
  const key = getLabelKey(props);
  const fieldCount = rows.length * Object.keys(input.fields).length;
  const startsCollapsed = fieldCount > MAX_EXPANDED_FIELD_COUNT;

  function addRow(): void {
    const previousRow = getFieldRows(store.getState().formValues[path]).at(-1);
    append(createEmptyRow(input.fields, exampleContext, previousRow), { shouldFocus: false });
  }

  return (
    <View style={styles.rows}>
      {rows.length > 0 && (
        <View>
          <AppText role="heading" variant="section">
            {translate(`inputs.${key}`)}
          </AppText>
          {hasTranslation(`hints.${key}`) && (
            <AppText variant="caption" color="secondaryText">
              {translate(`hints.${key}`)}
            </AppText>
          )}
        </View>
      )}
      <View>
        {rows.map((row, index) => (
          <RowEditor
            key={row.id}
            path={path}
            index={index}
            fields={input.fields}
            title={formatText(createMessage(`rows.${key}.title`, { number: index + 1 }))}
            startsCollapsed={startsCollapsed}
            onRemove={rows.length > input.minRowCount ? () => remove(index) : undefined}
          />
        ))}
      </View>
      {error ? <FieldError text={error} /> : null}
      {rows.length < input.maxRowCount && <AddButton label={translate(`rows.${key}.add`)} onPress={addRow} />}
    </View>
  );
}

const styles = StyleSheet.create({ rows: { gap: SPACING.sm } });
