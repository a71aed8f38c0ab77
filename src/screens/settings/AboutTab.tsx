import Cctv from 'lucide-react-native/icons/cctv';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import packageJson from '../../../package.json';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { NDI_URL, THIRD_PARTY_SOFTWARE } from '../../config/third-party-software';
import { useToastOnError } from '../../hooks/use-task';
import { useTheme } from '../../theme/theme';
import { SettingsGroup } from './SettingsGroup';

function LinkRow({ url, ...props }: ListRowProps & { url: string }): ReactElement {
  const runTask = useToastOnError();
  return (
    <ListRow
      {...props}
      role="link"
      accessory={<Icon icon={ExternalLink} color="muted" />}
      onPress={() => runTask(() => Linking.openURL(url))}
    />
  );
}

export function AboutTab(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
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
      <SettingsGroup title={t('settings.about.trademarks')}>
        <LinkRow
          icon={Cctv}
          title={t('settings.about.ndi')}
          subtitle={t('settings.about.ndiAttribution')}
          url={NDI_URL}
        />
      </SettingsGroup>
      <SettingsGroup
        title={t('settings.about.licences')}
        footnote={t('settings.about.licencesFootnote')}
      >
        {THIRD_PARTY_SOFTWARE.map(({ name, license, url }) => (
          <LinkRow key={name} title={name} subtitle={license} url={url} />
        ))}
      </SettingsGroup>
    </>
  );
}
