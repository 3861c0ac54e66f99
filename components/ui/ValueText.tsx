import type { ReactNode } from 'react';
import { PixelRatio, Text, type TextProps, type TextStyle } from 'react-native';
import type { ColorName } from '@/constants/app-theme';
import { TEXT_VARIANTS, type TextVariant } from '@/constants/tokens';
import { useTheme } from '@/context/theme-context';
import type { TextSegment } from '@/lib/text/formatter';
import { AppText, getMaxFontScale } from './AppText';
import { estimateTextWidth, fitFontSize } from '@/lib/text/text-width';
import { useMeasuredWidth } from './use-measured-width';

type Props = TextProps & { segments: TextSegment[]; variant: TextVariant; color?: ColorName };

export const NO_VALUE_SEGMENTS: TextSegment[] = [{ text: '—', isUnit: false }];

const MIN_FONT_SIZE = 14;
const MIN_UNIT_FONT_SIZE = 12;
const UNIT_SCALE = 0.52;
const TABULAR_FIGURES: TextStyle = { fontVariant: ['tabular-nums'] };

/**
 * A large value with smaller units. It shrinks to fit on one line, then wraps; it is never cut off.
 * Its width must come from its parent.
 */
export function ValueText({ segments, variant, color = 'text', style, ...props }: Props): ReactNode {
  const { colors, fonts } = useTheme();
  const [width, handleLayout] = useMeasuredWidth();
  const { size, lineHeight } = TEXT_VARIANTS[variant];
  const unitScale = Math.max(UNIT_SCALE, MIN_UNIT_FONT_SIZE / size);
  const textWidth = segments.reduce(
    (total, { text, isUnit }) => total + estimateTextWidth(text) * (isUnit ? unitScale : 1),
    0,
  );
  const fontScale = Math.min(PixelRatio.getFontScale(), getMaxFontScale(variant));
  const minSize = Math.max(MIN_FONT_SIZE, size / 2);
  const fontSize = fitFontSize(textWidth * fontScale, width, minSize, size);
  const unitStyle = {
    ...fonts.medium,
    fontSize: Math.max(Math.round(fontSize * unitScale), 11),
    letterSpacing: 0,
    color: color === 'text' ? colors.secondaryText : colors[color],
  };

  return (
    <AppText
      {...props}
      variant={variant}
      color={color}
      onLayout={handleLayout}
      style={[
        TABULAR_FIGURES,
        style,
        fontSize < size && { fontSize, letterSpacing: -0.3 },
        fontSize === minSize && { lineHeight: Math.ceil(minSize * 1.3), minHeight: lineHeight },
      ]}
    >
      {segments.map(({ text, isUnit }, index) =>
        isUnit ? (
          <Text key={index} style={unitStyle}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}
