import { getCameraName, getJoinNumber } from '../../domain/camera/camera-identity';
import { isPrivateAddress } from '../../domain/camera/camera-link';
import type { SessionEndReason } from '../../domain/camera/camera-session';
import type { Invitation } from '../../domain/camera/pairing-link';
import type { CameraModeFailure } from '../../stores/camera-mode-store';
import type { ApiSchemas } from '../api/api-client';
import {
  openSessionSocket,
  type SessionCredentials,
  type SessionSocket,
} from '../camera/session-socket';
import type { ServiceContext } from '../service-context';
import type { LocalNetworkService } from '../source/local-network-service';
import { startBatteryMonitor } from './battery-monitor';
import { createMembershipStorage, membershipSchema } from './membership-storage';
import { startVideoSender } from './video-sender';

type CameraEvent = ApiSchemas['CameraEvent'];

/** Makes this device a camera of another device's show. It never uses the account's token. */
export interface CameraModeService {
  /** Returns whether `serverUrl` is the app's own server or one that the user has joined before. */
  isKnownServer(serverUrl: string): boolean;
  /** Does nothing while pairing, in camera mode or in a show. The store reports the outcome. */
  joinSession(invitation: Invitation): Promise<void>;
  /** Cancels pairing, or gives up the slot and the token. */
  leaveSession(): void;
}

/** Also returns to the last session, if the phone never left it. */
export function createCameraModeService(
  context: ServiceContext,
  localNetwork: LocalNetworkService,
): CameraModeService {
  const { platform, stores } = context;
  const { getState, setState } = stores.cameraMode;
  const { loadMembership, saveMembership } = createMembershipStorage(platform.secureStorage);
  let socket: SessionSocket<ApiSchemas['CameraMessage']> | null = null;

  function endSession(failure: CameraModeFailure | null): void {
    socket?.close();
    socket = null;
    saveMembership(null);
    setState({ ...stores.cameraMode.getInitialState(), failure });
  }

  function leaveSession(failure: CameraModeFailure | null): void {
    socket?.sendMessage({ type: 'leave' });
    endSession(failure);
  }

  function handleEnd(reason: SessionEndReason): void {
    endSession(reason === 'removed' && !getState().settings ? 'declined' : reason);
  }

  function sendStatus(): void {
    const { settings, batteryPercent, linkQuality } = getState();
    if (settings) {
      socket?.sendMessage({ type: 'status', status: { batteryPercent, linkQuality } });
    }
  }

  function handleAcceptance(serverUrl: string, event: CameraEvent): void {
    const membership = membershipSchema.safeParse({ ...event, serverUrl }).data;
    if (!membership) {
      leaveSession('invalidMessage');
    } else if (!isPrivateAddress(membership.settings.srt.host)) {
      leaveSession('publicAddress');
    } else {
      socket?.setToken(membership.token);
      saveMembership(membership);
      setState({ pairingStep: null, settings: membership.settings });
      sendStatus();
    }
  }

  function handleEvent(serverUrl: string, event: CameraEvent): void {
    switch (event.type) {
      case 'pending':
        setState({ pairingStep: 'awaitingAcceptance', joinNumber: getJoinNumber(event.cameraId) });
        break;
      case 'accept':
        handleAcceptance(serverUrl, event);
        break;
      case 'tally':
        setState({ tally: event.state });
        break;
      case 'join':
      case 'lost':
        setState({ isTallyOnline: event.type === 'join' });
        break;
    }
  }

  function connect(serverUrl: string, credentials: SessionCredentials): void {
    socket = openSessionSocket<CameraEvent, ApiSchemas['CameraMessage']>(platform.openSocket, {
      serverUrl,
      credentials,
      onEvent: (event) => handleEvent(serverUrl, event),
      onInterrupted: () => setState({ isTallyOnline: false, tally: 'idle' }),
      onEnded: handleEnd,
    });
  }

  function isKnownServer(serverUrl: string): boolean {
    return [platform.apiUrl, ...stores.preferences.getState().knownServerUrls].includes(serverUrl);
  }

  /** The engine serves either a show or camera mode. */
  function canConnect(): boolean {
    return socket === null && stores.document.getState().document === null;
  }

  /** The prompts come one at a time, and before the operator sees this phone. A refusal stops nothing. */
  async function requestPermissions(): Promise<void> {
    await platform.permissions.requestPermission('camera').catch(console.warn);
    await platform.permissions.requestPermission('microphone').catch(console.warn);
    await localNetwork.requestAccess();
  }

  async function resumeSession(): Promise<void> {
    const membership = await loadMembership();
    if (membership && canConnect()) {
      void localNetwork.requestAccess();
      connect(membership.serverUrl, { token: membership.token });
      setState({ settings: membership.settings });
    }
  }

  startVideoSender(context);
  startBatteryMonitor(context);
  stores.cameraMode.subscribe(({ batteryPercent, linkQuality }, previous) => {
    if (batteryPercent !== previous.batteryPercent || linkQuality !== previous.linkQuality) {
      sendStatus();
    }
  });
  stores.document.subscribe(
    ({ document }) => document && (socket || getState().pairingStep) && leaveSession(null),
  );
  resumeSession().catch(console.warn);

  return {
    isKnownServer,
    async joinSession({ code, serverUrl }) {
      if (!canConnect() || getState().pairingStep) {
        return;
      }
      const { cameraName, knownServerUrls } = stores.preferences.getState();
      if (!isKnownServer(serverUrl)) {
        stores.preferences.setState({ knownServerUrls: [...knownServerUrls, serverUrl] });
      }
      setState({ pairingStep: 'connecting', failure: null });
      await requestPermissions();
      if (canConnect() && getState().pairingStep) {
        connect(serverUrl, { code, name: getCameraName(cameraName, platform.deviceName) });
      }
    },
    leaveSession: () => leaveSession(null),
  };
}
