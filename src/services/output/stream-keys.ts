import type { StreamOutput } from '../../domain/output/output-schema';
import { getStreamHost } from '../../domain/output/stream-address';
import type { SecureStorage } from '../../platform/storage';
import { deleteDocumentSecrets, getSecretKey } from '../document-secrets';

/** The host is part of the name, so a changed host never receives the old key. */
function getStorageKey(documentId: string, output: StreamOutput): string {
  return getSecretKey(documentId, 'output', output.id, getStreamHost(output.url), 'key');
}

export async function readStreamKey(
  storage: SecureStorage,
  documentId: string,
  output: StreamOutput,
): Promise<string> {
  return (await storage.getItem(getStorageKey(documentId, output))) ?? '';
}

export async function writeStreamKey(
  storage: SecureStorage,
  documentId: string,
  output: StreamOutput,
  streamKey: string,
): Promise<void> {
  const storageKey = getStorageKey(documentId, output);
  await (streamKey === ''
    ? storage.removeItem(storageKey)
    : storage.setItem(storageKey, streamKey));
}

export function deleteStreamKeys(
  storage: SecureStorage,
  documentId: string,
  outputId: string,
): Promise<void> {
  return deleteDocumentSecrets(storage, documentId, 'output', outputId);
}
