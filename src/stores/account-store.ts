import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Entitlement } from '../domain/entitlement/gates';

export interface AccountState {
  entitlement: Entitlement;
}

export function createAccountStore(): StoreApi<AccountState> {
  return createStore<AccountState>()(() => ({ entitlement: 'free' }));
}
