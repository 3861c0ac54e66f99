import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Rect } from 'react-native-svg';
import { ChartCanvas, ChartCard, ChartText } from '@/components/charts/ChartCard';
import { AppText } from '@/components/ui/AppText';
import { estimateTextWidth } from '@/lib/text/text-width';
import { useFormatter } from '@/context/preferences';
import { useTheme } from '@/context/theme-context';
import type { AspectRatioDiagram, PixelSize } from '@/lib/calculators/software/diagrams';
import { createMessage } from '@/lib/text/display-text';

const CANVAS_HEIGHT = 180;
const STROKE_WIDTH = 2;
const RATIO_FONT_SIZE = 24;

export function AspectRatioView({
  visual: { size, ratioText, targetBox },
}: {
  visual: AspectRatioDiagram;
}): ReactNode {
  const { formatText } = useFormatter();
  const { colors } = useTheme();
  const describeSize = (key: string, { width, height }: PixelSize): string =>
    formatText(createMessage(key, { width: String(width), height: String(height) }));
  const ratio = formatText(ratioText);

  function drawRectangles(canvasWidth: number): ReactNode {
    const bounds = targetBox ?? size;
    const scale = Math.min(
      (canvasWidth - 2 * STROKE_WIDTH) / bounds.width,
      (CANVAS_HEIGHT - 2 * STROKE_WIDTH) / bounds.height,
    );
    const getCenteredFrame = (pixels: PixelSize) => {
      const [width, height] = [pixels.width, pixels.height].map((side) => Math.max(side * scale, 1));
      return { x: (canvasWidth - width) / 2, y: (CANVAS_HEIGHT - height) / 2, width, height };
    };
    const frame = getCenteredFrame(size);
    const doesRatioFit =
      frame.width > (estimateTextWidth(ratio) + 1) * RATIO_FONT_SIZE && frame.height > 1.5 * RATIO_FONT_SIZE;
    return (
      <>
        {targetBox && (
          <Rect
            {...getCenteredFrame(targetBox)}
            rx={4}
            fill="none"
            stroke={colors.secondaryText}
            strokeDasharray="5 4"
          />
        )}
        <Rect {...frame} rx={4} fill={colors.accentTint} stroke={colors.accent} strokeWidth={STROKE_WIDTH} />
        {doesRatioFit && (
          <ChartText
            text={ratio}
            x={canvasWidth / 2}
            y={CANVAS_HEIGHT / 2 + 8}
            fontSize={RATIO_FONT_SIZE}
            weight="bold"
            color="text"
          />
        )}
      </>
    );
  }

  return (
    <ChartCard>
      <ChartCanvas height={CANVAS_HEIGHT} summary={ratio}>
        {drawRectangles}
      </ChartCanvas>
      <AppText variant="strong" style={styles.caption}>
        {describeSize('labels.pixelSize', size)}
      </AppText>
      {targetBox && (
        <AppText variant="label" color="secondaryText" style={[styles.caption, styles.secondLine]}>
          {describeSize('labels.targetBox', targetBox)}
        </AppText>
      )}
    </ChartCard>
  );
}

const styles = StyleSheet.create({ caption: { textAlign: 'center' }, secondLine: { marginTop: -10 } });
