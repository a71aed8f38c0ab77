import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Code from 'lucide-react-native/icons/code';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { useOpenOverlay } from '../../../components/overlay/overlay-context';
import { Sheet } from '../../../components/overlay/Sheet';
import { Text } from '../../../components/Text';
import { LICENSED_COMPONENTS, type LicensedComponent } from '../../../config/licenses';
import { useTheme } from '../../../theme/theme';
import { LinkRow } from './LinkRow';

/** Licence files are wrapped at 80 columns, and iOS cannot draw the longest in one `Text`. */
function splitIntoParagraphs(text: string): string[] {
  return text
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

function LicenseSheet({ name, license, url, text }: LicensedComponent): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={name} width="wide">
      <LinkRow icon={Code} title={t('settings.about.sourceCode')} subtitle={license} url={url} />
      {splitIntoParagraphs(text).map((paragraph, index) => (
        <Text key={index} selectable classes="text-muted">
          {paragraph}
        </Text>
      ))}
    </Sheet>
  );
}

export function LicenseListSheet(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const openOverlay = useOpenOverlay();
  return (
    <Sheet title={t('settings.about.licenses')} width="wide">
      <View>
        {LICENSED_COMPONENTS.map((component, index) => (
          <View key={component.name} style={tw('py-0.5', index > 0 && 'border-t border-border')}>
            <ListRow
              title={component.name}
              subtitle={component.license}
              accessory={<Icon icon={ChevronRight} color="muted" />}
              onPress={() => openOverlay(<LicenseSheet {...component} />)}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
}
