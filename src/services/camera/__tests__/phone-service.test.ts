import { createColorSource, createShow } from '../../../../test/factories';
import { flushPromises, openSessionShow } from '../../../../test/phone-factories';
import { BLACK_SOURCE_ID } from '../../../domain/document/fields';
import { createRtmpOutput } from '../../../domain/output/output-schema';
import { getWaitingCameras } from '../../../stores/camera-session-store';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

describe('acceptance', () => {
  it('tells a waiting phone nothing', async () => {
    const show = await openSessionShow();
    show.joinPhone();
    expect(show.getMessages('accept')).toEqual([]);
  });

  it('sends an accepted phone to its own listener', async () => {
    const show = await openSessionShow();
    show.addPhone();
    const [{ bindAddress: host, port, passphrase }] = show.getListeners();
    expect(show.getMessages('accept')).toMatchObject([
      { settings: { cameraName: 'Stage', showName: 'Sunday', srt: { host, port, passphrase } } },
    ]);
  });

  it('gives each phone its own passphrase', async () => {
    const show = await openSessionShow();
    show.addPhone();
    show.addPhone();
    const [first, second] = show.getListeners();
    expect(first.passphrase).not.toBe(second.passphrase);
  });

  it('keeps the passphrase out of the document', async () => {
    const show = await openSessionShow();
    show.addPhone();
    expect(JSON.stringify(show.getDocument())).not.toContain(show.getListeners()[0].passphrase);
  });

  it('puts a first phone on Preview, never on Program', async () => {
    const show = await openSessionShow();
    const { source } = show.addPhone();
    expect(show.getDocument()).toMatchObject({
      programSourceId: BLACK_SOURCE_ID,
      previewSourceId: source.id,
    });
  });

  it('offers the subscription for a Free user’s third input', async () => {
    const show = await openSessionShow();
    show.stores.account.setState({ entitlement: 'free' });
    show.addPhone();
    show.addPhone();
    show.services.phones.acceptPhone(show.joinPhone().cameraId);
    expect(show.stores.account.getState().subscriptionOffer).toEqual({ feature: 'inputs' });
    expect(show.getDocument().sources).toHaveLength(2);
  });

  it('refuses a fifth phone', async () => {
    const show = await openSessionShow();
    ['A', 'B', 'C', 'D'].forEach((name) => show.addPhone(name));
    show.services.phones.acceptPhone(show.joinPhone().cameraId);
    expect(show.stores.toasts.getState().toast?.message).toBe('Input limit reached (4)');
    expect(show.getDocument().sources).toHaveLength(4);
  });

  it('keeps a phone waiting when the source limit refuses it', async () => {
    const show = await openSessionShow(
      createShow(Array.from({ length: 64 }, () => createColorSource())),
    );
    const { cameraId } = show.joinPhone();
    expect(() => show.services.phones.acceptPhone(cameraId)).toThrow('up to 64 sources');
    expect(getWaitingCameras(show.stores.cameraSession.getState())).toHaveLength(1);
  });

  it('accepts nothing while the show is locked', async () => {
    const show = await openSessionShow(createShow([], { locked: true }));
    show.services.phones.acceptPhone(show.joinPhone().cameraId);
    expect(show.getMessages('accept')).toEqual([]);
  });

  it('asks for Wi-Fi if the device has no local address', async () => {
    const show = await openSessionShow();
    show.platform.network.setLocalAddress(null);
    const { cameraId } = show.joinPhone();
    expect(() => show.services.phones.acceptPhone(cameraId)).toThrow(/Wi-Fi/);
  });
});

