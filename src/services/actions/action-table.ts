import { BLACK_SOURCE_ID } from '../../domain/document/fields';
import {
  TILE_NUMBERS,
  type ActionId,
  type TileActionId,
  type WheelActionId,
} from '../../domain/switcher/action-ids';
import { findAdjacentTile } from '../../domain/switcher/multiview';
import type { Bus } from '../../domain/switcher/selection';
import { getNextTransitionType } from '../../domain/switcher/transition-settings';
import { i18n } from '../../i18n';
import type { Stores } from '../../stores/create-stores';
import type { ServiceContext } from '../service-context';
import {
  controlSelectedClip,
  findSelectedClip,
  isSelectedClipPlaying,
  toggleSelectedClipLoop,
} from '../source/clip-control';
import {
  findMissingMediaReason,
  findSelectedPage,
  stepSelectedMedia,
} from '../source/page-control';
import type { Action } from './action';
import { selectTransitionType } from './select-transition';

function createLabels(
  id: WheelActionId | 'toggleLock',
): Pick<Action, 'getLabel' | 'getShortLabel'> {
  return {
    getLabel: () => i18n.t(`switcher.actions.${id}.label`),
    getShortLabel: () => i18n.t(`switcher.actions.${id}.short`),
  };
}

function findMissingClipReason(stores: Stores): string | undefined {
  return findSelectedClip(stores)
    ? undefined
    : i18n.t(`switcher.media.noClip.${stores.selection.getState().bus}`);
}

function createStepAction(id: 'stepBackward' | 'stepForward', offset: 1 | -1): Action {
  const labels = createLabels(id);
  return {
    ...labels,
    getShortLabel: (stores) =>
      findSelectedPage(stores)
        ? i18n.t(offset > 0 ? 'graphics.web.next' : 'graphics.web.previous')
        : labels.getShortLabel(stores),
    findDisabledReason: findMissingMediaReason,
    // A held key would skip slides.
    isRepeatable: (stores) => findSelectedClip(stores) !== undefined,
    run: (context) => stepSelectedMedia(context, offset),
  };
}

function previewAdjacentTile({ stores }: ServiceContext, offset: 1 | -1): void {
  const { document } = stores.document.getState();
  const sourceId =
    document && findAdjacentTile(document.multiview.tiles, document.previewSourceId, offset);
  if (sourceId) {
    stores.switcher.getState().selectPreview(sourceId);
  }
}

function createTileAction(bus: Bus, tileNumber: number): Action {
  const getLabel = (): string => i18n.t(`switcher.actions.${bus}Tile`, { tileNumber });
  return {
    getLabel,
    getShortLabel: getLabel,
    shortcut: { key: String(tileNumber), modifier: bus === 'program' ? 'shift' : undefined },
    run({ stores }) {
      const sourceId = stores.document.getState().document?.multiview.tiles[tileNumber - 1];
      const { selectPreview, takeToProgram } = stores.switcher.getState();
      if (sourceId && sourceId !== BLACK_SOURCE_ID) {
        (bus === 'program' ? takeToProgram : selectPreview)(sourceId);
      }
    },
  };
}

const TILE_ACTIONS = Object.fromEntries(
  (['preview', 'program'] as const).flatMap((bus) =>
    TILE_NUMBERS.map((number) => [`${bus}Tile${number}`, createTileAction(bus, number)]),
  ),
) as Record<TileActionId, Action>;

