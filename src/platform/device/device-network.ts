import NetInfo from '@react-native-community/netinfo';
import NativeMediaEngine from '../../../specs/NativeMediaEngine';
import { createObservableValue } from '../../utils/observable-value';
import type { Network } from '../network';
import { chooseLocalAddress } from './choose-local-address';

/** NetInfo describes only the default route, so it reports no change of a hotspot or second LAN. */
const ADDRESS_POLL_INTERVAL_MS = 2000;

export function createDeviceNetwork(): Network {
  const isOnline = createObservableValue(true);
  const localAddress = createObservableValue<string | null>(null);
  let hasDefaultRoute = true;

  function updateState(): void {
    localAddress.setValue(chooseLocalAddress(NativeMediaEngine.getInterfaceAddresses()));
    isOnline.setValue(hasDefaultRoute || localAddress.getValue() !== null);
  }

  // Without this, NetInfo polls a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ type }) => {
    // `isConnected` is false for the type `unknown` too, which may be a working interface.
    hasDefaultRoute = type !== 'none';
    updateState();
  });
  setInterval(updateState, ADDRESS_POLL_INTERVAL_MS);
  updateState();

  return {
    isOnline: isOnline.getValue,
    subscribeToOnline: isOnline.subscribe,
    getLocalAddress: localAddress.getValue,
    subscribeToLocalAddress: localAddress.subscribe,
  };
}
