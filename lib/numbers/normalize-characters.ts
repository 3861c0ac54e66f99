const FULL_WIDTH_OFFSET = 0xfee0;

const ASCII_EQUIVALENTS: Record<string, string> = {
  '。': '.',
  '、': ',',
  '−': '-',
  '–': '-',
  ー: '-',
  '’': "'",
  '×': '*',
  '÷': '/',
  '⁄': '/',
};

/**
 * Maps typed and pasted variants of digits, signs and spaces to ASCII.
 * NFKC is not an option: it turns "2²" into "22" and "1½" into "11/2".
 */
export function normalizeCharacters(text: string): string {
  return text
    .replace(/[\u200B\u200E\u200F\u202A-\u202E\uFEFF]/g, '')
    .replace(/[\uFF01-\uFF5E]/g, (character) =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .replace(/[。、−–ー’×÷⁄]/g, (character) => ASCII_EQUIVALENTS[character])
    .replace(/[ \t\r\n\u00A0\u202F\u2009\u3000]+/g, ' ')
    .trim();
}
