import NetInfo from '@react-native-community/netinfo';
import { createObservableValue } from '../../utils/observable-value';
import type { Network } from '../network';

export function createDeviceNetwork(): Network {
  // Without this, NetInfo polls a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const isOnline = createObservableValue(true);
  // `isConnected` is false for the type `unknown` too, which may be a working interface.
  NetInfo.addEventListener(({ type }) => isOnline.setValue(type !== 'none'));
  return { isOnline: isOnline.getValue, subscribeToOnline: isOnline.subscribe };
}
