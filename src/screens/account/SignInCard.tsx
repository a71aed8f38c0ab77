import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Mail from 'lucide-react-native/icons/mail';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useAppStore } from '../../hooks/use-runtime';
import { useScreenClass } from '../../hooks/use-screen-class';
import { useTheme } from '../../theme/theme';
import { CardHeader } from './CardHeader';
import { SignInForm } from './SignInForm';

const BENEFITS = [
  { name: 'backup', icon: CloudCheck },
  { name: 'devices', icon: TabletSmartphone },
] as const;

export function SignInCard(): ReactElement {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const { isLandscape } = useScreenClass();
  const isLoaded = useAppStore('account', (state) => state.isLoaded);
  return (
    <Card classes="gap-4 p-5">
      <CardHeader icon={Mail} title={t('account.signIn.title')} />
      {isLoaded ? (
        <SignInForm message={t('account.signIn.message')} />
      ) : (
        <ActivityIndicator aria-label={t('account.loading')} color={colors.accent} />
      )}
      {isLandscape && (
        <View style={tw('mt-1 gap-2 border-t border-border pt-4')}>
          {BENEFITS.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`account.benefits.${name}.title`)}
              subtitle={t(`account.benefits.${name}.message`)}
            />
          ))}
        </View>
      )}
    </Card>
  );
}
