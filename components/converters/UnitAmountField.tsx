import { useMemo, type ReactNode } from 'react';
import { createCharacterKey, getNumberLayout, type KeypadLayout } from '@/components/keypad/keypad-layouts';
import { useFieldError, useFormField } from '@/context/calculator-session';
import { useFormatter } from '@/context/preferences';
import { getFieldText } from '@/lib/calculators/form-values';
import { getAmountEcho, isCompoundPace } from '@/lib/calculators/utility/unit-converter-amount';
import { getShownAmount, type AmountTexts } from '@/lib/calculators/utility/unit-converter-swap';
import { getNumberSymbols } from '@/lib/numbers/number-symbols';
import { createUnitSymbol } from '@/lib/text/display-text';
import { getCompoundUnits } from '@/lib/units/compound-units';
import type { UnitId } from '@/lib/units/unit-table';
import { AmountCard } from './AmountCard';
import { useIsShortScreen } from './use-is-short-screen';

type Props = { unitId: UnitId; picker: ReactNode; amountTexts?: AmountTexts; onEdit: () => void };

/** For a compound unit, adds the key that types the colon before the next part: "ft : in". */
function useAmountLayout(unitId: UnitId, text: string): KeypadLayout {
  const { formatText, locale } = useFormatter();
  const partUnits = getCompoundUnits(unitId);
  const typedPartCount = text.split(':').length;
  return useMemo(() => {
    const layout = getNumberLayout(getNumberSymbols(locale).decimalSeparator);
    if (!partUnits) return layout;
    const nextIndex = Math.min(typedPartCount, partUnits.length - 1);
    const symbols = partUnits
      .slice(nextIndex - 1, nextIndex + 1)
      .map((unit) => formatText(createUnitSymbol(unit)));
    const colonKey = createCharacterKey(':', {
      text: symbols.join(' : '),
      isTinted: true,
      isOperator: true,
      isDisabled: typedPartCount >= partUnits.length,
    });
    return { ...layout, accessoryKeys: [colonKey] };
  }, [partUnits, typedPartCount, formatText, locale]);
}

export function UnitAmountField({ unitId, picker, amountTexts, onEdit }: Props): ReactNode {
  const { translate, formatText, locale } = useFormatter();
  const { value, setValue, error } = useFormField('amount');
  const isShortScreen = useIsShortScreen();
  const fromUnitError = useFieldError('fromUnit');
  const amount = getFieldText(value);
  const text = getShownAmount(amount, amountTexts);
  const layout = useAmountLayout(unitId, text);
  // A pace's seconds come from the exact amount: the shown 5.183333333 would give 10.99999998 s.
  const echo = getAmountEcho(isCompoundPace(unitId) ? amount : text, unitId, locale);
  return (
    <AmountCard
      label={translate('inputs.amount')}
      picker={picker}
      autoFocus={!isShortScreen}
      value={text}
      layout={layout}
      echo={echo && `= ${formatText(echo)}`}
      error={error ?? fromUnitError}
      onChangeText={(typedText) => {
        onEdit();
        setValue(typedText);
      }}
    />
  );
}
