import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useCardStyles } from '@/components/ui/Card';
import { AfterFirstFrame } from '@/components/ui/Deferred';
import { GradientPanel } from '@/components/ui/GradientPanel';
import { IconButton } from '@/components/ui/IconButton';
import { ValueText } from '@/components/ui/ValueText';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/tokens';
import { useServices } from '@/context/services';
import { createStylesHook } from '@/context/theme-context';
import type { TextSegment } from '@/lib/text/formatter';

type Props = {
  /** An AmountCard. */
  source: ReactNode;
  /** The pill that chooses the target unit or currency. */
  targetPicker: ReactNode;
  swapLabel: string;
  onSwap: () => void;
  /** The result and its actions. */
  children: ReactNode;
};

/** That of an AmountCard without a message. */
const SOURCE_HEIGHT = 128;
const PANEL_GAP = 4;
const SWAP_RING_SIZE = MIN_TOUCH_SIZE + 2 * PANEL_GAP;

/** The amount above the result, joined by the swap button. */
export function ConverterPanels({ source, targetPicker, swapLabel, onSwap, children }: Props): ReactNode {
  const styles = useStyles();
  const { surface } = useCardStyles();
  const { playHaptic } = useServices();
  return (
    <View>
      <AfterFirstFrame fallback={<View style={[surface, styles.sourceFallback]} />}>{source}</AfterFirstFrame>
      <View style={styles.swapRing}>
        <IconButton
          icon="swap-vertical"
          color="accent"
          label={swapLabel}
          style={styles.swapButton}
          onPress={() => {
            playHaptic('key');
            onSwap();
          }}
        />
      </View>
      <GradientPanel style={styles.result}>
        <View style={styles.pickerRow}>{targetPicker}</View>
        {children}
      </GradientPanel>
    </View>
  );
}

/** The converted value with the lines that explain it. */
export function ConverterResult({
  segments,
  lines,
}: {
  segments: TextSegment[];
  lines: string[];
}): ReactNode {
  const styles = useStyles();
  return (
    <>
      <ValueText
        testID="result-value"
        variant="result"
        color="onGradient"
        segments={segments}
        style={styles.value}
      />
      <AppText testID="result-summary" color="onGradient" style={styles.lines}>
        {lines.join('\n')}
      </AppText>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  sourceFallback: { height: SOURCE_HEIGHT, borderRadius: RADIUS.panel },
  swapRing: {
    zIndex: 1,
    alignSelf: 'center',
    marginVertical: (PANEL_GAP - SWAP_RING_SIZE) / 2,
    padding: PANEL_GAP,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.background,
  },
  swapButton: { borderRadius: RADIUS.pill },
  result: { paddingTop: 22, borderTopLeftRadius: SPACING.sm, borderTopRightRadius: SPACING.sm },
  pickerRow: { flexDirection: 'row' },
  value: { textAlign: 'right' },
  lines: { minHeight: 20, fontSize: 14, lineHeight: 20, textAlign: 'right' },
}));
