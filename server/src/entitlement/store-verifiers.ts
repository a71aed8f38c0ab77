import { readFileSync } from 'node:fs';
import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { z } from 'zod';
import type { Config, GooglePlayConfig } from '../config.js';
import { createAppStoreVerifier } from './app-store-verifier.js';
import { createGooglePlayVerifier, GOOGLE_PLAY_TIMEOUT_MS } from './google-play-verifier.js';
import type { ReceiptVerifier, ReceiptVerifiers } from './receipt-verifier.js';

const serviceAccountSchema = z.object({ client_email: z.string(), private_key: z.string() });

function readServiceAccount(filePath: string): z.infer<typeof serviceAccountSchema> {
  const text = readFileSync(filePath, 'utf8');
  try {
    return serviceAccountSchema.parse(JSON.parse(text));
  } catch {
    // A JSON syntax error quotes the file, which holds a private key.
    throw new Error('GOOGLE_PLAY_SERVICE_ACCOUNT_FILE must be a service account key in JSON');
  }
}

function loadGooglePlayVerifier(config: GooglePlayConfig): ReceiptVerifier {
  const serviceAccount = readServiceAccount(config.serviceAccountFile);
  const credentials = new auth.JWT({
    email: serviceAccount.client_email,
    key: serviceAccount.private_key,
    scopes: ['https://www.googleapis.com/auth/androidpublisher'],
    transporterOptions: { timeout: GOOGLE_PLAY_TIMEOUT_MS },
  });
  return createGooglePlayVerifier(config, androidpublisher({ version: 'v3', auth: credentials }));
}

/** Creates the verifier of each configured store. Throws if one of its files is unusable. */
export function createStoreVerifiers({ appStore, googlePlay }: Config): ReceiptVerifiers {
  return {
    appStore:
      appStore && createAppStoreVerifier(appStore, readFileSync(appStore.rootCertificateFile)),
    googlePlay: googlePlay && loadGooglePlayVerifier(googlePlay),
  };
}
