import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useCameraDevice, type CameraRef } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type { QrScannerProps } from '../camera';
import { enableCameraMultitasking } from './enable-camera-multitasking';
import { useCameraActivity } from './use-camera-activity';

/** A constant, because a new array would make a new scanner on each render. */
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

export function DeviceQrScanner({ onScan, onUnavailable }: QrScannerProps): ReactElement | null {
  const cameraRef = useRef<CameraRef>(null);
  const device = useCameraDevice('back');
  const isActive = useCameraActivity();
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: (barcodes) =>
      barcodes.forEach(({ rawValue }) => rawValue && onScan(rawValue)),
    onError: console.warn,
  });

  useEffect(() => {
    if (!device) {
      onUnavailable();
    }
  }, [device, onUnavailable]);

  if (!device) {
    return null;
  }
  return (
    <Camera
      ref={cameraRef}
      device={device}
      isActive={isActive}
      outputs={[output]}
      onConfigured={() => enableCameraMultitasking(cameraRef.current)}
      onError={onUnavailable}
      pointerEvents="none"
      style={StyleSheet.absoluteFill}
    />
  );
}
