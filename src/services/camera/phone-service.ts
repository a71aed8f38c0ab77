import { choosePort, isPrivateAddress } from '../../domain/camera/camera-link';
import { fitName } from '../../domain/document/fields';
import { i18n } from '../../i18n';
import { getWaitingCameras } from '../../stores/camera-session-store';
import { createId } from '../../utils/create-id';
import { createSerialQueue } from '../../utils/create-serial-queue';
import { omitKey } from '../../utils/omit-key';
import { checkInputGate } from '../account/gate-checks';
import type { ServiceContext } from '../service-context';
import type { SourceService } from '../source/source-service';
import { UserError } from '../user-error';
import { startListenerSync } from './listener-sync';
import { startOperatorConnection } from './operator-connection';
import { requestPairingCode } from './pairing-code';
import type { PhoneSource } from './phone-sources';
import { startSessionStorage } from './session-storage';

/** The operator's actions on phones. Removing a phone's source also removes it from the session. */
export interface PhoneService {
  /** Each code lasts 10 minutes. */
  requestPairingCode(): Promise<string>;
  /** Adds a source for a waiting phone, unless an input limit refuses it. */
  acceptPhone(cameraId: string): void;
  /** Gives `source` a waiting phone, and keeps its layers, tile and audio channel. */
  replacePhone(source: PhoneSource, cameraId: string): void;
  /** Declines a waiting phone, or revokes an accepted one and keeps its source. */
  disconnectPhone(cameraId: string): void;
}

export function createPhoneService(context: ServiceContext, sources: SourceService): PhoneService {
  const { platform, stores } = context;
  const { getEditableDocument } = stores.document.getState();
  /** Two requests at once would each create a session. */
  const enqueue = createSerialQueue();

  startSessionStorage(context);
  startListenerSync(context);
  const connection = startOperatorConnection(context);

  function issueLink(cameraId: string): void {
    if (!isPrivateAddress(platform.network.getLocalAddress() ?? '')) {
      throw new UserError(i18n.t('phones.errors.noLocalAddress'));
    }
    stores.cameraSession.setState(({ links }) => ({
      links: { ...links, [cameraId]: { passphrase: createId(), port: choosePort() } },
    }));
  }

  function findWaitingName(cameraId: string): string | undefined {
    const cameras = getEditableDocument() ? getWaitingCameras(stores.cameraSession.getState()) : [];
    return cameras.find((camera) => camera.cameraId === cameraId)?.name;
  }

  stores.cameraSession.subscribe((state, previous) => {
    const newCamera = getWaitingCameras(state).find(({ cameraId }) => !previous.cameras[cameraId]);
    if (newCamera && !state.isPairingSheetOpen) {
      const message = i18n.t('phones.waitingToast', { name: fitName(newCamera.name) });
      stores.toasts.getState().showToast({ tone: 'warning', message });
    }
  });

  return {
    requestPairingCode: () => enqueue(() => requestPairingCode(context)),
    acceptPhone(cameraId) {
      const name = findWaitingName(cameraId);
      if (name !== undefined && checkInputGate(stores, 'camera')) {
        sources.checkSourceLimit();
        issueLink(cameraId);
        sources.addSource({ id: createId(), kind: 'camera', name, cameraDeviceId: cameraId });
      }
    },
    replacePhone(source, cameraId) {
      if (findWaitingName(cameraId) !== undefined) {
        issueLink(cameraId);
        sources.updateSource(source, { cameraDeviceId: cameraId });
      }
    },
    disconnectPhone(cameraId) {
      if (getEditableDocument()) {
        stores.cameraSession.setState(({ links }) => ({ links: omitKey(links, cameraId) }));
        connection.sendMessage({ type: 'remove', cameraId });
      }
    },
  };
}
