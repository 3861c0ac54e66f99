import { useDeferredValue, type ReactNode } from 'react';

/** Mounts its children after the screen's first frame, so that what is below the fold does not delay it. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
