import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/tokens';
import { useSessionState } from '@/context/calculator-session';
import { useFormatter } from '@/context/preferences';
import { getFieldRows } from '@/lib/calculators/form-values';
import type { Inputs } from '@/lib/calculators/inputs/input';
import { describeInputs, toStoredValues } from '@/lib/calculators/inputs/input-group';
import { createTextList } from '@/lib/text/display-text';
import { FieldList } from './FieldList';

type RowProps = {
  /** The path of the rows input. */
  path: string;
  index: number;
  fields: Inputs;
};

type Props = RowProps & { title: string; startsCollapsed: boolean; onRemove?: () => void };

/** Returns the values of a collapsed row in one line. */
function useRowSummary({ path, index, fields }: RowProps, isCollapsed: boolean): string | undefined {
  const { formatText, locale } = useFormatter();
  // As JSON, the row keeps its identity while other fields change.
  const rowJson = useSessionState(
    ({ formValues }) => isCollapsed && JSON.stringify(getFieldRows(formValues[path])[index]),
  );
  if (!rowJson) return undefined;
  const descriptions = describeInputs(fields, toStoredValues(fields, JSON.parse(rowJson), locale));
  return formatText(createTextList(descriptions.map((description) => description.value)));
}

/** One row of a rows input. It can be collapsed to a summary, except while it has an error. */
export function RowEditor({ title, startsCollapsed, onRemove, ...row }: Props): ReactNode {
  const { t } = useTranslation('calculator');
  const pathPrefix = `${row.path}.${row.index}.`;
  const hasError = useSessionState(
    ({ evaluation }) =>
      evaluation.status === 'invalid' && evaluation.errors.some(({ path }) => path.startsWith(pathPrefix)),
  );
  const [isCollapsed, setIsCollapsed] = useState(startsCollapsed);
  if (hasError && isCollapsed) setIsCollapsed(false);
  const summary = useRowSummary(row, isCollapsed);

  return (
    <View role="group" aria-label={title}>
      <Divider />
      <View style={styles.header}>
        <Touchable
          label={[title, summary].filter(Boolean).join(', ')}
          aria-expanded={!isCollapsed}
          onPress={() => setIsCollapsed(!isCollapsed)}
          style={styles.toggle}
        >
          <Icon name={isCollapsed ? 'chevron-forward' : 'chevron-down'} size={16} color="accent" />
          <View style={styles.texts}>
            <AppText variant="overline" color="accent">
              {title}
            </AppText>
            {summary ? <AppText>{summary}</AppText> : null}
          </View>
        </Touchable>
        {onRemove && (
          <IconButton
            icon="trash-outline"
            variant="plain"
            label={t('form.removeRow', { title })}
            onPress={onRemove}
            style={styles.removeButton}
          />
        )}
      </View>
      {!isCollapsed && (
        <View style={styles.fields}>
          <FieldList pathPrefix={pathPrefix} inputs={row.fields} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
  fields: { paddingBottom: SPACING.md },
  removeButton: { marginRight: -SPACING.md },
});
