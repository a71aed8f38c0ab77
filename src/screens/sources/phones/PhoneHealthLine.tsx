import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BatteryIcon, LinkIcon } from '../../../components/LinkIndicators';
import { Text } from '../../../components/Text';
import { usePhoneHealth } from '../../../hooks/use-phone-health';
import type { PhoneSource } from '../../../services/camera/phone-sources';
import { useTheme } from '../../../theme/theme';

/** A phone's link quality and battery in one line. */
export function PhoneHealthLine({ source }: { source: PhoneSource }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isPaired, linkQuality, batteryPercent: percent } = usePhoneHealth(source);
  const hasLeft = !isPaired && linkQuality === 'offline';
  return (
    <View style={tw('max-w-full flex-row items-center gap-1.5')}>
      <LinkIcon quality={linkQuality} />
      <Text numberOfLines={1} classes="mr-1 shrink text-muted">
        {t(hasLeft ? 'phones.notPaired' : `phones.link.${linkQuality}`)}
      </Text>
      {percent !== null && (
        <>
          <BatteryIcon percent={percent} />
          <Text aria-label={t('phones.battery', { percent })} classes="text-muted">
            {`${percent}%`}
          </Text>
        </>
      )}
    </View>
  );
}
