import type { PlatformServices } from '../platform/platform-services';
import type { Stores } from '../stores/create-stores';

/** What every service is built from. */
export interface ServiceContext {
  platform: PlatformServices;
  stores: Stores;
}
