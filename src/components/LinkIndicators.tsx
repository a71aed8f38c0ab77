import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiHigh from 'lucide-react-native/icons/wifi-high';
import WifiLow from 'lucide-react-native/icons/wifi-low';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import WifiSync from 'lucide-react-native/icons/wifi-sync';
import type { ReactElement } from 'react';
import type { LinkQuality } from '../domain/camera/camera-session';
import type { ColorName } from '../theme/colors';
import { Icon, type IconComponent } from './Icon';

export const LOW_BATTERY_PERCENT = 20;
const FULL_BATTERY_PERCENT = 75;
const ICON_SIZE = 16;

const LINK_LOOKS: Record<LinkQuality | 'offline', { icon: IconComponent; color: ColorName }> = {
  connecting: { icon: WifiSync, color: 'muted' },
  good: { icon: Wifi, color: 'success' },
  fair: { icon: WifiHigh, color: 'warning' },
  poor: { icon: WifiLow, color: 'danger' },
  unreachable: { icon: WifiOff, color: 'warning' },
  offline: { icon: WifiOff, color: 'muted' },
};

export function LinkIcon({ quality }: { quality: keyof typeof LINK_LOOKS }): ReactElement {
  return <Icon {...LINK_LOOKS[quality]} size={ICON_SIZE} />;
}

export function BatteryIcon({ percent }: { percent: number }): ReactElement {
  if (percent <= LOW_BATTERY_PERCENT) {
    return <Icon icon={BatteryLow} color="danger" size={ICON_SIZE} />;
  }
  const icon = percent >= FULL_BATTERY_PERCENT ? BatteryFull : BatteryMedium;
  return <Icon icon={icon} color="video-muted" size={ICON_SIZE} />;
}
