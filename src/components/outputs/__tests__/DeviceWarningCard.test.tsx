import { act, screen } from '@testing-library/react-native';
import { createNdiSource, createShow } from '../../../../test/factories';
import { press, renderApp } from '../../../../test/render-app';
import { openTestShow } from '../../../../test/test-runtime';

async function renderShow() {
  const runtime = await openTestShow(createShow([createNdiSource()]));
  await renderApp(runtime);
  const { engine, thermalState } = runtime.platform;
  function reportSecond({ isOverheating = false, lateFrameRatio = 0 }) {
    thermalState.isOverheating = () => isOverheating;
    const stats = { frameCount: 30, lateFrameCount: 0, lateFrameRatio, renderLoad: 0 };
    act(() => engine.emitEvent({ type: 'engineStats', ...stats }));
  }
  return { ...runtime, reportSecond };
}

it('lists the remedies for heat behind the top bar’s warning', async () => {
  const { reportSecond } = await renderShow();
  reportSecond({ isOverheating: true });
  await press('Output status: Too hot');
  expect(screen.getByText('Turn the screen’s brightness down.')).toBeOnTheScreen();
});

it('removes the heat warning when the device has cooled down', async () => {
  const { reportSecond } = await renderShow();
  reportSecond({ isOverheating: true });
  reportSecond({ isOverheating: false });
  expect(screen.queryByRole('button', { name: /Too hot/ })).toBeNull();
});

it('turns on NDI preview mode from the load warning', async () => {
  const { reportSecond, stores } = await renderShow();
  [0.2, 0.2, 0.2].forEach((lateFrameRatio) => reportSecond({ lateFrameRatio }));
  await press('Output status: Overloaded');
  await press('Turn on NDI preview mode');
  expect(stores.preferences.getState().isNdiPreviewModeOn).toBe(true);
});
