import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Text as SvgText, type TextProps } from 'react-native-svg';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useMeasuredWidth } from '@/components/ui/use-measured-width';
import type { ColorName } from '@/constants/app-theme';
import type { FontWeight } from '@/constants/tokens';
import { useFormatter } from '@/context/preferences';
import { useTheme } from '@/context/theme-context';
import type { DisplayText } from '@/lib/text/display-text';

export function ChartCard({ title, children }: { title?: DisplayText; children: ReactNode }): ReactNode {
  const { formatText } = useFormatter();
  return (
    <Card>
      {title && (
        <AppText role="heading" variant="strong">
          {formatText(title)}
        </AppText>
      )}
      {children}
    </Card>
  );
}

type CanvasProps = {
  height: number;
  /** What a screen reader says instead of the drawing. */
  summary: string;
  /** Returns SVG elements for the measured width, in points. */
  children: (width: number) => ReactNode;
};

/** A full-width SVG drawing with a spoken summary. */
export function ChartCanvas({ height, summary, children }: CanvasProps): ReactNode {
  const [width, handleLayout] = useMeasuredWidth();
  return (
    <View accessible role="img" aria-label={summary} onLayout={handleLayout} style={{ height }}>
      {width > 0 && (
        <Svg width={width} height={height}>
          {children(width)}
        </Svg>
      )}
    </View>
  );
}

type ChartTextProps = Omit<TextProps, 'children' | 'color'> & {
  text: string;
  color?: ColorName;
  weight?: FontWeight;
};

/** SVG text in the app's typeface, centered on `x` unless `textAnchor` says otherwise. */
export function ChartText({
  text,
  color = 'secondaryText',
  weight = 'regular',
  ...props
}: ChartTextProps): ReactNode {
  const { colors, fonts } = useTheme();
  return (
    <SvgText
      fontFamily="sans-serif"
      {...fonts[weight]}
      fontSize={12}
      fill={colors[color]}
      textAnchor="middle"
      {...props}
    >
      {text}
    </SvgText>
  );
}
