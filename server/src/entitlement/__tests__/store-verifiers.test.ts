import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { DEV_ENCRYPTION_KEY } from '../../../dev/encryption-key.js';
import { createAppStoreSigner } from '../../../test/app-store-signer.js';
import { parseConfig } from '../../config.js';
import { createStoreVerifiers } from '../store-verifiers.js';

function createVerifiers(environment = {}) {
  return createStoreVerifiers(
    parseConfig({
      DATABASE_URL: 'postgres://localhost/unused',
      ENCRYPTION_KEY: DEV_ENCRYPTION_KEY,
      SMTP_URL: 'smtp://localhost',
      PRO_PRODUCT_IDS: 'pro.monthly, pro.yearly',
      ...environment,
    }),
  );
}

async function writeTemporaryFile(content: string | Buffer) {
  const directory = await mkdtemp(path.join(tmpdir(), 'takedeck-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, 'file');
  await writeFile(filePath, content);
  return filePath;
}

it('creates no verifier by default', () => {
  expect(createVerifiers()).toEqual({});
});

// A Pro product would send a request to Apple. The product check follows the signature check.
it('checks App Store signatures against the configured root', async () => {
  const signer = await createAppStoreSigner();
  const { appStore } = createVerifiers({
    APP_STORE_BUNDLE_ID: 'app.takedeck',
    APP_STORE_APP_ID: '1',
    APP_STORE_ROOT_CERTIFICATE_FILE: await writeTemporaryFile(signer.rootCertificate),
    APP_STORE_KEY_FILE: await writeTemporaryFile('unused'),
    APP_STORE_KEY_ID: 'key',
    APP_STORE_ISSUER_ID: 'issuer',
  });
  const receipt = await signer.signTransaction({
    bundleId: 'app.takedeck',
    productId: 'tip',
    environment: 'Production',
    originalTransactionId: '7',
    purchaseDate: Date.now(),
    signedDate: Date.now(),
    expiresDate: Date.now(),
  });
  await expect(appStore?.verifyReceipt(receipt)).rejects.toThrow('productId is not a Pro product');
});

it('names a malformed service account file without quoting it', async () => {
  const environment = {
    GOOGLE_PLAY_PACKAGE_NAME: 'app.takedeck',
    GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: await writeTemporaryFile('private key'),
  };
  expect(() => createVerifiers(environment)).toThrow(
    new Error('GOOGLE_PLAY_SERVICE_ACCOUNT_FILE must be a service account key in JSON'),
  );
});
