import { createContext, useContext } from 'react';
import { useStore, type ExtractState } from 'zustand';
import type { ShowDocument } from '../domain/document/document-schema';
import type { AppRuntime } from '../services/create-app-runtime';
import type { Stores } from '../stores/create-stores';

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime must be called below RuntimeContext');
  }
  return runtime;
}

/** Subscribes to a store. `selector` must return a primitive or a stable reference. */
export function useAppStore<Name extends keyof Stores, Value>(
  name: Name,
  selector: (state: ExtractState<Stores[Name]>) => Value,
): Value {
  return useStore(useRuntime().stores[name], selector);
}

/** Subscribes to the open show. Only screens inside a show may call it. */
export function useShow<Value>(selector: (document: ShowDocument) => Value): Value {
  return useAppStore('document', ({ document }) => {
    if (!document) {
      throw new Error('useShow must be called while a show is open');
    }
    return selector(document);
  });
}
