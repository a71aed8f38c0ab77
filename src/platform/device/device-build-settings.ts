import NativeBuildSettings from '../../../specs/NativeBuildSettings';
import type { PlatformServices } from '../platform-services';

/** Returns the build setting `TAKEDECK_API_URL`, without a trailing slash. */
export function getApiUrl(): string {
  return NativeBuildSettings.getApiUrl().trim().replace(/\/+$/, '');
}

export function getLegalUrls(): PlatformServices['legalUrls'] {
  return { terms: NativeBuildSettings.getTermsUrl(), privacy: NativeBuildSettings.getPrivacyUrl() };
}
