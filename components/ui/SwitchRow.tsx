import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/tokens';
import { createStylesHook } from '@/context/theme-context';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type Props = { label: string; hint?: string; isOn: boolean; onChange: (isOn: boolean) => void };

/** The whole row is the switch, so the target is wide and a screen reader meets one control. */
export function SwitchRow({ label, hint, isOn, onChange }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <View style={styles.texts}>
        <AppText variant="strong">{label}</AppText>
        {hint ? (
          <AppText variant="caption" color="secondaryText">
            {hint}
          </AppText>
        ) : null}
      </View>
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, chartColors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: MIN_TOUCH_SIZE },
  texts: { flex: 1 },
  track: { width: 48, padding: 3, borderRadius: RADIUS.pill, backgroundColor: chartColors.gray },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill, backgroundColor: colors.card },
}));
