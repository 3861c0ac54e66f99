import { readFileSync } from 'node:fs';
import type { Language } from '@/constants/languages';
import { memoize } from '@/lib/memoize';

export type NameTable = Record<string, string | undefined>;

const parseJsonFile = memoize((modulePath: string): unknown =>
  JSON.parse(readFileSync(require.resolve(modulePath), 'utf8')),
);

/** Returns the value at `keyPath` in a JSON module, such as a file of a cldr-* package. */
export function readJson<Value>(modulePath: string, keyPath: string[] = []): Value {
  return keyPath.reduce(
    (value, key) => (value as Record<string, unknown>)[key],
    parseJsonFile(modulePath),
  ) as Value;
}

export function readOwnTable(
  language: Language,
  tableName: 'unit-names' | 'unit-symbols' | 'dimension-names',
): NameTable {
  return readJson(`./tables/${language}/${tableName}.json`);
}

/** Builds an object keyed by `ids`, and throws when `getText` has no text for one of them. */
export function mapIdsToText(
  ids: readonly string[],
  getText: (id: string) => string | undefined,
): Record<string, string> {
  return Object.fromEntries(
    ids.map((id) => {
      const text = getText(id);
      if (!text) throw new Error(`Missing text: id=${id}`);
      return [id, text];
    }),
  );
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
