import { useState, type ReactNode } from 'react';
import { PixelRatio, View } from 'react-native';
import { FieldError, type FieldTexts } from '@/components/form/FieldFrame';
import { MAX_INPUT_FONT_SCALE } from '@/components/form/input-styles';
import { KeypadInput, type KeypadInputProps } from '@/components/keypad/KeypadInput';
import { AppText } from '@/components/ui/AppText';
import { useCardStyles } from '@/components/ui/Card';
import { estimateTextWidth, fitFontSize } from '@/lib/text/text-width';
import { useMeasuredWidth } from '@/components/ui/use-measured-width';
import { RADIUS, SPACING, TEXT_VARIANTS } from '@/constants/tokens';
import { createStylesHook } from '@/context/theme-context';

type Props = Omit<FieldTexts, 'hint'> &
  Pick<KeypadInputProps, 'value' | 'onChangeText' | 'layout'> & {
    /** The pill that chooses the source unit or currency. */
    picker: ReactNode;
    /** Opens with the keypad, so that typing needs no first tap. */
    autoFocus: boolean;
  };

const MIN_FONT_SIZE = 16;

/** The upper half of a converter. */
export function AmountCard({ picker, echo, error, autoFocus, ...inputProps }: Props): ReactNode {
  const styles = useStyles();
  const { surface } = useCardStyles();
  const [isActive, setIsActive] = useState(autoFocus);
  const [width, handleLayout] = useMeasuredWidth();
  const textWidth =
    estimateTextWidth(inputProps.value) * Math.min(PixelRatio.getFontScale(), MAX_INPUT_FONT_SCALE);
  const fontSize = fitFontSize(textWidth, width, MIN_FONT_SIZE, TEXT_VARIANTS.result.size);

  return (
    <View style={[surface, styles.card, isActive && styles.active, error !== undefined && styles.invalid]}>
      <View style={styles.header}>
        {picker}
        {echo && !error ? (
          <AppText testID="amount-echo" variant="label" color="secondaryText" style={styles.echo}>
            {echo}
          </AppText>
        ) : null}
      </View>
      <View style={styles.inputRow} onLayout={handleLayout}>
        <KeypadInput
          {...inputProps}
          autoFocus={autoFocus}
          placeholder="0"
          onActiveChange={setIsActive}
          style={[styles.input, { fontSize }]}
        />
      </View>
      {error ? <FieldError text={error} /> : null}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, fonts }) => ({
  card: {
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xl,
    paddingHorizontal: 19,
    borderRadius: RADIUS.panel,
    borderBottomLeftRadius: SPACING.sm,
    borderBottomRightRadius: SPACING.sm,
  },
  active: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  echo: { flexGrow: 1, textAlign: 'right' },
  inputRow: { flexDirection: 'row' },
  input: { ...fonts.bold, minHeight: 50, textAlign: 'right' },
}));
