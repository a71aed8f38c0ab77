import isEqual from 'fast-deep-equal';
import { rateSentLink } from '../../domain/camera/camera-link';
import {
  buildCameraFormat,
  buildCameraMix,
  CAMERA_BITRATES_KBPS,
  CAMERA_SCENE,
  CAMERA_SOURCE,
} from '../../domain/camera/camera-scene';
import {
  RECONNECT_INTERVAL_MS,
  type CameraSettings,
  type LinkQuality,
} from '../../domain/camera/camera-session';
import type { EngineEvent } from '../../domain/engine/protocol';
import { createId } from '../../utils/create-id';
import { createTimer } from '../../utils/create-timer';
import { createStateSender } from '../engine/create-state-sender';
import type { ServiceContext } from '../service-context';

/**
 * Sends the camera and microphone to the switcher in camera mode. It sends only while the camera
 * delivers pictures, because the switcher would take repeated or black ones for a live signal.
 */
export function startVideoSender({ platform, stores }: ServiceContext): void {
  const { engine } = platform;
  const sendState = createStateSender(engine);
  let run: { runId: string; isLive: boolean } | null = null;
  const retryTimer = createTimer();
  let hasPictures = false;

  function setLinkQuality(linkQuality: LinkQuality): void {
    stores.cameraMode.setState({ linkQuality });
  }

  function startRun({ resolution, srt }: CameraSettings): void {
    const { host, port, passphrase, latencyMs } = srt;
    run = { runId: createId(), isLive: false };
    engine.sendCommand({
      type: 'startOutput',
      runId: run.runId,
      feed: 'program',
      destination: {
        kind: 'srt',
        url: `srt://${host}:${port}`,
        streamId: '',
        passphrase,
        latencyMs,
      },
      videoBitrateKbps: CAMERA_BITRATES_KBPS[resolution],
      audioCodec: 'pcm',
    });
  }

  function stopSending(): void {
    retryTimer.cancel();
    if (run) {
      engine.sendCommand({ type: 'stopOutput', runId: run.runId });
      run = null;
    }
  }

  function restartSending(): void {
    const { settings } = stores.cameraMode.getState();
    stopSending();
    setLinkQuality('connecting');
    if (!settings || !hasPictures) {
      return;
    }
    startRun(settings);
    retryTimer.startInterval(() => {
      if (!run?.isLive) {
        setLinkQuality('unreachable');
      }
      if (!run) {
        startRun(settings);
      }
    }, RECONNECT_INTERVAL_MS);
  }

  function handleEvent(event: EngineEvent): void {
    if (event.type === 'liveStatus' && event.sourceId === CAMERA_SOURCE.id) {
      // `live` is repeated when the phone is turned, which must not interrupt the connection.
      const wasLive = hasPictures;
      hasPictures = event.status === 'live';
      if (!wasLive || !hasPictures) {
        restartSending();
      }
    } else if (event.type === 'outputStats' && event.runId === run?.runId) {
      setLinkQuality(rateSentLink(event));
    } else if (event.type === 'outputStatus' && event.runId === run?.runId) {
      if (event.status === 'live') {
        run.isLive = true;
        setLinkQuality('good');
      } else if (run.isLive) {
        restartSending();
      } else {
        run = null;
      }
    }
  }

  function configureEngine(settings: CameraSettings | null, previous: CameraSettings | null): void {
    const format = settings && buildCameraFormat(settings, platform.deviceClass);
    const previousFormat = previous && buildCameraFormat(previous, platform.deviceClass);
    if (isEqual([format, settings?.srt], [previousFormat, previous?.srt])) {
      return;
    }
    // The engine refuses a new format while an output runs.
    stopSending();
    hasPictures &&= settings !== null;
    stores.descriptors.setState({ cameraMode: settings ? [CAMERA_SOURCE] : [] });
    if (format) {
      sendState({ type: 'setFormat', format });
      sendState({ type: 'setScene', scene: CAMERA_SCENE });
    }
    restartSending();
  }

  engine.subscribeToEvents(handleEvent);
  stores.cameraMode.subscribe(({ settings, isMuted }, previous) => {
    if (settings) {
      sendState({ type: 'setAudioMix', mix: buildCameraMix(isMuted) });
    }
    configureEngine(settings, previous.settings);
  });
}
