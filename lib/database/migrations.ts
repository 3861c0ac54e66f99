import { runInTransaction, type SqlConnection } from './sql-connection';

/** Migration n, counted from 1, upgrades schema version n − 1 to n. A released migration is never edited. */
const MIGRATIONS = [
  `
  CREATE TABLE saved_results (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    calculator_id TEXT NOT NULL,
    category_id TEXT NOT NULL,
    inputs TEXT NOT NULL,
    outputs TEXT NOT NULL,
    captions TEXT NOT NULL,
    primary_key TEXT NOT NULL,
    primary_value TEXT NOT NULL,
    unit TEXT NOT NULL,
    currency_code TEXT NOT NULL,
    created_at TEXT NOT NULL,
    note TEXT
  );
  CREATE INDEX saved_results_by_time ON saved_results (created_at);
  CREATE INDEX saved_results_by_category ON saved_results (category_id, created_at);
  CREATE INDEX saved_results_by_calculator ON saved_results (calculator_id);

  CREATE TABLE dashboard_cards (
    id TEXT PRIMARY KEY,
    calculator_id TEXT NOT NULL UNIQUE,
    position INTEGER NOT NULL,
    last_result_id TEXT REFERENCES saved_results (id) ON DELETE SET NULL
  );

  CREATE TABLE last_inputs (
    calculator_id TEXT PRIMARY KEY,
    inputs TEXT NOT NULL
  );

  CREATE TABLE recent_unit_pairs (
    from_unit TEXT NOT NULL,
    to_unit TEXT NOT NULL,
    used_at TEXT NOT NULL,
    PRIMARY KEY (from_unit, to_unit)
  );

  CREATE TABLE currency_rates (
    id TEXT PRIMARY KEY,
    from_currency TEXT NOT NULL CHECK (length(from_currency) = 3),
    to_currency TEXT NOT NULL CHECK (length(to_currency) = 3 AND to_currency <> from_currency),
    rate TEXT NOT NULL CHECK (CAST(rate AS REAL) > 0),
    updated_at TEXT NOT NULL,
    UNIQUE (from_currency, to_currency)
  );

  CREATE TABLE tracks (
    id TEXT PRIMARY KEY,
    name TEXT,
    unit TEXT,
    goal REAL NOT NULL,
    direction TEXT NOT NULL CHECK (direction IN ('atLeast', 'atMost')),
    template_id TEXT,
    calculator_id TEXT,
    created_at TEXT NOT NULL,
    archived INTEGER NOT NULL DEFAULT 0,
    CHECK (name IS NOT NULL OR template_id IS NOT NULL)
  );

  CREATE TABLE track_entries (
    id TEXT NOT NULL UNIQUE,
    track_id TEXT NOT NULL REFERENCES tracks (id) ON DELETE CASCADE,
    date TEXT NOT NULL,
    value REAL NOT NULL,
    updated_at TEXT NOT NULL,
    PRIMARY KEY (track_id, date)
  ) WITHOUT ROWID;

  CREATE TABLE period_logs (
    id TEXT PRIMARY KEY,
    start_date TEXT NOT NULL UNIQUE,
    end_date TEXT CHECK (end_date >= start_date),
    typical_cycle_length INTEGER NOT NULL DEFAULT 28 CHECK (typical_cycle_length BETWEEN 21 AND 45)
  );

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    language TEXT NOT NULL DEFAULT 'system',
    theme TEXT NOT NULL DEFAULT 'system',
    measurement_system TEXT,
    currency_code TEXT,
    fact_seed INTEGER NOT NULL DEFAULT (abs(random() % 10000))
  );
  INSERT INTO settings (id) VALUES (1);
  `,
];

export class NewerSchemaError extends Error {
  constructor(storedVersion: number) {
    super(`Database user_version=${storedVersion} is above the supported version ${MIGRATIONS.length}`);
  }
}

/** Applies the pending migrations in one transaction. A newer database is refused before any write. */
export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const [{ user_version: version }] = await connection.execute<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (version > MIGRATIONS.length) throw new NewerSchemaError(version);
  if (version === MIGRATIONS.length) return;
  const script = `${MIGRATIONS.slice(version).join('')} PRAGMA user_version = ${MIGRATIONS.length};`;
  await runInTransaction(connection, () => connection.executeScript(script));
}
