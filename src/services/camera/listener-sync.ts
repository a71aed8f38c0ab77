import { buildListenerDescriptor, choosePort } from '../../domain/camera/camera-link';
import { RECONNECT_INTERVAL_MS } from '../../domain/camera/camera-session';
import { isProOnlyInput } from '../../domain/entitlement/gates';
import type { ServiceContext } from '../service-context';
import { getLinkLatencyMs, getPhoneSources } from './phone-sources';

/** Keeps an SRT listener open for each accepted phone, and for no other. */
export function startListenerSync({ platform, stores }: ServiceContext): void {
  /** Kept while the device has no address, so that the sources go through the usual signal loss. */
  let bindAddress = platform.network.getLocalAddress();

  function reportLost(sourceId: string): void {
    stores.sources.setState(({ statuses }) => ({
      statuses: { ...statuses, [sourceId]: { type: 'liveStatus', sourceId, status: 'lost' } },
    }));
  }

  function updateListeners(): void {
    const { links, isLoaded } = stores.cameraSession.getState();
    const sources = stores.document.getState().document?.sources ?? [];
    const phones = getPhoneSources(stores).flatMap(({ id, cameraDeviceId }) => {
      const link = links[cameraDeviceId];
      if (link && bindAddress && !isProOnlyInput(sources, id, stores.account.getState())) {
        return buildListenerDescriptor(id, link, bindAddress, getLinkLatencyMs(stores));
      }
      // The engine reports nothing about a source that it does not have.
      if (isLoaded) {
        reportLost(id);
      }
      return [];
    });
    stores.descriptors.setState({ phones });
  }

  function revokeUnusedLinks(): void {
    const cameraIds = getPhoneSources(stores).map(({ cameraDeviceId }) => cameraDeviceId);
    const entries = Object.entries(stores.cameraSession.getState().links);
    const usedEntries = entries.filter(([cameraId]) => cameraIds.includes(cameraId));
    if (usedEntries.length < entries.length) {
      stores.cameraSession.setState({ links: Object.fromEntries(usedEntries) });
    }
  }

  function replaceBlockedPort(sourceId: string): void {
    const { links } = stores.cameraSession.getState();
    const cameraId =
      getPhoneSources(stores).find(({ id }) => id === sourceId)?.cameraDeviceId ?? '';
    const link = links[cameraId];
    if (link && stores.sources.getState().statuses[sourceId]?.status === 'error') {
      stores.cameraSession.setState({
        links: { ...links, [cameraId]: { ...link, port: choosePort() } },
      });
    }
  }

  stores.document.subscribe(({ document }, previous) => {
    if (document?.sources !== previous.document?.sources) {
      revokeUnusedLinks();
      updateListeners();
    }
  });
  stores.cameraSession.subscribe(({ links }, previous) => {
    if (links !== previous.links) {
      updateListeners();
    }
  });
  stores.account.subscribe(updateListeners);
  stores.preferences.subscribe(updateListeners);
  platform.network.subscribeToLocalAddress((address) => {
    bindAddress = address ?? bindAddress;
    updateListeners();
  });
  platform.engine.subscribeToEvents((event) => {
    if (event.type === 'linkStats') {
      stores.cameraSession.setState(({ linkStats }) => ({
        linkStats: { ...linkStats, [event.sourceId]: event },
      }));
    } else if ('errorCode' in event && event.errorCode === 'listenFailed') {
      setTimeout(() => replaceBlockedPort(event.sourceId), RECONNECT_INTERVAL_MS);
    }
  });
}
