import type { ReactNode } from 'react';
import { PixelRatio, type TextProps } from 'react-native';
import type { ColorName } from '@/constants/app-theme';
import { TEXT_VARIANTS, type TextVariant } from '@/constants/tokens';
import { AppText, getMaxFontScale } from './AppText';
import { estimateTextWidth, fitFontSize } from '@/lib/text/text-width';
import { useMeasuredWidth } from './use-measured-width';

type Props = TextProps & { text: string; variant: TextVariant; color?: ColorName };

const MIN_FONT_SIZE = 10;

/** Wraps between words and shrinks until its longest word fits. Its width must come from its parent. */
export function FittedText({ text, variant, style, ...props }: Props): ReactNode {
  const [width, handleLayout] = useMeasuredWidth();
  const { size, lineHeight } = TEXT_VARIANTS[variant];
  const fontScale = Math.min(
    PixelRatio.getFontScale(),
    props.maxFontSizeMultiplier ?? getMaxFontScale(variant),
  );
  // Japanese may break between any two characters, so only short runs are kept on one line.
  const words = text.split(/[ -]|(?<=[\u2E80-\uFFEF]{8})/);
  const wordWidth = Math.max(...words.map(estimateTextWidth)) * fontScale;
  const fontSize = fitFontSize(wordWidth, width, MIN_FONT_SIZE / fontScale, size);
  const fittedStyle = fontSize < size && { fontSize, lineHeight: Math.ceil((fontSize * lineHeight) / size) };
  return (
    <AppText {...props} variant={variant} onLayout={handleLayout} style={[style, fittedStyle]}>
      {text}
    </AppText>
  );
}
