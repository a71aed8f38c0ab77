import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../hooks/use-runtime';
import { useTask } from '../../hooks/use-task';

export type PurchaseAction = 'purchase' | 'restore';

export interface Purchase {
  /** The store's monthly price, or why there is none. */
  priceLabel: string;
  runningAction: PurchaseAction | null;
  isPending: boolean;
  errorMessage: string | undefined;
  /** Needs a session. */
  runAction(action: PurchaseAction): void;
}

function usePriceLabel(): string {
  const { t } = useTranslation();
  const { billing, network } = useRuntime().platform;
  const [label, setLabel] = useState<string>(t('subscription.priceLoading'));
  useEffect(() => {
    function loadPrice(): void {
      billing.getLocalizedPrice().then(
        (price) => setLabel(t('subscription.price', { price })),
        () => setLabel(t('subscription.priceUnavailable')),
      );
    }
    loadPrice();
    return network.subscribeToOnline((isOnline) => isOnline && loadPrice());
  }, [billing, network, t]);
  return label;
}

/** Buys or restores Pro, and calls `onActivated` once the server has confirmed it. */
export function usePurchase(onActivated?: () => void): Purchase {
  const { t } = useTranslation();
  const { services, stores } = useRuntime();
  const { runTask, isRunning, errorMessage } = useTask();
  const [lastAction, setLastAction] = useState<PurchaseAction | null>(null);
  const [isPending, setIsPending] = useState(false);

  async function activatePro(action: PurchaseAction): Promise<void> {
    if (action === 'restore') {
      await services.subscription.restorePurchase();
    } else {
      setIsPending((await services.subscription.purchasePro()) === 'pending');
    }
    if (stores.account.getState().entitlement === 'pro') {
      stores.toasts.getState().showToast({ tone: 'success', message: t('subscription.activated') });
      onActivated?.();
    }
  }

  return {
    priceLabel: usePriceLabel(),
    runningAction: isRunning ? lastAction : null,
    isPending,
    errorMessage,
    runAction(action) {
      if (!isRunning) {
        setLastAction(action);
        void runTask(() => activatePro(action));
      }
    },
  };
}
