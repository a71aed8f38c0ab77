import { recordTime, resolveEntitlement } from '../../domain/entitlement/cached-entitlement';
import { i18n } from '../../i18n';
import type { StoreReceipt } from '../../platform/billing';
import type { Session } from '../../stores/account-store';
import { createSerialQueue } from '../../utils/create-serial-queue';
import { createTimer } from '../../utils/create-timer';
import { createAccountApi } from '../api/account-api';
import { hasErrorCode } from '../api/api-client';
import type { ServiceContext } from '../service-context';
import { UserError } from '../user-error';
import type { AccountService } from './account-service';

const CHECK_INTERVAL_MS = 2 * 60 * 1000;
const MAX_AGE_MS = 60 * 60 * 1000;

/** The user may be returning from the store, where they changed the subscription. */
const MAX_AGE_ON_RETURN_MS = 5 * 60 * 1000;

export interface SubscriptionService {
  /** Asks the server for the tier. A failure keeps the cached one and is retried later. */
  refreshEntitlement(): Promise<void>;
  /** Needs a session. A refusal rejects and leaves the tier unchanged. */
  purchasePro(): Promise<'purchased' | 'pending' | 'cancelled'>;
  /** Needs a session. Rejects unless it results in Pro. */
  restorePurchase(): Promise<void>;
}

function throwStoreUnreachable(): never {
  throw new UserError(i18n.t('subscription.errors.storeUnreachable'));
}

export function createSubscriptionService(
  { platform, stores }: ServiceContext,
  account: AccountService,
): SubscriptionService {
  const { billing } = platform;
  const enqueue = createSerialQueue();
  const checkTimer = createTimer();
  /** The session whose purchase awaits approval or payment. */
  let pendingPurchaseSession: Session | null = null;

  function getSession(): Session {
    const { session } = stores.account.getState();
    if (!session) {
      throw new UserError(i18n.t('account.expired'));
    }
    return session;
  }

  function isCurrent(session: Session): boolean {
    return stores.account.getState().session === session;
  }

  /** Without a receipt, it reads what the account's other devices have sent. */
  function verifyEntitlement(session: Session, receipt: StoreReceipt | null): Promise<void> {
    const api = createAccountApi(platform.apiUrl, session.token);
    return enqueue(async () => {
      try {
        const { entitlement, expiresAt } = await (receipt
          ? api.verifyReceipt(receipt)
          : api.getAccount());
        const nowMs = Date.now();
        if (isCurrent(session)) {
          stores.account.setState({
            entitlement,
            cachedEntitlement: { entitlement, expiresAt, verifiedAtMs: nowMs, latestTimeMs: nowMs },
            hasRefreshFailed: false,
          });
        }
      } catch (error) {
        if (hasErrorCode(error, 'unauthorized')) {
          account.expireSession(session);
        } else if (isCurrent(session) && !hasErrorCode(error, 'receiptInUse', 'invalidReceipt')) {
          stores.account.setState({ hasRefreshFailed: true });
        }
        throw error;
      }
    });
  }

  async function refreshEntitlement(): Promise<void> {
    const { session } = stores.account.getState();
    if (!session) {
      return;
    }
    const receipt = await billing.getReceipt().catch(() => null);
    try {
      await verifyEntitlement(session, receipt);
    } catch (error) {
      // This device's receipt is of no use, but the account may have another.
      if (hasErrorCode(error, 'receiptInUse', 'invalidReceipt', 'storeNotConfigured')) {
        await verifyEntitlement(session, null).catch(() => undefined);
      }
    }
  }

  /** Rejects with the cause unless the store's receipt makes the account Pro. */
  async function confirmPro(
    session: Session,
    inactiveErrorKey: 'invalidReceipt' | 'nothingToRestore',
    unreachableErrorKey: 'unconfirmed' | 'serverUnreachable',
  ): Promise<void> {
    try {
      await verifyEntitlement(session, await billing.getReceipt());
    } catch (error) {
      const code = (['receiptInUse', 'invalidReceipt'] as const).find((candidate) =>
        hasErrorCode(error, candidate),
      );
      throw new UserError(i18n.t(`subscription.errors.${code ?? unreachableErrorKey}`));
    }
    if (stores.account.getState().entitlement !== 'pro') {
      throw new UserError(i18n.t(`subscription.errors.${inactiveErrorKey}`));
    }
  }

  /** Records the clock's reading, and falls to Free if the cache has become void. */
  function applyCache(): void {
    const { cachedEntitlement: cache } = stores.account.getState();
    if (cache?.entitlement === 'pro') {
      const nowMs = Date.now();
      stores.account.setState({
        cachedEntitlement: recordTime(cache, nowMs),
        entitlement: resolveEntitlement(cache, nowMs),
      });
    }
  }

  /** Asks the server unless its last answer is younger than `maxAgeMs` and still applies. */
  function checkEntitlement(maxAgeMs: number): void {
    applyCache();
    const {
      cachedEntitlement: cache,
      entitlement,
      hasRefreshFailed,
      session,
    } = stores.account.getState();
    const isFresh =
      cache?.entitlement === entitlement && Date.now() - cache.verifiedAtMs < maxAgeMs;
    const isPurchasePending = session === pendingPurchaseSession && entitlement === 'free';
    if (hasRefreshFailed || !isFresh || isPurchasePending) {
      void refreshEntitlement();
    }
  }

  stores.account.subscribe(({ session }, previous) => {
    if (session !== previous.session) {
      if (session) {
        checkTimer.startInterval(() => checkEntitlement(MAX_AGE_MS), CHECK_INTERVAL_MS);
      } else {
        checkTimer.cancel();
      }
      applyCache();
      void refreshEntitlement();
    }
  });
  platform.network.subscribeToOnline((isOnline) => isOnline && checkEntitlement(MAX_AGE_MS));
  platform.lifecycle.subscribeToForeground((isForeground) =>
    isForeground ? checkEntitlement(MAX_AGE_ON_RETURN_MS) : applyCache(),
  );

  return {
    refreshEntitlement,

    async purchasePro() {
      const session = getSession();
      // An account that subscribed in the other store must not pay twice.
      await refreshEntitlement();
      const { entitlement, hasRefreshFailed } = stores.account.getState();
      if (entitlement === 'pro') {
        return 'purchased';
      }
      if (hasRefreshFailed || !isCurrent(session)) {
        throw new UserError(i18n.t('subscription.errors.serverUnreachable'));
      }
      const outcome = await billing.purchase(session.userId).catch(throwStoreUnreachable);
      pendingPurchaseSession = outcome === 'pending' ? session : null;
      if (outcome === 'refused') {
        throw new UserError(i18n.t('subscription.errors.refused'));
      }
      if (outcome === 'purchased') {
        await confirmPro(session, 'invalidReceipt', 'unconfirmed');
      }
      return outcome;
    },

    async restorePurchase() {
      const session = getSession();
      await billing.restore().catch(throwStoreUnreachable);
      await confirmPro(session, 'nothingToRestore', 'serverUnreachable');
    },
  };
}
