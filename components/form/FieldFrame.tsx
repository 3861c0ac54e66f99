import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { SPACING } from '@/constants/tokens';
import { useRevealField } from './FormScrollView';
import { useInputStyles } from './input-styles';

export type FieldTexts = {
  label: string;
  error?: string;
  /** The value that was read from the typed text. */
  echo?: string;
  hint?: string;
};

export function FieldError({ text }: { text: string }): ReactNode {
  useAnnouncement(text, { isInitialAnnounced: true });
  return (
    <View style={styles.error}>
      <Icon name="alert-circle" size={17} color="error" />
      <AppText testID="field-error" variant="label" color="error" style={styles.errorText}>
        {text}
      </AppText>
    </View>
  );
}

type FrameProps = FieldTexts & {
  /** Keeps the field scrolled into view. */ isActive?: boolean;
  children: ReactNode;
};

/** A label above any control, with its message below. */
export function FieldFrame({ label, error, echo, hint, isActive, children }: FrameProps): ReactNode {
  const frameRef = useRef<View>(null);
  const revealField = useRevealField();
  useEffect(() => {
    if (!isActive) return undefined;
    revealField(frameRef.current);
    return () => revealField(null);
  }, [isActive, revealField]);

  return (
    <View ref={frameRef} collapsable={false} style={styles.frame}>
      <AppText variant="label" color="secondaryText">
        {label}
      </AppText>
      {children}
      {error ? <FieldError text={error} /> : null}
      {echo && !error ? (
        <AppText variant="label" color="accent">
          {echo}
        </AppText>
      ) : null}
      {hint ? (
        <AppText variant="caption" color="secondaryText">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

type BoxProps = { isActive?: boolean; isInvalid?: boolean; children: ReactNode };

/** The bordered box around one or more inputs and their suffixes. */
export function FieldBox({ isActive, isInvalid, children }: BoxProps): ReactNode {
  const { box, activeBox, invalidBox } = useInputStyles();
  return <View style={[box, isActive && activeBox, isInvalid && invalidBox]}>{children}</View>;
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  error: { flexDirection: 'row', gap: SPACING.xs },
  errorText: { flex: 1 },
});
