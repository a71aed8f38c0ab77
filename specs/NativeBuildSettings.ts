import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /**
   * Returns the build setting `TAKEDECK_API_URL`, from `Info.plist` on iOS and `BuildConfig` on
   * Android. It defaults to `http://localhost:8787` in a debug build; a release build requires it.
   */
  getApiUrl(): string;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBuildSettings');
