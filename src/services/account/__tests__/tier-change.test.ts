import { createColorSource, createShow } from '../../../../test/factories';
import { openTestShow } from '../../../../test/test-runtime';
import type { Entitlement } from '../../../domain/entitlement/gates';

/** Records a 1080p show, and changes the tier while the recorder runs. */
async function changeTierWhileRecording(from: Entitlement, to: Entitlement) {
  const document = createShow([createColorSource()], { resolution: '1080p' });
  const { platform, services, stores, getDocument } = await openTestShow(document);
  const recorderId = document.outputs[0].id;
  stores.account.setState({ entitlement: from });
  await services.outputs.startOutput(recorderId);
  stores.account.setState({ entitlement: to });
  return {
    document,
    getDocument,
    stores,
    stopRecorder: () => services.outputs.stopOutput(recorderId),
    getPicture: () => ({
      height: platform.engine.getLastCommand('setFormat').format.height,
      hasWatermark: platform.engine.getLastCommand('setScene').scene.hasWatermark,
    }),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('leaves a running output untouched by a lapse', async () => {
  const { getPicture } = await changeTierWhileRecording('pro', 'free');
  expect(getPicture()).toEqual({ height: 1080, hasWatermark: false });
});

it('applies a lapse once the outputs have stopped', async () => {
  const { getPicture, stopRecorder } = await changeTierWhileRecording('pro', 'free');
  stopRecorder();
  expect(getPicture()).toEqual({ height: 720, hasWatermark: true });
});

it('never edits the document for a lapse', async () => {
  const { document, getDocument, stopRecorder } = await changeTierWhileRecording('pro', 'free');
  stopRecorder();
  expect(getDocument()).toBe(document);
});

it('removes the watermark after a purchase without resizing a running output', async () => {
  const { getPicture } = await changeTierWhileRecording('free', 'pro');
  expect(getPicture()).toEqual({ height: 720, hasWatermark: false });
});

it('adds no watermark for a lapse that follows a purchase in the same run', async () => {
  const { stores, getPicture } = await changeTierWhileRecording('free', 'pro');
  stores.account.setState({ entitlement: 'free' });
  expect(getPicture()).toEqual({ height: 720, hasWatermark: false });
});
