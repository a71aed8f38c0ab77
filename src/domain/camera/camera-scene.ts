import { MICROPHONE_ID } from '../audio/device-input';
import { buildVideoFormat } from '../document/video-settings';
import type { AudioMix } from '../engine/audio-protocol';
import type { PushedSourceDescriptor } from '../engine/live-protocol';
import type { Scene, VideoFormat } from '../engine/scene-protocol';
import { DEVICE_LIMITS, type DeviceClass } from '../entitlement/gates';
import { createFullFrameItem } from '../scene/draw-items';
import type { CameraSettings } from './camera-session';

/** The engine's only source in camera mode. */
export const CAMERA_SOURCE: PushedSourceDescriptor = {
  id: 'camera',
  kind: 'pushed',
  // Long enough to cover a change between the front and back cameras.
  signalLoss: { lostAfterMs: 1000, holdMs: 2000 },
  audio: { deviceId: MICROPHONE_ID, channels: [0] },
};

/** The switcher adds any watermark, so the phone's own tier does not matter. */
export const CAMERA_SCENE: Scene = {
  compositions: { [CAMERA_SOURCE.id]: [createFullFrameItem(CAMERA_SOURCE.id)] },
  programId: CAMERA_SOURCE.id,
  previewId: CAMERA_SOURCE.id,
  downstreamKey: null,
  hasWatermark: false,
  fadeToBlack: { isActive: false, durationMs: 1000 },
  transition: null,
};

/** Above a stream's bitrate, because the switcher encodes the picture a second time. */
export const CAMERA_BITRATES_KBPS = { '720p': 4000, '1080p': 8000 } as const;

/** A frame rate above the device's limit is halved, so that the switcher shows each frame twice. */
export function buildCameraFormat(
  { resolution, fps }: CameraSettings,
  deviceClass: DeviceClass,
): VideoFormat {
  const frameRate = fps > DEVICE_LIMITS[deviceClass].maxFps ? Math.round(fps / 2) : fps;
  return { ...buildVideoFormat({ resolution, fps: 30 }), frameRate };
}

export function buildCameraMix(isMuted: boolean): AudioMix {
  const gain = isMuted ? 0 : 1;
  return {
    channels: [
      {
        index: 1,
        inputId: CAMERA_SOURCE.id,
        fromGain: gain,
        toGain: gain,
        leftGain: 1,
        rightGain: 1,
      },
    ],
    masterGain: 1,
    transitionId: null,
  };
}
