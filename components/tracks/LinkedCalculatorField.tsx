import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CalculatorPicker } from '@/components/catalog/CalculatorPicker';
import { SelectField } from '@/components/form/SelectField';
import { useKeypad } from '@/components/keypad/keypad-controller';
import { Button } from '@/components/ui/Button';
import { useCalculatorFormatter } from '@/context/preferences';
import { findRegisteredCalculator } from '@/lib/calculators/registry';

type Props = { /** '' for none. */ calculatorId: string; onChange: (calculatorId: string) => void };

export function LinkedCalculatorField({ calculatorId, onChange }: Props): ReactNode {
  const { t } = useTranslation('tracks');
  const { translate } = useCalculatorFormatter(calculatorId);
  const { closeKeypad } = useKeypad();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isLinked = findRegisteredCalculator(calculatorId) !== undefined;
  return (
    <View>
      <SelectField
        label={t('editor.calculator')}
        hint={t('editor.calculatorHint')}
        valueText={isLinked ? translate('name') : t('editor.noCalculator')}
        isPlaceholder={!isLinked}
        onPress={() => {
          closeKeypad();
          setIsPickerOpen(true);
        }}
      />
      {isLinked && (
        <Button
          variant="text"
          icon="close"
          label={t('editor.unlink')}
          onPress={() => onChange('')}
          style={styles.unlink}
        />
      )}
      {isPickerOpen && (
        <CalculatorPicker
          title={t('editor.calculator')}
          selectedId={calculatorId}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ unlink: { alignSelf: 'flex-start' } });
