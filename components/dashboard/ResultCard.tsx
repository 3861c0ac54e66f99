import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CalculatorIcon } from '@/components/catalog/CalculatorIcon';
import { openCalculator } from '@/components/catalog/open-calculator';
import { AppText } from '@/components/ui/AppText';
import { useCardStyles } from '@/components/ui/Card';
import { FittedText } from '@/components/ui/FittedText';
import { Touchable } from '@/components/ui/Touchable';
import { NO_VALUE_SEGMENTS, ValueText } from '@/components/ui/ValueText';
import { BRAND_ACCENT_ID } from '@/constants/colors';
import { SPACING } from '@/constants/tokens';
import { useCurrentTime } from '@/context/clock';
import { useCalculatorFormatter, usePreferences } from '@/context/preferences';
import { AccentProvider } from '@/context/theme-context';
import { findRegisteredCalculator } from '@/lib/calculators/registry';
import { formatResultAge } from '@/lib/dashboard/format-result-age';
import type { DashboardCard } from '@/lib/database/dashboard-cards';
import { getCalculatorName } from '@/lib/results/describe-result';
import { Sparkline } from './Sparkline';

const MIN_SPARKLINE_VALUE_COUNT = 3;
/** Only a value of a hundred characters or more, such as a long binary number, is shortened. */
const MAX_VALUE_LINE_COUNT = 6;

type Props = {
  card: DashboardCard;
  /** Set for a card that fills its row, where the name fits beside the icon. */
  isWide: boolean;
};

export function ResultCard({ card: { calculatorId, result, trend }, isWide }: Props): ReactNode {
  const { t } = useTranslation('dashboard');
  const { i18n, locale } = usePreferences();
  const { surface } = useCardStyles();
  const currentTime = useCurrentTime();
  const formatter = useCalculatorFormatter(calculatorId, result?.currencyCode);
  const name = getCalculatorName(formatter);
  const segments = result ? formatter.formatSegments(result.primaryOutput) : NO_VALUE_SEGMENTS;
  const [detail, alert] = [result?.captions.cardDetail, result?.captions.alert].map(
    (text) => text && formatter.formatText(text),
  );
  const age = result ? formatResultAge(result.createdAt, currentTime, i18n, locale) : t('noResult');

  return (
    <Touchable
      testID="dashboard-card"
      label={[name, result && formatter.formatText(result.primaryOutput), detail, alert, age]
        .filter(Boolean)
        .join(', ')}
      onPress={() => openCalculator(calculatorId, result && { resultId: result.id })}
      style={[surface, styles.card]}
    >
      <View style={styles.header}>
        <CalculatorIcon calculatorId={calculatorId} size={30} />
        {isWide && <FittedText variant="label" color="secondaryText" text={name} style={styles.wideName} />}
        {trend.length >= MIN_SPARKLINE_VALUE_COUNT && (
          <AccentProvider accentId={findRegisteredCalculator(calculatorId)?.categoryId ?? BRAND_ACCENT_ID}>
            <Sparkline values={trend} />
          </AccentProvider>
        )}
      </View>
      {!isWide && <FittedText variant="label" color="secondaryText" text={name} />}
      <ValueText variant="cardValue" segments={segments} numberOfLines={MAX_VALUE_LINE_COUNT} />
      {detail ? (
        <AppText variant="caption" numberOfLines={2}>
          {detail}
        </AppText>
      ) : null}
      {alert ? (
        <AppText variant="label" color="error">
          {alert}
        </AppText>
      ) : null}
      <AppText variant="caption" color="secondaryText" style={styles.age}>
        {age}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: SPACING.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    marginBottom: SPACING.sm,
  },
  wideName: { flex: 1 },
  age: { marginTop: 'auto' },
});
