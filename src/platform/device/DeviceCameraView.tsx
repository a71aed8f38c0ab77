import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { NitroModules } from 'react-native-nitro-modules';
import {
  Camera,
  useCameraDevice,
  type CameraDevice,
  type CameraRef,
  type DeviceFilter,
} from 'react-native-vision-camera';
import type { EngineCameraOutputFactory } from '../../../specs/EngineCameraOutput.nitro';
import { clamp } from '../../utils/clamp';
import type { CameraViewProps } from '../camera';
import { enableCameraMultitasking } from './enable-camera-multitasking';
import { useCameraActivity } from './use-camera-activity';

const ALL_LENSES: DeviceFilter = {
  physicalDevices: ['ultra-wide-angle', 'wide-angle', 'telephoto'],
};

/** Returns the library's zoom value of the main lens. iOS counts from the widest lens. */
function getMainLensZoom({ physicalDevices, zoomLensSwitchFactors }: CameraDevice): number {
  const hasUltraWide = physicalDevices.some(({ type }) => type === 'ultra-wide-angle');
  return Platform.OS === 'ios' && hasUltraWide ? (zoomLensSwitchFactors[0] ?? 1) : 1;
}

export function DeviceCameraView({
  sourceId,
  format: { width, height, frameRate },
  facing,
  zoom,
  isTorchOn,
  metering,
  onReady,
  onUnavailable,
}: CameraViewProps): ReactElement | null {
  const cameraRef = useRef<CameraRef>(null);
  const device = useCameraDevice(facing, ALL_LENSES);
  const isActive = useCameraActivity();
  const [startCount, setStartCount] = useState(0);
  const output = useMemo(
    () =>
      NitroModules.createHybridObject<EngineCameraOutputFactory>(
        'EngineCameraOutputFactory',
      ).createOutput(sourceId, width, height),
    [sourceId, width, height],
  );

  useEffect(() => {
    const camera = cameraRef.current;
    if (!camera?.controller) {
      return;
    }
    const operation = metering
      ? camera.focusTo(metering, {
          responsiveness: 'steady',
          adaptiveness: metering.isLocked ? 'locked' : 'continuous',
          autoResetAfter: null,
        })
      : camera.resetFocus();
    // It also rejects when a later tap cancels it.
    operation.catch(console.warn);
  }, [metering, startCount]);

  useEffect(() => {
    if (!device) {
      onUnavailable();
    }
  }, [device, onUnavailable]);

  if (!device) {
    return null;
  }

  const mainLensZoom = getMainLensZoom(device);
  const reportReady = (): void =>
    onReady({
      minZoom: device.minZoom / mainLensZoom,
      maxZoom: device.maxZoom / mainLensZoom,
      hasTorch: device.hasTorch,
    });
  const deviceZoom = clamp(zoom * mainLensZoom, device.minZoom, device.maxZoom);
  const torchMode = isTorchOn ? 'on' : 'off';

  /** CameraX resets the zoom, torch and metering of a stopped camera, and refuses new values. */
  const handleStart = (): void => {
    const controller = cameraRef.current?.controller;
    controller?.setZoom(deviceZoom).catch(console.warn);
    if (device.hasTorch) {
      controller?.setTorchMode(torchMode).catch(console.warn);
    }
    setStartCount((count) => count + 1);
    reportReady();
  };

  return (
    <Camera
      ref={cameraRef}
      device={device}
      isActive={isActive}
      outputs={[output]}
      constraints={[{ fps: frameRate }, { resolutionBias: output }]}
      mirrorMode="off"
      orientationSource="interface"
      resizeMode="contain"
      zoom={deviceZoom}
      torchMode={device.hasTorch ? torchMode : undefined}
      onConfigured={() => {
        enableCameraMultitasking(cameraRef.current);
        reportReady();
      }}
      onStarted={handleStart}
      onInterruptionStarted={onUnavailable}
      onInterruptionEnded={reportReady}
      onError={onUnavailable}
      pointerEvents="none"
      style={StyleSheet.absoluteFill}
    />
  );
}
