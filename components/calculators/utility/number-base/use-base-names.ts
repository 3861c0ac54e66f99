import { useFormatter } from '@/context/preferences';
import { describeBase } from '@/lib/calculators/utility/numeral-inputs';

type BaseNames = {
  /** "Binary", or "Base 5". */
  getName: (base: number) => string;
  /** "BIN", or "5". */
  getCode: (base: number) => string;
  /** "Binary · 2", or "Base 5". */
  getTitle: (base: number) => string;
};

const NAME_KEYS: Partial<Record<number, string>> = {
  2: 'binary',
  8: 'octal',
  10: 'decimal',
  16: 'hexadecimal',
};

export function useBaseNames(): BaseNames {
  const { translate, formatText } = useFormatter();
  const getName = (base: number): string =>
    base in NAME_KEYS ? translate(`baseNames.${NAME_KEYS[base]}`) : formatText(describeBase(base));
  return {
    getName,
    getCode: (base) => (base in NAME_KEYS ? translate(`baseCodes.${NAME_KEYS[base]}`) : String(base)),
    getTitle: (base) => (base in NAME_KEYS ? `${getName(base)} · ${base}` : getName(base)),
  };
}
