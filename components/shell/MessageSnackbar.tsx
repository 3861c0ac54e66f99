import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Surface } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useKeyboardHeight } from '@/components/ui/use-keyboard-height';
import { usePaperTheme } from '@/components/ui/use-paper-theme';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/tokens';
import { hideSnackbar, type SnackbarMessage } from '@/context/snackbar';
import { createStylesHook } from '@/context/theme-context';

const TAB_BAR_CLEARANCE = 72;
const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 7000;

export function MessageSnackbar({ message: { text, action } }: { message: SnackbarMessage }): ReactNode {
  const styles = useStyles();
  const theme = usePaperTheme();
  const bottom = useSafeAreaInsets().bottom + Math.max(TAB_BAR_CLEARANCE, useKeyboardHeight() + SPACING.sm);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(hideSnackbar, action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [text, action]);

  // Without an action, touches pass through to the keypad or list underneath.
  return (
    <View pointerEvents={action ? 'box-none' : 'none'} style={[styles.position, { bottom }]}>
      <Surface theme={theme} elevation={2} style={styles.snackbar}>
        <View style={styles.content}>
          <AppText color="background" style={styles.text}>
            {text}
          </AppText>
          {action && (
            <Touchable
              label={action.label}
              onPress={() => {
                hideSnackbar();
                action.onPress();
              }}
              style={styles.action}
            >
              <AppText variant="strong" color="background">
                {action.label}
              </AppText>
            </Touchable>
          )}
        </View>
      </Surface>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  position: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, alignItems: 'center' },
  snackbar: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderRadius: RADIUS.field,
    backgroundColor: colors.text,
  },
  content: { flexDirection: 'row', alignItems: 'center', minHeight: 48 },
  text: { flex: 1, paddingVertical: SPACING.md, paddingHorizontal: SPACING.lg },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '50%',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
}));
