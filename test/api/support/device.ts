import { randomUUID } from 'node:crypto';
import type { ShowDocument } from '../../../src/domain/document/document-schema';
import { createAppRuntime } from '../../../src/services/create-app-runtime';
import { getBackupStatus } from '../../../src/stores/backup-store';
import { createFakePlatform } from '../../fakes/fake-platform';
import { waitUntil } from '../../wait-until';
import { receiveSignInCode } from './api-server';
import { startServerLink, type LinkState } from './server-link';

type FakePlatform = ReturnType<typeof createFakePlatform>;

// Time passes as usual, and tests can also skip ahead. No timer outlives its test.
beforeEach(() => {
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'queueMicrotask'] });
});
afterEach(() => {
  jest.useRealTimers();
});

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

function copyStoredData(source: FakePlatform) {
  const platform = { ...createFakePlatform(), billing: source.billing };
  source.fileSystem.files.forEach((text, path) => platform.fileSystem.files.set(path, text));
  source.secureStorage.values.forEach((text, key) => platform.secureStorage.values.set(key, text));
  return platform;
}

/** Starts the app without screens, on in-memory storage and the real server. */
export async function startDevice(
  linkState: LinkState = 'online',
  fakePlatform = createFakePlatform(),
) {
  const link = await startServerLink(linkState);
  const platform = { ...fakePlatform, apiUrl: link.url };
  const { services, stores } = createAppRuntime(platform);
  await waitUntil(
    () => stores.account.getState().isLoaded && stores.library.getState().loadStatus === 'ready',
  );
  const getShows = () => Object.values(stores.library.getState().documents);

  return {
    ...services,
    link,
    platform,
    stores,
    getShow: ({ id }: ShowDocument) => stores.library.getState().documents[id],
    getShowNames: () =>
      getShows()
        .map(({ name }) => name)
        .sort(),
    getEntitlement: () => stores.account.getState().entitlement,
    getStatus({ id }: ShowDocument) {
      const { email } = stores.account.getState().session!;
      return getBackupStatus(
        stores.backup.getState(),
        stores.library.getState().documents[id],
        email,
      );
    },
    /** Resolves after the first synchronization and entitlement check. */
    async signIn(email: string) {
      await services.account.requestCode(email);
      await services.account.signIn(email, await receiveSignInCode(email));
      await services.backup.synchronize();
      await services.subscription.refreshEntitlement();
    },
    /** Starts another process on what is stored now. This one never reaches the server again. */
    restart(nextLinkState: LinkState = 'online') {
      link.state = 'offline';
      return startDevice(nextLinkState, copyStoredData(platform));
    },
  };
}

export async function startSignedInDevice(email = createEmail()) {
  const device = await startDevice();
  await device.signIn(email);
  return { ...device, email };
}

/** Returns the names of the shows that a new device restores for `email`. */
export async function getBackedUpNames(email: string) {
  return (await startSignedInDevice(email)).getShowNames();
}
