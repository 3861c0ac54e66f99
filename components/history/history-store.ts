import { createStore, useStore, type StoreApi } from 'zustand';
import { createRequiredContext } from '@/context/create-required-context';
import type { ResultSelection } from '@/lib/database/saved-results';

type HistoryState = {
  categoryId?: string;
  /** Present in select mode. */
  selection?: ResultSelection;
  setCategoryId: (categoryId: string | undefined) => void;
  /** Enters select mode with every result of the filter, loaded or not, or with none. */
  setAllSelected: (isAllSelected: boolean) => void;
  toggleResult: (id: string) => void;
  endSelection: () => void;
};

const [HistoryStoreContext, useHistoryStore] = createRequiredContext<StoreApi<HistoryState>>('history');

export { HistoryStoreContext };

export function createHistoryStore(): StoreApi<HistoryState> {
  return createStore<HistoryState>((set) => ({
    setCategoryId: (categoryId) =>
      set(({ selection }) => ({
        categoryId,
        selection: selection && { categoryId, ids: [], isInverted: false },
      })),
    setAllSelected: (isInverted) =>
      set(({ categoryId }) => ({ selection: { categoryId, ids: [], isInverted } })),
    toggleResult: (id) =>
      set(({ categoryId, selection = { categoryId, ids: [], isInverted: false } }) => {
        const otherIds = selection.ids.filter((otherId) => otherId !== id);
        return {
          selection: { ...selection, ids: selection.ids.includes(id) ? otherIds : [...otherIds, id] },
        };
      }),
    endSelection: () => set({ selection: undefined }),
  }));
}

export function useHistoryState<Value>(select: (state: HistoryState) => Value): Value {
  return useStore(useHistoryStore(), select);
}
