import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useAppStore } from '../../hooks/use-runtime';
import { useTheme } from '../../theme/theme';
import { LegalLinks } from './LegalLinks';
import type { Purchase, PurchaseAction } from './use-purchase';

interface PurchaseControlsProps {
  purchase: Purchase;
  /** Called in place of the action while nobody is signed in. */
  onSignInNeeded(action: PurchaseAction): void;
}

export function PurchaseControls({
  purchase,
  onSignInNeeded,
}: PurchaseControlsProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const isSignedIn = useAppStore('account', ({ session }) => session !== null);
  const startAction = isSignedIn ? purchase.runAction : onSignInNeeded;

  return (
    <View style={tw('gap-2.5')}>
      {purchase.errorMessage && <Notice tone="danger" message={purchase.errorMessage} />}
      {purchase.isPending && <Notice tone="accent" message={t('subscription.pending')} />}
      <Button
        size="large"
        variant="primary"
        icon={Sparkles}
        label={t('subscription.subscribe')}
        isBusy={purchase.runningAction === 'purchase'}
        onPress={() => startAction('purchase')}
      />
      <Button
        label={t('subscription.restore')}
        isBusy={purchase.runningAction === 'restore'}
        onPress={() => startAction('restore')}
      />
      <View>
        <Text classes="text-center text-xs text-muted">{t('subscription.renewalTerms')}</Text>
        <LegalLinks />
      </View>
    </View>
  );
}
