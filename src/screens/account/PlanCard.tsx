import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useOpenOverlay } from '../../components/overlay/overlay-context';
import { Text } from '../../components/Text';
import { DEVICE_LIMITS } from '../../domain/entitlement/gates';
import { useAppStore, useRuntime } from '../../hooks/use-runtime';
import { useToastOnError } from '../../hooks/use-task';
import { EntitlementNotice } from './EntitlementNotice';
import { PlanBanner } from './PlanBanner';
import { PlanComparison } from './PlanComparison';
import { PurchaseControls } from './PurchaseControls';
import { SubscriptionSheet } from './SubscriptionSheet';
import { usePurchase } from './use-purchase';

export function PlanCard(): ReactElement {
  const { t } = useTranslation();
  const { billing, deviceClass } = useRuntime().platform;
  const openOverlay = useOpenOverlay();
  const runTask = useToastOnError();
  const purchase = usePurchase();
  const isPro = useAppStore('account', ({ entitlement }) => entitlement === 'pro');

  return (
    <Card classes="gap-4 p-5">
      <PlanBanner />
      <EntitlementNotice />
      <PlanComparison proPriceLabel={purchase.priceLabel} />
      <Text classes="text-muted">
        {t('account.plan.deviceLimits', {
          device: t(`subscription.devices.${deviceClass}`),
          ...DEVICE_LIMITS[deviceClass],
        })}
      </Text>
      {isPro ? (
        <Button
          size="large"
          icon={ExternalLink}
          label={t('account.plan.manage')}
          onPress={() => runTask(billing.openSubscriptionSettings)}
        />
      ) : (
        <PurchaseControls
          purchase={purchase}
          onSignInNeeded={(action) => openOverlay(<SubscriptionSheet initialAction={action} />)}
        />
      )}
    </Card>
  );
}
