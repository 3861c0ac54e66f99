import type { ColorScheme } from '@/constants/colors';
import type { Language } from '@/constants/languages';
import type { MeasurementSystem } from '@/lib/calculators/inputs/input';
import { defineMutation, defineQuery, USER_TABLES } from './database';

/** null follows the device. */
export type Settings = {
  language: Language | 'system';
  theme: ColorScheme | 'system';
  measurementSystem: MeasurementSystem | null;
  currencyCode: string | null;
  factSeed: number;
};

export const getSettings = defineQuery(['settings'], async (reader) => {
  const [settings] = await reader.execute<Settings>(
    `SELECT language, theme, measurement_system AS measurementSystem, currency_code AS currencyCode,
       fact_seed AS factSeed FROM settings`,
  );
  return settings;
});

export const updateSettings = defineMutation(
  ['settings'],
  async (transaction, changes: Partial<Omit<Settings, 'factSeed'>>) => {
    const settings = { ...(await getSettings.read(transaction)), ...changes };
    await transaction.execute(
      'UPDATE settings SET language = ?, theme = ?, measurement_system = ?, currency_code = ?',
      [settings.language, settings.theme, settings.measurementSystem, settings.currencyCode],
    );
  },
);

/** Empties every user table and resets the settings row. secure_delete overwrites the freed pages. */
export const deleteAllData = defineMutation([...USER_TABLES, 'settings'], async (transaction) => {
  for (const table of USER_TABLES) await transaction.execute(`DELETE FROM ${table}`);
  await transaction.execute('INSERT OR REPLACE INTO settings (id) VALUES (1)');
});
