import type { ActionId } from '../../domain/switcher/action-ids';
import type { KeyCombination } from '../../platform/hardware-keyboard';
import type { ServiceContext } from '../service-context';
import { ACTIONS, runAction } from './action-table';

export interface KeyBinding {
  actionId: ActionId;
  shortcut: KeyCombination;
}

export const KEY_BINDINGS = Object.entries(ACTIONS).flatMap(
  ([actionId, { shortcut }]): KeyBinding[] =>
    shortcut ? [{ actionId: actionId as ActionId, shortcut }] : [],
);
const LOCK_BINDINGS = KEY_BINDINGS.filter(({ actionId }) => ACTIONS[actionId].isAllowedWhileLocked);
const NO_BINDINGS: KeyBinding[] = [];

/** Runs the action table's shortcuts while a show is open. */
export function startKeyboardShortcuts(context: ServiceContext): void {
  const { platform, stores } = context;
  let activeBindings = NO_BINDINGS;
  let releaseKeys: (() => void) | undefined;

  function getBindings(): KeyBinding[] {
    if (!stores.document.getState().document) {
      return NO_BINDINGS;
    }
    // In a sheet, Enter and Space belong to its buttons and must not switch Program.
    return stores.shortcuts.getState().suspensionCount > 0 ? LOCK_BINDINGS : KEY_BINDINGS;
  }

  function updateCapture(): void {
    const bindings = getBindings();
    if (bindings === activeBindings) {
      return;
    }
    activeBindings = bindings;
    releaseKeys?.();
    releaseKeys = platform.keyboard.captureKeys(
      bindings.map(({ shortcut }) => shortcut),
      ({ key, modifier, isRepeat }) => {
        const actionId = bindings.find(
          ({ shortcut }) => shortcut.key === key && shortcut.modifier === modifier,
        )?.actionId;
        if (actionId && (!isRepeat || ACTIONS[actionId].isRepeatable?.(stores))) {
          runAction(context, actionId);
        }
      },
    );
  }

  stores.document.subscribe(updateCapture);
  stores.shortcuts.subscribe(updateCapture);
}
