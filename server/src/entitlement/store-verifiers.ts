import { readFileSync } from 'node:fs';
import { AppStoreServerAPIClient } from '@apple/app-store-server-library';
import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { z } from 'zod';
import type { AppStoreConfig, Config, GooglePlayConfig } from '../config.js';
import { createAppStoreVerifier } from './app-store-verifier.js';
import { createGooglePlayVerifier } from './google-play-verifier.js';
import {
  STORE_TIMEOUT_MS,
  type ReceiptVerifier,
  type ReceiptVerifiers,
} from './receipt-verifier.js';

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

function loadAppStoreVerifier(config: AppStoreConfig): ReceiptVerifier {
  const { keyId, issuerId, bundleId } = config;
  const signingKey = readFileSync(config.keyFile, 'utf8');
  return createAppStoreVerifier(
    config,
    readFileSync(config.rootCertificateFile),
    (environment) =>
      new AppStoreServerAPIClient(signingKey, keyId, issuerId, bundleId, environment),
  );
}

function loadGooglePlayVerifier(config: GooglePlayConfig): ReceiptVerifier {
  const serviceAccount = readServiceAccount(config.serviceAccountFile);
  const credentials = new auth.JWT({
    email: serviceAccount.client_email,
    key: serviceAccount.private_key,
    scopes: ['https://www.googleapis.com/auth/androidpublisher'],
    transporterOptions: { timeout: STORE_TIMEOUT_MS },
  });
  return createGooglePlayVerifier(config, androidpublisher({ version: 'v3', auth: credentials }));
}

/** Creates the verifier of each configured store. Throws if one of its files is unusable. */
export function createStoreVerifiers({ appStore, googlePlay }: Config): ReceiptVerifiers {
  return {
    appStore: appStore && loadAppStoreVerifier(appStore),
    googlePlay: googlePlay && loadGooglePlayVerifier(googlePlay),
  };
}
