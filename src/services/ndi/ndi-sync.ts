import type { ShowDocument } from '../../domain/document/document-schema';
import type { NdiSourceDescriptor } from '../../domain/engine/ndi-protocol';
import { isProOnlyInput } from '../../domain/entitlement/gates';
import { isNdiSource, type NdiSource } from '../../domain/ndi/ndi-source';
import { SIGNAL_LOSS_POLICY } from '../../domain/source/signal-loss';
import { findSource } from '../../domain/source/source-edits';
import type { Stores } from '../../stores/create-stores';
import { omitKey } from '../../utils/omit-key';
import type { ServiceContext } from '../service-context';
import { getRoutedOutputs, getSourceTally, subscribeToTally } from '../source/source-tally';

function buildDescriptor(
  stores: Stores,
  document: ShowDocument,
  { id, ndiName, ndiMode }: NdiSource,
): NdiSourceDescriptor {
  const tally = getSourceTally(stores, id);
  const isInUse =
    tally !== 'idle' || getRoutedOutputs(document, stores.outputs.getState(), id).length > 0;
  return {
    id,
    kind: 'ndi',
    senderName: ndiName,
    mode: ndiMode,
    bandwidth: stores.preferences.getState().isNdiPreviewModeOn && !isInUse ? 'proxy' : 'full',
    tally,
    signalLoss: SIGNAL_LOSS_POLICY,
  };
}

function buildDescriptors(stores: Stores): NdiSourceDescriptor[] {
  const { document } = stores.document.getState();
  if (!document) {
    return [];
  }
  return document.sources
    .filter(isNdiSource)
    .filter(({ id }) => !isProOnlyInput(document.sources, id, stores.account.getState()))
    .map((source) => buildDescriptor(stores, document, source));
}

function isSameConnection(first: NdiSourceDescriptor, second: NdiSourceDescriptor): boolean {
  return (
    first.id === second.id && first.senderName === second.senderName && first.mode === second.mode
  );
}

/** Sends the show's NDI sources with their tally and bandwidth, and stores the engine's reports. */
export function startNdiSync({ platform, stores }: ServiceContext): void {
  let descriptors: NdiSourceDescriptor[] = [];

  function updateDescriptors(): void {
    const previousDescriptors = descriptors;
    descriptors = buildDescriptors(stores);
    // A new connection starts without PTZ support, and the engine sends no event for that.
    for (const previous of previousDescriptors) {
      if (!descriptors.some((descriptor) => isSameConnection(descriptor, previous))) {
        stores.ndi.setState(({ ptzSupport }) => ({ ptzSupport: omitKey(ptzSupport, previous.id) }));
      }
    }
    stores.descriptors.setState({ ndi: descriptors });
  }

  function applyPtzSupport(sourceId: string, isSupported: boolean): void {
    stores.ndi.setState(({ ptzSupport }) => ({
      ptzSupport: { ...ptzSupport, [sourceId]: isSupported },
    }));
    stores.document.getState().forceEdit((draft) => {
      const source = findSource(draft, sourceId);
      if (isSupported && source && isNdiSource(source)) {
        source.ptzCapable = true;
      }
    });
  }

  subscribeToTally(stores, updateDescriptors);
  stores.account.subscribe(updateDescriptors);
  stores.preferences.subscribe(updateDescriptors);
  platform.engine.subscribeToEvents((event) => {
    switch (event.type) {
      case 'ndiCapabilities':
        stores.ndi.setState({ capabilities: event });
        break;
      case 'ndiSenders':
        stores.ndi.setState({ senderNames: event.senderNames });
        break;
      case 'ptzSupport':
        applyPtzSupport(event.sourceId, event.isSupported);
        break;
    }
  });
  platform.engine.sendCommand({ type: 'getNdiCapabilities' });
}
