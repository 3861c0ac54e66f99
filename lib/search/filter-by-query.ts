import { normalizeSearchText } from './normalize-search-text';

export type SearchEntry<Item> = {
  item: Item;
  /** Normalized, most important first. */
  texts: string[];
  joinedTexts: string;
};

const NO_MATCH = Infinity;

/** Lower is better: the whole text, then its start, then a word's start, then inside a word. */
function getMatchRank(text: string, term: string): number {
  if (text === term) return 0;
  if (text.startsWith(term)) return 1;
  if (text.includes(` ${term}`)) return 2;
  return text.includes(term) ? 6 : NO_MATCH;
}

function getEntryRank(texts: string[], term: string): number {
  return Math.min(...texts.map((text, index) => getMatchRank(text, term) + index * 0.6));
}

export function createSearchEntries<Item>(
  items: readonly Item[],
  getTexts: (item: Item) => (string | undefined)[],
): SearchEntry<Item>[] {
  return items.map((item) => {
    const texts = getTexts(item).map((text = '') => normalizeSearchText(text));
    return { item, texts, joinedTexts: texts.join('\n') };
  });
}

/** Returns the items that contain every word of `query`, best match first. */
export function searchEntries<Item>(entries: readonly SearchEntry<Item>[], query: string): Item[] {
  const phrase = normalizeSearchText(query);
  const terms = phrase.split(' ');
  return entries
    .filter(({ joinedTexts }) => terms.every((term) => joinedTexts.includes(term)))
    .map(({ item, texts }) => {
      const termRank = terms.reduce((total, term) => total + getEntryRank(texts, term), 0);
      return { item, rank: terms.length > 1 ? Math.min(termRank, getEntryRank(texts, phrase)) : termRank };
    })
    .sort((left, right) => left.rank - right.rank)
    .map(({ item }) => item);
}

export function filterByQuery<Item>(
  items: readonly Item[],
  query: string,
  getTexts: (item: Item) => (string | undefined)[],
): Item[] {
  return searchEntries(createSearchEntries(items, getTexts), query);
}
