import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { GradientPanel } from '@/components/ui/GradientPanel';
import { Notice } from '@/components/ui/Notice';
import { ValueText } from '@/components/ui/ValueText';
import { useSessionState } from '@/context/calculator-session';
import { useFormatter } from '@/context/preferences';
import { ResultActions } from './ResultActions';
import { useResultTexts } from './use-result-texts';

function ResultValue(): ReactNode {
  const { label, segments, summary } = useResultTexts();
  return (
    <>
      <AppText variant="overline" color="onGradient">
        {label}
      </AppText>
      <ValueText testID="result-value" variant="result" color="onGradient" segments={segments} />
      {summary ? (
        <AppText testID="result-summary" color="onGradient" style={styles.summary}>
          {summary}
        </AppText>
      ) : null}
    </>
  );
}

function ResultAlert(): ReactNode {
  const { formatText } = useFormatter();
  const text = useSessionState(({ evaluation }) =>
    evaluation.status === 'ok' && evaluation.alert ? formatText(evaluation.alert) : undefined,
  );
  return text ? <Notice tone="error" text={text} /> : null;
}

export function ResultPanel(): ReactNode {
  return (
    <>
      <ResultAlert />
      <GradientPanel>
        <ResultValue />
        <ResultActions />
      </GradientPanel>
    </>
  );
}

const styles = StyleSheet.create({ summary: { fontSize: 14, lineHeight: 20 } });
