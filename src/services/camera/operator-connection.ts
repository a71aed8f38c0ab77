import isEqual from 'fast-deep-equal';
import type { SessionCamera } from '../../domain/camera/camera-session';
import { getShowVideoSettings } from '../../domain/entitlement/gates';
import type { CameraSessionState } from '../../stores/camera-session-store';
import { omitKey } from '../../utils/omit-key';
import type { ApiSchemas } from '../api/api-client';
import type { ServiceContext } from '../service-context';
import { getSourceTally, subscribeToTally } from '../source/source-tally';
import { getLinkLatencyMs, getPhoneSources } from './phone-sources';
import { openSessionSocket, type SessionSocket } from './session-socket';

type OperatorEvent = ApiSchemas['OperatorEvent'];
type OperatorMessage = ApiSchemas['OperatorMessage'];
type Cameras = CameraSessionState['cameras'];

export interface OperatorConnection {
  /** Does nothing while offline, or if it repeats the last message of its type for that camera. */
  sendMessage(message: OperatorMessage): void;
}

function updateCamera(
  cameras: Cameras,
  cameraId: string,
  changes: Partial<SessionCamera>,
): Cameras {
  const camera = cameras[cameraId];
  return camera ? { ...cameras, [cameraId]: { ...camera, ...changes } } : cameras;
}

function applyEvent(cameras: Cameras, event: OperatorEvent): Cameras {
  switch (event.type) {
    case 'ready':
      return Object.fromEntries(event.cameras.map((camera) => [camera.cameraId, camera]));
    case 'join':
    case 'accept':
      return { ...cameras, [event.camera.cameraId]: event.camera };
    case 'status':
      return updateCamera(cameras, event.cameraId, { status: event.status });
    case 'lost':
      return updateCamera(cameras, event.cameraId, { isConnected: false });
    case 'leave':
      return omitKey(cameras, event.cameraId);
    default:
      return cameras;
  }
}

/** Returns the messages that make the server's record of `camera` match the open show. */
function buildMessages(
  { platform, stores }: ServiceContext,
  { cameraId, isAccepted }: SessionCamera,
): OperatorMessage[] {
  const { document } = stores.document.getState();
  const source = getPhoneSources(stores).find(({ cameraDeviceId }) => cameraDeviceId === cameraId);
  const link = stores.cameraSession.getState().links[cameraId];
  if (!document) {
    return [];
  }
  if (!source || !link) {
    return isAccepted ? [{ type: 'remove', cameraId }] : [];
  }
  const tally = { type: 'tally', cameraId, state: getSourceTally(stores, source.id) } as const;
  const host = platform.network.getLocalAddress();
  if (host === null) {
    return isAccepted ? [tally] : [];
  }
  const settings = {
    cameraName: source.name,
    showName: document.name,
    ...getShowVideoSettings(document, stores.account.getState()),
    srt: { host, ...link, latencyMs: getLinkLatencyMs(stores) },
  };
  return [{ type: 'accept', cameraId, settings }, tally];
}

/** Connects while the open show has a session, and keeps each phone's settings and tally current. */
export function startOperatorConnection(context: ServiceContext): OperatorConnection {
  const { platform, stores } = context;
  const sentMessages = new Map<string, OperatorMessage>();
  let socket: SessionSocket<OperatorMessage> | null = null;

  function sendMessage(message: OperatorMessage): void {
    const key = `${message.type}/${message.cameraId}`;
    if (stores.cameraSession.getState().isOnline && !isEqual(message, sentMessages.get(key))) {
      sentMessages.set(key, message);
      socket?.sendMessage(message);
    }
  }

  function sendState(): void {
    Object.values(stores.cameraSession.getState().cameras)
      .flatMap((camera) => buildMessages(context, camera))
      .forEach(sendMessage);
  }

  function handleEvent(event: OperatorEvent): void {
    // The server acknowledges nothing, so each connection starts by repeating everything.
    if (event.type === 'ready') {
      sentMessages.clear();
    }
    stores.cameraSession.setState(({ cameras, isOnline }) => ({
      cameras: applyEvent(cameras, event),
      isOnline: isOnline || event.type === 'ready',
    }));
  }

  function connect(token: string): SessionSocket<OperatorMessage> {
    return openSessionSocket(platform.openSocket, {
      serverUrl: platform.apiUrl,
      credentials: { token },
      onEvent: handleEvent,
      onInterrupted: () => stores.cameraSession.setState({ isOnline: false }),
      onEnded: () =>
        stores.cameraSession.setState({ isOnline: false, operatorToken: null, cameras: {} }),
    });
  }

  stores.cameraSession.subscribe(({ operatorToken }, previous) => {
    if (operatorToken !== previous.operatorToken) {
      socket?.close();
      socket = operatorToken === null ? null : connect(operatorToken);
    }
    sendState();
  });
  subscribeToTally(stores, sendState);
  stores.account.subscribe(sendState);
  stores.preferences.subscribe(sendState);
  platform.network.subscribeToLocalAddress(sendState);
  return { sendMessage };
}
