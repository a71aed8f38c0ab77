import { format } from 'date-fns/format';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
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
import { CardHeader } from './CardHeader';
import { EntitlementNotice } from './EntitlementNotice';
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
  const entitlement = useAppStore('account', (state) => state.entitlement);
  const expiresAt = useAppStore('account', (state) => state.cachedEntitlement?.expiresAt);
  const isPro = entitlement === 'pro';
  const subtitle =
    isPro && expiresAt
      ? t('account.plan.paidUntil', { date: format(expiresAt, 'd MMMM yyyy') })
      : t(`account.plan.${entitlement}Message`);

  return (
    <Card classes="gap-4 p-5">
      <CardHeader
        icon={isPro ? BadgeCheck : Clapperboard}
        title={t(`account.plan.${entitlement}`)}
        subtitle={subtitle}
      />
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
