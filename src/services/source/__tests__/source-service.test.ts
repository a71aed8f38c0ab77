import { createColorSource, createMediaSource, createShow } from '../../../../test/factories';
import { CLIP_INFO } from '../../../../test/fakes/fake-engine';
import { openTestShow } from '../../../../test/test-runtime';

const pickedFile = { name: 'Été  2026.MOV', uri: 'file:///picked' };

beforeEach(() => jest.useFakeTimers());

it('names an imported clip after its file', async () => {
  const { services, getDocument } = await openTestShow(createShow());
  await services.sources.addFileSource('media', pickedFile);
  expect(getDocument().sources[0].name).toBe('Été 2026');
});

it('keeps no copy of a refused file', async () => {
  const { platform, services } = await openTestShow(createShow());
  platform.engine.responses.probe = { errorCode: 'emptyFile' };
  await expect(services.sources.addFileSource('media', pickedFile)).rejects.toThrow('is empty');
  expect(await platform.fileSystem.listFiles('media')).toEqual([]);
});

it('refuses a 65th source', async () => {
  const { services } = await openTestShow(
    createShow(Array.from({ length: 64 }, () => createColorSource())),
  );
  expect(() => services.sources.addSource(createColorSource())).toThrow('up to 64 sources');
});

it('plays a clip when it is taken and pauses it when it leaves Program', async () => {
  const { platform, stores } = await openTestShow(
    createShow([createColorSource(), createMediaSource()]),
  );
  stores.switcher.getState().cut();
  stores.switcher.getState().cut();
  expect(platform.engine.getCommands('controlMedia').map(({ action }) => action)).toEqual([
    'play',
    'pause',
  ]);
});

it('starts no clip when a show opens', async () => {
  const { platform } = await openTestShow(createShow([createMediaSource()]));
  expect(platform.engine.getCommands('controlMedia')).toEqual([]);
});

it('changes a video wipe to a mix when its clip is replaced by an opaque file', async () => {
  const clip = createMediaSource({ hasAlpha: true });
  const { services, getDocument } = await openTestShow(
    createShow([clip], {
      transition: { type: 'videoWipe', durationMs: 1000, wipeSourceId: clip.id },
    }),
  );
  await services.sources.replaceFile(clip, pickedFile);
  expect(getDocument().transition).toMatchObject({ type: 'mix', wipeSourceId: null });
});

it('frees the audio channel of a clip that is replaced by a silent file', async () => {
  const clip = createMediaSource({ hasAudio: true });
  const { platform, services, getDocument } = await openTestShow(createShow([clip]));
  platform.engine.responses.probe = { info: { ...CLIP_INFO, hasAudio: false } };
  await services.sources.replaceFile(clip, pickedFile);
  expect(getDocument().audio.channels[0].inputRef).toBeNull();
});
