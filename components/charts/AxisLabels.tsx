import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useMeasuredWidth } from '@/components/ui/use-measured-width';
import { getLabelWidth, positionLabels } from './label-layout';

export type AxisLabel = { /** From 0 to 1. */ share: number; text: string; detail?: string };

const LINE_HEIGHT = 17;
const MAX_FONT_SCALE = 1.3;

/** Labels under a horizontal bar. One that would overlap another moves down a line. */
export function AxisLabels({ labels }: { labels: AxisLabel[] }): ReactNode {
  const [width, handleLayout] = useMeasuredWidth();
  const fontScale = Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE);
  const labelHeight = LINE_HEIGHT * fontScale * (labels.some((label) => label.detail) ? 2 : 1);
  const extents = labels.map(({ share, text, detail = '' }) => ({
    x: share * width,
    width: Math.min(width, Math.max(getLabelWidth(text), getLabelWidth(detail)) * fontScale + 4),
  }));
  const positions = width > 0 ? positionLabels(extents, width) : [];
  const lineCount = Math.max(0, ...positions.map((position) => position.lineIndex)) + 1;

  return (
    <View onLayout={handleLayout} style={{ height: lineCount * labelHeight }}>
      {positions.map(({ x, lineIndex }, index) => {
        const { text, detail } = labels[index];
        const left = x - extents[index].width / 2;
        const right = width - left - extents[index].width;
        // The box is anchored at the nearer edge, so a label wider than its estimate grows inward.
        const box =
          left < 1 ? styles.atStart : right < 1 ? styles.atEnd : { left: left - 40, right: right - 40 };
        return (
          <View key={index} style={[styles.label, box, { top: lineIndex * labelHeight }]}>
            <AppText
              variant="caption"
              color={detail ? 'text' : 'secondaryText'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {text}
            </AppText>
            {detail ? (
              <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {detail}
              </AppText>
            ) : null}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', alignItems: 'center' },
  atStart: { left: 0, alignItems: 'flex-start' },
  atEnd: { right: 0, alignItems: 'flex-end' },
});
