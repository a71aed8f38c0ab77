import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

/** Android only, where `AppState` reports `background` under a system dialog too. */
export interface Spec extends TurboModule {
  /** Returns whether the activity is started, which includes paused behind a dialog. */
  isVisible(): boolean;
  /** Emits the result of `isVisible` whenever it changes. */
  readonly onVisibilityChange: CodegenTypes.EventEmitter<boolean>;
}

export default TurboModuleRegistry.get<Spec>('NativeAppVisibility');
