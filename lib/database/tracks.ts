import { findTemplateId, type GoalDirection } from '@/constants/track-templates';
import { addDays, type CalendarDate } from '@/lib/dates/calendar-date';
import type { TemplateReference, Track, TrackSettings, TrackSummary } from '@/lib/tracks/track';
import { defineMutation, defineQuery, type Reader } from './database';
import type { SqlValue } from './sql-connection';

export type TrackDetail = TrackSummary & { bestStreak: number };

type TrackRow = {
  id: string;
  name: string | null;
  unit: string | null;
  goal: number;
  direction: GoalDirection;
  template_id: string | null;
  calculator_id: string | null;
  archived: number;
};

type SummaryRow = TrackRow & { latest_value: number | null; current_streak: number };

const TRACK_TABLES = ['tracks', 'track_entries'] as const;
const RECENT_DAY_OFFSETS = [-6, -5, -4, -3, -2, -1, 0];

/** The `template_id` of a track that was created with US units ends in this: "water:us". */
const US_SUFFIX = ':us';

/** isGoalMet in SQL, for the aliases `track` and `entry`. */
const GOAL_MET_CONDITION = `CASE track.direction
  WHEN 'atLeast' THEN entry.value >= track.goal ELSE entry.value <= track.goal END`;

/**
 * Parameter 1 is today, and parameter 2 a track id or NULL for all tracks. A streak is followed backward by
 * primary key from its last day, so older entries are never read. That day is the newest entry from yesterday
 * to tomorrow; an entry is dated tomorrow only after the user has moved west across time zones.
 */
const SUMMARY_SQL = `
  SELECT track.*,
    (SELECT value FROM track_entries WHERE track_id = track.id ORDER BY date DESC LIMIT 1) AS latest_value,
    (WITH RECURSIVE candidate (date) AS (
       SELECT max(date) FROM track_entries
       WHERE track_id = track.id AND date BETWEEN date(?1, '-1 day') AND date(?1, '+1 day')
       UNION ALL
       SELECT date(entry.date, '-1 day') FROM candidate
       JOIN track_entries AS entry ON entry.track_id = track.id AND entry.date = candidate.date
       WHERE ${GOAL_MET_CONDITION})
     SELECT count(*) - 1 FROM candidate) AS current_streak
  FROM tracks AS track WHERE ?2 IS NULL OR track.id = ?2
  ORDER BY track.rowid`;

/** Consecutive met days have the same difference between their day number and their row number. */
const BEST_STREAK_SQL = `
  SELECT count(*) AS day_count FROM (
    SELECT julianday(entry.date) - row_number() OVER (ORDER BY entry.date) AS streak_key
    FROM tracks AS track JOIN track_entries AS entry ON entry.track_id = track.id
    WHERE track.id = ? AND ${GOAL_MET_CONDITION})
  GROUP BY streak_key ORDER BY day_count DESC LIMIT 1`;

function decodeTemplate(storedId: string | null): TemplateReference | undefined {
  const id = findTemplateId(storedId?.replace(US_SUFFIX, ''));
  return id && { id, measurementSystem: storedId?.endsWith(US_SUFFIX) ? 'us' : 'metric' };
}

function encodeTemplate(template: TemplateReference | undefined): string | null {
  if (!template) return null;
  return template.measurementSystem === 'us' ? template.id + US_SUFFIX : template.id;
}

function decodeTrack(row: TrackRow): Track {
  return {
    id: row.id,
    name: row.name ?? undefined,
    unit: row.unit ?? undefined,
    goal: row.goal,
    direction: row.direction,
    template: decodeTemplate(row.template_id),
    calculatorId: row.calculator_id ?? undefined,
    isArchived: row.archived === 1,
  };
}

function encodeEditableColumns({ name, unit, goal, direction, calculatorId }: TrackSettings): SqlValue[] {
  return [name ?? null, unit ?? null, goal, direction, calculatorId ?? null];
}

async function readSummaries(reader: Reader, today: CalendarDate, trackId?: string): Promise<TrackSummary[]> {
  const dates = RECENT_DAY_OFFSETS.map((offset) => addDays(today, offset));
  const rows = await reader.execute<SummaryRow>(SUMMARY_SQL, [today, trackId ?? null]);
  const entries = await reader.execute<{ track_id: string; date: CalendarDate; value: number }>(
    `SELECT track_id, date, value FROM track_entries
     WHERE track_id IN (SELECT value FROM json_each(?)) AND date BETWEEN ? AND ?`,
    [JSON.stringify(rows.map((row) => row.id)), dates[0], today],
  );
  const valuesByKey = new Map(entries.map((entry) => [`${entry.track_id} ${entry.date}`, entry.value]));

  return rows.map((row) => {
    const getDay = (date: CalendarDate) => ({ date, value: valuesByKey.get(`${row.id} ${date}`) });
    return {
      track: decodeTrack(row),
      recentDays: dates.map(getDay),
      today: getDay(today),
      latestValue: row.latest_value ?? undefined,
      currentStreak: row.current_streak,
    };
  });
}

/** Returns all tracks, archived ones included, in order of creation. */
export const listTrackSummaries = defineQuery(TRACK_TABLES, (reader, today: CalendarDate) =>
  readSummaries(reader, today),
);

export const findTrackDetail = defineQuery(
  TRACK_TABLES,
  async (
    reader,
    { trackId, today }: { trackId: string; today: CalendarDate },
  ): Promise<TrackDetail | null> => {
    const [summary] = await readSummaries(reader, today, trackId);
    if (!summary) return null;
    const [best] = await reader.execute<{ day_count: number }>(BEST_STREAK_SQL, [trackId]);
    return { ...summary, bestStreak: best?.day_count ?? 0 };
  },
);

/** Names no tables, so an open editor keeps the track that it started with. */
export const findTrack = defineQuery([], async (reader, trackId: string): Promise<Track | null> => {
  const [row] = await reader.execute<TrackRow>('SELECT * FROM tracks WHERE id = ?', [trackId]);
  return row ? decodeTrack(row) : null;
});

/** Returns the new track's id. */
export const createTrack = defineMutation(['tracks'], async (transaction, settings: TrackSettings) => {
  const id = transaction.createId();
  await transaction.execute(
    `INSERT INTO tracks (name, unit, goal, direction, calculator_id, id, template_id, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [...encodeEditableColumns(settings), id, encodeTemplate(settings.template), transaction.timestamp],
  );
  return id;
});

export const updateTrack = defineMutation(
  ['tracks'],
  async (transaction, { trackId, settings }: { trackId: string; settings: TrackSettings }) => {
    await transaction.execute(
      'UPDATE tracks SET name = ?, unit = ?, goal = ?, direction = ?, calculator_id = ? WHERE id = ?',
      [...encodeEditableColumns(settings), trackId],
    );
  },
);

export const setTrackArchived = defineMutation(
  ['tracks'],
  async (transaction, { trackId, isArchived }: { trackId: string; isArchived: boolean }) => {
    await transaction.execute('UPDATE tracks SET archived = ? WHERE id = ?', [Number(isArchived), trackId]);
  },
);

/** The foreign key deletes the track's entries. */
export const deleteTrack = defineMutation(TRACK_TABLES, async (transaction, trackId: string) => {
  await transaction.execute('DELETE FROM tracks WHERE id = ?', [trackId]);
});
