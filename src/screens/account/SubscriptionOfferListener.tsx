import { useContext, useEffect } from 'react';
import { OpenOverlayContext } from '../../components/overlay/overlay-context';
import { useRuntime } from '../../hooks/use-runtime';
import { SubscriptionSheet } from './SubscriptionSheet';

/** Opens the subscription sheet for each call of `offerSubscription`. */
export function SubscriptionOfferListener(): null {
  const { stores } = useRuntime();
  const openOverlay = useContext(OpenOverlayContext);

  useEffect(
    () =>
      stores.account.subscribe(({ subscriptionOffer }, previous) => {
        if (subscriptionOffer && subscriptionOffer !== previous.subscriptionOffer) {
          openOverlay?.(
            <SubscriptionSheet feature={subscriptionOffer.feature} />,
            stores.document.getState().document ? 'dark' : 'light',
          );
        }
      }),
    [stores, openOverlay],
  );
  return null;
}
