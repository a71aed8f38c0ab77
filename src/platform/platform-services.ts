import type { AppLifecycle } from './app-lifecycle';
import type { FileSystem } from './file-system';
import type { MediaEngine } from './media-engine';
import type { MediaPicker } from './media-picker';
import type { Permissions } from './permissions';
import type { KeyValueStorage, SecureStorage } from './storage';
import type { VideoViewComponent } from './video-view';

/** Everything that the app needs from a device. The entry point hands it in. */
export interface PlatformServices {
  engine: MediaEngine;
  fileSystem: FileSystem;
  keyValueStorage: KeyValueStorage;
  /** The user's preferred language, as a BCP 47 tag. */
  languageTag: string;
  lifecycle: AppLifecycle;
  mediaPicker: MediaPicker;
  permissions: Permissions;
  secureStorage: SecureStorage;
  VideoView: VideoViewComponent;
}
