import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useCameraDevice, type CameraDevice } from 'react-native-vision-camera';
import type { CameraViewProps } from '../../camera';
import { DeviceCameraView } from '../DeviceCameraView';
import { enableCameraMultitasking } from '../enable-camera-multitasking';

const mockCamera = {
  render: jest.fn(),
  ref: {
    controller: { setZoom: jest.fn(async () => {}), setTorchMode: jest.fn(async () => {}) },
    focusTo: jest.fn(async () => {}),
    resetFocus: jest.fn(async () => {}),
  },
};

jest.mock('../enable-camera-multitasking', () => ({ enableCameraMultitasking: jest.fn() }));
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => ({ createOutput: (...values: unknown[]) => values }) },
}));
jest.mock('react-native-vision-camera', () => ({
  useCameraDevice: jest.fn(),
  Camera(props: { ref: { current: unknown } }) {
    props.ref.current = mockCamera.ref;
    mockCamera.render(props);
    return null;
  },
}));

/** An iPhone's back cameras, whose zoom value 1 is the ultra-wide lens. */
const DUAL_WIDE_CAMERA = {
  physicalDevices: [{ type: 'ultra-wide-angle' }, { type: 'wide-angle' }],
  zoomLensSwitchFactors: [2],
  minZoom: 1,
  maxZoom: 16,
  hasTorch: true,
} as CameraDevice;

function renderCamera(device: CameraDevice | undefined, changes: Partial<CameraViewProps> = {}) {
  jest.mocked(useCameraDevice).mockReturnValue(device);
  const listeners = { onReady: jest.fn(), onUnavailable: jest.fn() };
  const createView = (props: Partial<CameraViewProps>) => (
    <DeviceCameraView
      sourceId="camera"
      format={{ width: 1280, height: 720, frameRate: 30 }}
      facing="back"
      zoom={1}
      isTorchOn={false}
      metering={null}
      {...listeners}
      {...props}
    />
  );
  render(createView({}));
  if (device) {
    // Jest's screen is portrait, so the picture is 360 by 640, 80 points from the top.
    const layout = { width: 360, height: 800 };
    fireEvent(screen.getByTestId('camera-view'), 'layout', { nativeEvent: { layout } });
  }
  screen.rerender(createView(changes));
  return { ...listeners, libraryProps: mockCamera.render.mock.lastCall?.[0] };
}

beforeEach(() => jest.clearAllMocks());

it('attaches an output that feeds the engine’s source', () => {
  expect(renderCamera(DUAL_WIDE_CAMERA).libraryProps.outputs).toEqual([['camera', 1280, 720]]);
});

it('starts on the main lens', () => {
  expect(renderCamera(DUAL_WIDE_CAMERA).libraryProps.zoom).toBe(2);
});

it('reports the zoom range relative to the main lens', () => {
  const { libraryProps, onReady } = renderCamera(DUAL_WIDE_CAMERA);
  libraryProps.onConfigured();
  expect(onReady).toHaveBeenCalledWith({ minZoom: 0.5, maxZoom: 8, hasTorch: true });
});

it('enables multitasking when the session is configured', () => {
  renderCamera(DUAL_WIDE_CAMERA).libraryProps.onConfigured();
  expect(enableCameraMultitasking).toHaveBeenCalledWith(mockCamera.ref);
});

it('sets no torch mode on a camera without a torch', () => {
  const { libraryProps } = renderCamera({ ...DUAL_WIDE_CAMERA, hasTorch: false });
  expect(libraryProps.torchMode).toBeUndefined();
});

it('meters at the tapped point of the picture', () => {
  renderCamera(DUAL_WIDE_CAMERA, { metering: { x: 10, y: 100, isLocked: false } });
  expect(mockCamera.ref.focusTo).toHaveBeenCalledWith({ x: 10, y: 20 }, expect.anything());
});

it('keeps a lock until it is released', () => {
  renderCamera(DUAL_WIDE_CAMERA, { metering: { x: 10, y: 20, isLocked: true } });
  expect(mockCamera.ref.focusTo).toHaveBeenCalledWith(
    expect.anything(),
    expect.objectContaining({ adaptiveness: 'locked', autoResetAfter: null }),
  );
});

it('restores the zoom and torch when the camera restarts', () => {
  const { libraryProps } = renderCamera(DUAL_WIDE_CAMERA, { zoom: 3, isTorchOn: true });
  act(() => libraryProps.onStarted());
  expect(mockCamera.ref.controller.setZoom).toHaveBeenCalledWith(6);
  expect(mockCamera.ref.controller.setTorchMode).toHaveBeenCalledWith('on');
});

it('restores a lock when the camera restarts', () => {
  const metering = { x: 10, y: 20, isLocked: true };
  const { libraryProps } = renderCamera(DUAL_WIDE_CAMERA, { metering });
  act(() => libraryProps.onStarted());
  expect(mockCamera.ref.focusTo).toHaveBeenCalledTimes(2);
});

it('is ready again when the camera restarts after an error', () => {
  const { libraryProps, onReady } = renderCamera(DUAL_WIDE_CAMERA);
  libraryProps.onError(new Error('The camera is disabled'));
  act(() => libraryProps.onStarted());
  expect(onReady).toHaveBeenCalled();
});

it('reports a missing camera', () => {
  expect(renderCamera(undefined).onUnavailable).toHaveBeenCalled();
});
