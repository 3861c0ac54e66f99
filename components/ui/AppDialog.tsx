import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Modal } from 'react-native-paper';
import { RADIUS, SPACING } from '@/constants/tokens';
import { createStylesHook } from '@/context/theme-context';
import { AppText } from './AppText';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { useKeyboardHeight } from './use-keyboard-height';
import { usePaperTheme } from './use-paper-theme';

type Props = {
  title: string;
  description?: string;
  confirm?: { label: string; onPress: () => void; isDestructive?: boolean; isDisabled?: boolean };
  /** Swaps the two buttons. */
  isConfirmFirst?: boolean;
  cancelLabel?: string;
  onCancel: () => void;
  /** Whether a tap outside cancels. Turn it off while the dialog holds typed text. */
  isDismissable?: boolean;
  children?: ReactNode;
};

/** A dialog that is open while it is mounted. */
export function AppDialog(props: Props): ReactNode {
  const { title, description, confirm, cancelLabel, onCancel, isDismissable = true, children } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const theme = usePaperTheme();
  const keyboardHeight = useKeyboardHeight();
  return (
    <Overlay>
      <Modal
        visible
        theme={theme}
        dismissable={isDismissable}
        dismissableBackButton={isDismissable}
        overlayAccessibilityLabel={t('close')}
        onDismiss={onCancel}
        style={{ paddingBottom: keyboardHeight }}
        contentContainerStyle={styles.dialog}
      >
        <ScrollView
          role="alertdialog"
          aria-label={title}
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
          contentContainerStyle={styles.content}
        >
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {description ? <AppText color="secondaryText">{description}</AppText> : null}
          {children}
          <View style={[styles.actions, props.isConfirmFirst && styles.reversed]}>
            <Button
              variant="outlined"
              label={cancelLabel ?? t('cancel')}
              onPress={onCancel}
              style={styles.action}
            />
            {confirm && (
              <Button
                variant={confirm.isDestructive ? 'danger' : 'primary'}
                label={confirm.label}
                disabled={confirm.isDisabled}
                onPress={confirm.onPress}
                style={styles.action}
              />
            )}
          </View>
        </ScrollView>
      </Modal>
    </Overlay>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 420,
    maxHeight: '90%',
    borderRadius: RADIUS.panel,
    backgroundColor: colors.card,
  },
  scrollView: { flexGrow: 0 },
  content: { padding: 20, gap: SPACING.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.sm },
  reversed: { flexDirection: 'row-reverse', flexWrap: 'wrap-reverse' },
  action: { flexGrow: 1, minHeight: 48, borderRadius: 14 },
}));
