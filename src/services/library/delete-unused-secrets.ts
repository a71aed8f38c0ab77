import { isStreamOutput } from '../../domain/output/output-schema';
import type { Stores } from '../../stores/create-stores';
import type { TokenRevoker } from '../account/token-revoker';
import { getSessionKey, readStoredSession } from '../camera/session-storage';
import { getSecretKey, getSecretOwnerId } from '../document-secrets';
import { getStreamAddressKey } from '../output/stream-secrets';
import type { ServiceContext } from '../service-context';

/** An open or unreadable show keeps every secret, because its outputs are not known. */
function isSecretUsed(stores: Stores, documentId: string, key: string): boolean {
  const { documents, unreadableFiles } = stores.library.getState();
  if (
    stores.document.getState().document?.id === documentId ||
    unreadableFiles.some((file) => file.documentId === documentId)
  ) {
    return true;
  }
  const document = documents[documentId];
  if (!document) {
    return false;
  }
  return (
    !key.startsWith(getSecretKey(documentId, 'output')) ||
    document.outputs
      .filter(isStreamOutput)
      .some((output) => getStreamAddressKey(documentId, output) === key)
  );
}

/**
 * Deletes the secrets of deleted shows, and the keys of outputs and hosts that no show has any
 * longer. A deleted show's camera session is ended on the server.
 */
export async function deleteUnusedSecrets(
  { platform: { secureStorage }, stores }: ServiceContext,
  revoker: TokenRevoker,
): Promise<void> {
  if (stores.library.getState().loadStatus !== 'ready') {
    return;
  }
  for (const key of await secureStorage.getAllKeys()) {
    const documentId = getSecretOwnerId(key);
    if (documentId === null || isSecretUsed(stores, documentId, key)) {
      continue;
    }
    if (key === getSessionKey(documentId)) {
      const { operatorToken } = await readStoredSession(secureStorage, documentId);
      if (operatorToken !== null) {
        await revoker.revokeToken({ kind: 'cameraSession', token: operatorToken });
      }
    }
    await secureStorage.removeItem(key);
  }
}
