import { useState, type ReactNode } from 'react';
import { PixelRatio } from 'react-native';
import { KeypadInput, type KeypadInputProps } from '@/components/keypad/KeypadInput';
import { AppText } from '@/components/ui/AppText';
import { estimateTextWidth, fitFontSize } from '@/lib/text/text-width';
import { useMeasuredWidth } from '@/components/ui/use-measured-width';
import { TEXT_VARIANTS } from '@/constants/tokens';
import { FieldBox, FieldFrame, type FieldTexts } from './FieldFrame';
import { MAX_INPUT_FONT_SCALE } from './input-styles';

type Props = FieldTexts &
  Pick<KeypadInputProps, 'value' | 'onChangeText' | 'layout' | 'autoFocus'> & {
    /** Fixed text at the end of the box, such as "%" or "months". */
    suffix?: string;
    /** A control at the end of the box, such as a unit picker. */
    trailing?: ReactNode;
    /** Under the box. */
    children?: ReactNode;
  };

const MIN_FONT_SIZE = 13;

/** A labelled field on the app's keypad. It needs a KeypadHost above it. */
export function NumberField({
  error,
  echo,
  hint,
  suffix,
  trailing,
  children,
  ...inputProps
}: Props): ReactNode {
  const [isActive, setIsActive] = useState(false);
  const [width, handleLayout] = useMeasuredWidth();
  const textWidth =
    estimateTextWidth(inputProps.value) * Math.min(PixelRatio.getFontScale(), MAX_INPUT_FONT_SCALE);
  const fontSize = fitFontSize(textWidth, width, MIN_FONT_SIZE, TEXT_VARIANTS.title.size);
  return (
    <FieldFrame label={inputProps.label} error={error} echo={echo} hint={hint} isActive={isActive}>
      <FieldBox isActive={isActive} isInvalid={error !== undefined}>
        <KeypadInput
          {...inputProps}
          onActiveChange={setIsActive}
          onLayout={handleLayout}
          style={{ fontSize }}
        />
        {suffix ? (
          <AppText color="secondaryText" maxFontSizeMultiplier={1.3}>
            {suffix}
          </AppText>
        ) : null}
        {trailing}
      </FieldBox>
      {children}
    </FieldFrame>
  );
}
