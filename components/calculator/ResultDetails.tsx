import { memo, useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { StatTile } from '@/components/ui/StatTile';
import { TileGrid } from '@/components/ui/TileGrid';
import { useEvaluation } from '@/context/calculator-session';
import { useFormatter } from '@/context/preferences';
import type { ValidEvaluation } from '@/lib/calculators/define-calculator';
import { VisualView } from './VisualView';

const EvaluationDetails = memo(function EvaluationDetails({ evaluation }: { evaluation: ValidEvaluation }) {
  const { translate, formatText, formatSegments } = useFormatter();
  const { outputs, primaryKey, notes, getVisuals } = evaluation;
  const detailKeys = evaluation.detailKeys ?? Object.keys(outputs).filter((key) => key !== primaryKey);
  const presentKeys = detailKeys.filter((key) => key in outputs);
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
      {presentKeys.length > 0 && (
        <TileGrid fillsLastRow>
          {presentKeys.map((key) => (
            <StatTile key={key} label={translate(`outputs.${key}`)} segments={formatSegments(outputs[key])} />
          ))}
        </TileGrid>
      )}
      {visualViews.slice(leadingCount)}
    </>
  );
});

/** Notes, visuals and secondary outputs. They render after the result, so they never delay a keystroke. */
export function ResultDetails(): ReactNode {
  const { t } = useTranslation('calculator');
  const evaluation = useDeferredValue(useEvaluation());
  if (evaluation.status === 'ok') return <EvaluationDetails evaluation={evaluation} />;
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
