import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

/**
 * Owns one window on the first attached display: a scene with the role
 * `windowExternalDisplayNonInteractive` on iOS (registered as a `UISceneAccessory` from iOS 27),
 * and a `Presentation` on a `DISPLAY_CATEGORY_PRESENTATION` display on Android. The window exists
 * whenever a display is attached, so the system never mirrors the operator's controls. It holds one
 * engine video view, fitted at 16:9 over black, and nothing else.
 */
export interface Spec extends TurboModule {
  isAttached(): boolean;
  /**
   * Sets the feed of the window's video view; null leaves the window black. The value is kept while
   * no display is attached and applies to the next one. It is null at launch.
   */
  setFeed(feed: string | null): void;
  /** Emits the result of `isAttached` whenever a display connects or disconnects. */
  readonly onAttachmentChange: CodegenTypes.EventEmitter<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeExternalDisplay');
