import { getBatteryLevel } from 'react-native-device-info';
import type { Battery } from '../battery';

export const deviceBattery: Battery = {
  async getPercent() {
    // The level is a fraction, or -1 if it is unknown.
    const level = await getBatteryLevel();
    return level < 0 ? null : Math.round(level * 100);
  },
};
