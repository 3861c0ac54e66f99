import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { ChartText } from '@/components/charts/ChartCard';
import { estimateTextWidth } from '@/lib/text/text-width';

export type Point = { x: number; y: number };

type TextPlacement = Point & { anchor?: 'start' | 'middle' | 'end'; maxWidth?: number };

/** The width of a Drawing in its own coordinates. */
export const DRAWING_WIDTH = 320;
/** In points. */
export const MAX_DRAWING_WIDTH = 420;

const LINE_HEIGHT = 17;
const TEXT_STYLES = {
  caption: { size: 12, weight: 'medium', color: 'secondaryText' },
  value: { size: 15, weight: 'bold', color: 'text' },
  computedValue: { size: 15, weight: 'bold', color: 'accent' },
  formula: { size: 12, weight: 'medium', color: 'accent' },
} as const;

/** A picture that scales to its parent's width. A screen reader says `label` in its place. */
export function Drawing({
  height,
  label,
  children,
}: {
  height: number;
  label: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.frame, { aspectRatio: DRAWING_WIDTH / height }]}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${DRAWING_WIDTH} ${height}`}>
        {children}
      </Svg>
    </View>
  );
}

/** One line with its baseline at `y`, which shrinks to `maxWidth`. */
export function DrawingText(
  props: TextPlacement & { text: string; variant: keyof typeof TEXT_STYLES },
): ReactNode {
  const { x, y, anchor = 'middle', maxWidth = DRAWING_WIDTH, text, variant } = props;
  const { size, ...style } = TEXT_STYLES[variant];
  const fontSize = Math.min(size, maxWidth / estimateTextWidth(text));
  return <ChartText {...style} x={x} y={y} textAnchor={anchor} fontSize={fontSize} text={text} />;
}

/** A value under its caption, centered vertically on `y`. A computed value has the accent color. */
export function DrawingLabel(
  props: TextPlacement & { caption: string; value: string; isComputed?: boolean; formula?: string },
): ReactNode {
  const { caption, value, isComputed, formula, y, ...placement } = props;
  const captionY = y - (formula ? 13 : 4);
  return (
    <>
      <DrawingText {...placement} y={captionY} variant="caption" text={caption} />
      <DrawingText
        {...placement}
        y={captionY + LINE_HEIGHT}
        variant={isComputed ? 'computedValue' : 'value'}
        text={value}
      />
      {formula && (
        <DrawingText {...placement} y={captionY + 2 * LINE_HEIGHT} variant="formula" text={formula} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: MAX_DRAWING_WIDTH, alignSelf: 'center' },
});
