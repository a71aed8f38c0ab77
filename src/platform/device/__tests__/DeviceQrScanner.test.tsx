import { render, screen } from '@testing-library/react-native';
import { Camera, useCameraDevice, type CameraDevice } from 'react-native-vision-camera';
import { useBarcodeScannerOutput, type Barcode } from 'react-native-vision-camera-barcode-scanner';
import { DeviceQrScanner } from '../DeviceQrScanner';
import { enableCameraMultitasking } from '../enable-camera-multitasking';

jest.mock('../enable-camera-multitasking', () => ({ enableCameraMultitasking: jest.fn() }));
jest.mock('react-native-vision-camera', () => ({ Camera: () => null, useCameraDevice: jest.fn() }));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

function renderScanner() {
  const props = { onScan: jest.fn(), onUnavailable: jest.fn() };
  render(<DeviceQrScanner {...props} />);
  return props;
}

beforeEach(() => jest.mocked(useCameraDevice).mockReturnValue({} as CameraDevice));

it('reports the codes that have a text value', () => {
  const { onScan } = renderScanner();
  const [{ onBarcodeScanned }] = jest.mocked(useBarcodeScannerOutput).mock.lastCall!;
  onBarcodeScanned([{ rawValue: undefined }, { rawValue: '123456' }] as Barcode[]);
  expect(onScan.mock.calls).toEqual([['123456']]);
});

it('enables multitasking when the session is configured', () => {
  renderScanner();
  screen.UNSAFE_getByType(Camera).props.onConfigured();
  expect(enableCameraMultitasking).toHaveBeenCalled();
});

it('reports a camera error', () => {
  const { onUnavailable } = renderScanner();
  screen.UNSAFE_getByType(Camera).props.onError(new Error('The camera is in use'));
  expect(onUnavailable).toHaveBeenCalled();
});

it('mounts no camera while there is no device', () => {
  jest.mocked(useCameraDevice).mockReturnValue(undefined);
  renderScanner();
  expect(screen.UNSAFE_queryByType(Camera)).toBeNull();
});

it('reports a device without a back camera', () => {
  jest.mocked(useCameraDevice).mockReturnValue(undefined);
  expect(renderScanner().onUnavailable).toHaveBeenCalled();
});
