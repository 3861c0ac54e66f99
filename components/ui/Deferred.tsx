import { useDeferredValue, useEffect, useState, type ReactNode } from 'react';

// A screen mounts in three steps: what its transition needs, then its controls, then what is below the fold.

/** Mounts its children right after the first frame. `fallback` holds their space until then. */
export function AfterFirstFrame({
  fallback = null,
  children,
}: {
  fallback?: ReactNode;
  children: ReactNode;
}): ReactNode {
  const [isMounted, setIsMounted] = useState(false);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- the second render is the purpose
  useEffect(() => setIsMounted(true), []);
  return isMounted ? children : fallback;
}

/** Mounts its children in the background, where any other update interrupts them. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}

/** Returns the first `initialCount` items at once, and the others after a background render. */
export function useProgressiveList<Item>(items: readonly Item[], initialCount: number): readonly Item[] {
  return useDeferredValue(true, false) ? items : items.slice(0, initialCount);
}
