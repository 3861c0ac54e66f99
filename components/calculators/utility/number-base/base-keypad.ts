import {
  createCharacterKey,
  createDecimalKey,
  FUNCTION_KEYS,
  type KeypadKey,
  type KeypadLayout,
} from '@/components/keypad/keypad-layouts';
import { memoize } from '@/lib/memoize';

/** Higher bases are typed on the system keyboard, which has all 26 letters. */
export const MAX_KEYPAD_BASE = 16;

function createDigitKeys(digits: string, base: number): KeypadKey[] {
  return [...digits].map((digit) => {
    const digitValue = parseInt(digit, MAX_KEYPAD_BASE);
    return createCharacterKey(digit, { isTinted: digitValue > 9, isDisabled: digitValue >= base });
  });
}

/** Every base has the same keys in the same positions; those that are not its digits are disabled. */
export const getBaseLayout = memoize((base: number) =>
  memoize((decimalSeparator: string): KeypadLayout => ({
    rows: [
      [...createDigitKeys('AB789', base), FUNCTION_KEYS.backspace],
      [...createDigitKeys('CD456', base), FUNCTION_KEYS.clear],
      [...createDigitKeys('EF123', base), FUNCTION_KEYS.parenthesis],
      [
        FUNCTION_KEYS.hide,
        FUNCTION_KEYS.minus,
        createCharacterKey('00'),
        createCharacterKey('0'),
        createDecimalKey(decimalSeparator),
        FUNCTION_KEYS.next,
      ],
    ],
  })),
);
