import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChartCard } from '@/components/charts/ChartCard';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/tokens';
import { useFormatter } from '@/context/preferences';
import { createStylesHook, useTheme } from '@/context/theme-context';
import type { FractionToken, FractionWorking } from '@/lib/calculators/math/diagrams';

function Token({ token, color }: { token: FractionToken; color: 'text' | 'accent' }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  if (typeof token === 'string')
    return (
      <AppText variant="title" color={color} style={styles.shrinking}>
        {token}
      </AppText>
    );
  return (
    <View accessible aria-label={`${token.numerator}/${token.denominator}`} style={styles.shrinking}>
      <AppText variant="section" color={color} style={styles.digits}>
        {token.numerator}
      </AppText>
      <View style={[styles.fractionBar, { backgroundColor: colors[color] }]} />
      <AppText variant="section" color={color} style={styles.digits}>
        {token.denominator}
      </AppText>
    </View>
  );
}

export function FractionSteps({ visual: { steps } }: { visual: FractionWorking }): ReactNode {
  const styles = useStyles();
  const { formatText } = useFormatter();
  return (
    <ChartCard>
      <View style={styles.steps}>
        {steps.map(({ label, tokens }, stepIndex) => (
          <View key={stepIndex} style={[styles.step, stepIndex > 0 && styles.followingStep]}>
            <AppText variant="label" color="secondaryText" style={styles.shrinking}>
              {formatText(label)}
            </AppText>
            <View style={styles.tokens}>
              {(stepIndex === 0 ? tokens : ['=', ...tokens]).map((token, index) => (
                <Token key={index} token={token} color={stepIndex === steps.length - 1 ? 'accent' : 'text'} />
              ))}
            </View>
          </View>
        ))}
      </View>
    </ChartCard>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  steps: { gap: SPACING.sm },
  step: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  followingStep: { borderTopWidth: 1, borderColor: colors.border, paddingTop: SPACING.sm },
  tokens: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
  shrinking: { flexShrink: 1 },
  digits: { textAlign: 'center', paddingHorizontal: SPACING.xs },
  fractionBar: { height: 2, borderRadius: 1 },
}));
