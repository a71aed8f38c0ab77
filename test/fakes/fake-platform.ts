import { createFakeBackgroundExecution } from './fake-background-execution';
import { createFakeBilling } from '../../dev/stand-ins/fake-billing';
import type { PlatformServices } from '../../src/platform/platform-services';
import { createEmitter } from '../../src/utils/emitter';
import { createFakeAudioDevices } from './fake-audio-devices';
import { createFakeCamera } from './fake-camera';
import { createFakeEngine } from './fake-engine';
import { createFakeExternalDisplay } from './fake-external-display';
import { createFakeFileSharing } from './fake-file-sharing';
import { createFakeKeepAwake } from './fake-keep-awake';
import { createFakeKeyboard } from './fake-keyboard';
import { createFakeNetwork } from './fake-network';
import { createFakePermissions } from './fake-permissions';
import { createFakeRasterizer } from './fake-rasterizer';
import { createFakeSockets } from './fake-sockets';
import { createFakeWebPages } from './fake-web-pages';
import { createMemoryFileSystem } from './memory-file-system';
import { createMemoryStorage } from './memory-storage';

export function createFakePlatform() {
  const foreground = createEmitter<boolean>();
  const fileSystem = createMemoryFileSystem();
  const platform = {
    // No server can listen on port 0.
    apiUrl: 'http://127.0.0.1:0',
    audioDevices: createFakeAudioDevices(),
    backgroundExecution: createFakeBackgroundExecution(),
    battery: { getPercent: async () => 64 },
    billing: createFakeBilling(createMemoryStorage()),
    camera: createFakeCamera(),
    deviceClass: 'tablet' as PlatformServices['deviceClass'],
    deviceName: 'Pixel 8',
    engine: createFakeEngine(),
    externalDisplay: createFakeExternalDisplay(),
    fileSharing: createFakeFileSharing(),
    fileSystem,
    keepAwake: createFakeKeepAwake(),
    keyboard: createFakeKeyboard(),
    keyValueStorage: createMemoryStorage(),
    languageTag: 'en',
    legalUrls: { terms: 'https://example.com/terms', privacy: 'https://example.com/privacy' },
    lifecycle: { subscribeToForeground: foreground.subscribe, setForeground: foreground.emit },
    mediaPicker: { pickFile: async () => ({ name: 'Intro.mp4', uri: 'file:///picked/Intro.mp4' }) },
    permissions: createFakePermissions(),
    network: createFakeNetwork(),
    rasterizer: createFakeRasterizer(fileSystem),
    ...createFakeSockets(),
    secureStorage: createMemoryStorage(),
    thermalState: { isOverheating: (): boolean => false },
    VideoView: () => null,
    ...createFakeWebPages(),
  };
  return platform satisfies PlatformServices;
}
