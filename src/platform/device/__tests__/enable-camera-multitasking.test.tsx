import { Platform } from 'react-native';
import type { CameraRef } from 'react-native-vision-camera';
import { enableCameraMultitasking } from '../enable-camera-multitasking';

const mockEnableAccess = jest.fn();

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => ({ enableAccess: mockEnableAccess }) },
}));

const PREVIEW_OUTPUT = {};
const CAMERA = { preview: { previewOutput: PREVIEW_OUTPUT } } as CameraRef;

afterEach(() => {
  jest.restoreAllMocks();
  mockEnableAccess.mockClear();
});

it('passes the preview output to the native object on iOS', () => {
  enableCameraMultitasking(CAMERA);
  expect(mockEnableAccess.mock.lastCall[0]).toBe(PREVIEW_OUTPUT);
});

it('makes no native call on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  enableCameraMultitasking(CAMERA);
  expect(mockEnableAccess).not.toHaveBeenCalled();
});

it('makes no native call for an unmounted camera', () => {
  enableCameraMultitasking(null);
  expect(mockEnableAccess).not.toHaveBeenCalled();
});
