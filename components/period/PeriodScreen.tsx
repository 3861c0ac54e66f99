import { useEffectEvent, useLayoutEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CalculatorLayout } from '@/components/calculator/CalculatorLayout';
import { ResultPanel } from '@/components/calculator/ResultPanel';
import { Button } from '@/components/ui/Button';
import { Deferred } from '@/components/ui/Deferred';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { useCalculatorSession } from '@/context/calculator-session';
import { useToday } from '@/context/clock';
import { useLiveQuery } from '@/context/database';
import { getPeriodHistory } from '@/lib/database/period-logs';
import { findLogAtDate } from '@/lib/period/calendar-days';
import { calculateForecast } from '@/lib/period/forecast';
import { createPeriodFormValues, type PeriodHistory, type PeriodLogDraft } from '@/lib/period/period-history';
import { CycleLengthRow } from './CycleLengthRow';
import { FirstPeriodForm } from './FirstPeriodForm';
import { ForecastCalendar } from './ForecastCalendar';
import { ForecastFigures } from './ForecastFigures';
import { PeriodLogList } from './PeriodLogList';
import { PeriodLogSheet } from './PeriodLogSheet';

function PeriodForecast({ history }: { history: PeriodHistory }): ReactNode {
  const { t } = useTranslation('period');
  const today = useToday();
  const [editedLog, setEditedLog] = useState<PeriodLogDraft>();
  const forecast = calculateForecast(history.logs, history.typicalCycleLength);
  return (
    <>
      <ResultPanel />
      <ForecastFigures forecast={forecast} />
      {forecast.averageSource === 'typicalLength' && (
        <CycleLengthRow typicalCycleLength={history.typicalCycleLength} />
      )}
      <Button icon="add" label={t('log.add')} onPress={() => setEditedLog({ startDate: today })} />
      <Deferred>
        <ForecastCalendar
          forecast={forecast}
          onSelectDate={(date) => setEditedLog(findLogAtDate(forecast, date) ?? { startDate: date })}
        />
        <PeriodLogList loggedPeriods={forecast.loggedPeriods} onEdit={setEditedLog} />
      </Deferred>
      {editedLog && (
        <PeriodLogSheet history={history} initialLog={editedLog} onClose={() => setEditedLog(undefined)} />
      )}
    </>
  );
}

/** The session's inputs always mirror the stored log, so Save, Pin, Export and Share need no special case. */
export function PeriodScreen(): ReactNode {
  const { setFormValues } = useCalculatorSession();
  const query = useLiveQuery(getPeriodHistory);
  const history = query.data;
  const loadHistory = useEffectEvent((loaded: PeriodHistory) =>
    setFormValues(createPeriodFormValues(loaded)),
  );
  useLayoutEffect(() => {
    if (history) loadHistory(history);
  }, [history]);

  function renderBody(): ReactNode {
    if (!history || query.hasFailed) return <QueryStatus query={query} />;
    return history.logs.length === 0 ? (
      <FirstPeriodForm history={history} />
    ) : (
      <PeriodForecast history={history} />
    );
  }

  // Without a log there is no result for the compact bar to show.
  return (
    <CalculatorLayout hasStoredInputs resultOffset={history?.logs.length ? undefined : Infinity}>
      {renderBody()}
    </CalculatorLayout>
  );
}
