import { createContext, use, type Context } from 'react';

/** Returns a context and a hook that throws when no provider is above it. */
export function createRequiredContext<Value>(name: string): [Context<Value | undefined>, () => Value] {
  const context = createContext<Value | undefined>(undefined);
  function useValue(): Value {
    const value = use(context);
    if (value === undefined) throw new Error(`No provider found for context=${name}`);
    return value;
  }
  return [context, useValue];
}
