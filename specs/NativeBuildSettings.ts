import { TurboModuleRegistry, type TurboModule } from 'react-native';

/**
 * Reads build settings from `Info.plist` on iOS and `BuildConfig` on Android. A debug build has
 * defaults; a release build requires an `https` address for each.
 */
export interface Spec extends TurboModule {
  /** Returns `TAKEDECK_API_URL`. */
  getApiUrl(): string;
  /** Returns `TAKEDECK_TERMS_URL`. */
  getTermsUrl(): string;
  /** Returns `TAKEDECK_PRIVACY_URL`. */
  getPrivacyUrl(): string;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBuildSettings');
