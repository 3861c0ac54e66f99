import { normalizeCharacters } from '@/lib/numbers/normalize-characters';
import { acceptValue, rejectValue, type ParseResult } from '../inputs';

// A mode is the 12 permission bits of a POSIX file.

export const SPECIAL_BITS = { setuid: 0o4000, setgid: 0o2000, sticky: 0o1000 };

/** The special bit of a class is written in the place of its execute character. */
export const USER_CLASSES = [
  {
    id: 'owner',
    read: 0o400,
    write: 0o200,
    execute: 0o100,
    special: SPECIAL_BITS.setuid,
    specialLetter: 's',
  },
  {
    id: 'group',
    read: 0o040,
    write: 0o020,
    execute: 0o010,
    special: SPECIAL_BITS.setgid,
    specialLetter: 's',
  },
  {
    id: 'others',
    read: 0o004,
    write: 0o002,
    execute: 0o001,
    special: SPECIAL_BITS.sticky,
    specialLetter: 't',
  },
];

const OCTAL_PATTERN = /^0?[0-7]{3,4}$/;
/** The file type before and the attribute mark behind are as `ls -l` prints them. */
const SYMBOLIC_PATTERN = /^[-dlbcps]?((?:[r-][w-][xsS-]){2}[r-][w-][xtT-])[.+@]?$/;

export function hasBit(mode: number, bit: number): boolean {
  return (mode & bit) !== 0;
}

export function formatOctalMode(mode: number): string {
  return mode.toString(8).padStart(3, '0');
}

export function formatSymbolicMode(mode: number): string {
  return USER_CLASSES.map(({ read, write, execute, special, specialLetter }) => {
    const getLetter = (bit: number, letter: string): string => (hasBit(mode, bit) ? letter : '-');
    const casedSpecialLetter = hasBit(mode, execute) ? specialLetter : specialLetter.toUpperCase();
    const executeLetter = hasBit(mode, special) ? casedSpecialLetter : getLetter(execute, 'x');
    return getLetter(read, 'r') + getLetter(write, 'w') + executeLetter;
  }).join('');
}

function readSymbolicMode(letters: string): number {
  return USER_CLASSES.reduce((mode, { read, write, execute, special }, classIndex) => {
    const triad = letters.slice(classIndex * 3, classIndex * 3 + 3);
    const getBit = (pattern: RegExp, bit: number): number => (pattern.test(triad) ? bit : 0);
    return (
      mode | getBit(/r/, read) | getBit(/w/, write) | getBit(/[xst]/, execute) | getBit(/[sStT]/, special)
    );
  }, 0);
}

/** Smart punctuation turns two typed hyphens into an em dash. */
function normalizeModeText(typedText: string): string {
  return normalizeCharacters(typedText).replace(/—/g, '--');
}

export function parseMode(typedText: string): ParseResult<number> {
  const text = normalizeModeText(typedText);
  if (OCTAL_PATTERN.test(text)) return acceptValue(parseInt(text, 8));
  if (/^\d+$/.test(text)) return rejectValue('invalidOctalMode');
  if (/^[ugoa]*[+=]|^[ugoa]+-/.test(text)) return rejectValue('relativeMode');
  const letters = SYMBOLIC_PATTERN.exec(text)?.[1];
  return letters === undefined ? rejectValue('invalidSymbolicMode') : acceptValue(readSymbolicMode(letters));
}

export function parseUmask(typedText: string): ParseResult<number> {
  const text = normalizeCharacters(typedText);
  return /^0?[0-7]{3}$/.test(text) ? acceptValue(parseInt(text, 8)) : rejectValue('invalidUmask');
}

/** Returns `text` with `bit` flipped, in the same notation. Text that is not a mode is returned unchanged. */
export function toggleModeBit(text: string, bit: number): string {
  const parsed = parseMode(text);
  if (!parsed.isValid) return text;
  const formatMode = OCTAL_PATTERN.test(normalizeModeText(text)) ? formatOctalMode : formatSymbolicMode;
  return formatMode(parsed.value ^ bit);
}
