import { useCallback, type ReactNode } from 'react';
import { DatabaseContext, useLiveQuery } from '@/context/database';
import { CurrencyRatesContext, LastInputsContext } from '@/context/preferences';
import { useServices } from '@/context/services';
import { useAsyncValue } from '@/context/use-async-value';
import { listCurrencyRates } from '@/lib/database/currency-rates';
import { listLastInputs } from '@/lib/database/last-inputs';
import { NewerSchemaError } from '@/lib/database/migrations';
import { getSettings } from '@/lib/database/settings';
import { getSharedDatabase } from '@/lib/database/shared-database';
import { AppearanceProvider } from './AppearanceProvider';
import { FailureScreen } from './FailureScreen';

function StoredDataProvider({ children }: { children: ReactNode }): ReactNode {
  const settings = useLiveQuery(getSettings);
  const currencyRates = useLiveQuery(listCurrencyRates);
  const lastInputs = useLiveQuery(listLastInputs);

  if (!settings.data || !currencyRates.data || !lastInputs.data) {
    const failedQueries = [settings, currencyRates, lastInputs].filter((query) => query.hasFailed);
    const retry = (): void => failedQueries.forEach((query) => query.retry());
    return failedQueries.length > 0 ? <FailureScreen reason="storage" onRetry={retry} /> : null;
  }
  return (
    <AppearanceProvider settings={settings.data}>
      <CurrencyRatesContext value={currencyRates.data}>
        <LastInputsContext value={lastInputs.data}>{children}</LastInputsContext>
      </CurrencyRatesContext>
    </AppearanceProvider>
  );
}

/** Opens the database and loads what every screen needs. A failure offers Retry and never resets data. */
export function StorageProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const {
    value: database,
    error,
    retry,
  } = useAsyncValue(useCallback(() => getSharedDatabase(services), [services]));

  if (error) {
    return (
      <FailureScreen reason={error instanceof NewerSchemaError ? 'newerData' : 'storage'} onRetry={retry} />
    );
  }
  return database ? (
    <DatabaseContext value={database}>
      <StoredDataProvider>{children}</StoredDataProvider>
    </DatabaseContext>
  ) : null;
}
