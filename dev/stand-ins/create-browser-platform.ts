import type { PlatformServices } from '../../src/platform/platform-services';
import { openWebSocket } from '../../src/platform/socket';
import { apiUrl, usesRealEngine } from '../preview-settings';
import { browserBilling } from './browser-billing';
import { browserExternalDisplay } from './browser-external-display';
import { browserFileSharing } from './browser-file-sharing';
import { browserFileSystem } from './browser-file-system';
import { browserKeepAwake } from './browser-keep-awake';
import { browserKeyboard } from './browser-keyboard';
import { browserMediaPicker } from './browser-media-picker';
import { browserNetwork } from './browser-network';
import { browserRasterizer } from './browser-rasterizer';
import { createBrowserStorage } from './browser-storage';
import { BrowserWebPageView } from './BrowserWebPageView';
import { connectRealEngine } from './connect-real-engine';
import { createStandInEngine } from './engine/create-stand-in-engine';
import { simulatedAudioDevices } from './simulated-audio-devices';
import { simulatedBattery, simulatedCamera } from './simulated-camera';
import { simulatedOverheating } from './simulated-health';
import { standInPermissions } from './stand-in-permissions';

export async function createBrowserPlatform(): Promise<PlatformServices> {
  return {
    ...(usesRealEngine ? await connectRealEngine() : createStandInEngine()),
    externalDisplay: browserExternalDisplay,
    fileSharing: browserFileSharing,
    apiUrl,
    audioDevices: simulatedAudioDevices,
    // A page cannot ask to keep running in a hidden tab.
    backgroundExecution: {
      requestOnAirNotification: async () => undefined,
      setOnAir: () => undefined,
    },
    battery: simulatedBattery,
    billing: browserBilling,
    camera: simulatedCamera,
    deviceClass: Math.min(screen.width, screen.height) < 600 ? 'phone' : 'tablet',
    deviceName: 'Browser',
    fileSystem: browserFileSystem,
    keepAwake: browserKeepAwake,
    keyboard: browserKeyboard,
    keyValueStorage: createBrowserStorage('values'),
    languageTag: navigator.language,
    legalUrls: { terms: 'https://example.com/terms', privacy: 'https://example.com/privacy' },
    lifecycle: {
      subscribeToForeground(listener) {
        const notify = (): void => listener(!document.hidden);
        document.addEventListener('visibilitychange', notify);
        return () => document.removeEventListener('visibilitychange', notify);
      },
    },
    mediaPicker: browserMediaPicker,
    permissions: standInPermissions,
    network: browserNetwork,
    rasterizer: browserRasterizer,
    openSocket: openWebSocket,
    secureStorage: createBrowserStorage('secrets'),
    thermalState: { isOverheating: simulatedOverheating.getValue },
    WebPageView: BrowserWebPageView,
  };
}