describe('tally', () => {
  it('follows a cut in the same call', async () => {
    const show = await openSessionShow();
    show.addPhone();
    show.stores.switcher.getState().cut();
    expect(show.getMessages('tally').map(({ state }) => state)).toEqual(['preview', 'program']);
  });

  it('S3: is Program as soon as the T-bar moves', async () => {
    const show = await openSessionShow();
    show.addPhone();
    show.stores.switcher.getState().moveTBar(0.01);
    expect(show.getMessages('tally').at(-1)).toMatchObject({ state: 'program' });
  });

  async function routePhoneTo(kind: 'rtmp' | 'record') {
    const show = await openSessionShow(createShow([createColorSource(), createColorSource()]));
    const { source } = show.addPhone();
    show.stores.document.getState().editDocument(({ outputs }) => {
      outputs.push(createRtmpOutput('Stream'));
      outputs.forEach((output) => (output.matrixSource = source.id));
    });
    const { id } = show.getDocument().outputs.find((output) => output.kind === kind)!;
    show.stores.outputs.setState({
      statuses: { [id]: { state: 'live', runId: 'run', startedAtMs: 0 } },
    });
    return show.getMessages('tally').at(-1);
  }

  it('is Program for a phone routed straight to a live stream', async () => {
    expect(await routePhoneTo('rtmp')).toMatchObject({ state: 'program' });
  });

  it('is idle for a phone that is only recorded', async () => {
    expect(await routePhoneTo('record')).toMatchObject({ state: 'idle' });
  });

  it('is sent again after the server returns', async () => {
    const show = await openSessionShow();
    const camera = show.addPhone();
    show.getSocket().drop();
    show.stores.switcher.getState().cut();
    jest.advanceTimersByTime(5000);
    show.getSocket().open();
    show.getSocket().receive({ type: 'ready', cameras: [camera] });
    expect(show.getMessages('tally')).toMatchObject([{ state: 'program' }]);
  });
});

describe('listeners', () => {
  it('stay open when only the server drops', async () => {
    const show = await openSessionShow();
    show.addPhone();
    show.getSocket().drop();
    expect(show.getListeners()).toHaveLength(1);
  });

  it('return with the same port and passphrase when the show opens again', async () => {
    const show = await openSessionShow();
    show.addPhone();
    const [document, expectedListeners] = [show.getDocument(), show.getListeners()];
    await show.services.show.closeShow();
    show.services.show.openShow(document);
    await flushPromises();
    expect(show.getListeners()).toEqual(expectedListeners);
  });

  it('move to another port if theirs stays blocked', async () => {
    const show = await openSessionShow();
    const { source } = show.addPhone();
    jest.spyOn(Math, 'random').mockReturnValueOnce(0.5);
    show.platform.engine.emitEvent({
      type: 'liveStatus',
      sourceId: source.id,
      status: 'error',
      errorCode: 'listenFailed',
    });
    jest.advanceTimersByTime(5000);
    expect(show.getMessages('accept').at(-1)).toMatchObject({
      settings: { srt: { port: 25_000 } },
    });
  });

  it('follow a change of the device’s address', async () => {
    const show = await openSessionShow();
    show.addPhone();
    show.platform.network.setLocalAddress('127.0.0.2');
    expect(show.getListeners()).toMatchObject([{ bindAddress: '127.0.0.2' }]);
    expect(show.getMessages('accept').at(-1)).toMatchObject({
      settings: { srt: { host: '127.0.0.2' } },
    });
  });
});

describe('removal', () => {
  it('revokes the token and the passphrase with the source', async () => {
    const show = await openSessionShow();
    const { cameraId, source } = show.addPhone();
    show.services.sources.removeSource(source.id);
    expect(show.getMessages('remove')).toEqual([{ type: 'remove', cameraId }]);
    expect(show.getListeners()).toEqual([]);
  });

  it('does not follow from closing the show', async () => {
    const show = await openSessionShow();
    show.addPhone();
    await show.services.show.closeShow();
    expect(show.getMessages('remove')).toEqual([]);
  });

  it('declines a waiting phone', async () => {
    const show = await openSessionShow();
    const { cameraId } = show.joinPhone();
    show.services.phones.disconnectPhone(cameraId);
    expect(show.getMessages('remove')).toEqual([{ type: 'remove', cameraId }]);
  });

  it('gives a replaced phone’s source to the new one', async () => {
    const show = await openSessionShow();
    const oldPhone = show.addPhone();
    const { cameraId } = show.joinPhone('Spare');
    show.services.phones.replacePhone(oldPhone.source, cameraId);
    expect(show.getDocument().sources).toEqual([{ ...oldPhone.source, cameraDeviceId: cameraId }]);
    expect(show.getMessages('remove')).toEqual([{ type: 'remove', cameraId: oldPhone.cameraId }]);
  });
});
