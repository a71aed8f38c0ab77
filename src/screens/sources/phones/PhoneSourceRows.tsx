import Replace from 'lucide-react-native/icons/replace';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { useOpenOverlay, useOverlayControls } from '../../../components/overlay/overlay-context';
import { Text } from '../../../components/Text';
import { useAppStore } from '../../../hooks/use-runtime';
import type { PhoneSource } from '../../../services/camera/phone-sources';
import { useTheme } from '../../../theme/theme';
import { PhoneHealthLine } from './PhoneHealthLine';
import { ReplacePhoneSheet } from './ReplacePhoneSheet';

/** The menu rows of a phone. */
export function PhoneSourceRows({ source }: { source: PhoneSource }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const openOverlay = useOpenOverlay();
  const { closeOverlay } = useOverlayControls();
  const isLive = useAppStore('sources', ({ statuses }) => statuses[source.id]?.status === 'live');
  const stats = useAppStore('cameraSession', ({ linkStats }) => linkStats[source.id]);

  function startReplacing(): void {
    closeOverlay();
    openOverlay(<ReplacePhoneSheet source={source} />);
  }

  return (
    <>
      <View style={tw('mb-2 gap-1 rounded-control bg-inset p-3')}>
        <PhoneHealthLine source={source} />
        {isLive && stats && (
          <Text font="mono" classes="text-xs text-muted">
            {t('phones.linkDetails', {
              bitrate: (stats.bitrateKbps / 1000).toFixed(1),
              roundTrip: Math.round(stats.roundTripMs),
              loss: stats.lossPercent.toFixed(1),
            })}
          </Text>
        )}
      </View>
      <ListRow
        icon={Replace}
        title={t('phones.replaceDevice')}
        subtitle={t('phones.replaceHint')}
        onPress={startReplacing}
      />
    </>
  );
}
