import type { CameraViewProps, QrScannerProps } from '../../src/platform/camera';

/** Draws nothing, and keeps the latest props so that a test can read them and call back. */
export function createFakeCamera() {
  const props: { cameraView?: CameraViewProps; qrScanner?: QrScannerProps } = {};
  return {
    props,
    CameraView(cameraViewProps: CameraViewProps) {
      props.cameraView = cameraViewProps;
      return null;
    },
    QrScanner(qrScannerProps: QrScannerProps) {
      props.qrScanner = qrScannerProps;
      return null;
    },
  };
}
