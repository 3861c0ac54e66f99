import type { Database } from '@/lib/database/database';
import { listResults, type ResultCursor, type ResultPage } from '@/lib/database/saved-results';

export type ResultPagerState = { page?: ResultPage; hasFailed: boolean };

export type ResultPager = {
  getState: () => ResultPagerState;
  subscribe: (listener: () => void) => () => void;
  loadNextPage: () => Promise<void>;
  /** Reads again as many rows as are loaded, so that the list keeps its scroll position. */
  reload: () => Promise<void>;
};

const PAGE_SIZE = 40;

export function createResultPager(database: Database, categoryId: string | undefined): ResultPager {
  const listeners = new Set<() => void>();
  let state: ResultPagerState = { hasFailed: false };
  let latestRequestId = 0;
  let isLoading = false;

  async function loadRows(
    precedingRows: ResultPage['rows'],
    limit: number,
    cursor?: ResultCursor,
  ): Promise<void> {
    const requestId = ++latestRequestId;
    isLoading = true;
    const selection = { categoryId, ids: [], isInverted: true };
    const page = await database.query(listResults, { selection, cursor, limit }).catch(() => undefined);
    if (requestId !== latestRequestId) return;
    isLoading = false;
    state = page
      ? { page: { ...page, rows: [...precedingRows, ...page.rows] }, hasFailed: false }
      : { ...state, hasFailed: true };
    listeners.forEach((listener) => listener());
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async loadNextPage() {
      if (state.page?.nextCursor && !isLoading)
        await loadRows(state.page.rows, PAGE_SIZE, state.page.nextCursor);
    },
    reload: () => loadRows([], Math.max(PAGE_SIZE, (state.page?.rows.length ?? 0) + 1)),
  };
}
