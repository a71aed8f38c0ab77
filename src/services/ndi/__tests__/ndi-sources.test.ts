import { createNdiSource, createShow } from '../../../../test/factories';
import { openTestShow } from '../../../../test/test-runtime';
import { createHdmiOutput } from '../../../domain/output/output-schema';

/** The three sources are on Program, on Preview and idle. */
async function openNdiShow() {
  const sources = ['A', 'B', 'C'].map((name) => createNdiSource({ name, ndiName: `PC (${name})` }));
  const runtime = await openTestShow(createShow(sources));
  const getDescriptors = () =>
    runtime.platform.engine
      .getLastCommand('setSources')!
      .sources.filter((source) => source.kind === 'ndi');
  return {
    ...runtime,
    sources,
    getDescriptors,
    getTallies: () => getDescriptors().map(({ tally }) => tally),
    getBandwidths: () => getDescriptors().map(({ bandwidth }) => bandwidth),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('tally', () => {
  it('follows a cut', async () => {
    const { stores, getTallies } = await openNdiShow();
    stores.switcher.getState().cut();
    expect(getTallies()).toEqual(['preview', 'program', 'idle']);
  });
});

describe('preview mode', () => {
  it('is off by default', async () => {
    expect((await openNdiShow()).getBandwidths()).toEqual(['full', 'full', 'full']);
  });

  it('receives an idle sender at proxy bandwidth', async () => {
    const { stores, getBandwidths } = await openNdiShow();
    stores.preferences.setState({ isNdiPreviewModeOn: true });
    expect(getBandwidths()).toEqual(['full', 'full', 'proxy']);
  });

  it('receives the matrix source of a running output in full', async () => {
    const { stores, services, sources, getDocument, getBandwidths } = await openNdiShow();
    const recorder = { ...getDocument().outputs[0], matrixSource: sources[2].id };
    stores.preferences.setState({ isNdiPreviewModeOn: true });
    services.outputs.saveOutput(recorder);

    await services.outputs.startOutput(recorder.id);

    expect(getBandwidths()).toEqual(['full', 'full', 'full']);
  });

  it('ignores the matrix source of an idle output', async () => {
    const { stores, services, sources, getBandwidths } = await openNdiShow();
    stores.preferences.setState({ isNdiPreviewModeOn: true });
    services.outputs.saveOutput({ ...createHdmiOutput('HDMI'), matrixSource: sources[2].id });
    expect(getBandwidths()).toEqual(['full', 'full', 'proxy']);
  });
});

describe('limits', () => {
  it('refuses a fifth source', async () => {
    const { services, stores, getDocument } = await openNdiShow();
    services.ndi.addSender('PC (D)', 'full');

    services.ndi.addSender('PC (E)', 'full');

    expect(getDocument().sources.map(({ name }) => name)).toEqual(['A', 'B', 'C', 'D']);
    expect(stores.toasts.getState().toast?.message).toBe('Input limit reached (4)');
  });

  it('leaves a third source unopened on Free', async () => {
    const { stores, getDescriptors } = await openNdiShow();
    stores.account.setState({ entitlement: 'free' });
    expect(getDescriptors().map(({ senderName }) => senderName)).toEqual(['PC (A)', 'PC (B)']);
  });

  it('closes every source with the show', async () => {
    const { services, getDescriptors } = await openNdiShow();
    await services.show.closeShow();
    expect(getDescriptors()).toEqual([]);
  });
});

describe('replacing a sender', () => {
  it("keeps the source's tile and audio channel", async () => {
    const { services, sources, getDocument, getDescriptors } = await openNdiShow();
    const { multiview, audio } = getDocument();

    services.ndi.replaceSender(sources[0].id, 'MAC (Z)', 'hx3');

    expect(getDescriptors()[0]).toMatchObject({
      id: sources[0].id,
      senderName: 'MAC (Z)',
      mode: 'hx3',
    });
    expect(getDocument()).toMatchObject({ multiview, audio });
  });

  it("forgets the old sender's PTZ support and presets", async () => {
    const { platform, services, stores, sources, getDocument } = await openNdiShow();
    const sourceId = sources[1].id;
    platform.engine.emitEvent({ type: 'liveStatus', sourceId, status: 'live' });
    platform.engine.emitEvent({ type: 'ptzSupport', sourceId, isSupported: true });
    expect(await services.ptz.storePreset(1)).toBe(true);

    services.ndi.replaceSender(sourceId, 'MAC (Z)', 'full');

    expect(getDocument().sources[1]).toMatchObject({ ptzCapable: false });
    expect(getDocument().ptzPresets).toEqual([]);
    expect(stores.ndi.getState().ptzSupport).toEqual({});
  });
});
