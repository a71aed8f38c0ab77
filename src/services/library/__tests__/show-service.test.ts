import { createColorSource, createShow } from '../../../../test/factories';
import { openTestShow } from '../../../../test/test-runtime';

async function openTwoSourceShow() {
  const runtime = await openTestShow(createShow([createColorSource(), createColorSource()]));
  runtime.platform.engine.responses.isThumbnailSaved = true;
  return {
    ...runtime,
    getCaptureCount: () => runtime.platform.engine.getCommands('captureThumbnail').length,
    async cutAndSave() {
      runtime.stores.switcher.getState().cut();
      await jest.advanceTimersByTimeAsync(1000);
    },
  };
}

beforeEach(() => jest.useFakeTimers());

describe('the thumbnail', () => {
  it('is written with the first save', async () => {
    const { stores, getDocument, cutAndSave } = await openTwoSourceShow();
    await cutAndSave();
    expect(stores.library.getState().thumbnailTimesMs).toHaveProperty([getDocument().id]);
  });

  it('is not renewed by a save within a minute', async () => {
    const { cutAndSave, getCaptureCount } = await openTwoSourceShow();
    await cutAndSave();
    await cutAndSave();
    expect(getCaptureCount()).toBe(1);
  });

  it('is renewed by a save after a minute', async () => {
    const { cutAndSave, getCaptureCount } = await openTwoSourceShow();
    await cutAndSave();
    await jest.advanceTimersByTimeAsync(60_000);
    await cutAndSave();
    expect(getCaptureCount()).toBe(2);
  });

  it('is kept when the show closes during a fade to black', async () => {
    const { services, stores, getCaptureCount } = await openTwoSourceShow();
    stores.switcher.getState().toggleFadeToBlack();
    await services.show.closeShow();
    expect(getCaptureCount()).toBe(0);
  });
});

it('keeps a locked show open', async () => {
  const { services, getDocument } = await openTestShow(createShow([], { locked: true }));
  await services.show.closeShow();
  expect(getDocument()).not.toBeNull();
});
