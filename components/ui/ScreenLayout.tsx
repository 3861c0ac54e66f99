import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { MAX_CONTENT_WIDTH } from '@/constants/tokens';
import { createStylesHook, useTheme } from '@/context/theme-context';

const GLOW_SIZE = 300;

function AccentGlow(): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <Svg width={GLOW_SIZE} height={GLOW_SIZE} style={useStyles().glow} aria-hidden>
      <Defs>
        <RadialGradient id={gradientId} cx="100%" cy="0%" r="100%">
          <Stop offset="0" stopColor={colors.accent} stopOpacity={0.19} />
          <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={GLOW_SIZE} height={GLOW_SIZE} fill={`url(#${gradientId})`} />
    </Svg>
  );
}

/** The root of every screen: background, accent glow, top safe area and the tablet's content width. */
export function ScreenLayout({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <AccentGlow />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  glow: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
  content: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
}));
