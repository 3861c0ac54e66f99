const MAX_QUOTED_LENGTH = 24;

/** Returns the parameters of an error message that quotes one item of a typed list. */
export function quoteChunk(chunk: string): { text: string } {
  return { text: chunk.length > MAX_QUOTED_LENGTH ? `${chunk.slice(0, MAX_QUOTED_LENGTH)}…` : chunk };
}
