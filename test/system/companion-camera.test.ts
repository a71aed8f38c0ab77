import { CAMERA_SOURCE } from '../../src/domain/camera/camera-scene';
import { getWaitingCameras } from '../../src/stores/camera-session-store';
import { getServerUrl } from '../api/support/api-server';
import { openNodeSocket } from '../open-node-socket';
import { waitUntil } from '../wait-until';
import { createGrayPicture } from './support/camera-link';
import { addCleanup } from './support/cleanup';
import { attachProgramMonitor } from './support/program-monitor';
import { openSystemShow } from './support/system-show';

const CAMERA_FORMAT = { width: 320, height: 180, frameRate: 30 };
const CAMERA_LEVEL = 180;

async function startDevice() {
  const device = await openSystemShow();
  Object.assign(device.platform, { apiUrl: getServerUrl(), openSocket: openNodeSocket });
  return device;
}

/** Starts the app on a second engine, whose camera films a gray card. */
async function startPhone() {
  const phone = await startDevice();
  await phone.services.show.closeShow();
  const pixels = createGrayPicture(CAMERA_FORMAT, CAMERA_LEVEL);
  const timer = setInterval(() => {
    const timestampUs = Math.round(performance.now() * 1000);
    const { width, height } = CAMERA_FORMAT;
    phone.host.pushPicture(CAMERA_SOURCE.id, {
      format: 'nv12',
      width,
      height,
      pixels,
      timestampUs,
    });
  }, 1000 / CAMERA_FORMAT.frameRate);
  const stopCamera = () => clearInterval(timer);
  addCleanup(() => {
    stopCamera();
    phone.services.cameraMode.leaveSession();
  });
  return { ...phone, stopCamera };
}

/** Pairs a phone through the real server, cuts it to Program, and waits for its picture. */
async function putPhoneOnProgram() {
  const [tablet, phone] = [await startDevice(), await startPhone()];
  const readProgramColor = attachProgramMonitor(tablet.host);
  const waitForProgramLevel = (expectedLevel: number) =>
    waitUntil(() => Math.abs(readProgramColor(0.5, 0.5)[1] - expectedLevel) <= 4);
  const code = await tablet.services.phones.requestPairingCode();
  await phone.services.cameraMode.joinSession({ code, serverUrl: phone.platform.apiUrl });
  const camera = await waitUntil(
    () => getWaitingCameras(tablet.stores.cameraSession.getState())[0],
  );
  tablet.services.phones.acceptPhone(camera.cameraId);
  tablet.stores.switcher.getState().cut();
  await waitForProgramLevel(CAMERA_LEVEL);

  const sourceId = tablet.getDocument().programSourceId;
  const getStatus = () => tablet.stores.sources.getState().statuses[sourceId].status;
  return { tablet, phone, waitForProgramLevel, sourceId, getStatus };
}

it('puts a paired phone’s picture on Program and gives it Program tally', async () => {
  const { phone, getStatus } = await putPhoneOnProgram();

  await waitUntil(() => phone.stores.cameraMode.getState().tally === 'program');

  expect(getStatus()).toBe('live');
});

it('check 10: a phone that stops on Program is lost, and Program turns black', async () => {
  const { tablet, phone, waitForProgramLevel, sourceId, getStatus } = await putPhoneOnProgram();

  phone.stopCamera();
  await waitForProgramLevel(0);

  expect(getStatus()).toBe('lost');
  expect(tablet.getDocument().programSourceId).toBe(sourceId);
});

it('follows a change of the show’s frame rate', async () => {
  const { tablet, phone } = await putPhoneOnProgram();
  await waitUntil(() => phone.stores.cameraMode.getState().linkQuality === 'good');
  phone.events.length = 0;

  tablet.stores.document.getState().editDocument((draft) => void (draft.fps = 25));
  await waitUntil(() =>
    phone.events.some((event) => event.type === 'outputStatus' && event.status === 'live'),
  );

  expect(phone.events.filter(({ type }) => type === 'error')).toEqual([]);
});

it('ends camera mode when the operator removes the source', async () => {
  const { tablet, phone, sourceId } = await putPhoneOnProgram();

  tablet.services.sources.removeSource(sourceId);

  expect(await waitUntil(() => phone.stores.cameraMode.getState().failure)).toBe('removed');
});
