import BatteryLow from 'lucide-react-native/icons/battery-low';
import LightbulbOff from 'lucide-react-native/icons/lightbulb-off';
import WifiLow from 'lucide-react-native/icons/wifi-low';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePhoneHealth, type PhoneHealth } from '../../hooks/use-phone-health';
import { i18n } from '../../i18n';
import type { PhoneSource } from '../../services/camera/phone-sources';
import { useTheme } from '../../theme/theme';
import { Icon, type IconComponent } from '../Icon';
import { LOW_BATTERY_PERCENT } from '../LinkIndicators';
import { CONSOLE_FONT_SCALE, Text } from '../Text';

interface PhoneWarningProps {
  source: PhoneSource;
  /** Leaves out the text. */
  isCompact: boolean;
}

function findWarning(health: PhoneHealth): { icon: IconComponent; label: string } | null {
  const { isTallyOffline, linkQuality, batteryPercent: percent } = health;
  if (isTallyOffline) {
    return { icon: LightbulbOff, label: i18n.t('phones.tallyOffline') };
  }
  if (linkQuality === 'poor') {
    return { icon: WifiLow, label: i18n.t('phones.link.poor') };
  }
  return percent !== null && percent <= LOW_BATTERY_PERCENT
    ? { icon: BatteryLow, label: i18n.t('phones.battery', { percent }) }
    : null;
}

/** A badge on a phone's picture, shown only while something needs the operator's attention. */
export function PhoneWarning({ source, isCompact }: PhoneWarningProps): ReactElement | null {
  const { tw } = useTheme();
  const warning = findWarning(usePhoneHealth(source));
  if (!warning) {
    return null;
  }
  return (
    <View
      accessible
      role="img"
      aria-label={warning.label}
      style={tw(
        'absolute flex-row items-center gap-1 rounded-badge bg-caution px-1.5 py-0.5',
        isCompact ? 'right-1.5 top-1.5' : 'right-4.5 top-2',
      )}
    >
      <Icon icon={warning.icon} color="on-key" size={13} />
      {!isCompact && (
        <Text
          font="semibold"
          maxFontSizeMultiplier={CONSOLE_FONT_SCALE}
          classes="text-xs text-on-key"
        >
          {warning.label}
        </Text>
      )}
    </View>
  );
}
