import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { DEFAULT_VIDEO_SETTINGS, type VideoSettings } from '../domain/document/video-settings';
import { DEFAULT_WHEEL_BUTTONS, type WheelActionId } from '../domain/switcher/action-ids';

/** Settings of this device, as opposed to those of a show. */
export interface PreferencesState {
  /** The name under which this device joins a show as a camera. Null means the default. */
  cameraName: string | null;
  defaultVideoSettings: VideoSettings;
  isGuideDismissed: boolean;
  /** Receives NDI senders that are not in use at proxy bandwidth. */
  isNdiPreviewModeOn: boolean;
  /** Other servers that the user has confirmed after scanning a pairing code. */
  knownServerUrls: readonly string[];
  phoneLatency: 'standard' | 'low';
  showsSafeAreas: boolean;
  /** Six actions, clockwise from the top right. */
  wheelButtons: readonly WheelActionId[];
}

export function createPreferencesStore(storage: StateStorage): StoreApi<PreferencesState> {
  return createStore<PreferencesState>()(
    persist(
      (): PreferencesState => ({
        cameraName: null,
        defaultVideoSettings: DEFAULT_VIDEO_SETTINGS,
        isGuideDismissed: false,
        isNdiPreviewModeOn: false,
        knownServerUrls: [],
        phoneLatency: 'standard',
        showsSafeAreas: false,
        wheelButtons: DEFAULT_WHEEL_BUTTONS,
      }),
      {
        name: 'preferences',
        version: 1,
        storage: createJSONStorage(() => storage),
      },
    ),
  );
}
