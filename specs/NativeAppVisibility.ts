import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

/**
 * Android only, where `AppState` reports `background` under a system dialog too. Once loaded, it
 * also keeps JavaScript's timers running under such a dialog.
 */
export interface Spec extends TurboModule {
  /** Returns whether the activity is started, which includes paused behind a dialog. */
  isVisible(): boolean;
  /** Emits the result of `isVisible` whenever it changes. */
  readonly onVisibilityChange: CodegenTypes.EventEmitter<boolean>;
}

export default TurboModuleRegistry.get<Spec>('NativeAppVisibility');
