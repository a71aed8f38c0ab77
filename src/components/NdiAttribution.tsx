import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { NDI_URL } from '../config/links';
import { useToastOnError } from '../hooks/use-task';
import { useTheme } from '../theme/theme';
import { Button } from './Button';
import { Text } from './Text';

/** The NDI licence requires a link to ndi.video wherever NDI is selected. */
export function NdiAttribution(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const runTask = useToastOnError();
  return (
    <View style={tw('-my-2 flex-row items-center gap-2')}>
      <Text classes="flex-1 text-xs text-muted">{t('settings.about.ndiAttribution')}</Text>
      <Button
        role="link"
        variant="link"
        icon={ExternalLink}
        label={t('ndi.website')}
        onPress={() => runTask(() => Linking.openURL(NDI_URL))}
        classes="px-0"
      />
    </View>
  );
}
