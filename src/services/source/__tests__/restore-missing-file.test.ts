import { createMediaSource, createShow } from '../../../../test/factories';
import { openTestShow } from '../../../../test/test-runtime';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('keeps the path of a missing file that is chosen again', async () => {
  const source = createMediaSource({ fileUri: 'media/clip.mp4' });
  const { platform, services, getDocument } = await openTestShow(createShow([source]));
  platform.engine.emitEvent({
    type: 'sourceStatus',
    sourceId: source.id,
    status: 'error',
    errorCode: 'fileMissing',
  });

  await services.sources.replaceFile(source, { name: 'Clip.mp4', uri: 'file:///Clip.mp4' });

  expect(getDocument().sources[0]).toMatchObject({ fileUri: 'media/clip.mp4' });
  expect(platform.fileSystem.files.get('media/clip.mp4')).toBe('file:///Clip.mp4');
});
