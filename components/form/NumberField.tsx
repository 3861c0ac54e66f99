import { useState, type ReactNode } from 'react';
import { KeypadInput, type KeypadInputProps } from '@/components/keypad/KeypadInput';
import { AppText } from '@/components/ui/AppText';
import { FieldBox, FieldFrame, type FieldTexts } from './FieldFrame';

type Props = FieldTexts &
  Pick<KeypadInputProps, 'value' | 'onChangeText' | 'layout' | 'autoFocus'> & {
    /** Fixed text at the end of the box, such as "%" or "months". */
    suffix?: string;
    /** A control at the end of the box, such as a unit picker. */
    trailing?: ReactNode;
    /** Under the box. */
    children?: ReactNode;
  };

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
  return (
    <FieldFrame label={inputProps.label} error={error} echo={echo} hint={hint} isActive={isActive}>
      <FieldBox isActive={isActive} isInvalid={error !== undefined}>
        <KeypadInput {...inputProps} onActiveChange={setIsActive} />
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
