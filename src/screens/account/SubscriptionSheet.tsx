import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/overlay/Sheet';
import { Text } from '../../components/Text';
import type { ProFeature } from '../../domain/entitlement/gates';
import { PlanComparison } from './PlanComparison';

export function SubscriptionSheet({ feature }: { feature: ProFeature }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('subscription.title')}>
      <Text classes="text-base text-muted">{t(`subscription.reasons.${feature}`)}</Text>
      <PlanComparison proPriceLabel={t('subscription.priceUnavailable')} />
    </Sheet>
  );
}
