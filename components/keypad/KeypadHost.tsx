import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { SPACING } from '@/constants/tokens';
import { useBackPress } from '@/context/services';
import { createStylesHook } from '@/context/theme-context';
import { Keypad } from './Keypad';
import { createKeypadController, KeypadContext, useKeypad } from './keypad-controller';

type Props = {
  /** Draws the keys in the flow of a sheet instead of docking them at the screen's bottom. */
  isInline?: boolean;
  children: ReactNode;
};

function ActiveKeypad({ isInline }: Pick<Props, 'isInline'>): ReactNode {
  const { store, closeKeypad, pressKey } = useKeypad();
  const { layout, nextField } = useStore(store);
  const { bottom } = useSafeAreaInsets();
  const styles = useStyles();
  useBackPress(useIsFocused() && layout !== undefined && !isInline, closeKeypad);

  if (!layout) return null;
  return (
    <View style={!isInline && [styles.dock, { paddingBottom: Math.max(bottom, SPACING.sm) }]}>
      <Keypad layout={layout} hasNextField={nextField !== undefined} onKeyPress={pressKey} />
    </View>
  );
}

/** Shows the keypad after its children while one of their KeypadInputs is active. */
export function KeypadHost({ isInline, children }: Props): ReactNode {
  const [controller] = useState(createKeypadController);
  return (
    <KeypadContext value={controller}>
      {children}
      <ActiveKeypad isInline={isInline} />
    </KeypadContext>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  dock: {
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
