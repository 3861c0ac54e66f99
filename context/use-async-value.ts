import { useEffect, useState } from 'react';

export type AsyncValue<Value> = { value?: Value; error?: unknown; retry: () => void };

/** Calls `load` whenever its identity changes, keeping the previous value until the new one arrives. */
export function useAsyncValue<Value>(load: () => Promise<Value>): AsyncValue<Value> {
  const [state, setState] = useState<{ value?: Value; error?: unknown }>({});
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    load().then(
      (value) => isCurrent && setState({ value }),
      (error: unknown) => isCurrent && setState({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, attemptCount]);

  return { ...state, retry: () => setAttemptCount((count) => count + 1) };
}
