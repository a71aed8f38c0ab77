import { z } from 'zod';
import { createId } from '../../utils/create-id';
import { createSerialQueue } from '../../utils/create-serial-queue';
import { parseJson } from '../../utils/parse-json';
import { ApiError, createApiClient, hasErrorCode } from '../api/api-client';
import type { ServiceContext } from '../service-context';

const KEY_PREFIX = 'revocation/';

const REVOCATION_REQUESTS = {
  account: { method: 'post', url: '/auth/sign-out' },
  cameraSession: { method: 'delete', url: '/sessions/current' },
};

const revocationSchema = z.object({
  kind: z.enum(['account', 'cameraSession']),
  token: z.string(),
});

export interface TokenRevoker {
  /** Resolves once the token is queued in secure storage, without waiting for the server. */
  revokeToken(revocation: z.infer<typeof revocationSchema>): Promise<void>;
}

/** Sends queued revocations at launch, and when the network or the foreground returns. */
export function createTokenRevoker({ platform }: ServiceContext): TokenRevoker {
  const { secureStorage } = platform;
  const enqueue = createSerialQueue();

  async function sendRevocation(key: string): Promise<void> {
    const { data } = revocationSchema.safeParse(parseJson(await secureStorage.getItem(key)));
    try {
      if (data) {
        await createApiClient(platform.apiUrl, data.token).request(REVOCATION_REQUESTS[data.kind]);
      }
    } catch (error) {
      // `unauthorized` means that the token is already invalid.
      if (!hasErrorCode(error, 'unauthorized')) {
        throw error;
      }
    }
    await secureStorage.removeItem(key);
  }

  function flushQueue(): void {
    enqueue(async () => {
      const keys = await secureStorage.getAllKeys();
      await Promise.all(keys.filter((key) => key.startsWith(KEY_PREFIX)).map(sendRevocation));
    }).catch((error: unknown) => {
      if (!(error instanceof ApiError)) {
        console.warn(error);
      }
    });
  }

  platform.network.subscribeToOnline((isOnline) => isOnline && flushQueue());
  platform.lifecycle.subscribeToForeground((isForeground) => isForeground && flushQueue());
  flushQueue();

  return {
    async revokeToken(revocation) {
      await secureStorage.setItem(KEY_PREFIX + createId(), JSON.stringify(revocation));
      flushQueue();
    },
  };
}
