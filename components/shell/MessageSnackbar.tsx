import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { AppText } from '@/components/ui/AppText';
import { useKeyboardHeight } from '@/components/ui/use-keyboard-height';
import { usePaperTheme } from '@/components/ui/use-paper-theme';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/constants/tokens';
import { hideSnackbar, type SnackbarMessage } from '@/context/snackbar';

const TAB_BAR_CLEARANCE = 64;
const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 6000;

export function MessageSnackbar({ message }: { message: SnackbarMessage }): ReactNode {
  const theme = usePaperTheme();
  const keyboardHeight = useKeyboardHeight();
  useEffect(() => AccessibilityInfo.announceForAccessibility(message.text), [message]);
  return (
    <Snackbar
      visible
      theme={theme}
      onDismiss={hideSnackbar}
      duration={message.action ? DURATION_WITH_ACTION_MS : DURATION_MS}
      action={message.action}
      wrapperStyle={[styles.wrapper, { bottom: Math.max(TAB_BAR_CLEARANCE, keyboardHeight) }]}
      style={styles.snackbar}
    >
      <AppText color="background">{message.text}</AppText>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  snackbar: { borderRadius: RADIUS.field, marginHorizontal: SPACING.lg },
});
