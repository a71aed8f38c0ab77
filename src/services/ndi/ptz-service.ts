import isEqual from 'fast-deep-equal';
import type { PtzControl } from '../../domain/engine/ndi-protocol';
import { isPtzCamera, type NdiSource } from '../../domain/ndi/ndi-source';
import { getPresetThumbnailPath, type PtzMotion } from '../../domain/ndi/ptz';
import { MEDIA_DIRECTORY } from '../../domain/source/source-schema';
import { findSelectedSource } from '../../domain/switcher/selection';
import type { Stores } from '../../stores/create-stores';
import { createTimer } from '../../utils/create-timer';
import { captureThumbnail } from '../engine/capture-thumbnail';
import type { ServiceContext } from '../service-context';

export const NUDGE_DURATION_MS = 250;

const ZERO_SPEED_MOTIONS: Record<PtzMotion['action'], PtzMotion> = {
  move: { action: 'move', panSpeed: 0, tiltSpeed: 0 },
  zoom: { action: 'zoom', speed: 0 },
  focus: { action: 'focus', speed: 0 },
};

/**
 * Controls the selected camera. A moving camera is stopped when the show is locked or closed, the
 * selection moves to another source, or the app leaves the foreground.
 */
export interface PtzService {
  /** Starts a motion or changes its speed. */
  setMotion(motion: PtzMotion): void;
  /** Sends `stop`, or a speed of 0 while another motion is still held. */
  endMotion(action: PtzMotion['action']): void;
  /** Runs a motion until `NUDGE_DURATION_MS` after the last call. */
  nudgeCamera(motion: PtzMotion): void;
  stopCamera(): void;
  enableAutoFocus(): void;
  /** `slot` is from 1 to 6. */
  recallPreset(slot: number): void;
  /** Resolves to whether it was stored, once its thumbnail has been captured. */
  storePreset(slot: number): Promise<boolean>;
}

/** Returns the camera that the PTZ panel and the wheel act on. */
export function findSelectedCamera(stores: Stores): NdiSource | undefined {
  const { document } = stores.document.getState();
  const selection = stores.selection.getState();
  return document ? findSelectedSource(document, selection, isPtzCamera) : undefined;
}

export function createPtzService({ platform, stores }: ServiceContext): PtzService {
  const { editDocument, getEditableDocument } = stores.document.getState();
  const motions = new Map<PtzMotion['action'], PtzMotion>();
  const nudgeTimers = { move: createTimer(), zoom: createTimer(), focus: createTimer() };
  let movingSourceId: string | undefined;

  function sendControl(sourceId: string | undefined, control: PtzControl): void {
    if (sourceId) {
      platform.engine.sendCommand({ type: 'controlPtz', sourceId, ...control });
    }
  }

  /** A camera without a picture is not controlled, because nobody sees where it points. */
  function findControllableId(): string | undefined {
    const sourceId = getEditableDocument() ? findSelectedCamera(stores)?.id : undefined;
    const isConnected =
      sourceId !== undefined &&
      stores.ndi.getState().ptzSupport[sourceId] &&
      stores.sources.getState().statuses[sourceId]?.status === 'live';
    return isConnected ? sourceId : undefined;
  }

  function stopCamera(): void {
    sendControl(movingSourceId, { action: 'stop' });
    movingSourceId = undefined;
    motions.clear();
    Object.values(nudgeTimers).forEach((timer) => timer.cancel());
  }

  function stopUncontrollableCamera(): void {
    if (movingSourceId && movingSourceId !== findControllableId()) {
      stopCamera();
    }
  }

  function setMotion(motion: PtzMotion): void {
    const sourceId = findControllableId();
    const currentMotion = motions.get(motion.action) ?? ZERO_SPEED_MOTIONS[motion.action];
    nudgeTimers[motion.action].cancel();
    if (sourceId && !isEqual(motion, currentMotion)) {
      movingSourceId = sourceId;
      motions.set(motion.action, motion);
      sendControl(sourceId, motion);
    }
  }

  function endMotion(action: PtzMotion['action']): void {
    if (!motions.delete(action)) {
      return;
    }
    if (motions.size === 0) {
      stopCamera();
    } else {
      sendControl(movingSourceId, ZERO_SPEED_MOTIONS[action]);
    }
  }

  async function capturePresetThumbnail(sourceId: string, slot: number): Promise<void> {
    const path = getPresetThumbnailPath({ sourceId, slot });
    await platform.fileSystem.ensureDirectory(MEDIA_DIRECTORY);
    if (await captureThumbnail(platform, sourceId, path)) {
      stores.ndi.setState(({ thumbnailTimesMs }) => ({
        thumbnailTimesMs: { ...thumbnailTimesMs, [path]: Date.now() },
      }));
    }
  }

  stores.document.subscribe(stopUncontrollableCamera);
  stores.selection.subscribe(stopUncontrollableCamera);
  stores.sources.subscribe(stopUncontrollableCamera);
  platform.lifecycle.subscribeToForeground((isForeground) => isForeground || stopCamera());

  return {
    setMotion,
    endMotion,
    stopCamera,
    nudgeCamera(motion) {
      setMotion(motion);
      nudgeTimers[motion.action].startTimeout(() => endMotion(motion.action), NUDGE_DURATION_MS);
    },
    enableAutoFocus: () => sendControl(findControllableId(), { action: 'autoFocus' }),
    recallPreset(slot) {
      stopCamera();
      sendControl(findControllableId(), { action: 'recallPreset', presetIndex: slot - 1 });
    },
    async storePreset(slot) {
      const sourceId = findControllableId();
      if (!sourceId) {
        return false;
      }
      sendControl(sourceId, { action: 'storePreset', presetIndex: slot - 1 });
      editDocument(({ ptzPresets }) => {
        if (!ptzPresets.some((preset) => preset.sourceId === sourceId && preset.slot === slot)) {
          ptzPresets.push({ sourceId, slot, pan: null, tilt: null, zoom: null });
        }
      });
      await capturePresetThumbnail(sourceId, slot).catch(console.warn);
      return true;
    },
  };
}
