import type { StateStorage } from 'zustand/middleware';
import { createAccountStore } from './account-store';
import { createAudioStore } from './audio-store';
import { createBackupStore } from './backup-store';
import { createCameraModeStore } from './camera-mode-store';
import { createCameraSessionStore } from './camera-session-store';
import { createDescriptorStore } from './descriptor-store';
import { createDocumentStore } from './document-store';
import { createDragModeStore } from './drag-mode-store';
import { createLayoutEditorStore } from './layout-editor-store';
import { createLevelStore } from './level-store';
import { createLibraryStore } from './library-store';
import { createLocalNetworkStore } from './local-network-store';
import { createNdiStore } from './ndi-store';
import { createOutputStore } from './output-store';
import { createPreferencesStore } from './preferences-store';
import { createSelectionStore } from './selection-store';
import { createShortcutStore } from './shortcut-store';
import { createSourceStore } from './source-store';
import { createSwitcherStore } from './switcher-store';
import { createToastStore } from './toast-store';
import { createWebPageStore } from './web-page-store';

export interface Stores {
  account: ReturnType<typeof createAccountStore>;
  audio: ReturnType<typeof createAudioStore>;
  backup: ReturnType<typeof createBackupStore>;
  cameraMode: ReturnType<typeof createCameraModeStore>;
  cameraSession: ReturnType<typeof createCameraSessionStore>;
  descriptors: ReturnType<typeof createDescriptorStore>;
  document: ReturnType<typeof createDocumentStore>;
  dragMode: ReturnType<typeof createDragModeStore>;
  layoutEditor: ReturnType<typeof createLayoutEditorStore>;
  levels: ReturnType<typeof createLevelStore>;
  library: ReturnType<typeof createLibraryStore>;
  localNetwork: ReturnType<typeof createLocalNetworkStore>;
  ndi: ReturnType<typeof createNdiStore>;
  outputs: ReturnType<typeof createOutputStore>;
  preferences: ReturnType<typeof createPreferencesStore>;
  selection: ReturnType<typeof createSelectionStore>;
  shortcuts: ReturnType<typeof createShortcutStore>;
  sources: ReturnType<typeof createSourceStore>;
  switcher: ReturnType<typeof createSwitcherStore>;
  toasts: ReturnType<typeof createToastStore>;
  webPages: ReturnType<typeof createWebPageStore>;
}

export function createStores(keyValueStorage: StateStorage): Stores {
  const document = createDocumentStore();
  const layoutEditor = createLayoutEditorStore(document);
  return {
    account: createAccountStore(),
    audio: createAudioStore(),
    backup: createBackupStore(),
    cameraMode: createCameraModeStore(),
    cameraSession: createCameraSessionStore(),
    descriptors: createDescriptorStore(),
    document,
    dragMode: createDragModeStore(layoutEditor),
    layoutEditor,
    levels: createLevelStore(),
    library: createLibraryStore(),
    localNetwork: createLocalNetworkStore(),
    ndi: createNdiStore(),
    outputs: createOutputStore(),
    preferences: createPreferencesStore(keyValueStorage),
    selection: createSelectionStore(document),
    shortcuts: createShortcutStore(),
    sources: createSourceStore(),
    switcher: createSwitcherStore(document),
    toasts: createToastStore(),
    webPages: createWebPageStore(document),
  };
}
