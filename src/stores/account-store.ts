import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CachedEntitlement } from '../domain/entitlement/cached-entitlement';
import type { Allowance, ProFeature } from '../domain/entitlement/gates';

export interface Session {
  userId: string;
  email: string;
  token: string;
}

export interface AccountState extends Allowance {
  /** False until the stored session has been read. */
  isLoaded: boolean;
  session: Session | null;
  cachedEntitlement: CachedEntitlement | null;
  /** Whether the last attempt to verify the entitlement failed. */
  hasRefreshFailed: boolean;
  /** Each new object opens the subscription sheet. */
  subscriptionOffer: { feature: ProFeature } | null;
}

export function createAccountStore(): StoreApi<AccountState> {
  return createStore<AccountState>()(() => ({
    entitlement: 'free',
    runEntitlement: null,
    deviceClass: 'tablet',
    isLoaded: false,
    session: null,
    cachedEntitlement: null,
    hasRefreshFailed: false,
    subscriptionOffer: null,
  }));
}
