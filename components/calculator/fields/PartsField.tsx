import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FieldBox, FieldFrame, type FieldTexts } from '@/components/form/FieldFrame';
import type { KeypadLayout } from '@/components/keypad/keypad-layouts';
import { KeypadInput } from '@/components/keypad/KeypadInput';
import { AppText } from '@/components/ui/AppText';
import { useFormatter } from '@/context/preferences';

type Props = FieldTexts & {
  /** The unit of each box. */
  unitIds: readonly string[];
  /** Separates the boxes with a colon instead of their units. */
  isClock?: boolean;
  parts: string[];
  onChangeParts: (parts: string[]) => void;
  layout?: KeypadLayout;
  autoFocus?: boolean;
  trailing?: ReactNode;
  children?: ReactNode;
};

/** One value in several boxes: feet and inches, or hours, minutes and seconds. */
export function PartsField(props: Props): ReactNode {
  const { unitIds, isClock, parts, onChangeParts, layout, autoFocus, trailing, children, ...texts } = props;
  const { t } = useTranslation('calculator');
  const { translate } = useFormatter();
  const [activeCount, setActiveCount] = useState(0);

  function changePart(index: number, text: string): void {
    // A whole value pasted into one box, such as 1:30:00, fills all of them.
    const pastedParts = text.split(':');
    if (pastedParts.length === unitIds.length) onChangeParts(pastedParts);
    else
      onChangeParts(unitIds.map((_, partIndex) => (partIndex === index ? text : (parts[partIndex] ?? ''))));
  }

  return (
    <FieldFrame {...texts} isActive={activeCount > 0}>
      <FieldBox isActive={activeCount > 0} isInvalid={texts.error !== undefined}>
        {unitIds.map((unitId, index) => (
          <Fragment key={unitId}>
            <KeypadInput
              label={t('form.fieldPart', { label: texts.label, part: translate(`units:names.${unitId}`) })}
              value={parts[index] ?? ''}
              placeholder="0"
              layout={layout}
              autoFocus={autoFocus && index === 0}
              onChangeText={(text) => changePart(index, text)}
              onActiveChange={(isActive) => setActiveCount((count) => count + (isActive ? 1 : -1))}
              style={isClock ? styles.clockPart : styles.part}
            />
            {(!isClock || index === 0) && (
              <AppText color="secondaryText" maxFontSizeMultiplier={1.3} style={isClock && styles.colon}>
                {isClock ? ':' : translate(`units:symbols.${unitId}`)}
              </AppText>
            )}
          </Fragment>
        ))}
        {trailing}
      </FieldBox>
      {children}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  part: { textAlign: 'right' },
  clockPart: { maxWidth: 48, textAlign: 'center' },
  colon: { marginHorizontal: -6 },
});
