import type { ParseKeys } from 'i18next';
import type { IconName } from '@/constants/icons';
import type { TextEdit } from '@/lib/keypad/edit-text';
import { memoize } from '@/lib/memoize';

export type KeypadKey = {
  /** `next` moves to the following field, or closes the keypad from the last one. */
  action: TextEdit | { type: 'hide' } | { type: 'next' };
  text?: string;
  icon?: IconName;
  /** The spoken name, when `text` does not read well. */
  labelKey?: ParseKeys<'common'>;
  isTinted?: boolean;
  /** Continues a preselected value instead of replacing it. */
  isOperator?: boolean;
  isDisabled?: boolean;
};

/** Keep a layout's identity stable, so that typing does not re-render the keypad. */
export type KeypadLayout = {
  rows: KeypadKey[][];
  /** A line of small keys above the rows. */ accessoryKeys?: KeypadKey[];
};

export function createCharacterKey(text: string, options?: Partial<KeypadKey>): KeypadKey {
  return { action: { type: 'insert', text }, text, ...options };
}

function createCharacterKeys(characters: string): KeypadKey[] {
  return [...characters].map((character) => createCharacterKey(character));
}

const OPERATOR = { isTinted: true, isOperator: true };

export const FUNCTION_KEYS = {
  backspace: {
    action: { type: 'backspace' },
    icon: 'backspace-outline',
    labelKey: 'keypad.backspace',
    ...OPERATOR,
  },
  clear: { action: { type: 'clear' }, text: 'AC', labelKey: 'keypad.clear', isTinted: true },
  parenthesis: {
    action: { type: 'parenthesis' },
    text: '( )',
    labelKey: 'keypad.parentheses',
    isTinted: true,
  },
  hide: { action: { type: 'hide' }, icon: 'chevron-down', labelKey: 'keypad.hide', isTinted: true },
  next: { action: { type: 'next' } },
  minus: createCharacterKey('-', { text: '−', labelKey: 'keypad.minus', isTinted: true }),
  plus: createCharacterKey('+', { labelKey: 'keypad.plus', ...OPERATOR }),
  times: createCharacterKey('×', { labelKey: 'keypad.times', ...OPERATOR }),
  divide: createCharacterKey('÷', { labelKey: 'keypad.divide', ...OPERATOR }),
} satisfies Record<string, KeypadKey>;

export function createDecimalKey(decimalSeparator: string): KeypadKey {
  return createCharacterKey(decimalSeparator, { labelKey: 'keypad.decimalSeparator' });
}

export const getNumberLayout = memoize((decimalSeparator: string): KeypadLayout => ({
  rows: [
    [...createCharacterKeys('789'), FUNCTION_KEYS.divide, FUNCTION_KEYS.backspace],
    [...createCharacterKeys('456'), FUNCTION_KEYS.times, FUNCTION_KEYS.clear],
    [...createCharacterKeys('123'), FUNCTION_KEYS.minus, FUNCTION_KEYS.parenthesis],
    [
      FUNCTION_KEYS.hide,
      createCharacterKey('0'),
      createDecimalKey(decimalSeparator),
      FUNCTION_KEYS.plus,
      FUNCTION_KEYS.next,
    ],
  ],
}));

/** For the boxes of a time or a duration. */
export const DIGIT_LAYOUT: KeypadLayout = {
  rows: [
    [...createCharacterKeys('789'), FUNCTION_KEYS.backspace],
    [...createCharacterKeys('456'), FUNCTION_KEYS.clear],
    [...createCharacterKeys('123'), FUNCTION_KEYS.hide],
    [createCharacterKey('0'), FUNCTION_KEYS.next],
  ],
};

export const IPV4_LAYOUT: KeypadLayout = {
  rows: [
    [...createCharacterKeys('789'), FUNCTION_KEYS.backspace],
    [...createCharacterKeys('456'), FUNCTION_KEYS.clear],
    [...createCharacterKeys('123'), createCharacterKey('/', { isTinted: true })],
    [FUNCTION_KEYS.hide, ...createCharacterKeys('0.'), FUNCTION_KEYS.next],
  ],
};
