import type { SecureStorage } from '../platform/storage';

const KEY_ROOT = 'show';

/** Returns the secure-storage key of a secret that belongs to a show. */
export function getSecretKey(documentId: string, ...pathSegments: string[]): string {
  return [KEY_ROOT, documentId, ...pathSegments].join('/');
}

/** Returns the `documentId` of a key from `getSecretKey`, and null for any other key. */
export function getSecretOwnerId(key: string): string | null {
  const [root, documentId] = key.split('/');
  return root === KEY_ROOT && documentId ? documentId : null;
}

async function findSecretKeys(storage: SecureStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(`${prefix}/`));
}

/** Deletes a show's secrets, or only those below `pathSegments`. */
export async function deleteDocumentSecrets(
  storage: SecureStorage,
  documentId: string,
  ...pathSegments: string[]
): Promise<void> {
  for (const key of await findSecretKeys(storage, getSecretKey(documentId, ...pathSegments))) {
    await storage.removeItem(key);
  }
}

/** Gives a duplicated show its own copies of the output secrets. */
export async function copyDocumentSecrets(
  storage: SecureStorage,
  documentId: string,
  copyId: string,
): Promise<void> {
  for (const key of await findSecretKeys(storage, getSecretKey(documentId, 'output'))) {
    const secret = await storage.getItem(key);
    if (secret !== null) {
      await storage.setItem(key.replace(documentId, copyId), secret);
    }
  }
}
