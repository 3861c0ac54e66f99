import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChartCard } from '@/components/charts/ChartCard';
import { Divider } from '@/components/ui/Card';
import { FittedText } from '@/components/ui/FittedText';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/tokens';
import { useCalculatorSession } from '@/context/calculator-session';
import { useFormatter } from '@/context/preferences';
import { createStylesHook } from '@/context/theme-context';
import { getFieldText } from '@/lib/calculators/form-values';
import type { PermissionGridDiagram } from '@/lib/calculators/software/diagrams';
import { hasBit, SPECIAL_BITS, toggleModeBit, USER_CLASSES } from '@/lib/calculators/software/file-mode';

type CheckboxProps = { label: string; mode: number; bit: number };

const PERMISSION_IDS = ['read', 'write', 'execute'] as const;

function BitCheckbox({ label, mode, bit }: CheckboxProps): ReactNode {
  const { store, setFormValues } = useCalculatorSession();
  const styles = useStyles();
  const isChecked = hasBit(mode, bit);
  // The grid renders after the form, so a quick second tap must start from the form's text, not from `mode`.
  const toggleBit = (): void =>
    setFormValues({ permissions: toggleModeBit(getFieldText(store.getState().formValues.permissions), bit) });
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      onPress={toggleBit}
      style={[styles.checkbox, isChecked && styles.checked]}
    >
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        size={24}
        color={isChecked ? 'accent' : 'secondaryText'}
      />
    </Touchable>
  );
}

function ColumnTitles({ ids }: { ids: readonly string[] }): ReactNode {
  const { translate } = useFormatter();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      <View style={styles.rowTitle} />
      {ids.map((id) => (
        <FittedText
          key={id}
          text={translate(`labels.${id}`)}
          variant="label"
          color="secondaryText"
          style={styles.columnTitle}
        />
      ))}
    </View>
  );
}

export function PermissionGridView({
  visual: { mode, warning },
}: {
  visual: PermissionGridDiagram;
}): ReactNode {
  const { translate, formatText } = useFormatter();
  const styles = useStyles();
  const getLabel = (id: string): string => translate(`labels.${id}`);
  return (
    <>
      <ChartCard>
        <View style={styles.rows}>
          <ColumnTitles ids={PERMISSION_IDS} />
          {USER_CLASSES.map((userClass) => (
            <View key={userClass.id} style={styles.row}>
              <FittedText text={getLabel(userClass.id)} variant="strong" style={styles.rowTitle} />
              {PERMISSION_IDS.map((id) => (
                <BitCheckbox
                  key={id}
                  label={[userClass.id, id].map(getLabel).join(', ')}
                  mode={mode}
                  bit={userClass[id]}
                />
              ))}
            </View>
          ))}
        </View>
        <Divider />
        <View style={styles.rows}>
          <ColumnTitles ids={Object.keys(SPECIAL_BITS)} />
          <View style={styles.row}>
            <FittedText text={getLabel('special')} variant="strong" style={styles.rowTitle} />
            {Object.entries(SPECIAL_BITS).map(([id, bit]) => (
              <BitCheckbox key={id} label={getLabel(id)} mode={mode} bit={bit} />
            ))}
          </View>
        </View>
      </ChartCard>
      {warning && <Notice tone="warning" text={formatText(warning)} />}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  rows: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  rowTitle: { width: '26%' },
  columnTitle: { flex: 1, textAlign: 'center' },
  checkbox: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    backgroundColor: colors.field,
  },
  checked: { backgroundColor: colors.accentTint },
}));
