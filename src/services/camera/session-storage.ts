import { z } from 'zod';
import { cameraLinkSchema } from '../../domain/camera/camera-link';
import type { SecureStorage } from '../../platform/storage';
import { createSerialQueue } from '../../utils/create-serial-queue';
import { parseJson } from '../../utils/parse-json';
import { getSecretKey } from '../document-secrets';
import type { ServiceContext } from '../service-context';

const storedSessionSchema = z
  .object({ operatorToken: z.string().nullable(), links: z.record(z.string(), cameraLinkSchema) })
  .catch({ operatorToken: null, links: {} });

export function getSessionKey(documentId: string): string {
  return getSecretKey(documentId, 'camera-session');
}

/** Returns an empty session if there is none or it cannot be read, so the phones pair again. */
export async function readStoredSession(
  storage: SecureStorage,
  documentId: string,
): Promise<z.infer<typeof storedSessionSchema>> {
  const text = await storage.getItem(getSessionKey(documentId)).catch(console.warn);
  return storedSessionSchema.parse(parseJson(text ?? null));
}

/** Loads the operator token and the phones' links when a show opens, and saves their changes. */
export function startSessionStorage({ platform, stores }: ServiceContext): void {
  const enqueue = createSerialQueue();
  const getDocumentId = (): string | undefined => stores.document.getState().document?.id;

  async function loadSession(documentId: string): Promise<void> {
    const session = await readStoredSession(platform.secureStorage, documentId);
    if (getDocumentId() === documentId) {
      stores.cameraSession.setState({ ...session, isLoaded: true });
    }
  }

  stores.document.subscribe(({ document }, previous) => {
    if (document?.id !== previous.document?.id) {
      stores.cameraSession.setState(stores.cameraSession.getInitialState());
      if (document) {
        void enqueue(() => loadSession(document.id));
      }
    }
  });

  stores.cameraSession.subscribe(({ isLoaded, operatorToken, links }, previous) => {
    const documentId = getDocumentId();
    const hasChanged = operatorToken !== previous.operatorToken || links !== previous.links;
    if (documentId && isLoaded && previous.isLoaded && hasChanged) {
      const text = JSON.stringify({ operatorToken, links });
      enqueue(() => platform.secureStorage.setItem(getSessionKey(documentId), text)).catch(
        console.warn,
      );
    }
  });
}
