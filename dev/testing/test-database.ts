import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import { openDatabase, type Database, type DatabaseServices } from '@/lib/database/database';
import type { SqlConnection, SqlValue } from '@/lib/database/sql-connection';

export type TestStorage = DatabaseServices & {
  connection: SqlConnection;
  /** Makes every statement that matches `pattern` fail, until it is called with undefined. */
  failStatements: (pattern: RegExp | undefined) => void;
  setCurrentTime: (isoDateTime: string) => void;
  /** Returns the rows of every table, for comparing the data before and after an operation. */
  dumpTables: () => Promise<Record<string, unknown[]>>;
};

const sqlModule = initSqlJs();

/** Returns an in-memory SQLite database with a settable clock and fault injection. */
export async function createTestStorage(fileContent?: Uint8Array): Promise<TestStorage> {
  const sqlite = new (await sqlModule).Database(fileContent);
  let failurePattern: RegExp | undefined;
  let currentTime = new Date('2026-06-15T12:00:00');
  let idCount = 0;

  function throwIfFailing(sql: string): void {
    if (failurePattern?.test(sql)) throw new Error(`Injected failure for sql=${sql}`);
  }

  const connection: SqlConnection = {
    async executeScript(sql) {
      throwIfFailing(sql);
      sqlite.exec(sql);
    },
    async execute<Row>(sql: string, parameters: SqlValue[] = []) {
      throwIfFailing(sql);
      const statement = sqlite.prepare(sql, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
    close: async () => undefined,
  };

  return {
    connection,
    openConnection: async () => connection,
    createId: () => `test-id-${++idCount}`,
    getCurrentTime: () => currentTime,
    failStatements: (pattern) => void (failurePattern = pattern),
    setCurrentTime: (isoDateTime) => void (currentTime = new Date(isoDateTime)),
    async dumpTables() {
      const tables = await connection.execute<{ name: string }>(
        "SELECT name FROM sqlite_schema WHERE type = 'table'",
      );
      const readTable = async ({ name }: { name: string }) => [
        name,
        await connection.execute(`SELECT * FROM ${name}`),
      ];
      return Object.fromEntries(await Promise.all(tables.map(readTable)));
    },
  };
}

export async function openTestDatabase(): Promise<{ database: Database; storage: TestStorage }> {
  const storage = await createTestStorage();
  return { database: await openDatabase(storage), storage };
}
