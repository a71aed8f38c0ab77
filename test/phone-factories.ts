import type { CameraSettings, SessionCamera } from '../src/domain/camera/camera-session';
import type { ShowDocument } from '../src/domain/document/document-schema';
import type { PhoneSource } from '../src/services/camera/phone-sources';
import { createId } from '../src/utils/create-id';
import { createShow } from './factories';
import { openTestShow, startTestRuntime } from './test-runtime';

export const CAMERA_SETTINGS: CameraSettings = {
  cameraName: 'Stage',
  showName: 'Sunday',
  resolution: '720p',
  fps: 30,
  srt: { host: '127.0.0.1', port: 20_000, passphrase: 'camera-passphrase', latencyMs: 120 },
};

function createSessionCamera(fields: Partial<SessionCamera> = {}): SessionCamera {
  return {
    cameraId: createId(),
    name: 'Stage',
    isAccepted: false,
    isConnected: true,
    tally: 'idle',
    ...fields,
  };
}

/** Lets storage and permission calls finish. Needs fake timers. */
export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Opens a show whose session is connected to a server that the test plays. */
export async function openSessionShow(document: ShowDocument = createShow()) {
  const runtime = await openTestShow(document);
  const { platform, services, stores, getDocument } = runtime;
  await flushPromises();
  stores.cameraSession.setState({ operatorToken: 'operator-token' });
  const getSocket = () => platform.sockets.at(-1)!;
  getSocket().open();
  getSocket().receive({ type: 'ready', cameras: [] });

  function joinPhone(name = 'Stage') {
    const camera = createSessionCamera({ name });
    getSocket().receive({ type: 'join', camera });
    return camera;
  }

  return {
    ...runtime,
    getSocket,
    joinPhone,
    /** Joins and accepts a phone, and confirms the acceptance as the server does. */
    addPhone(name = 'Stage') {
      const camera = { ...joinPhone(name), isAccepted: true };
      services.phones.acceptPhone(camera.cameraId);
      getSocket().receive({ type: 'accept', camera });
      return { ...camera, source: getDocument().sources.at(-1) as PhoneSource };
    },
    getMessages: (type: string) => getSocket().messages.filter((message) => message.type === type),
    getListeners: () =>
      platform.engine.getLastCommand('setSources')!.sources.filter((each) => each.kind === 'srt'),
  };
}

/** Starts a phone that has entered a code and awaits acceptance. */
export async function startWaitingPhone() {
  const runtime = await startTestRuntime();
  const { platform, services } = runtime;
  await flushPromises();
  await services.cameraMode.joinSession({ code: '482137', serverUrl: platform.apiUrl });
  const getSocket = () => platform.sockets.at(-1)!;
  getSocket().open();
  getSocket().receive({ type: 'pending', cameraId: createId() }, { type: 'join' });

  return {
    ...runtime,
    getSocket,
    getState: runtime.stores.cameraMode.getState,
    receiveSettings: (settings: object = CAMERA_SETTINGS) =>
      getSocket().receive({ type: 'accept', cameraId: createId(), token: 'phone-token', settings }),
    setCameraStatus: (status: 'live' | 'lost') =>
      platform.engine.emitEvent({ type: 'liveStatus', sourceId: 'camera', status }),
  };
}

/** Starts an accepted phone whose camera delivers pictures. */
export async function startAcceptedPhone() {
  const phone = await startWaitingPhone();
  phone.receiveSettings();
  phone.setCameraStatus('live');
  await flushPromises();
  return phone;
}
