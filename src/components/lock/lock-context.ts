import { createContext, useContext } from 'react';

/** `dimmed` is locked inside a view that is already dim, so that opacities do not multiply. */
export type LockState = 'unlocked' | 'locked' | 'dimmed';

export const LockContext = createContext<LockState>('unlocked');

export interface ControlLock {
  isLocked: boolean;
  /** The class that dims a control or a group of controls while the show is locked. */
  dimClass: string | undefined;
}

export function useControlLock(): ControlLock {
  const lockState = useContext(LockContext);
  return {
    isLocked: lockState !== 'unlocked',
    dimClass: lockState === 'locked' ? 'opacity-40' : undefined,
  };
}
