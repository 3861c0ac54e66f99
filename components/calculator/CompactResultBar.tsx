import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { GradientPanel } from '@/components/ui/GradientPanel';
import { ValueText } from '@/components/ui/ValueText';
import { RADIUS, SPACING } from '@/constants/tokens';
import { useSessionState } from '@/context/calculator-session';
import { useFormatter } from '@/context/preferences';
import { CompactSaveButton } from './ResultActions';
import { useResultTexts } from './use-result-texts';

/** Keeps the result, and any urgent warning, in view after the result panel has scrolled away. */
export function CompactResultBar(): ReactNode {
  const { formatText } = useFormatter();
  const { label, segments } = useResultTexts();
  const alert = useSessionState(({ evaluation }) =>
    evaluation.status === 'ok' ? evaluation.alert : undefined,
  );
  return (
    <GradientPanel testID="compact-result" style={styles.bar}>
      <View style={styles.texts}>
        <AppText variant="caption" color="onGradient" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {label}
        </AppText>
        <ValueText variant="cardValue" color="onGradient" segments={segments} numberOfLines={2} />
        {alert && (
          <AppText variant="label" color="onGradient">
            {formatText(alert)}
          </AppText>
        )}
      </View>
      <CompactSaveButton />
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.card,
    paddingVertical: 6,
    paddingLeft: SPACING.lg,
    paddingRight: 6,
  },
  texts: { flex: 1 },
});
