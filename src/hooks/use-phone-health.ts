import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { rateReceivedLink } from '../domain/camera/camera-link';
import type { LinkQuality } from '../domain/camera/camera-session';
import type { PhoneSource } from '../services/camera/phone-sources';
import { isPaired, receivesTally } from '../stores/camera-session-store';
import { useAppStore, useRuntime } from './use-runtime';

export interface PhoneHealth {
  isPaired: boolean;
  /** The picture arrives, but the phone is not told whether it is on air. */
  isTallyOffline: boolean;
  linkQuality: LinkQuality | 'offline';
  batteryPercent: number | null;
}

/** Combines what the engine measures with what the phone reports. */
export function usePhoneHealth({ id, cameraDeviceId }: PhoneSource): PhoneHealth {
  const isLive = useAppStore('sources', ({ statuses }) => statuses[id]?.status === 'live');
  return useStore(
    useRuntime().stores.cameraSession,
    useShallow((state): PhoneHealth => {
      const isConnected = receivesTally(state, cameraDeviceId);
      const report = isConnected ? state.cameras[cameraDeviceId]?.status : undefined;
      const stats = state.linkStats[id];
      let linkQuality: PhoneHealth['linkQuality'] = 'offline';
      if (isLive) {
        linkQuality = stats ? rateReceivedLink(stats) : 'good';
      } else if (isConnected) {
        linkQuality = report?.linkQuality === 'unreachable' ? 'unreachable' : 'connecting';
      }
      return {
        isPaired: isPaired(state, cameraDeviceId),
        isTallyOffline: isLive && !isConnected,
        linkQuality,
        batteryPercent: report?.batteryPercent ?? null,
      };
    }),
  );
}
