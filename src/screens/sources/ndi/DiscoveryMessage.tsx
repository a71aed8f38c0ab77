import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Radar from 'lucide-react-native/icons/radar';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { OpenSettingsButton } from '../../../components/OpenSettingsButton';
import { useTheme } from '../../../theme/theme';
import type { DiscoveryStatus } from './use-discovery';

const ICONS = { searching: Radar, noneFound: SearchX, denied: WifiOff, unavailable: CircleSlash };

interface DiscoveryMessageProps {
  status: Exclude<DiscoveryStatus, 'found'>;
}

/** Takes the place of the sender list while there is nothing to list. */
export function DiscoveryMessage({ status }: DiscoveryMessageProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <View aria-live="polite" style={tw('rounded-card bg-inset py-2')}>
      <EmptyState
        icon={ICONS[status]}
        title={t(`ndi.${status}.title`)}
        message={t(`ndi.${status}.message`)}
      >
        {status === 'denied' && <OpenSettingsButton variant="primary" />}
      </EmptyState>
    </View>
  );
}
