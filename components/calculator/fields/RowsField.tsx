import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldError } from '@/components/form/FieldFrame';
import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/tokens';
import { useCalculatorSession, useFieldError } from '@/context/calculator-session';
import { useFormatter } from '@/context/preferences';
import { getFieldRows } from '@/lib/calculators/form-values';
import type { RowsInput } from '@/lib/calculators/inputs/input';
import { createEmptyRow } from '@/lib/calculators/inputs/rows-input';
import { createMessage } from '@/lib/text/display-text';
import { AddButton, FieldList } from './FieldList';
import { getLabelKey, type FieldProps } from './field-props';

export function RowsField(props: FieldProps<RowsInput<unknown>>): ReactNode {
  const { path, input } = props;
  const { t } = useTranslation('calculator');
  const { translate, hasTranslation, formatText } = useFormatter();
  const { form, store, exampleContext } = useCalculatorSession();
  const { fields: rows, append, remove } = useFieldArray({ control: form.control, name: path });
  const error = useFieldError(path);
  const key = getLabelKey(props);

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
      {rows.map((row, index) => {
        const title = formatText(createMessage(`rows.${key}.title`, { number: index + 1 }));
        return (
          <View key={row.id} role="group" aria-label={title} style={styles.row}>
            <Divider />
            <View style={styles.rowHeader}>
              <AppText variant="overline" color="accent" style={styles.rowTitle}>
                {title}
              </AppText>
              {rows.length > input.minRowCount && (
                <IconButton
                  icon="trash-outline"
                  variant="plain"
                  label={t('form.removeRow', { title })}
                  onPress={() => remove(index)}
                  style={styles.removeButton}
                />
              )}
            </View>
            <FieldList pathPrefix={`${path}.${index}.`} inputs={input.fields} />
          </View>
        );
      })}
      {error ? <FieldError text={error} /> : null}
      {rows.length < input.maxRowCount && <AddButton label={translate(`rows.${key}.add`)} onPress={addRow} />}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.md },
  row: { gap: SPACING.xs },
  rowHeader: { flexDirection: 'row', alignItems: 'center', minHeight: 32 },
  rowTitle: { flex: 1 },
  removeButton: { marginVertical: -6, marginRight: -SPACING.md },
});
