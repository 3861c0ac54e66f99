const KATAKANA_OFFSET = 0x60;

/** Folds case, accents, ё/е, ß, katakana to hiragana, and half-width and full-width forms. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase()
    .replace(/ß/g, 'ss')
    .replace(/[\u30A1-\u30F6]/g, (character) =>
      String.fromCharCode(character.charCodeAt(0) - KATAKANA_OFFSET),
    )
    .replace(/['’]/g, '')
    .replace(/[\s,、·()-]+/g, ' ')
    .trim();
}
