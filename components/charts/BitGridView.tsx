import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { addOpacity } from '@/constants/app-theme';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/tokens';
import { useFormatter } from '@/context/preferences';
import { useTheme } from '@/context/theme-context';
import type { BitGrid, BitRow } from '@/lib/calculators/charts';
import { ChartCard } from './ChartCard';
import { Legend } from './Legend';

type Props = {
  visual: BitGrid;
  /** Makes the bits pressable. `index` counts from the most significant bit. */
  onToggleBit?: (index: number) => void;
};

const BIT_OFFSETS = [0, 1, 2, 3, 4, 5, 6, 7];

function Bit({
  row,
  index,
  onToggleBit,
}: { row: BitRow; index: number } & Pick<Props, 'onToggleBit'>): ReactNode {
  const { t } = useTranslation('calculator');
  const { chartColors } = useTheme();
  const isSet = row.bits[index] === '1';
  const color = chartColors[row.getBitColor?.(index) ?? 'accent'].slice(0, 7);
  const style = [
    styles.bit,
    { backgroundColor: addOpacity(color, isSet ? 0.36 : 0.1), borderBottomColor: color },
  ];
  const digit = (
    <AppText
      variant={isSet ? 'strong' : 'body'}
      color={isSet ? 'text' : 'secondaryText'}
      maxFontSizeMultiplier={1.3}
    >
      {row.bits[index]}
    </AppText>
  );
  if (!onToggleBit) return <View style={style}>{digit}</View>;
  return (
    <Touchable
      role="checkbox"
      label={t('charts.bit', { index: row.bits.length - 1 - index })}
      aria-checked={isSet}
      onPress={() => onToggleBit(index)}
      style={[style, styles.pressableBit]}
    >
      {digit}
    </Touchable>
  );
}

/** Eight bits a line. With several rows, the lines of each byte stand together so that their bits align. */
export function BitGridView({ visual: { title, rows, legend = [] }, onToggleBit }: Props): ReactNode {
  const { formatText } = useFormatter();
  const bitCount = rows[0].bits.length;
  const byteIndexes = Array.from({ length: bitCount / 8 }, (_, index) => index);
  const hasCaptions = rows.some((row) => row.label || row.byteCaptions);

  const renderCaption = (text?: string): ReactNode =>
    hasCaptions && (
      <AppText
        variant="label"
        color="secondaryText"
        maxFontSizeMultiplier={1.2}
        style={[styles.caption, rows[0].label && styles.wideCaption]}
      >
        {text}
      </AppText>
    );

  return (
    <ChartCard title={title}>
      {byteIndexes.map((byteIndex) => (
        <View
          key={byteIndex}
          style={[styles.byte, rows[0].byteCaptions && byteIndex > 0 && styles.tightByte]}
        >
          {!rows[0].byteCaptions && (
            <View aria-hidden style={styles.line}>
              {renderCaption()}
              {BIT_OFFSETS.map((offset) => (
                <AppText
                  key={offset}
                  variant="caption"
                  color="secondaryText"
                  maxFontSizeMultiplier={1.2}
                  style={styles.bitIndex}
                >
                  {bitCount - 1 - byteIndex * 8 - offset}
                </AppText>
              ))}
            </View>
          )}
          {rows.map((row, rowIndex) => (
            <View key={rowIndex} accessible={!onToggleBit} style={styles.line}>
              {renderCaption(row.label ? formatText(row.label) : row.byteCaptions?.[byteIndex])}
              {BIT_OFFSETS.map((offset) => (
                <Bit key={offset} row={row} index={byteIndex * 8 + offset} onToggleBit={onToggleBit} />
              ))}
            </View>
          ))}
        </View>
      ))}
      <Legend items={legend} />
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  byte: { gap: SPACING.xs },
  tightByte: { marginTop: -6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  caption: { width: 34 },
  wideCaption: { width: 68 },
  bitIndex: { flex: 1, textAlign: 'center', fontSize: 11 },
  bit: {
    flex: 1,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderBottomWidth: 2,
  },
  pressableBit: { height: MIN_TOUCH_SIZE },
});
