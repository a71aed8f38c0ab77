import { useCallback, useSyncExternalStore } from 'react';
import type { ActionId } from '../domain/switcher/action-ids';
import { ACTIONS, runAction } from '../services/actions/action-table';
import type { Stores } from '../stores/create-stores';
import { useRuntime } from './use-runtime';

const CONSOLE_STORE_NAMES = [
  'document',
  'preferences',
  'selection',
  'sources',
  'switcher',
] as const;

/** Subscribes to several stores. `selector` must return a primitive or a stable reference. */
export function useConsoleState<Value>(selector: (stores: Stores) => Value): Value {
  const { stores } = useRuntime();
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribers = CONSOLE_STORE_NAMES.map((name) => stores[name].subscribe(listener));
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [stores],
  );
  return useSyncExternalStore(subscribe, () => selector(stores));
}

export interface ActionState {
  label: string;
  shortLabel: string;
  isActive: boolean;
  /** Active in a way that is marked red. */
  isOnAir: boolean;
  disabledReason: string | undefined;
  run(): void;
}

export function useAction(actionId: ActionId): ActionState {
  const runtime = useRuntime();
  const action = ACTIONS[actionId];
  const isActive = useConsoleState((stores) => action.isActive?.(stores) ?? false);
  return {
    label: action.getLabel(),
    shortLabel: useConsoleState(action.getShortLabel),
    isActive,
    isOnAir: isActive && Boolean(action.isOnAirWhenActive),
    disabledReason: useConsoleState((stores) => action.findDisabledReason?.(stores)),
    run: () => runAction(runtime, actionId),
  };
}
