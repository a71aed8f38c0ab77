import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactElement } from 'react';
import { Dimensions, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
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
import { getPictureFrame } from './get-picture-frame';
import { useCameraActivity } from './use-camera-activity';

const ALL_LENSES: DeviceFilter = {
  physicalDevices: ['ultra-wide-angle', 'wide-angle', 'telephoto'],
};

/** VisionCamera's preview on Android is always 4:3, so it is cropped to what the engine gets. */
const RESIZE_MODE = Platform.OS === 'android' ? 'cover' : 'contain';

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
  const [viewSize, setViewSize] = useState({ width: 0, height: 0 });
  // The screen's size has no hook of its own, but it changes only together with the window's.
  useWindowDimensions();
  const frame = getPictureFrame({ width, height }, viewSize, Dimensions.get('screen'));
  const output = useMemo(
    () =>
      NitroModules.createHybridObject<EngineCameraOutputFactory>(
        'EngineCameraOutputFactory',
      ).createOutput(sourceId, width, height),
    [sourceId, width, height],
  );

  const applyMetering = useEffectEvent(() => {
    const camera = cameraRef.current;
    if (!camera?.controller) {
      return;
    }
    const operation = metering
      ? camera.focusTo(
          {
            x: clamp(metering.x - frame.left, 0, frame.width),
            y: clamp(metering.y - frame.top, 0, frame.height),
          },
          {
            responsiveness: 'steady',
            adaptiveness: metering.isLocked ? 'locked' : 'continuous',
            autoResetAfter: null,
          },
        )
      : camera.resetFocus();
    // It also rejects when a later tap cancels it.
    operation.catch(console.warn);
  });
  useEffect(() => applyMetering(), [metering, startCount]);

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
    <View
      testID="camera-view"
      pointerEvents="none"
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setViewSize(nativeEvent.layout)}
    >
      <View style={[styles.picture, frame]}>
        <Camera
          ref={cameraRef}
          device={device}
          isActive={isActive}
          outputs={[output]}
          constraints={[{ fps: frameRate }, { resolutionBias: output }]}
          mirrorMode="off"
          orientationSource="interface"
          resizeMode={RESIZE_MODE}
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
          style={StyleSheet.absoluteFill}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ picture: { position: 'absolute', overflow: 'hidden' } });
