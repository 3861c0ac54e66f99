import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Database, Mutation, Query } from '@/lib/database/database';
import { createRequiredContext } from './create-required-context';
import { showSnackbar } from './snackbar';

export const [DatabaseContext, useDatabase] = createRequiredContext<Database>('database');

export type LiveQuery<Result> = {
  /** undefined until the first read ends. It keeps its value while the query runs again. */
  data: Result | undefined;
  hasFailed: boolean;
  retry: () => void;
};

export type MutationOutcome<Result> = { isSuccess: true; value: Result } | { isSuccess: false };

export type RunMutation = <Argument, Result>(
  mutation: Mutation<Argument, Result>,
  argument: Argument,
) => Promise<MutationOutcome<Result>>;

/** Runs `query` again when its tables change, or when `argument` changes by value. */
export function useLiveQuery<Result>(query: Query<void, Result>): LiveQuery<Result>;
export function useLiveQuery<Argument, Result>(
  query: Query<Argument, Result>,
  argument: Argument,
): LiveQuery<Result>;
export function useLiveQuery<Argument, Result>(
  query: Query<Argument, Result>,
  argument?: Argument,
): LiveQuery<Result> {
  const database = useDatabase();
  const [state, setState] = useState<{ data?: Result; hasFailed: boolean }>(() => ({
    data: database.getCachedResult(query),
    hasFailed: false,
  }));
  const [attemptCount, setAttemptCount] = useState(0);
  const argumentKey = JSON.stringify(argument);
  const runQuery = useEffectEvent(() => database.query(query, argument as Argument));
  const isUpToDate = useEffectEvent(
    () => !state.hasFailed && state.data !== undefined && state.data === database.getCachedResult(query),
  );

  useEffect(() => {
    let isCurrent = true;
    const refresh = (): void => {
      runQuery().then(
        (data) => isCurrent && setState({ data, hasFailed: false }),
        () => isCurrent && setState(({ data }) => ({ data, hasFailed: true })),
      );
    };
    if (!isUpToDate()) refresh();
    const unsubscribe = database.subscribe(query.tables, refresh);
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [database, query, argumentKey, attemptCount]);

  return { data: state.data, hasFailed: state.hasFailed, retry: () => setAttemptCount((count) => count + 1) };
}

/** Returns a function that runs a mutation and tells the user when it fails. */
export function useMutationRunner(): RunMutation {
  const database = useDatabase();
  const { t } = useTranslation();
  return useCallback(
    async (mutation, argument) => {
      try {
        return { isSuccess: true, value: await database.mutate(mutation, argument) };
      } catch {
        showSnackbar(t('errors.writeFailed'));
        return { isSuccess: false };
      }
    },
    [database, t],
  );
}
