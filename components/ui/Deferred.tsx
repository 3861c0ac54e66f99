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
  // Without the timer, React would apply this update in the tap's own frame.
  useEffect(() => {
    const timer = setTimeout(setIsMounted, 0, true);
    return () => clearTimeout(timer);
  }, []);
  return isMounted ? children : fallback;
}

/** Mounts its children in a background render, which yields to any other update. */
export function InBackground({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}

/** Mounts its children in the background once the screen's controls have been mounted. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return (
    <AfterFirstFrame>
      <InBackground>{children}</InBackground>
    </AfterFirstFrame>
  );
}

/** Returns the first `initialCount` items at once, and the others after a background render. */
export function useProgressiveList<Item>(items: readonly Item[], initialCount: number): readonly Item[] {
  return useDeferredValue(true, false) ? items : items.slice(0, initialCount);
}
