import { createNdiSource, createShow } from '../../../../test/factories';
import { openTestShow } from '../../../../test/test-runtime';
import { getPresetThumbnailPath } from '../../../domain/ndi/ptz';
import { NUDGE_DURATION_MS } from '../ptz-service';

const PAN = { action: 'move', panSpeed: 0.5, tiltSpeed: 0 } as const;
const ZOOM = { action: 'zoom', speed: 1 } as const;
const STOP = { action: 'stop' };

/** Both buses have a connected PTZ camera. */
async function openPtzShow() {
  const cameras = [createNdiSource({ name: 'Left' }), createNdiSource({ name: 'Right' })];
  const runtime = await openTestShow(createShow(cameras));
  const { engine } = runtime.platform;
  for (const { id: sourceId } of cameras) {
    engine.emitEvent({ type: 'liveStatus', sourceId, status: 'live' });
    engine.emitEvent({ type: 'ptzSupport', sourceId, isSupported: true });
  }
  return {
    ...runtime,
    engine,
    ptz: runtime.services.ptz,
    programId: cameras[0].id,
    previewId: cameras[1].id,
    getControls: () => engine.getCommands('controlPtz'),
    lockShow: () => runtime.stores.document.getState().forceEdit((draft) => (draft.locked = true)),
  };
}

type PtzShow = Awaited<ReturnType<typeof openPtzShow>>;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('moving', () => {
  it('controls the camera on Preview', async () => {
    const { ptz, previewId, getControls } = await openPtzShow();
    ptz.setMotion(PAN);
    expect(getControls()).toMatchObject([{ sourceId: previewId, ...PAN }]);
  });

  it('controls the camera on Program by choice', async () => {
    const { ptz, stores, programId, getControls } = await openPtzShow();
    stores.selection.getState().selectBus('program');
    ptz.setMotion(PAN);
    expect(getControls()).toMatchObject([{ sourceId: programId }]);
  });

  it('does not repeat an unchanged speed', async () => {
    const { ptz, getControls } = await openPtzShow();
    ptz.setMotion(PAN);
    ptz.setMotion({ ...PAN });
    expect(getControls()).toHaveLength(1);
  });

  it('is refused while the show is locked', async () => {
    const { ptz, lockShow, getControls } = await openPtzShow();
    lockShow();
    ptz.setMotion(PAN);
    ptz.recallPreset(1);
    expect(getControls()).toEqual([]);
  });

  it('is refused once the sender withdraws its support', async () => {
    const { ptz, engine, previewId, getControls } = await openPtzShow();
    engine.emitEvent({ type: 'ptzSupport', sourceId: previewId, isSupported: false });
    ptz.setMotion(PAN);
    expect(getControls()).toEqual([]);
  });
});

describe('stopping', () => {
  it.each<[string, (show: PtzShow) => unknown]>([
    ['the pad is released', ({ ptz }) => ptz.endMotion('move')],
    ['the show is locked', ({ lockShow }) => lockShow()],
    ['the show is closed', ({ services }) => services.show.closeShow()],
    ['the camera is cut to Program', ({ stores }) => stores.switcher.getState().cut()],
    ['the other bus is selected', ({ stores }) => stores.selection.getState().selectBus('program')],
    ['the app leaves the foreground', ({ platform }) => platform.lifecycle.setForeground(false)],
    [
      'the picture is lost',
      ({ engine, previewId }) =>
        engine.emitEvent({ type: 'liveStatus', sourceId: previewId, status: 'lost' }),
    ],
  ])('sends stop when %s', async (_event, causeEvent) => {
    const show = await openPtzShow();
    show.ptz.setMotion(PAN);

    await causeEvent(show);

    expect(show.getControls()).toMatchObject([PAN, { sourceId: show.previewId, ...STOP }]);
  });

  it('keeps zooming when another finger releases the pad', async () => {
    const { ptz, getControls } = await openPtzShow();
    ptz.setMotion(PAN);
    ptz.setMotion(ZOOM);

    ptz.endMotion('move');

    expect(getControls().at(-1)).toMatchObject({ action: 'move', panSpeed: 0, tiltSpeed: 0 });
  });

  it('ends a nudge by itself', async () => {
    const { ptz, getControls } = await openPtzShow();
    ptz.nudgeCamera(ZOOM);
    jest.advanceTimersByTime(NUDGE_DURATION_MS);
    expect(getControls()).toMatchObject([ZOOM, STOP]);
  });
});

describe('presets', () => {
  it('keeps one entry for a slot that is stored twice', async () => {
    const { ptz, previewId, getDocument } = await openPtzShow();
    await ptz.storePreset(6);
    await ptz.storePreset(6);
    expect(getDocument().ptzPresets).toEqual([
      { sourceId: previewId, slot: 6, pan: null, tilt: null, zoom: null },
    ]);
  });

  it('keeps a thumbnail when the show closes', async () => {
    const { ptz, platform, services, previewId } = await openPtzShow();
    const path = getPresetThumbnailPath({ sourceId: previewId, slot: 1 });
    await ptz.storePreset(1);
    await platform.fileSystem.writeTextAtomically(path, 'picture');

    await services.show.closeShow();

    expect(await platform.fileSystem.readText(path)).toBe('picture');
  });
});
