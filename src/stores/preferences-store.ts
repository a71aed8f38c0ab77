import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { DEFAULT_VIDEO_SETTINGS, type VideoSettings } from '../domain/document/video-settings';
import { DEFAULT_WHEEL_BUTTONS, type WheelActionId } from '../domain/switcher/action-ids';

/** Settings of this device, as opposed to those of a show. */
export interface PreferencesState {
  defaultVideoSettings: VideoSettings;
  isGuideDismissed: boolean;
  /** Receives NDI senders that are not in use at proxy bandwidth. */
  isNdiPreviewModeOn: boolean;
  showsSafeAreas: boolean;
  /** Six actions, clockwise from the top right. */
  wheelButtons: readonly WheelActionId[];
}

export function createPreferencesStore(storage: StateStorage): StoreApi<PreferencesState> {
  return createStore<PreferencesState>()(
    persist(
      (): PreferencesState => ({
        defaultVideoSettings: DEFAULT_VIDEO_SETTINGS,
        isGuideDismissed: false,
        isNdiPreviewModeOn: false,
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
