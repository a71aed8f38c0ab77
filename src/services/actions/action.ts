import type { KeyCombination } from '../../platform/hardware-keyboard';
import type { Stores } from '../../stores/create-stores';
import type { ServiceContext } from '../service-context';

/** Something the operator can do from a button, a key or the wheel. */
export interface Action {
  shortcut?: KeyCombination;
  isAllowedWhileLocked?: boolean;
  /** The full name, for screen readers and Settings. */
  getLabel(): string;
  /** The word on a wheel button. */
  getShortLabel(stores: Stores): string;
  /** Returns text for the operator while the action cannot run. */
  findDisabledReason?(stores: Stores): string | undefined;
  /** Whether a held key repeats. Otherwise it acts once, so a held Space cannot flicker. */
  isRepeatable?(stores: Stores): boolean;
  isActive?(stores: Stores): boolean;
  /** Whether the active state changes what is on air, which marks it red. */
  isOnAirWhenActive?: boolean;
  run(context: ServiceContext): void;
}
