import { z } from 'zod';
import { cachedEntitlementSchema } from '../../domain/entitlement/cached-entitlement';
import type { SecureStorage } from '../../platform/storage';
import { createSerialQueue } from '../../utils/create-serial-queue';

const STORAGE_KEY = 'account';

/** One item, so that an entitlement is never stored beside another account's session. */
const storedAccountSchema = z.object({
  session: z.object({ userId: z.string(), email: z.string(), token: z.string() }),
  cachedEntitlement: cachedEntitlementSchema.nullable(),
});

export type StoredAccount = z.infer<typeof storedAccountSchema>;

export interface AccountStorage {
  readAccount(): Promise<StoredAccount | null>;
  /** Null removes the account. Writes take effect in the order of the calls. */
  writeAccount(account: StoredAccount | null): Promise<void>;
}

export function createAccountStorage(secureStorage: SecureStorage): AccountStorage {
  const enqueue = createSerialQueue();
  return {
    async readAccount() {
      const text = await secureStorage.getItem(STORAGE_KEY);
      return text === null ? null : storedAccountSchema.parse(JSON.parse(text));
    },
    writeAccount: (account) =>
      enqueue(() =>
        account
          ? secureStorage.setItem(STORAGE_KEY, JSON.stringify(account))
          : secureStorage.removeItem(STORAGE_KEY),
      ),
  };
}
