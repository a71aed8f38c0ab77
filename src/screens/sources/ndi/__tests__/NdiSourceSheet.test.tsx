import { act, screen } from '@testing-library/react-native';
import { createShow } from '../../../../../test/factories';
import { press, renderApp } from '../../../../../test/render-app';
import { openTestShow } from '../../../../../test/test-runtime';
import type { NdiCapabilities } from '../../../../domain/engine/ndi-protocol';

const SENDER_NAME = 'STUDIO (Camera 1)';

async function openSheet(capabilities: Partial<NdiCapabilities> = {}, isDenied = false) {
  const runtime = await openTestShow(createShow());
  const { engine, permissions } = runtime.platform;
  permissions.statuses.localNetwork = isDenied ? 'denied' : 'granted';
  engine.emitEvent({
    type: 'ndiCapabilities',
    ...{ isAvailable: true, canReceiveHx3: true, canSendHx3: false, ...capabilities },
  });
  await renderApp(runtime);
  await press('Add source');
  await press('NDI®');
  return {
    ...runtime,
    engine,
    reportSenders: (senderNames: string[]) =>
      act(() => engine.emitEvent({ type: 'ndiSenders', senderNames })),
  };
}

it('adds the chosen sender in the chosen mode', async () => {
  const { reportSenders, getDocument } = await openSheet();
  reportSenders([SENDER_NAME]);

  await press(SENDER_NAME, 'radio');
  await press('HX3', 'radio');
  await press('Add');

  expect(getDocument().sources).toMatchObject([
    { kind: 'ndi', name: 'Camera 1', ndiName: SENDER_NAME, ndiMode: 'hx3' },
  ]);
});

it('refuses HX3 on a device that cannot decode it', async () => {
  const { reportSenders } = await openSheet({ canReceiveHx3: false });
  reportSenders([SENDER_NAME]);

  await press(SENDER_NAME, 'radio');
  await press('HX3', 'radio');

  expect(screen.getByText(/can’t decode HX3/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add' })).toBeDisabled();
});

it('says after 5 seconds that no sender was found', async () => {
  await openSheet();
  act(() => jest.advanceTimersByTime(5000));
  expect(screen.getByText('No senders found yet')).toBeOnTheScreen();
});

it('ends discovery when it closes', async () => {
  const { engine } = await openSheet();
  await press('Close');
  expect(engine.getCommands('setNdiDiscovery')).toMatchObject([
    { isActive: true },
    { isActive: false },
  ]);
});

it('explains denied Local Network access', async () => {
  await openSheet({}, true);
  expect(screen.getByText('Local Network access is off')).toBeOnTheScreen();
});

it('says that a build without NDI has none', async () => {
  await openSheet({ isAvailable: false });
  expect(screen.getByText('NDI® not available')).toBeOnTheScreen();
});
