import Replace from 'lucide-react-native/icons/replace';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { useOpenOverlay, useOverlayControls } from '../../../components/overlay/overlay-context';
import { Text } from '../../../components/Text';
import type { NdiSource } from '../../../domain/ndi/ndi-source';
import { useAppStore } from '../../../hooks/use-runtime';
import { i18n } from '../../../i18n';
import type { SourceStatus } from '../../../stores/source-store';
import { useTheme } from '../../../theme/theme';
import { NdiSourceSheet } from './NdiSourceSheet';

function describeFault(status: SourceStatus | undefined): string | undefined {
  if (status?.status === 'error') {
    return i18n.t(
      status.errorCode === 'cannotDecode' ? 'ndi.cannotDecode' : 'ndi.unavailable.message',
    );
  }
  return status?.status === 'lost' ? i18n.t('ndi.lost') : undefined;
}

/** The menu rows of an NDI source. */
export function NdiSourceRows({ source }: { source: NdiSource }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const openOverlay = useOpenOverlay();
  const { closeOverlay } = useOverlayControls();
  const faultMessage = useAppStore('sources', ({ statuses }) => describeFault(statuses[source.id]));
  const details = [
    t('sources.kinds.ndi'),
    t(`ndi.modes.${source.ndiMode}`),
    ...(source.ptzCapable ? [t('ndi.ptzCapable')] : []),
  ];

  return (
    <>
      <View style={tw('mb-2 gap-0.5 rounded-control bg-inset p-3')}>
        <Text font="medium">{source.ndiName}</Text>
        <Text classes="text-muted">{details.join(' · ')}</Text>
      </View>
      {faultMessage && <Notice tone="warning" message={faultMessage} classes="mb-2" />}
      <ListRow
        icon={Replace}
        title={t('phones.replaceDevice')}
        subtitle={t('phones.replaceHint')}
        onPress={() => {
          closeOverlay();
          openOverlay(<NdiSourceSheet source={source} />);
        }}
      />
    </>
  );
}
