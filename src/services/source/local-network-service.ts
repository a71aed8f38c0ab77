import type { ShowDocument } from '../../domain/document/document-schema';
import type { ServiceContext } from '../service-context';

export interface LocalNetworkService {
  /** Prompts the first time, and stores the answer for `LocalNetworkNotice`. Never rejects. */
  requestAccess(): Promise<void>;
}

export function needsLocalNetwork(document: ShowDocument | null): boolean {
  return document?.sources.some(({ kind }) => kind === 'ndi' || kind === 'camera') ?? false;
}

/** Also requests access when a show has its first input, and after each return to the app. */
export function createLocalNetworkService({
  platform,
  stores,
}: ServiceContext): LocalNetworkService {
  let wasRequested = false;

  async function requestAccess(): Promise<void> {
    wasRequested = true;
    const status = await platform.permissions.requestPermission('localNetwork').catch(console.warn);
    stores.localNetwork.setState({ isDenied: status === 'denied' });
  }

  stores.document.subscribe(({ document }, previous) => {
    if (needsLocalNetwork(document) && !needsLocalNetwork(previous.document)) {
      void requestAccess();
    }
  });
  platform.lifecycle.subscribeToForeground((isForeground) => {
    if (isForeground && wasRequested) {
      void requestAccess();
    }
  });
  return { requestAccess };
}
