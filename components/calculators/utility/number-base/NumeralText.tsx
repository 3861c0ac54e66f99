import { useState, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { AppText, getMaxFontScale } from '@/components/ui/AppText';
import { estimateTextWidth, fitFontSize } from '@/lib/text/text-width';
import { Touchable } from '@/components/ui/Touchable';
import { useMeasuredWidth } from '@/components/ui/use-measured-width';
import type { ColorName } from '@/constants/app-theme';
import { MIN_TOUCH_SIZE, SPACING, TEXT_VARIANTS, type TextVariant } from '@/constants/tokens';
import { useFormatter } from '@/context/preferences';
import { useTheme } from '@/context/theme-context';
import { groupIntegerDigits, isGroupedBase, splitFractionDigits } from '@/lib/number-base/digit-groups';
import { countDigits, formatNumeral, type Numeral } from '@/lib/number-base/numeral';
import { localizeDecimalSeparator } from '@/lib/numbers/format-number';
import { getNumberSymbols, NO_BREAK_SPACE } from '@/lib/numbers/number-symbols';
import { createMessage } from '@/lib/text/display-text';

type Props = { numeral: Numeral; variant: TextVariant; color: ColorName; testID?: string };

/** Text shrinks to this size before it wraps. */
const MIN_FONT_SIZE = 20;
const MAX_UNCOLLAPSED_DIGIT_COUNT = 160;
const COLLAPSED_LINE_COUNT = 3;

/** Grouped, wrapping digits. Repeating digits have a top border, since native text has no overline. */
export function NumeralText({ numeral, variant, color, testID }: Props): ReactNode {
  const { locale, formatText, translate } = useFormatter();
  const { colors } = useTheme();
  const [width, handleLayout] = useMeasuredWidth();
  const [isExpanded, setIsExpanded] = useState(false);

  const chunks = splitFractionDigits(numeral);
  const groupGap = isGroupedBase(numeral.base) ? NO_BREAK_SPACE : '';
  const radixPoint = chunks.length > 0 ? getNumberSymbols(locale).decimalSeparator : '';
  const integerText = (numeral.isNegative ? '−' : '') + groupIntegerDigits(numeral) + radixPoint;
  const fractionText = chunks.map((chunk) => chunk.plainDigits + chunk.repeatingDigits).join(groupGap);

  const { size } = TEXT_VARIANTS[variant];
  const fontScale = Math.min(PixelRatio.getFontScale(), getMaxFontScale(variant));
  const textWidth = estimateTextWidth(integerText + fractionText) * fontScale;
  const fontSize = fitFontSize(textWidth, width, Math.min(MIN_FONT_SIZE, size), size);
  const textProps = {
    variant,
    color,
    style: [styles.digits, { fontSize, lineHeight: Math.ceil(fontSize * 1.2) }],
  };
  const overlineStyle = { borderTopWidth: Math.max(1.5, fontSize / 16), borderTopColor: colors[color] };

  const isCollapsible = numeral.integerDigits.length > MAX_UNCOLLAPSED_DIGIT_COUNT;
  const isCollapsed = isCollapsible && !isExpanded;
  const toggleLabel = isExpanded
    ? translate('labels.showFewerDigits')
    : formatText(createMessage('labels.showAllDigits', { count: countDigits(numeral) }));

  const chunkViews = chunks.map(({ plainDigits, repeatingDigits }, index) => {
    const ending = index < chunks.length - 1 ? groupGap : numeral.isTruncated ? '…' : '';
    return (
      <View key={index} style={styles.chunk}>
        {plainDigits !== '' && (
          <AppText {...textProps}>{plainDigits + (repeatingDigits ? '' : ending)}</AppText>
        )}
        {repeatingDigits !== '' && (
          <View testID="repeating-digits" style={overlineStyle}>
            <AppText {...textProps}>{repeatingDigits + ending}</AppText>
          </View>
        )}
      </View>
    );
  });

  return (
    <>
      <View
        accessible
        testID={testID}
        aria-label={localizeDecimalSeparator(formatNumeral(numeral), locale)}
        onLayout={handleLayout}
        style={[styles.lines, { minHeight: TEXT_VARIANTS[variant].lineHeight }]}
      >
        <AppText {...textProps} numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>
          {integerText}
        </AppText>
        {!isCollapsed && chunkViews}
      </View>
      {isCollapsible && (
        <Touchable label={toggleLabel} onPress={() => setIsExpanded(!isExpanded)} style={styles.toggle}>
          <AppText variant="label" color={color} style={styles.toggleText}>
            {toggleLabel}
          </AppText>
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  lines: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    alignContent: 'center',
    rowGap: SPACING.sm,
  },
  chunk: { flexDirection: 'row', alignItems: 'flex-end' },
  digits: { maxWidth: '100%', letterSpacing: 0, fontVariant: ['tabular-nums'] },
  toggle: { minHeight: MIN_TOUCH_SIZE, alignSelf: 'flex-start', justifyContent: 'center' },
  toggleText: { textDecorationLine: 'underline' },
});
