export type SqlValue = string | number | null;

/** The part of SQLite that the app uses: expo-sqlite on the phone, sql.js in tests. */
export type SqlConnection = {
  /** Runs one or more statements without parameters. */
  executeScript: (sql: string) => Promise<void>;
  /** Runs one statement and returns its rows, if any. */
  execute: <Row = never>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
  close: () => Promise<void>;
};

export async function runInTransaction<Result>(
  connection: SqlConnection,
  run: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await run();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After a full disk or an I/O error SQLite has already rolled back, and ROLLBACK itself fails.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
