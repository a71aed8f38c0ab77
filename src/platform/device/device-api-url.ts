import NativeBuildSettings from '../../../specs/NativeBuildSettings';

/** Returns the build setting `TAKEDECK_API_URL`, without a trailing slash. */
export function getApiUrl(): string {
  return NativeBuildSettings.getApiUrl().trim().replace(/\/+$/, '');
}
