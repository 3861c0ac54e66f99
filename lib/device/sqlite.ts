import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '@/lib/database/sql-connection';

export async function openSqliteConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync('sumdeck.db');
  return {
    executeScript: (sql) => database.execAsync(sql),
    execute: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
