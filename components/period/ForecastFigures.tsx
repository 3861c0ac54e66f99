import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { StatTile } from '@/components/ui/StatTile';
import { TileGrid } from '@/components/ui/TileGrid';
import { useEvaluation } from '@/context/calculator-session';
import { useFormatter } from '@/context/preferences';
import type { Forecast, PeriodLog } from '@/lib/period/forecast';
import { createMessage } from '@/lib/text/display-text';
import { createDateOutput, createIntegerOutput } from '@/lib/text/outputs';

/** The notes and the figures of the next cycle. */
export function ForecastFigures({ forecast }: { forecast: Forecast<PeriodLog> }): ReactNode {
  const { t } = useTranslation('period');
  const { translate, formatText, formatSegments } = useFormatter();
  const evaluation = useEvaluation();
  if (evaluation.status !== 'ok') return null;

  const [{ ovulationDate, fertileWindow }] = forecast.cycles;
  const irregularCount = forecast.loggedPeriods.filter((period) => period.isIrregular).length;
  const figures = [
    { label: translate('outputs.ovulationDate'), value: createDateOutput(ovulationDate, 'monthDay') },
    {
      label: t('fertileWindow'),
      value: createMessage('period:dateRange', {
        start: createDateOutput(fertileWindow.startDate, 'monthDay'),
        end: createDateOutput(fertileWindow.endDate, 'monthDay'),
      }),
    },
    { label: translate('outputs.averageCycleLength'), value: evaluation.outputs.averageCycleLength },
    { label: t('periodLength'), value: createIntegerOutput(forecast.periodLength, { unitLabel: 'days' }) },
  ];

  return (
    <>
      {evaluation.notes?.map((note, index) => (
        <Notice key={index} tone={note.tone} text={formatText(note.text)} />
      ))}
      <TileGrid>
        {figures.map(({ label, value }) => (
          <StatTile key={label} label={label} segments={formatSegments(value)} />
        ))}
      </TileGrid>
      {/* The footer has this note too, but the calendar puts it several screens below the fertile window. */}
      <AppText variant="caption" color="secondaryText" style={styles.disclaimer}>
        {translate('disclaimer')}
      </AppText>
      {irregularCount > 0 && (
        <Notice tone="warning" text={t('log.irregularNote', { count: irregularCount })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ disclaimer: { textAlign: 'center' } });
