import type { Numeral } from '@/lib/number-base/numeral';
import type { Word } from '@/lib/number-base/word-numeral';

/** One value in several bases. */
export type BaseTable = { type: 'baseTable'; numerals: Numeral[] };

/** The bits of a word. Changing one rewrites the typed number in `sourceBase`. */
export type WordEditor = { type: 'wordEditor'; word: Word; sourceBase: number };

export type UtilityDiagram = BaseTable | WordEditor;
