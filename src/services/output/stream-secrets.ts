import type { StreamOutput } from '../../domain/output/output-schema';
import {
  getPublicUrl,
  getStreamHost,
  type StreamAddress,
} from '../../domain/output/stream-address';
import type { SecureStorage } from '../../platform/storage';
import { getSecretKey } from '../document-secrets';

/** The host is part of the name, so a changed host never receives the old key. */
export function getStreamAddressKey(documentId: string, output: StreamOutput): string {
  return getSecretKey(documentId, 'output', output.id, getStreamHost(output.url), 'address');
}

/** The key and passphrase are empty if this device has none, as after a restore. */
export async function readStreamAddress(
  storage: SecureStorage,
  documentId: string,
  output: StreamOutput,
): Promise<StreamAddress> {
  const addressJson = await storage.getItem(getStreamAddressKey(documentId, output));
  if (addressJson === null) {
    return { url: output.url, streamKey: '', passphrase: '' };
  }
  const address: StreamAddress = JSON.parse(addressJson);
  // A backup from another device may have changed the document's port or application.
  return getPublicUrl(address.url) === output.url ? address : { ...address, url: output.url };
}

export function writeStreamAddress(
  storage: SecureStorage,
  documentId: string,
  output: StreamOutput,
  address: StreamAddress,
): Promise<void> {
  return storage.setItem(getStreamAddressKey(documentId, output), JSON.stringify(address));
}
