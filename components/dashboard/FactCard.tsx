import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { openCalculator } from '@/components/catalog/open-calculator';
import { AppText } from '@/components/ui/AppText';
import { GradientPanel } from '@/components/ui/GradientPanel';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/tokens';
import { useToday } from '@/context/clock';
import { useCalculatorFormatter, usePreferences } from '@/context/preferences';
import { getDailyFact } from '@/lib/facts/get-daily-fact';

export function FactCard(): ReactNode {
  const { t } = useTranslation('dashboard');
  const { language, settings } = usePreferences();
  const { calculatorId, textByLang } = getDailyFact(useToday(), settings.factSeed);
  const linkText = t('openCalculator', { name: useCalculatorFormatter(calculatorId).translate('name') });
  return (
    <Touchable
      label={`${t('todaysFact')}. ${textByLang[language]} ${linkText}`}
      onPress={() => openCalculator(calculatorId)}
    >
      <GradientPanel style={styles.panel}>
        <View style={styles.line}>
          <Icon name="bulb-outline" size={15} color="onGradient" />
          <AppText variant="overline" color="onGradient">
            {t('todaysFact')}
          </AppText>
        </View>
        <AppText testID="daily-fact" variant="label" color="onGradient" style={styles.fact}>
          {textByLang[language]}
        </AppText>
        <View style={styles.line}>
          <AppText color="onGradient" style={styles.link}>
            {linkText}
          </AppText>
          <Icon name="arrow-forward" size={15} color="onGradient" />
        </View>
      </GradientPanel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 6, paddingHorizontal: SPACING.lg },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fact: { fontSize: 16, lineHeight: 22 },
  link: { flexShrink: 1, fontSize: 14 },
});
