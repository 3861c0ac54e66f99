import { use, useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { KeypadContext } from '@/components/keypad/keypad-controller';
import { SPACING } from '@/constants/tokens';
import { useTheme } from '@/context/theme-context';
import { FieldBox, FieldFrame, type FieldTexts } from './FieldFrame';
import { MAX_INPUT_FONT_SCALE, useInputStyles } from './input-styles';

type Props = FieldTexts &
  Pick<TextInputProps, 'autoFocus' | 'placeholder' | 'multiline' | 'onSubmitEditing' | 'keyboardType'> & {
    value: string;
    onChangeText: (text: string) => void;
    /** Turns off autocorrection and capitalization. */
    isCode?: boolean;
    trailing?: ReactNode;
  };

/** A labelled field on the system keyboard. It never truncates: its owner reports a length limit as an error. */
export function TextField({ label, error, echo, hint, isCode, trailing, ...inputProps }: Props): ReactNode {
  const keypad = use(KeypadContext);
  const { colors } = useTheme();
  const { input } = useInputStyles();
  const [isActive, setIsActive] = useState(false);
  return (
    <FieldFrame label={label} error={error} echo={echo} hint={hint} isActive={isActive}>
      <FieldBox isActive={isActive} isInvalid={error !== undefined}>
        <TextInput
          {...inputProps}
          aria-label={label}
          autoCapitalize={isCode ? 'none' : 'sentences'}
          autoCorrect={!isCode}
          returnKeyType={inputProps.multiline ? 'default' : 'done'}
          maxFontSizeMultiplier={MAX_INPUT_FONT_SCALE}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.accent}
          onFocus={() => {
            keypad?.closeKeypad();
            setIsActive(true);
          }}
          onBlur={() => setIsActive(false)}
          style={[input, !isCode && styles.prose, inputProps.multiline && styles.multiline]}
        />
        {trailing}
      </FieldBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  prose: { fontSize: 17 },
  multiline: { minHeight: 96, maxHeight: 160, paddingVertical: SPACING.md, textAlignVertical: 'top' },
});
