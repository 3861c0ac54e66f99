import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NumberField } from '@/components/form/NumberField';
import { PickerPill } from '@/components/form/PickerPill';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useFormatter } from '@/context/preferences';
import { getFieldText, isQuantityValue, type FormValue } from '@/lib/calculators/form-values';
import type { QuantityInput } from '@/lib/calculators/inputs/input';
import { isTwoPartUnit } from '@/lib/text/outputs';
import { getCompoundUnits } from '@/lib/units/compound-units';
import type { UnitId } from '@/lib/units/unit-table';
import { useInputField, type FieldProps } from './field-props';
import { PartsField } from './PartsField';
import { ShortcutChips } from './ShortcutChips';

function joinParts([first, second]: string[]): string {
  return second.trim() === '' ? first : `${first.trim() || '0'}:${second}`;
}

export function QuantityField(props: FieldProps<QuantityInput<unknown>>): ReactNode {
  const { input, autoFocus } = props;
  const { t } = useTranslation('calculator');
  const { translate, locale } = useFormatter();
  const { value, setValue, texts } = useInputField(props);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const text = getFieldText(value);
  const unit =
    input.units.find((unitId) => isQuantityValue(value) && unitId === value.unit) ?? input.units[0];
  const symbol = translate(`units:symbols.${unit}`);

  // The picker relabels a typed number; only an untouched example becomes the new unit's example.
  function selectUnit(newUnit: UnitId): void {
    const getExample = (unitId: UnitId): FormValue =>
      input.toFormValue?.(input.getUnitExample(unitId), locale) ?? '';
    const isExample = text !== '' && text === getFieldText(getExample(unit));
    setValue(isExample ? getExample(newUnit) : { value: text, unit: newUnit });
  }

  const unitPicker = input.units.length > 1 && (
    <PickerPill
      label={t('form.unitOf', { label: texts.label })}
      text={symbol}
      onPress={() => setIsPickerOpen(true)}
      style={styles.picker}
    />
  );
  const shortcuts = input.shortcuts && <ShortcutChips input={input} value={value} onSelect={setValue} />;
  const [firstPart, ...otherParts] = text.split(':');

  return (
    <>
      {isTwoPartUnit(unit) ? (
        <PartsField
          {...texts}
          unitIds={getCompoundUnits(unit) ?? []}
          parts={[firstPart, otherParts.join(':')]}
          onChangeParts={(parts) => setValue({ value: joinParts(parts), unit })}
          autoFocus={autoFocus}
          trailing={unitPicker}
        >
          {shortcuts}
        </PartsField>
      ) : (
        <NumberField
          {...texts}
          value={text}
          onChangeText={(newText) => setValue({ value: newText, unit })}
          autoFocus={autoFocus}
          suffix={unitPicker ? undefined : symbol}
          trailing={unitPicker}
        >
          {shortcuts}
        </NumberField>
      )}
      {isPickerOpen && (
        <OptionSheet
          title={t('form.chooseUnit')}
          options={input.units.map((id) => ({
            id,
            label: translate(`units:names.${id}`),
            value: translate(`units:symbols.${id}`),
          }))}
          selectedId={unit}
          onSelect={selectUnit}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ picker: { marginRight: -6, maxWidth: '65%' } });
