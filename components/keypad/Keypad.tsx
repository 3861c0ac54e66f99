import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { estimateTextWidth, fitFontSize } from '@/lib/text/text-width';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/tokens';
import { useServices } from '@/context/services';
import { createStylesHook } from '@/context/theme-context';
import type { KeypadKey, KeypadLayout } from './keypad-layouts';

type Props = { layout: KeypadLayout; hasNextField: boolean; onKeyPress: (key: KeypadKey) => void };

const SHORT_SCREEN_HEIGHT = 700;

export function Keypad({ layout, hasNextField, onKeyPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isShortScreen = height < SHORT_SCREEN_HEIGHT;
  const nextText = t(hasNextField ? 'keypad.next' : 'done');
  const keyWidth = (width - 2 * SPACING.lg) / layout.rows[layout.rows.length - 1].length - SPACING.md;
  const wordSize = fitFontSize(estimateTextWidth(nextText), keyWidth, 10, 14);

  function renderKey(key: KeypadKey, index: number): ReactNode {
    const isNextKey = key.action.type === 'next';
    const text = isNextKey ? nextText : (key.text ?? '');
    const color = key.isTinted ? 'accent' : 'text';
    return (
      <Touchable
        key={index}
        label={key.labelKey ? t(key.labelKey) : text}
        disabled={key.isDisabled}
        onPress={() => {
          playHaptic('key');
          onKeyPress(key);
        }}
        style={[
          styles.key,
          !isShortScreen && styles.tallKey,
          key.isTinted && styles.tinted,
          isNextKey && styles.next,
        ]}
      >
        {key.icon ? (
          <Icon name={key.icon} size={22} color={color} />
        ) : (
          <AppText
            variant={isNextKey ? 'strong' : 'label'}
            color={isNextKey ? 'onAccent' : color}
            maxFontSizeMultiplier={1}
            style={isNextKey ? { fontSize: wordSize } : [styles.character, text.length > 1 && styles.symbol]}
          >
            {text}
          </AppText>
        )}
      </Touchable>
    );
  }

  return (
    <View testID="keypad" style={[styles.keypad, isShortScreen && styles.tight]}>
      {layout.accessoryKeys && <View style={styles.row}>{layout.accessoryKeys.map(renderKey)}</View>}
      {layout.rows.map((row, index) => (
        <View key={index} style={[styles.row, isShortScreen && styles.tight]}>
          {row.map(renderKey)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  keypad: { gap: 6 },
  row: { flexDirection: 'row', gap: 6 },
  tight: { gap: SPACING.xs },
  key: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    backgroundColor: colors.background,
  },
  tallKey: { height: 48 },
  tinted: { backgroundColor: colors.accentTint },
  next: { backgroundColor: colors.accent },
  character: { fontSize: 23, lineHeight: 30 },
  symbol: { fontSize: 18 },
}));
