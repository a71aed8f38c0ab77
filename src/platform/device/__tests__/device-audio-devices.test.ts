import { deviceAudioDevices } from '../device-audio-devices';

const mockRemove = jest.fn();

jest.mock('../../../../specs/NativeAudioDevices', () => ({
  __esModule: true,
  default: {
    onInputsChange: () => ({ remove: mockRemove }),
    onHeadphonesChange: () => ({ remove: mockRemove }),
    startCapture: (deviceId: string) => Promise.reject(new Error(`${deviceId} is absent`)),
  },
}));

it.each(['subscribeToInputs', 'subscribeToHeadphones'] as const)(
  'removes the native subscription of %s',
  (methodName) => {
    mockRemove.mockClear();
    deviceAudioDevices[methodName](jest.fn())();
    expect(mockRemove).toHaveBeenCalledTimes(1);
  },
);

it('passes on a failure to capture', async () => {
  await expect(deviceAudioDevices.startCapture('usb:Desk')).rejects.toThrow('usb:Desk is absent');
});