/** The one table behind buttons, keys, wheel buttons and the shortcut reference. */
export const ACTIONS: Record<ActionId, Action> = {
  ...TILE_ACTIONS,
  cut: {
    ...createLabels('cut'),
    shortcut: { key: 'Space' },
    run: ({ stores }) => stores.switcher.getState().cut(),
  },
  auto: {
    ...createLabels('auto'),
    shortcut: { key: 'Enter' },
    isActive: (stores) => Boolean(stores.switcher.getState().transition?.durationMs),
    isOnAirWhenActive: true,
    run: ({ stores }) => stores.switcher.getState().startAuto(),
  },
  toggleKey: {
    ...createLabels('toggleKey'),
    shortcut: { key: 'D' },
    findDisabledReason: (stores) =>
      stores.document.getState().document?.dskSourceId ? undefined : i18n.t('switcher.key.missing'),
    isActive: (stores) => Boolean(stores.document.getState().document?.dskOn),
    isOnAirWhenActive: true,
    run: ({ stores }) =>
      stores.document.getState().editDocument((draft) => (draft.dskOn = !draft.dskOn)),
  },
  toggleFadeToBlack: {
    ...createLabels('toggleFadeToBlack'),
    shortcut: { key: 'B' },
    isActive: (stores) => stores.switcher.getState().isFadedToBlack,
    isOnAirWhenActive: true,
    run: ({ stores }) => stores.switcher.getState().toggleFadeToBlack(),
  },
  nextTransition: {
    ...createLabels('nextTransition'),
    run({ stores }) {
      const { document } = stores.document.getState();
      if (document) {
        selectTransitionType(stores, getNextTransitionType(document));
      }
    },
  },
  previousTile: {
    ...createLabels('previousTile'),
    run: (context) => previewAdjacentTile(context, -1),
  },
  nextTile: { ...createLabels('nextTile'), run: (context) => previewAdjacentTile(context, 1) },
  togglePlayback: {
    ...createLabels('togglePlayback'),
    getShortLabel: (stores) =>
      i18n.t(isSelectedClipPlaying(stores) ? 'switcher.media.pause' : 'switcher.media.play'),
    shortcut: { key: 'P' },
    findDisabledReason: findMissingClipReason,
    isActive: isSelectedClipPlaying,
    run: (context) =>
      controlSelectedClip(context, {
        action: isSelectedClipPlaying(context.stores) ? 'pause' : 'play',
      }),
  },
  toggleLoop: {
    ...createLabels('toggleLoop'),
    findDisabledReason: findMissingClipReason,
    isActive: (stores) => Boolean(findSelectedClip(stores)?.loop),
    run: toggleSelectedClipLoop,
  },
  goToStart: {
    ...createLabels('goToStart'),
    findDisabledReason: findMissingClipReason,
    run: (context) => controlSelectedClip(context, { action: 'seek', positionUs: 0 }),
  },
  stepBackward: { ...createStepAction('stepBackward', -1), shortcut: { key: 'Left' } },
  stepForward: { ...createStepAction('stepForward', 1), shortcut: { key: 'Right' } },
  toggleControlledBus: {
    ...createLabels('toggleControlledBus'),
    getShortLabel: (stores) => i18n.t(`common.${stores.selection.getState().bus}`),
    isActive: (stores) => stores.selection.getState().bus === 'program',
    isOnAirWhenActive: true,
    run({ stores }) {
      const { bus, selectBus } = stores.selection.getState();
      selectBus(bus === 'program' ? 'preview' : 'program');
    },
  },
  toggleSafeAreas: {
    ...createLabels('toggleSafeAreas'),
    isActive: (stores) => stores.preferences.getState().showsSafeAreas,
    run: ({ stores }) =>
      stores.preferences.setState(({ showsSafeAreas }) => ({ showsSafeAreas: !showsSafeAreas })),
  },
  toggleLock: {
    ...createLabels('toggleLock'),
    shortcut: { key: 'L', modifier: 'command' },
    isAllowedWhileLocked: true,
    isActive: (stores) => Boolean(stores.document.getState().document?.locked),
    run: ({ stores }) =>
      stores.document.getState().forceEdit((draft) => (draft.locked = !draft.locked)),
  },
};

/** Does nothing outside a show or under the lock. A disabled action shows its reason instead. */
export function runAction(context: ServiceContext, actionId: ActionId): void {
  const action = ACTIONS[actionId];
  const { document } = context.stores.document.getState();
  if (!document || (document.locked && !action.isAllowedWhileLocked)) {
    return;
  }
  const disabledReason = action.findDisabledReason?.(context.stores);
  if (disabledReason) {
    context.stores.toasts.getState().showToast({ tone: 'warning', message: disabledReason });
  } else {
    action.run(context);
  }
}
