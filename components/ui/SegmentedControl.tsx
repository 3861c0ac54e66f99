import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/tokens';
import { createStylesHook } from '@/context/theme-context';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type Props<Id extends string> = {
  label: string;
  options: readonly { id: Id; label: string }[];
  selectedId: string;
  onSelect: (id: Id) => void;
};

export function SegmentedControl<Id extends string>({
  label,
  options,
  selectedId,
  onSelect,
}: Props<Id>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.id === selectedId;
        return (
          <Touchable
            key={option.id}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onSelect(option.id)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText variant="strong" color={isSelected ? 'onAccent' : 'secondaryText'} style={styles.label}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.field - 3,
  },
  selected: { backgroundColor: colors.accent },
  label: { fontSize: 14, textAlign: 'center' },
}));
