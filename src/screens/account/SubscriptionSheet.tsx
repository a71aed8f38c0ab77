import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlayControls } from '../../components/overlay/overlay-context';
import { Sheet } from '../../components/overlay/Sheet';
import { Text } from '../../components/Text';
import type { ProFeature } from '../../domain/entitlement/gates';
import { PlanComparison } from './PlanComparison';
import { PurchaseControls } from './PurchaseControls';
import { SignInForm } from './SignInForm';
import { usePurchase, type PurchaseAction } from './use-purchase';

interface SubscriptionSheetProps {
  /** The reason that the sheet gives. */
  feature?: ProFeature;
  /** Starts with sign-in, followed by this action. */
  initialAction?: PurchaseAction;
}

/** Includes sign-in, and closes once Pro is on, so the operator is back at what they were doing. */
export function SubscriptionSheet({
  feature,
  initialAction,
}: SubscriptionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { closeOverlay } = useOverlayControls();
  const purchase = usePurchase(closeOverlay);
  const [actionAfterSignIn, setActionAfterSignIn] = useState(initialAction);

  if (actionAfterSignIn) {
    return (
      <Sheet title={t(`subscription.signInTo.${actionAfterSignIn}`)}>
        <SignInForm
          autoFocus
          message={t('subscription.signInReason')}
          onSignedIn={() => {
            setActionAfterSignIn(undefined);
            purchase.runAction(actionAfterSignIn);
          }}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('subscription.title')}>
      {feature && (
        <Text classes="text-base text-muted">{t(`subscription.reasons.${feature}`)}</Text>
      )}
      <PlanComparison proPriceLabel={purchase.priceLabel} />
      <PurchaseControls purchase={purchase} onSignInNeeded={setActionAfterSignIn} />
    </Sheet>
  );
}
