import { act, screen } from '@testing-library/react-native';
import { openSessionShow } from '../../../../test/phone-factories';
import { press, renderApp } from '../../../../test/render-app';

async function openSourcesWithPhones(phoneCount: number) {
  const show = await openSessionShow();
  const phones = Array.from({ length: phoneCount }, () => show.addPhone());
  await renderApp(show);
  await press('Sources');
  const info = { width: 1080, height: 1920, frameRate: 30_000 / 1001 };
  const setStatus = (status: 'live' | 'lost') =>
    act(() =>
      show.platform.engine.emitEvent({
        type: 'liveStatus',
        sourceId: phones[0].source.id,
        status,
        info,
      }),
    );
  return { ...show, phones, setStatus };
}

it('shows Signal lost when the video stops', async () => {
  const { setStatus } = await openSourcesWithPhones(1);
  setStatus('lost');
  expect(screen.getAllByText('Signal lost')).not.toHaveLength(0);
});

it('shows the format that a live source sends', async () => {
  const { setStatus } = await openSourcesWithPhones(1);
  setStatus('live');
  expect(screen.getByText('1080×1920 · 29.97 fps')).toBeOnTheScreen();
});

it('shows no format for an input that Free has closed', async () => {
  const { platform, stores, phones } = await openSourcesWithPhones(3);
  const info = { width: 1280, height: 720, frameRate: 30 };
  const sourceId = phones[2].source.id;
  act(() => platform.engine.emitEvent({ type: 'liveStatus', sourceId, status: 'live', info }));
  act(() => stores.account.setState({ entitlement: 'free' }));
  expect(screen.queryByText(/1280×720/)).toBeNull();
});

it('shows no format once the signal is lost', async () => {
  const { setStatus } = await openSourcesWithPhones(1);
  setStatus('lost');
  expect(screen.queryByText(/1080×1920/)).toBeNull();
});

it('shows Tally offline, not Signal lost, when only the phone’s server connection drops', async () => {
  const { setStatus, getSocket, phones } = await openSourcesWithPhones(1);
  setStatus('live');
  act(() => getSocket().receive({ type: 'lost', cameraId: phones[0].cameraId }));
  expect(screen.getByText('Tally offline')).toBeOnTheScreen();
  expect(screen.queryByText('Signal lost')).toBeNull();
});

it('shows the battery that a phone reports', async () => {
  const { getSocket, phones } = await openSourcesWithPhones(1);
  const status = { batteryPercent: 57, linkQuality: 'good' };
  act(() => getSocket().receive({ type: 'status', cameraId: phones[0].cameraId, status }));
  expect(screen.getByLabelText('Battery 57%')).toBeOnTheScreen();
});

it('explains a denied local-network permission', async () => {
  const { platform } = await openSourcesWithPhones(1);
  platform.permissions.statuses.localNetwork = 'denied';
  await act(async () => platform.lifecycle.setForeground(true));
  expect(screen.getByText(/Turn on Local Network/)).toBeOnTheScreen();
});

it('refuses a fifth phone before it shows a code', async () => {
  await openSourcesWithPhones(4);
  await press('Add source');
  await press('Phone');
  expect(screen.getByText('Input limit reached (4)')).toBeOnTheScreen();
});
