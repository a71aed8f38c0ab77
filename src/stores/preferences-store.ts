import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { DEFAULT_VIDEO_SETTINGS, type VideoSettings } from '../domain/document/video-settings';

/** Settings of this device, as opposed to those of a show. */
export interface PreferencesState {
  defaultVideoSettings: VideoSettings;
  isGuideDismissed: boolean;
}

export function createPreferencesStore(storage: StateStorage): StoreApi<PreferencesState> {
  return createStore<PreferencesState>()(
    persist(
      (): PreferencesState => ({
        defaultVideoSettings: DEFAULT_VIDEO_SETTINGS,
        isGuideDismissed: false,
      }),
      {
        name: 'preferences',
        version: 1,
        storage: createJSONStorage(() => storage),
      },
    ),
  );
}
