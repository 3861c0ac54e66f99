import { memo, useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useEvaluation } from '@/context/calculator-session';
import { useFormatter } from '@/context/preferences';
import type { ValidEvaluation } from '@/lib/calculators/define-calculator';
import { OutputTiles } from './OutputTiles';
import { VisualView } from './VisualView';

const EvaluationDetails = memo(function EvaluationDetails({ evaluation }: { evaluation: ValidEvaluation }) {
  const { formatText } = useFormatter();
  const { notes, getVisuals } = evaluation;
  const visuals = getVisuals?.() ?? [];
  const visualViews = visuals.map((visual, index) => (
    <VisualView key={`${visual.type} ${index}`} visual={visual} />
  ));
  // The leading picture comes before the figures; tables and further charts follow them.
  const leadingCount = visuals[0]?.type === 'table' ? 0 : 1;

  return (
    <>
      {notes?.map((note, index) => (
        <Notice key={index} tone={note.tone} text={formatText(note.text)} />
      ))}
      {visualViews.slice(0, leadingCount)}
      <OutputTiles evaluation={evaluation} />
      {visualViews.slice(leadingCount)}
    </>
  );
});

/** Notes, visuals and secondary outputs. They render after the result, so they never delay a keystroke. */
export function ResultDetails(): ReactNode {
  const { t } = useTranslation('calculator');
  const evaluation = useDeferredValue(useEvaluation());
  if (evaluation.status === 'ok') return <EvaluationDetails evaluation={evaluation} />;
  if (evaluation.status === 'missingRate') return null;
  return (
    <Card style={styles.placeholder}>
      <AppText variant="label" color="secondaryText" style={styles.placeholderText}>
        {t('result.detailsUnavailable')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    minHeight: 120,
    justifyContent: 'center',
    backgroundColor: 'transparent',
    borderStyle: 'dashed',
  },
  placeholderText: { textAlign: 'center' },
});
