import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createObservableValue } from '../../utils/observable-value';
import type { Network } from '../network';

function getLocalAddress({ details }: NetInfoState): string | null {
  const address = details && 'ipAddress' in details ? details.ipAddress : null;
  // NetInfo reports 0.0.0.0 for an interface that has no address yet.
  return typeof address === 'string' && address !== '0.0.0.0' ? address : null;
}

export function createDeviceNetwork(): Network {
  // Without this, NetInfo polls a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const isOnline = createObservableValue(true);
  const localAddress = createObservableValue<string | null>(null);
  NetInfo.addEventListener((state) => {
    // `isConnected` is false for the type `unknown` too, which may be a working interface.
    isOnline.setValue(state.type !== 'none');
    localAddress.setValue(getLocalAddress(state));
  });
  return {
    isOnline: isOnline.getValue,
    subscribeToOnline: isOnline.subscribe,
    getLocalAddress: localAddress.getValue,
    subscribeToLocalAddress: localAddress.subscribe,
  };
}
