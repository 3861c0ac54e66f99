import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/tokens';

type Props = {
  name: string;
  /** Under the name. */
  detail?: ReactNode;
  /** Absent when the amount has no value in this row's unit. */
  value?: string;
  isTarget?: boolean;
  accessibilityHint: string;
  onPress: () => void;
};

/** The amount in one more unit or currency. A value that does not fit beside the name moves below it. */
export function ConversionRow({ name, detail, value = '—', isTarget = false, ...props }: Props): ReactNode {
  const color = isTarget ? 'accent' : 'text';
  return (
    <Touchable {...props} label={`${name}, ${value}`} aria-selected={isTarget} style={styles.row}>
      <View style={styles.texts}>
        <View style={styles.title}>
          <AppText color={color} variant={isTarget || detail ? 'strong' : 'body'} style={styles.texts}>
            {name}
          </AppText>
          {isTarget && <Icon name="checkmark-circle" size={17} color="accent" />}
        </View>
        {detail}
      </View>
      <AppText variant="strong" color={color} style={styles.value}>
        {value}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.md,
    minHeight: 48,
    paddingVertical: 10,
  },
  texts: { flexShrink: 1 },
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
