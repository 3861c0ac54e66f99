import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DIGIT_LAYOUT } from '@/components/keypad/keypad-layouts';
import { Button } from '@/components/ui/Button';
import { usePreferences } from '@/context/preferences';
import { getFieldText } from '@/lib/calculators/form-values';
import { joinClockTime, splitClockTime, type ClockParts } from '@/lib/dates/clock-parts';
import { usesTwelveHourClock } from '@/lib/dates/format-date';
import { useInputField, type FieldProps } from './field-props';
import { PartsField } from './PartsField';

const UNIT_IDS = ['hour', 'minute'];

export function TimeField(props: FieldProps): ReactNode {
  const { t } = useTranslation('calculator');
  const { locale } = usePreferences();
  const { value, setValue, texts } = useInputField(props);
  const time = getFieldText(value);
  // The boxes keep what was typed for as long as it stands for the form's value.
  const [typedParts, setTypedParts] = useState<ClockParts>();
  const parts =
    typedParts && joinClockTime(typedParts) === time
      ? typedParts
      : splitClockTime(time, usesTwelveHourClock(locale));
  const isAfterNoon = /^(1[3-9]|2[0-3]):/.test(time) || (parts.period === 'pm' && !time.startsWith('00'));

  function changeParts(newParts: ClockParts): void {
    setTypedParts(newParts);
    setValue(joinClockTime(newParts));
  }

  function togglePeriod(): void {
    const { hour } = /^\d\d:/.test(time) && time < '24' ? splitClockTime(time, true) : parts;
    changeParts({ ...parts, hour, period: isAfterNoon ? 'am' : 'pm' });
  }

  return (
    <PartsField
      {...texts}
      unitIds={UNIT_IDS}
      isClock
      parts={[parts.hour, parts.minute]}
      layout={DIGIT_LAYOUT}
      autoFocus={props.autoFocus}
      onChangeParts={([hour, minute]) => changeParts({ ...parts, hour, minute })}
      trailing={
        parts.period && (
          <Button
            variant="text"
            label={t(isAfterNoon ? 'form.afterNoon' : 'form.beforeNoon')}
            trailingIcon="swap-vertical"
            onPress={togglePeriod}
            style={styles.period}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ period: { marginLeft: 'auto', marginRight: -4, gap: 2 } });
