import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Allowance, ProFeature } from '../domain/entitlement/gates';

export interface AccountState extends Allowance {
  /** Each new object opens the subscription sheet. */
  subscriptionOffer: { feature: ProFeature } | null;
}

export function createAccountStore(): StoreApi<AccountState> {
  return createStore<AccountState>()(() => ({
    entitlement: 'free',
    runEntitlement: null,
    deviceClass: 'tablet',
    subscriptionOffer: null,
  }));
}
