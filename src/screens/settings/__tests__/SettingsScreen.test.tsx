import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createShow } from '../../../../test/factories';
import { press, renderApp } from '../../../../test/render-app';
import { openTestShow, startTestRuntime } from '../../../../test/test-runtime';
import { DEFAULT_WHEEL_BUTTONS } from '../../../domain/switcher/action-ids';
import { ACTIONS } from '../../../services/actions/action-table';

async function renderHomeSettings() {
  const runtime = await startTestRuntime();
  await renderApp(runtime);
  await press('Settings', 'tab');
  return runtime;
}

async function renderShowSettings() {
  const runtime = await openTestShow(createShow());
  await renderApp(runtime);
  await press('Settings');
  return runtime;
}

it('sets the format of new shows', async () => {
  const { services } = await renderHomeSettings();
  await press('1080p', 'radio');
  await press('50', 'radio');
  expect(await act(() => services.library.createShow('Sunday'))).toMatchObject({
    resolution: '1080p',
    fps: 50,
  });
});

it('changes only the open show’s format', async () => {
  const { getDocument, stores } = await renderShowSettings();
  await press('25', 'radio');
  expect(getDocument().fps).toBe(25);
  expect(stores.preferences.getState().defaultVideoSettings.fps).toBe(30);
});

it('disables the format while an output runs and says why', async () => {
  const { getDocument, services } = await renderShowSettings();
  await act(() => services.outputs.startOutput(getDocument().outputs[0].id));
  expect(screen.getByRole('radio', { name: '1080p' })).toBeDisabled();
  expect(screen.getByText(/Stop every output/)).toBeOnTheScreen();
});

it('names a phone’s frame rate limit', async () => {
  const { stores } = await renderHomeSettings();
  act(() => stores.account.setState({ deviceClass: 'phone' }));
  await press('60', 'radio');
  expect(screen.getByText('A phone runs up to 30 fps.')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '30' })).toBeChecked();
});

it('turns NDI preview mode on', async () => {
  const { stores } = await renderHomeSettings();
  await press('NDI preview mode', 'switch');
  expect(stores.preferences.getState().isNdiPreviewModeOn).toBe(true);
});

it('assigns an action to a wheel button', async () => {
  const { stores } = await renderHomeSettings();
  await press('Controls', 'tab');
  await press(/^Button 2/);
  await press(ACTIONS.toggleKey.getLabel(), 'radio');
  expect(stores.preferences.getState().wheelButtons[1]).toBe('toggleKey');
});

it('restores the default wheel buttons', async () => {
  const { stores } = await renderHomeSettings();
  await act(async () => stores.preferences.setState({ wheelButtons: Array(6).fill('cut') }));
  await press('Controls', 'tab');
  await press('Restore default buttons');
  expect(stores.preferences.getState().wheelButtons).toEqual(DEFAULT_WHEEL_BUTTONS);
});

it('lists the shortcuts as key caps', async () => {
  await renderHomeSettings();
  await press('Shortcuts', 'tab');
  expect(screen.getByLabelText('Shift + 1–9')).toBeOnTheScreen();
  expect(screen.getByLabelText('Cmd / Ctrl + L')).toBeOnTheScreen();
});

it('links to the privacy policy', async () => {
  const { platform } = await renderHomeSettings();
  await press('About', 'tab');
  await press('Privacy policy', 'link');
  expect(Linking.openURL).toHaveBeenCalledWith(platform.legalUrls.privacy);
});

it('shows the full text of a licence', async () => {
  await renderHomeSettings();
  await press('About', 'tab');
  await press('Open-source licences');
  await press('FFmpeg');
  expect(screen.getByText(/^GNU LESSER GENERAL PUBLIC LICENSE/)).toBeOnTheScreen();
});

it('keeps the screen on only while a show is open', async () => {
  const { platform, services } = await renderShowSettings();
  expect(platform.keepAwake.isScreenKeptOn()).toBe(true);
  await act(services.show.closeShow);
  expect(platform.keepAwake.isScreenKeptOn()).toBe(false);
});
