import Mail from 'lucide-react-native/icons/mail';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { Card } from '../../components/Card';
import { HomePage, useHomeContentStyle } from '../../components/HomePage';
import { useAppStore } from '../../hooks/use-runtime';
import { useScreenClass } from '../../hooks/use-screen-class';
import { useTheme } from '../../theme/theme';
import { BackupCard } from './BackupCard';
import { CardHeader } from './CardHeader';
import { PlanCard } from './PlanCard';
import { ProfileCard } from './ProfileCard';
import { SignInForm } from './SignInForm';

function SignInCard(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLoaded = useAppStore('account', (state) => state.isLoaded);
  return (
    <Card classes="gap-4 p-5">
      <CardHeader icon={Mail} title={t('account.signIn.title')} />
      {isLoaded ? (
        <SignInForm message={t('account.signIn.message')} />
      ) : (
        <ActivityIndicator aria-label={t('account.loading')} color={colors.accent} />
      )}
    </Card>
  );
}

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isLandscape } = useScreenClass();
  const contentStyle = useHomeContentStyle();
  const email = useAppStore('account', ({ session }) => session?.email);

  return (
    <HomePage icon={User} title={t('account.title')} subtitle={t('account.subtitle')}>
      <KeyboardAvoidingView behavior="padding" style={tw('flex-1')}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={contentStyle}>
          <View style={tw('gap-5 pt-3', isLandscape && 'flex-row items-start')}>
            <View style={tw('gap-5', isLandscape && 'flex-5')}>
              {email ? <ProfileCard email={email} /> : <SignInCard />}
              {email && <BackupCard />}
            </View>
            <View style={tw(isLandscape && 'flex-6')}>
              <PlanCard key={email} />
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </HomePage>
  );
}
