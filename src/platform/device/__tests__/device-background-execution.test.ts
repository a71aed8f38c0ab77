import { AppRegistry } from 'react-native';
import NativeOnAirService from '../../../../specs/NativeOnAirService';
import { createDeviceBackgroundExecution } from '../device-background-execution';
import { requestNotificationPermission } from '../device-permissions';

jest.mock('react-native', () => ({ AppRegistry: { registerHeadlessTask: jest.fn() } }));
jest.mock('../../../../specs/NativeOnAirService', () => ({ setOnAir: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('../../../../test/fakes/memory-storage').createMemoryStorage(),
);
jest.mock('../device-permissions', () => ({ requestNotificationPermission: jest.fn() }));

afterEach(() => jest.useRealTimers());

it('starts the foreground service when the show goes on air', () => {
  createDeviceBackgroundExecution().setOnAir(true);
  expect(NativeOnAirService?.setOnAir).toHaveBeenCalledWith(true);
});

it('registers a headless task that does not finish by itself', async () => {
  jest.useFakeTimers();
  createDeviceBackgroundExecution();
  const [taskKey, getTask] = jest.mocked(AppRegistry.registerHeadlessTask).mock.lastCall!;
  const onFinish = jest.fn();
  void getTask()({}).finally(onFinish);
  await jest.runAllTimersAsync();
  expect(taskKey).toBe('KeepTimersRunning');
  expect(onFinish).not.toHaveBeenCalled();
});

it('requests the notification permission on the first launch only', async () => {
  await createDeviceBackgroundExecution().requestOnAirNotification();
  await createDeviceBackgroundExecution().requestOnAirNotification();
  expect(requestNotificationPermission).toHaveBeenCalledTimes(1);
});
