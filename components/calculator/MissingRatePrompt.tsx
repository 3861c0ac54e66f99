import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeypad } from '@/components/keypad/keypad-controller';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/tokens';
import { useEvaluation } from '@/context/calculator-session';
import { usePreferences } from '@/context/preferences';
import { formatNumber, roundForDisplay } from '@/lib/numbers/format-number';

const RATE_PRECISION = { significantDigits: 6 };

export function MissingRatePrompt(): ReactNode {
  const { t } = useTranslation('calculator');
  const { locale } = usePreferences();
  const { closeKeypad } = useKeypad();
  const evaluation = useEvaluation();
  if (evaluation.status !== 'missingRate') return null;
  const {
    fromCurrency: from,
    toCurrency: to,
    suggestedRate,
    intermediateCurrency: intermediate,
  } = evaluation;

  function openRateEditor(rate?: string): void {
    closeKeypad();
    router.push({ pathname: '/exchange-rates/edit', params: rate ? { from, to, rate } : { from, to } });
  }

  return (
    <View style={styles.prompt}>
      <Button
        variant="gradientPrimary"
        icon="add"
        label={t('result.addRate', { from, to })}
        onPress={() => openRateEditor()}
      />
      {suggestedRate ? (
        <>
          <AppText color="onGradient">
            {t('result.suggestedRate', {
              from,
              to,
              intermediate,
              rate: formatNumber(suggestedRate, locale, RATE_PRECISION),
            })}
          </AppText>
          <Button
            variant="gradientSecondary"
            label={t('result.useSuggestedRate')}
            onPress={() => openRateEditor(roundForDisplay(suggestedRate, RATE_PRECISION))}
          />
        </>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ prompt: { gap: SPACING.sm, marginTop: 10 } });
