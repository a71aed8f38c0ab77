import { Platform } from 'react-native';
import { getDeviceNameSync, getModel } from 'react-native-device-info';

/** iOS 16 and later name every phone "iPhone", and an Android model is often only a part number. */
export function getDeviceName(): string {
  const name = Platform.OS === 'android' ? getDeviceNameSync().trim() : '';
  return name === '' || name === 'unknown' ? getModel() : name;
}
