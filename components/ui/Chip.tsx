import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/tokens';
import { createStylesHook } from '@/context/theme-context';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

type Props = Omit<TouchableProps, 'children'> & {
  /** Makes the chip one of a group of options. */
  isSelected?: boolean;
};

export function Chip({ isSelected, ...props }: Props): ReactNode {
  const styles = useStyles();
  const isOption = isSelected !== undefined;
  return (
    <Touchable
      role={isOption ? 'radio' : 'button'}
      aria-checked={isSelected}
      {...props}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        <AppText variant="strong" color={isSelected ? 'onAccent' : 'text'} style={styles.label}>
          {props.label}
        </AppText>
      </View>
    </Touchable>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().group}>{children}</View>;
}

/** One line of chips that scrolls out to the screen's edges; its parent has the screen's side padding. */
export function ChipScroller({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 38,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  label: { fontSize: 14 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  scrollerContent: { paddingHorizontal: SPACING.lg, gap: SPACING.sm, alignItems: 'center' },
}));
