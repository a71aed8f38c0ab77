import { createNdiOutput } from '../../src/domain/output/output-schema';
import { createColorSource } from '../factories';
import { waitUntil } from '../wait-until';
import { CAMERA_COLOR, CAMERA_SENDER_NAME, openNdiShow, startTestCamera } from './support/ndi-show';

const BLACK = [0, 0, 0];
const BLUE = [0, 0, 255];

/** The camera is on Program, and a blue source on Preview. */
async function openCameraShow() {
  const camera = startTestCamera();
  const show = await openNdiShow();
  const sourceId = await show.addSender(CAMERA_SENDER_NAME);
  show.services.sources.addSource(createColorSource({ colorA: '#0000FF' }));
  await waitUntil(() => show.hasProgramColor(CAMERA_COLOR));
  return { ...show, camera, sourceId };
}

async function openPtzShow() {
  const show = await openCameraShow();
  await waitUntil(() => show.stores.ndi.getState().ptzSupport[show.sourceId]);
  show.stores.selection.getState().selectBus('program');
  return {
    ...show,
    ptz: show.services.ptz,
    async waitForCommand(expectedXml: string) {
      await waitUntil(() => show.camera.state.commandXml.includes(expectedXml));
      return show.camera.state.commandXml;
    },
  };
}

describe('a lost sender', () => {
  it('check 10: holds its last picture on Program, which then turns black', async () => {
    const show = await openCameraShow();

    const stopTimeMs = Date.now();
    const stopped = show.camera.stop();
    await waitUntil(() => show.hasProgramColor(BLACK));

    // The last picture can be a few frames older than the request to stop.
    expect(Date.now() - stopTimeMs).toBeGreaterThan(1500);
    expect(show.getSourceStatus(show.sourceId)).toBe('lost');
    expect(show.getDocument().programSourceId).toBe(show.sourceId);
    await stopped;
  });

  it('returns to Program with its tally when it restarts', async () => {
    const show = await openCameraShow();
    await show.camera.stop();
    await waitUntil(() => show.hasProgramColor(BLACK));

    const camera = startTestCamera();

    await waitUntil(() => show.hasProgramColor(CAMERA_COLOR) && camera.state.isOnProgram);
    expect(show.getSourceStatus(show.sourceId)).toBe('live');
  });
});

describe('tally', () => {
  it('follows a cut from Program to Preview', async () => {
    const { camera, stores } = await openCameraShow();
    await waitUntil(() => camera.state.isOnProgram);

    stores.switcher.getState().cut();

    await waitUntil(() => camera.state.isOnPreview);
    expect(camera.state.isOnProgram).toBe(false);
  });
});

describe('PTZ', () => {
  it('stops a pan when the show is locked', async () => {
    const { ptz, stores, waitForCommand } = await openPtzShow();
    ptz.setMotion({ action: 'move', panSpeed: 0.5, tiltSpeed: 0 });
    await waitForCommand('pan_speed="-0.500000"');

    stores.document.getState().forceEdit((draft) => (draft.locked = true));

    expect(await waitForCommand('zoom_speed="0.000000"')).toContain('pan_speed="0.000000"');
  });

  it("stores and recalls the camera's own slot", async () => {
    const { ptz, waitForCommand } = await openPtzShow();

    await ptz.storePreset(2);
    ptz.recallPreset(2);

    expect(await waitForCommand('<ntk_ptz_recall_preset index="1"')).toContain(
      '<ntk_ptz_store_preset index="1"',
    );
  });
});

describe('the NDI output', () => {
  it('sends Program to another device', async () => {
    const sender = await openNdiShow();
    const receiver = await openNdiShow();
    const output = createNdiOutput('Stage');
    sender.services.sources.addSource(createColorSource({ colorA: '#0000FF' }));
    sender.services.outputs.saveOutput(output);

    await sender.startOutput(output.id);
    await receiver.addSender('TEST (Stage)');

    await waitUntil(() => receiver.hasProgramColor(BLUE));
    expect(sender.events).toContainEqual(
      expect.objectContaining({ type: 'ndiOutputStatus', status: 'live', mode: 'full' }),
    );
  });
});
