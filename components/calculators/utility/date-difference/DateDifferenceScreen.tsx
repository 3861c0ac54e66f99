import { useDeferredValue, type ReactNode } from 'react';
import { CalculatorLayout } from '@/components/calculator/CalculatorLayout';
import { OutputTiles } from '@/components/calculator/OutputTiles';
import { ResultPanel } from '@/components/calculator/ResultPanel';
import { VisualView } from '@/components/calculator/VisualView';
import { openCalculator } from '@/components/catalog/open-calculator';
import { ListCard } from '@/components/ui/Card';
import { Deferred } from '@/components/ui/Deferred';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { TileGrid } from '@/components/ui/TileGrid';
import { useCalculatorSession, useEvaluation } from '@/context/calculator-session';
import { useFormatter } from '@/context/preferences';
import { CountingOptions } from './CountingOptions';
import { DateCard } from './DateCard';

function DateNotes(): ReactNode {
  const { formatText } = useFormatter();
  const evaluation = useEvaluation();
  if (evaluation.status !== 'ok') return null;
  return evaluation.notes?.map(({ tone, text }, index) => (
    <Notice key={index} tone={tone} text={formatText(text)} />
  ));
}

/** Unlike ResultDetails, this keeps the timeline and its bar together, after the figures. */
function DayCounts(): ReactNode {
  const evaluation = useDeferredValue(useEvaluation());
  if (evaluation.status !== 'ok') return null;
  return (
    <>
      <OutputTiles evaluation={evaluation} />
      {evaluation.getVisuals?.().map((visual) => (
        <VisualView key={visual.type} visual={visual} />
      ))}
    </>
  );
}

function DateOffsetLink(): ReactNode {
  const { translate } = useFormatter();
  const { store } = useCalculatorSession();

  function openDateOffset(): void {
    const inputs = JSON.stringify({ startDate: store.getState().formValues.startDate });
    openCalculator('date-offset', { inputs });
  }

  return (
    <ListCard>
      <ListRow
        title={translate('labels.openDateOffset')}
        leading={<Icon name="calendar-number-outline" size={21} color="accent" />}
        onPress={openDateOffset}
      />
    </ListCard>
  );
}

export function DateDifferenceScreen(): ReactNode {
  return (
    <CalculatorLayout>
      <ResultPanel />
      <TileGrid>
        <DateCard path="startDate" />
        <DateCard path="endDate" />
      </TileGrid>
      <DateNotes />
      <CountingOptions />
      <Deferred>
        <DayCounts />
        <DateOffsetLink />
      </Deferred>
    </CalculatorLayout>
  );
}
