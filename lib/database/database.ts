import { migrateDatabase } from './migrations';
import { runInTransaction, type SqlConnection } from './sql-connection';

/** Every table but `settings`, children before parents. */
export const USER_TABLES = [
  'dashboard_cards',
  'saved_results',
  'last_inputs',
  'recent_unit_pairs',
  'currency_rates',
  'track_entries',
  'tracks',
  'period_logs',
] as const;

export type TableName = (typeof USER_TABLES)[number] | 'settings';

export type Reader = Pick<SqlConnection, 'execute'>;

export type Transaction = Reader & {
  createId: () => string;
  /** The transaction's start, as an ISO date-time. */
  timestamp: string;
};

/** A read of `tables`; a live query runs it again whenever a mutation names one of them. */
export type Query<Argument, Result> = {
  tables: readonly TableName[];
  read: (reader: Reader, argument: Argument) => Promise<Result>;
};

/** A write to `tables`, which commits whole or not at all. */
export type Mutation<Argument, Result> = {
  tables: readonly TableName[];
  write: (transaction: Transaction, argument: Argument) => Promise<Result>;
};

export type Database = {
  query: <Argument, Result>(query: Query<Argument, Result>, argument: Argument) => Promise<Result>;
  mutate: <Argument, Result>(mutation: Mutation<Argument, Result>, argument: Argument) => Promise<Result>;
  /** Returns the last result of a query without an argument, unless its tables have changed since. */
  getCachedResult: <Result>(query: Query<never, Result>) => Result | undefined;
  /** Calls `listener` after each commit that names one of `tables`. Returns the unsubscribe function. */
  subscribe: (tables: readonly TableName[], listener: () => void) => () => void;
};

export type DatabaseServices = {
  openConnection: () => Promise<SqlConnection>;
  createId: () => string;
  getCurrentTime: () => Date;
};

export function defineQuery<Result, Argument = void>(
  tables: readonly TableName[],
  read: Query<Argument, Result>['read'],
): Query<Argument, Result> {
  return { tables, read };
}

export function defineMutation<Result, Argument = void>(
  tables: readonly TableName[],
  write: Mutation<Argument, Result>['write'],
): Mutation<Argument, Result> {
  return { tables, write };
}

export async function openDatabase({
  openConnection,
  createId,
  getCurrentTime,
}: DatabaseServices): Promise<Database> {
  const connection = await openConnection();
  try {
    await connection.executeScript('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;');
    await migrateDatabase(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }

  // A statement issued while a transaction is open would join it, so reads and writes share one queue.
  let queueTail: Promise<unknown> = Promise.resolve();
  function enqueue<Result>(run: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(run);
    queueTail = result.catch(() => undefined);
    return result;
  }

  const cachedResults = new Map<Query<never, unknown>, unknown>();
  function getCachedResult<Result>(query: Query<never, Result>): Result | undefined {
    return cachedResults.get(query) as Result | undefined;
  }

  const subscriptions = new Set<{ tables: readonly TableName[]; listener: () => void }>();
  return {
    query: (query, argument) =>
      enqueue(async () => {
        const result = getCachedResult(query) ?? (await query.read(connection, argument));
        if (argument === undefined) cachedResults.set(query, result);
        return result;
      }),
    getCachedResult,
    mutate(mutation, argument) {
      const transaction = {
        execute: connection.execute,
        createId,
        timestamp: getCurrentTime().toISOString(),
      };
      const isAffected = ({ tables }: { tables: readonly TableName[] }): boolean =>
        tables.some((table) => mutation.tables.includes(table));
      return enqueue(async () => {
        const result = await runInTransaction(connection, () => mutation.write(transaction, argument));
        [...cachedResults.keys()].filter(isAffected).forEach((query) => cachedResults.delete(query));
        [...subscriptions].filter(isAffected).forEach(({ listener }) => listener());
        return result;
      });
    },
    subscribe(tables, listener) {
      const subscription = { tables, listener };
      subscriptions.add(subscription);
      return () => void subscriptions.delete(subscription);
    },
  };
}
