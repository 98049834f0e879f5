import { createContext, useContext } from 'react';

/** Returns a context and a hook that throws outside its provider. */
export function createRequiredContext<T>(name: string) {
  const Context = createContext<T | null>(null);
  function useRequiredValue(): T {
    const value = useContext(Context);
    if (value === null) {
      throw new Error(`${name} has no provider above this component.`);
    }
    return value;
  }
  return [Context, useRequiredValue] as const;
}
