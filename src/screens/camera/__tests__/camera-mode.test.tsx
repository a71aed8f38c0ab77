import { act, screen } from '@testing-library/react-native';
import { flushPromises, startAcceptedPhone } from '../../../../test/phone-factories';
import { press, renderApp, typeText } from '../../../../test/render-app';
import { startTestRuntime } from '../../../../test/test-runtime';
import { formatPairingLink } from '../../../domain/camera/pairing-link';

describe('joining', () => {
  async function openCameraTab() {
    const runtime = await startTestRuntime();
    await renderApp(runtime);
    await press('Camera', 'tab');
    const { platform } = runtime;
    const scanCode = (serverUrl: string) =>
      act(async () =>
        platform.camera.props.qrScanner!.onScan(formatPairingLink({ code: '482137', serverUrl })),
      );
    return { platform, scanCode };
  }

  it('connects once to a scanned code of its own server', async () => {
    const { platform, scanCode } = await openCameraTab();
    await scanCode(platform.apiUrl);
    await scanCode(platform.apiUrl);
    expect(platform.sockets).toMatchObject([{ url: expect.stringContaining('code=482137') }]);
  });

  it('asks before it connects to an unfamiliar server', async () => {
    const { platform, scanCode } = await openCameraTab();
    await scanCode('https://studio.example.com');
    expect(platform.sockets).toEqual([]);
    await press('Join');
    expect(platform.sockets).toMatchObject([{ url: 'wss://studio.example.com/ws?code=482137' }]);
  });

  it('names a wrong code', async () => {
    const { platform } = await openCameraTab();
    typeText('Pairing code', '123 456');
    await act(flushPromises);
    await act(async () => platform.sockets[0].drop(4404));
    expect(screen.getByText(/wrong or has expired/)).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  async function openCamera() {
    const phone = await startAcceptedPhone();
    await renderApp(phone);
    return phone;
  }

  it('replaces Program with Tally offline when the server drops', async () => {
    const phone = await openCamera();
    act(() => phone.getSocket().receive({ type: 'tally', state: 'program' }));
    expect(screen.getByLabelText('Tally: Program')).toBeOnTheScreen();
    act(() => phone.getSocket().drop());
    expect(screen.getByLabelText('Tally: Tally offline')).toBeOnTheScreen();
  });

  it('says to join the switcher’s Wi-Fi after 5 s', async () => {
    await openCamera();
    await act(() => jest.advanceTimersByTimeAsync(5000));
    expect(screen.getByText(/Join its Wi-Fi/)).toBeOnTheScreen();
  });

  it('turns the torch off when it flips', async () => {
    const { props } = (await openCamera()).platform.camera;
    act(() => props.cameraView!.onReady({ minZoom: 1, maxZoom: 8, hasTorch: true }));
    await press('Torch', 'switch');
    expect(props.cameraView).toMatchObject({ facing: 'back', isTorchOn: true });
    await press('Flip camera');
    expect(props.cameraView).toMatchObject({ facing: 'front', isTorchOn: false });
  });

  it('offers Settings if the camera is denied', async () => {
    const phone = await startAcceptedPhone();
    phone.platform.permissions.statuses.camera = 'denied';
    await renderApp(phone);
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  it('leaves only after a confirmation', async () => {
    const phone = await openCamera();
    await press('Leave');
    expect(phone.getState().settings).not.toBeNull();
    await press('Leave');
    expect(screen.getByRole('heading', { name: 'Join a show' })).toBeOnTheScreen();
  });

  it('says why it ended when the director removes it', async () => {
    const phone = await openCamera();
    await act(async () => phone.getSocket().drop(4403));
    expect(screen.getByText('The director removed this camera from the show.')).toBeOnTheScreen();
  });
});
