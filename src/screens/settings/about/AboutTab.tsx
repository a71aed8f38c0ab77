import Cctv from 'lucide-react-native/icons/cctv';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import FileText from 'lucide-react-native/icons/file-text';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import packageJson from '../../../../package.json';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { useOpenOverlay } from '../../../components/overlay/overlay-context';
import { Text } from '../../../components/Text';
import { NDI_URL } from '../../../config/links';
import { useRuntime } from '../../../hooks/use-runtime';
import { useTheme } from '../../../theme/theme';
import { SettingsGroup } from '../SettingsGroup';
import { LicenseListSheet } from './LicenseSheets';
import { LinkRow } from './LinkRow';

export function AboutTab(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { legalUrls } = useRuntime().platform;
  const openOverlay = useOpenOverlay();
  return (
    <>
      <Card classes="flex-row items-center gap-4 p-4">
        <View style={tw('h-16 w-16 items-center justify-center rounded-card bg-accent-fill')}>
          <Icon icon={Clapperboard} color="on-fill" size={30} />
        </View>
        <View style={tw('flex-1 gap-0.5')}>
          <Text role="heading" font="semibold" classes="text-lg">
            {t('settings.about.appName')}
          </Text>
          <Text classes="text-muted">{t('settings.about.tagline')}</Text>
          <Text selectable font="mono" classes="text-muted">
            {t('settings.about.version', { version: packageJson.version })}
          </Text>
        </View>
      </Card>
      <SettingsGroup title={t('settings.about.legal')}>
        <LinkRow icon={FileText} title={t('subscription.links.terms')} url={legalUrls.terms} />
        <LinkRow
          icon={ShieldCheck}
          title={t('subscription.links.privacy')}
          url={legalUrls.privacy}
        />
      </SettingsGroup>
      <SettingsGroup
        title={t('settings.about.acknowledgements')}
        footnote={t('settings.about.ffmpegNotice')}
      >
        <LinkRow
          icon={Cctv}
          title={t('settings.about.ndi')}
          subtitle={t('settings.about.ndiAttribution')}
          url={NDI_URL}
        />
        <ListRow
          icon={Scale}
          title={t('settings.about.licenses')}
          accessory={<Icon icon={ChevronRight} color="muted" />}
          onPress={() => openOverlay(<LicenseListSheet />)}
        />
      </SettingsGroup>
    </>
  );
}
