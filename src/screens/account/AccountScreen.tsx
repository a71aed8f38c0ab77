import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { FormScrollView } from '../../components/FormScrollView';
import { HomePage, useHomeContentStyle } from '../../components/HomePage';
import { useAppStore } from '../../hooks/use-runtime';
import { useScreenClass } from '../../hooks/use-screen-class';
import { useTheme } from '../../theme/theme';
import { BackupCard } from './BackupCard';
import { PlanCard } from './PlanCard';
import { ProfileCard } from './ProfileCard';
import { SignInCard } from './SignInCard';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isLandscape } = useScreenClass();
  const contentStyle = useHomeContentStyle();
  const email = useAppStore('account', ({ session }) => session?.email);
  const columnStyle = tw('gap-5', isLandscape && 'flex-1');

  // What comes first is the next step: sign-in, and afterwards the plan.
  const [firstColumn, secondColumn] = email
    ? [
        <PlanCard />,
        <>
          <BackupCard />
          <ProfileCard email={email} />
        </>,
      ]
    : [<SignInCard />, <PlanCard />];

  return (
    <HomePage icon={User} title={t('account.title')} subtitle={email ?? t('account.subtitle')}>
      <KeyboardAvoidingView behavior="padding" style={tw('flex-1')}>
        <FormScrollView key={email} contentContainerStyle={contentStyle}>
          <View style={tw('gap-5 pt-3', isLandscape && 'flex-row items-start')}>
            <View style={columnStyle}>{firstColumn}</View>
            <View style={columnStyle}>{secondColumn}</View>
          </View>
        </FormScrollView>
      </KeyboardAvoidingView>
    </HomePage>
  );
}
