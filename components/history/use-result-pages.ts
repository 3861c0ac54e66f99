import { useEffect, useState, useSyncExternalStore } from 'react';
import { useDatabase } from '@/context/database';
import { createResultPager, type ResultPager, type ResultPagerState } from '@/lib/results/result-pager';

/** Reads History a page at a time. Give the component a key for `categoryId`, which is read once. */
export function useResultPages(
  categoryId: string | undefined,
): ResultPagerState & Omit<ResultPager, 'getState' | 'subscribe'> {
  const database = useDatabase();
  const [{ subscribe, getState, loadNextPage, reload }] = useState(() =>
    createResultPager(database, categoryId),
  );
  useEffect(() => {
    void reload();
    return database.subscribe(['saved_results'], reload);
  }, [database, reload]);
  return { ...useSyncExternalStore(subscribe, getState), loadNextPage, reload };
}
