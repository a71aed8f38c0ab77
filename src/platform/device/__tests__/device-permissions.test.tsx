import { check, request } from 'react-native-permissions';
import { devicePermissions } from '../device-permissions';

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

it('grants the local network where no native module guards it', async () => {
  expect(await devicePermissions.requestPermission('localNetwork')).toBe('granted');
});
