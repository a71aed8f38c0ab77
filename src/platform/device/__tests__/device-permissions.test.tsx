import { check, request, requestNotifications } from 'react-native-permissions';
import { devicePermissions, requestNotificationPermission } from '../device-permissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

it.each([
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
  ['granted', 'granted'],
] as const)('reads the library’s %s as %s', async (libraryStatus, expected) => {
  jest.mocked(check).mockResolvedValueOnce(libraryStatus);
  expect(await devicePermissions.checkPermission('camera')).toBe(expected);
});

it('requests the system’s microphone permission', async () => {
  await devicePermissions.requestPermission('microphone');
  expect(request).toHaveBeenCalledWith('ios.permission.MICROPHONE');
});

it('opens one prompt at a time', async () => {
  jest.mocked(request).mockClear();
  let answerPrompt = () => {};
  jest
    .mocked(requestNotifications)
    .mockReturnValueOnce(
      new Promise((resolve) => (answerPrompt = () => resolve({ status: 'granted', settings: {} }))),
    );
  void requestNotificationPermission();
  const microphoneStatus = devicePermissions.requestPermission('microphone');
  await jest.advanceTimersByTimeAsync(1000);
  expect(request).not.toHaveBeenCalled();
  answerPrompt();
  expect(await microphoneStatus).toBe('granted');
});

it('grants the local network where no native module guards it', async () => {
  expect(await devicePermissions.requestPermission('localNetwork')).toBe('granted');
});
