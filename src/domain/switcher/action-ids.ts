/** The actions that a button of the control wheel can run. */
export const WHEEL_ACTION_IDS = [
  'togglePlayback',
  'toggleLoop',
  'goToStart',
  'stepBackward',
  'stepForward',
  'toggleControlledBus',
  'cut',
  'auto',
  'toggleKey',
  'toggleFadeToBlack',
  'nextTransition',
  'previousTile',
  'nextTile',
  'toggleSafeAreas',
] as const;

export const TILE_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8, 9] as const;

export type WheelActionId = (typeof WHEEL_ACTION_IDS)[number];
export type TileActionId = `${'preview' | 'program'}Tile${(typeof TILE_NUMBERS)[number]}`;
export type ActionId = WheelActionId | TileActionId | 'toggleLock';

/** The six buttons, clockwise from the top right. */
export const DEFAULT_WHEEL_BUTTONS: readonly WheelActionId[] = [
  'togglePlayback',
  'toggleLoop',
  'stepForward',
  'toggleControlledBus',
  'stepBackward',
  'goToStart',
];
