import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { GradientPanel } from '@/components/ui/GradientPanel';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { NO_VALUE_SEGMENTS, ValueText } from '@/components/ui/ValueText';
import { SPACING } from '@/constants/tokens';
import { useToday } from '@/context/clock';
import { useCalculatorFormatter } from '@/context/preferences';
import type { FormValues } from '@/lib/calculators/form-values';
import { toFormValues } from '@/lib/calculators/inputs/input-group';
import { getRegisteredCalculator } from '@/lib/calculators/registry';
import { formatBriefInputs } from '@/lib/results/describe-result';
import { openCalculator } from './open-calculator';

const CALCULATOR_ID = 'unit-converter';

export function ConversionAnswer({ inputs }: { inputs: FormValues }): ReactNode {
  const { t } = useTranslation('catalog');
  const formatter = useCalculatorFormatter(CALCULATOR_ID);
  const { locale, currencyCode, formatSegments, formatText } = formatter;
  const today = useToday();
  const calculator = getRegisteredCalculator(CALCULATOR_ID).getCalculator();
  const formValues = toFormValues(calculator.inputs, inputs, locale);
  const evaluation = calculator.evaluate(formValues, { today, locale, currencyCode, currencyRates: [] });
  const segments =
    evaluation.status === 'ok'
      ? formatSegments(evaluation.outputs[evaluation.primaryKey])
      : NO_VALUE_SEGMENTS;
  const question = formatBriefInputs({ calculatorId: CALCULATOR_ID, inputs }, formatter);

  return (
    <Touchable
      label={[question, segments.map((segment) => segment.text).join(''), t('openConverter')].join(', ')}
      onPress={() => openCalculator(CALCULATOR_ID, { inputs: JSON.stringify(inputs) })}
    >
      <GradientPanel>
        <AppText variant="strong" color="onGradient">
          {question}
        </AppText>
        <ValueText variant="result" color="onGradient" segments={segments} />
        {evaluation.status === 'invalid' && (
          <AppText color="onGradient">{formatText(evaluation.errors[0].message)}</AppText>
        )}
        <View style={styles.link}>
          <AppText variant="label" color="onGradient">
            {t('openConverter')}
          </AppText>
          <Icon name="arrow-forward" size={15} color="onGradient" />
        </View>
      </GradientPanel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: SPACING.xs },
});
