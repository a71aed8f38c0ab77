import type { Session } from '../../stores/account-store';
import { createSerialQueue } from '../../utils/create-serial-queue';
import { createTimer } from '../../utils/create-timer';
import type { AccountService } from '../account/account-service';
import { ApiError, hasErrorCode } from '../api/api-client';
import { createDocumentApi } from '../api/document-api';
import type { LibraryService } from '../library/library-service';
import type { ServiceContext } from '../service-context';
import type { BackupLedger } from './backup-ledger';
import { pullChanges } from './pull-changes';
import { pushChanges } from './push-changes';
import { isSessionCurrent } from './sync-context';

const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

export interface BackupService {
  /** Restores and uploads now. It never rejects; the backup store has the outcome. */
  synchronize(): Promise<void>;
}

/** While an account is signed in, uploads each save and retries until the server has it. */
export function createBackupService(
  context: ServiceContext,
  {
    account,
    ledger,
    library,
  }: { account: AccountService; ledger: BackupLedger; library: LibraryService },
): BackupService {
  const { platform, stores } = context;
  const enqueue = createSerialQueue();
  let queuedPass: Promise<void> | undefined;
  let isPullRequested = false;
  let failureCount = 0;
  const retryTimer = createTimer();

  function scheduleRetry(error: unknown): void {
    if (!(error instanceof ApiError)) {
      console.warn(error);
    }
    const retryAfterMs = error instanceof ApiError ? (error.retryAfterSeconds ?? 0) * 1000 : 0;
    const backoffMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    failureCount += 1;
    retryTimer.startTimeout(synchronize, Math.max(backoffMs, retryAfterMs));
    stores.backup.setState({ isWaiting: true });
  }

  /** A show belongs to the account from now on, even if the server cannot be reached. */
  function claimShows({ email }: Session): Promise<void> {
    return ledger.claimDocuments(Object.keys(stores.library.getState().documents), email);
  }

  async function runPass(): Promise<void> {
    queuedPass = undefined;
    retryTimer.cancel();
    const { session } = stores.account.getState();
    if (!session || stores.library.getState().loadStatus !== 'ready') {
      return;
    }
    const api = createDocumentApi(platform.apiUrl, session.token);
    const syncContext = { ...context, api, ledger, library, session };
    stores.backup.setState({ isSyncing: true });
    try {
      await claimShows(session);
      if (isPullRequested) {
        isPullRequested = false;
        stores.backup.setState({ refusals: {} });
        await pullChanges(syncContext);
      }
      await pushChanges(syncContext);
      if (isSessionCurrent(syncContext)) {
        failureCount = 0;
        stores.backup.setState({ isWaiting: false, syncedAtMs: Date.now() });
      }
    } catch (error) {
      if (hasErrorCode(error, 'unauthorized')) {
        account.expireSession(session);
      } else if (isSessionCurrent(syncContext)) {
        scheduleRetry(error);
      }
    }
    stores.backup.setState({ isSyncing: false });
  }

  /** Requests made during a pass share one further pass. */
  function requestPass(): Promise<void> {
    queuedPass ??= enqueue(runPass);
    return queuedPass;
  }

  function synchronize(): Promise<void> {
    isPullRequested = true;
    return requestPass();
  }

  stores.account.subscribe(({ session }, previous) => {
    if (session !== previous.session) {
      failureCount = 0;
      stores.backup.setState({ isWaiting: false, syncedAtMs: null, unreadableBackupCount: 0 });
      if (session) {
        claimShows(session).catch(console.warn);
      }
      void synchronize();
    }
  });
  stores.library.subscribe(({ documents }, previous) => {
    const { session } = stores.account.getState();
    if (!session) {
      return;
    }
    claimShows(session).catch(console.warn);
    // A deletion may make room for a refused show. During an outage, saves wait for the retry.
    if (Object.keys(documents).length < Object.keys(previous.documents).length) {
      isPullRequested = true;
    }
    if (!stores.backup.getState().isWaiting) {
      void requestPass();
    }
  });
  // An open show takes no changes from other devices, so they are fetched when it closes.
  stores.document.subscribe(({ document }, previous) => {
    if (!document && previous.document) {
      void synchronize();
    }
  });
  platform.network.subscribeToOnline((isOnline) => isOnline && void synchronize());
  platform.lifecycle.subscribeToForeground((isForeground) => isForeground && void synchronize());

  return { synchronize };
}
