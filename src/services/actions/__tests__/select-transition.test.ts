import { createMediaSource, createShow } from '../../../../test/factories';
import { openTestShow } from '../../../../test/test-runtime';
import { selectTransitionType } from '../select-transition';

const WIPE_INFO = {
  width: 1280,
  height: 720,
  frameRate: 30,
  durationUs: 1_500_000,
  hasAudio: false,
  hasAlpha: true,
};
const opaqueClip = createMediaSource();
const alphaClip = createMediaSource({ hasAlpha: true });

beforeEach(() => jest.useFakeTimers());

it('refuses a video wipe without a clip with alpha, and says why', async () => {
  const { stores, getDocument } = await openTestShow(createShow([opaqueClip]));
  selectTransitionType(stores, 'videoWipe');
  expect(getDocument().transition.type).toBe('mix');
  expect(stores.toasts.getState().toast?.message).toMatch('needs a clip with transparency');
});

it('gives a video wipe the first clip with alpha, at its natural speed', async () => {
  const { stores, platform, getDocument } = await openTestShow(createShow([opaqueClip, alphaClip]));
  platform.engine.emitEvent({
    type: 'sourceStatus',
    sourceId: alphaClip.id,
    status: 'ready',
    info: WIPE_INFO,
  });
  selectTransitionType(stores, 'videoWipe');
  expect(getDocument().transition).toEqual({
    type: 'videoWipe',
    wipeSourceId: alphaClip.id,
    durationMs: 1500,
  });
});

it('drops a removed clip from a running video wipe', async () => {
  const { stores, services } = await openTestShow(createShow([opaqueClip, alphaClip]));
  selectTransitionType(stores, 'videoWipe');
  stores.switcher.getState().moveTBar(0.3);
  services.sources.removeSource(alphaClip.id);
  expect(stores.switcher.getState().transition?.wipeSourceId).toBeNull();
});
