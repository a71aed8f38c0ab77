import type { PlatformServices } from '../../src/platform/platform-services';
import { usesRealEngine } from '../preview-settings';
import { browserFileSystem } from './browser-file-system';
import { browserMediaPicker } from './browser-media-picker';
import { createBrowserStorage } from './browser-storage';
import { connectRealEngine } from './connect-real-engine';
import { createStandInEngine } from './engine/create-stand-in-engine';
import { standInPermissions } from './stand-in-permissions';

export async function createBrowserPlatform(): Promise<PlatformServices> {
  return {
    ...(usesRealEngine ? await connectRealEngine() : createStandInEngine()),
    fileSystem: browserFileSystem,
    keyValueStorage: createBrowserStorage('values'),
    languageTag: navigator.language,
    lifecycle: {
      subscribeToForeground(listener) {
        const notify = (): void => listener(!document.hidden);
        document.addEventListener('visibilitychange', notify);
        return () => document.removeEventListener('visibilitychange', notify);
      },
    },
    mediaPicker: browserMediaPicker,
    permissions: standInPermissions,
    secureStorage: createBrowserStorage('secrets'),
  };
}
