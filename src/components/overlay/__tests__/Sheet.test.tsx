import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard, Modal } from 'react-native';
import { press, renderApp, typeText } from '../../../../test/render-app';
import { startTestRuntime } from '../../../../test/test-runtime';
import { MOTION_DURATION_MS } from '../../../theme/theme';

async function renderNewShowSheet() {
  const runtime = await startTestRuntime();
  await renderApp(runtime);
  await press('New show');
  jest.clearAllMocks();
  return runtime;
}

function pressAndroidBack() {
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
}

function expectAnnouncement(message: string) {
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(message, {
    queue: true,
  });
}

it('closes on Android’s Back', async () => {
  await renderNewShowSheet();
  pressAndroidBack();
  expect(screen.queryByLabelText('Name')).toBeNull();
});

it('closes on VoiceOver’s escape gesture', async () => {
  await renderNewShowSheet();
  fireEvent(screen.getByLabelText('Name'), 'accessibilityEscape');
  expect(screen.queryByLabelText('Name')).toBeNull();
});

it('asks before Back discards typed text', async () => {
  await renderNewShowSheet();
  typeText('Name', 'Concert');
  pressAndroidBack();
  expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});

it('closes the keyboard, which would cover the next sheet', async () => {
  await renderNewShowSheet();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  typeText('Name', 'Concert');
  await press('Close');
  expect(dismissKeyboard).toHaveBeenCalled();
});

it('moves the screen reader’s focus to the title of the next sheet', async () => {
  await renderNewShowSheet();
  typeText('Name', 'Concert');
  await press('Close');
  await act(async () => jest.advanceTimersByTime(MOTION_DURATION_MS));
  const [title] = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.lastCall!;
  expect(title).toHaveProperty('props.children', expect.stringContaining('Discard'));
});

it('announces a field’s error', async () => {
  await renderNewShowSheet();
  typeText('Name', '');
  await press('Create');
  expectAnnouncement('Type a name.');
});

it('announces a toast', async () => {
  const { stores } = await renderNewShowSheet();
  await act(async () => stores.toasts.getState().showToast({ tone: 'success', message: 'Saved' }));
  expectAnnouncement('Saved');
});
