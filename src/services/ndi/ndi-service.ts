import { fitName } from '../../domain/document/fields';
import type { NdiMode } from '../../domain/engine/ndi-protocol';
import { isNdiSource, splitSenderName } from '../../domain/ndi/ndi-source';
import { findSource } from '../../domain/source/source-edits';
import { i18n } from '../../i18n';
import { createId } from '../../utils/create-id';
import { checkInputGate } from '../account/gate-checks';
import type { ServiceContext } from '../service-context';
import type { SourceService } from '../source/source-service';

export interface NdiService {
  /** While active, the NDI store lists the senders on the network. */
  setDiscovery(isActive: boolean): void;
  /** Adds a source named after the sender, unless an input limit refuses it. */
  addSender(senderName: string, mode: NdiMode): void;
  /** Keeps the source's layers, tile and audio channel. Presets belong to the sender. */
  replaceSender(sourceId: string, senderName: string, mode: NdiMode): void;
}

export function createNdiService(
  { platform, stores }: ServiceContext,
  sources: SourceService,
): NdiService {
  return {
    setDiscovery(isActive) {
      stores.ndi.setState({ senderNames: [] });
      platform.engine.sendCommand({ type: 'setNdiDiscovery', isActive });
    },
    addSender(senderName, mode) {
      if (checkInputGate(stores, 'ndi')) {
        sources.addSource({
          id: createId(),
          kind: 'ndi',
          name: fitName(splitSenderName(senderName).streamName) || i18n.t('sources.kinds.ndi'),
          ndiName: senderName,
          ndiMode: mode,
          ptzCapable: false,
        });
      }
    },
    replaceSender(sourceId, senderName, mode) {
      stores.document.getState().editDocument((draft) => {
        const source = findSource(draft, sourceId);
        if (!source || !isNdiSource(source)) {
          return;
        }
        if (source.ndiName !== senderName) {
          source.ptzCapable = false;
          draft.ptzPresets = draft.ptzPresets.filter((preset) => preset.sourceId !== sourceId);
        }
        source.ndiName = senderName;
        source.ndiMode = mode;
      });
    },
  };
}
