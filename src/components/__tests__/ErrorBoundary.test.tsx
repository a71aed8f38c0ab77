import { screen } from '@testing-library/react-native';
import { createColorSource, createShow } from '../../../test/factories';
import { press, renderApp } from '../../../test/render-app';
import { openTestShow } from '../../../test/test-runtime';
import { i18n } from '../../i18n';

/** Renders a recording show whose video views throw until `repairViews` is called. */
async function renderFailingSwitcher() {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const runtime = await openTestShow(createShow([createColorSource()]));
  await runtime.services.outputs.startOutput(runtime.getDocument().outputs[0].id);
  const workingView = runtime.platform.VideoView;
  runtime.platform.VideoView = () => {
    throw new Error('The view failed');
  };
  await renderApp(runtime);
  return { ...runtime, repairViews: () => (runtime.platform.VideoView = workingView) };
}

afterEach(() => jest.restoreAllMocks());

it('keeps outputs running when a screen fails', async () => {
  const { platform } = await renderFailingSwitcher();
  expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();
  expect(platform.engine.getCommands('startOutput')).toHaveLength(1);
  expect(platform.engine.getCommands('stopOutput')).toEqual([]);
});

it('leads back to the Switcher', async () => {
  const { repairViews } = await renderFailingSwitcher();
  repairViews();
  await press('Go back');
  expect(screen.getByRole('button', { name: 'CUT' })).toBeOnTheScreen();
});

it('keeps the screen on while a screen has failed', async () => {
  const { platform } = await renderFailingSwitcher();
  expect(platform.keepAwake.isScreenKeptOn()).toBe(true);
});

it('leads out of a show whose Switcher keeps failing', async () => {
  await renderFailingSwitcher();
  await press('Leave show');
  await press(i18n.t('show.leaveLiveAction'));
  expect(await screen.findByRole('button', { name: 'New show' })).toBeOnTheScreen();
});
