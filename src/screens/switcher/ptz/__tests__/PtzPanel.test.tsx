import { act, screen } from '@testing-library/react-native';
import { createColorSource, createNdiSource, createShow } from '../../../../../test/factories';
import { adjust, press, renderApp } from '../../../../../test/render-app';
import { openTestShow } from '../../../../../test/test-runtime';

/** Opens the panel with a live sender on Preview. */
async function openPanel({ hasPtz }: { hasPtz: boolean }) {
  const camera = createNdiSource();
  const runtime = await openTestShow(createShow([createColorSource(), camera]));
  const { engine } = runtime.platform;
  engine.emitEvent({ type: 'liveStatus', sourceId: camera.id, status: 'live' });
  engine.emitEvent({ type: 'ptzSupport', sourceId: camera.id, isSupported: hasPtz });
  await renderApp(runtime);
  await press('PTZ', 'tab');
  return { ...runtime, engine, camera };
}

it('offers no controls for a sender without PTZ', async () => {
  await openPanel({ hasPtz: false });
  expect(screen.getByText('No PTZ camera')).toBeOnTheScreen();
});

it('says why a camera without a picture cannot be moved', async () => {
  const { engine, camera } = await openPanel({ hasPtz: true });
  act(() => engine.emitEvent({ type: 'liveStatus', sourceId: camera.id, status: 'lost' }));
  expect(screen.getByText(/“Camera” has no picture/)).toBeOnTheScreen();
});

it('stops the camera when another panel opens', async () => {
  const { engine, services } = await openPanel({ hasPtz: true });
  services.ptz.setMotion({ action: 'move', panSpeed: 1, tiltSpeed: 0 });

  await press('Media', 'tab');

  expect(engine.getLastCommand('controlPtz')).toMatchObject({ action: 'stop' });
});

it('zooms with the control wheel, and stops on release', async () => {
  const { engine } = await openPanel({ hasPtz: true });

  adjust('Zoom', 'increment');

  expect(engine.getCommands('controlPtz')).toMatchObject([{ speed: 0.15 }, { action: 'stop' }]);
});
