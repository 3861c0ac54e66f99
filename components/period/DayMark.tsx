import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { addOpacity, getTheme, type ColorName } from '@/constants/app-theme';
import { createStylesHook } from '@/context/theme-context';
import type { DayKind } from '@/lib/period/calendar-days';

type Props = { kind?: DayKind; size: number; day?: number; isToday?: boolean };

const TEXT_COLORS: Record<DayKind, ColorName> = {
  logged: 'onAccent',
  predicted: 'accent',
  fertile: 'text',
  ovulation: 'onAccent',
};

/** Period days are round and fertile days square, so that color is not the only signal. */
export function DayMark({ kind, size, day, isToday }: Props): ReactNode {
  const styles = useStyles();
  const isSquare = kind === 'fertile' || kind === 'ovulation';
  const borderRadius = isSquare ? size / 4 : size / 2;
  return (
    <View style={[styles.ring, isToday && styles.todayRing, { borderRadius: borderRadius + 3 }]}>
      <View style={[styles.mark, kind && styles[kind], { width: size, height: size, borderRadius }]}>
        {day !== undefined && (
          <AppText
            variant="label"
            color={kind ? TEXT_COLORS[kind] : 'text'}
            maxFontSizeMultiplier={1.3}
            style={styles.day}
          >
            {day}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((theme) => {
  const { colors } = theme;
  const fertileColor = getTheme({ ...theme, accentId: 'networking' }).colors.accent;
  return {
    ring: { padding: 1, borderWidth: 2, borderColor: 'transparent' },
    todayRing: { borderColor: colors.text },
    mark: { alignItems: 'center', justifyContent: 'center' },
    day: { fontSize: 14 },
    logged: { backgroundColor: colors.accent },
    predicted: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.accent },
    fertile: { backgroundColor: addOpacity(fertileColor, 0.2) },
    ovulation: { backgroundColor: fertileColor },
  };
});
