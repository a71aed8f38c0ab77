import { parseEmail } from '../../domain/account/parse-email';
import { resolveEntitlement } from '../../domain/entitlement/cached-entitlement';
import { i18n } from '../../i18n';
import type { Session } from '../../stores/account-store';
import { CODE_LENGTH, parseCode } from '../../utils/parse-code';
import { createAccountApi } from '../api/account-api';
import { ApiError, hasErrorCode } from '../api/api-client';
import type { ServiceContext } from '../service-context';
import { UserError } from '../user-error';
import { createAccountStorage } from './account-storage';
import type { TokenRevoker } from './token-revoker';

export interface AccountService {
  /** Resumes the stored session with its cached entitlement. It needs no network. */
  loadSession(): Promise<void>;
  /** Mails a sign-in code, and returns the address in its clean form. */
  requestCode(typedEmail: string): Promise<string>;
  signIn(email: string, typedCode: string): Promise<void>;
  /** The shows stay on the device. Offline, the token is revoked later. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  /** Signs out because the server no longer accepts the token of `session`. */
  expireSession(session: Session): void;
}

function convertSignInError(error: unknown): never {
  if (!(error instanceof ApiError)) {
    throw error;
  }
  if (error.code === 'invalidCode' || error.code === 'emailRejected') {
    throw new UserError(i18n.t(`account.errors.${error.code}`));
  }
  if (error.code === 'rateLimited') {
    const minutes = Math.ceil((error.retryAfterSeconds ?? 60) / 60);
    throw new UserError(
      minutes > 60
        ? i18n.t('account.errors.retryInHours', { count: Math.ceil(minutes / 60) })
        : i18n.t('account.errors.retryInMinutes', { count: minutes }),
    );
  }
  throw new UserError(i18n.t('account.errors.cannotSignIn'));
}

export function createAccountService(
  { platform, stores }: ServiceContext,
  revoker: TokenRevoker,
): AccountService {
  const storage = createAccountStorage(platform.secureStorage);
  const anonymousApi = createAccountApi(platform.apiUrl);

  stores.account.subscribe(({ session, cachedEntitlement }, previous) => {
    if (session && cachedEntitlement !== previous.cachedEntitlement) {
      storage.writeAccount({ session, cachedEntitlement }).catch(console.warn);
    }
  });

  function clearSession(): Promise<void> {
    stores.account.setState({
      session: null,
      cachedEntitlement: null,
      hasRefreshFailed: false,
      entitlement: 'free',
    });
    return storage.writeAccount(null);
  }

  return {
    async loadSession() {
      const account = await storage.readAccount().catch(console.warn);
      if (account) {
        const entitlement = resolveEntitlement(account.cachedEntitlement, Date.now());
        stores.account.setState({ ...account, entitlement });
      }
      stores.account.setState({ isLoaded: true });
    },

    async requestCode(typedEmail) {
      const email = parseEmail(typedEmail);
      if (email === null) {
        throw new UserError(i18n.t('account.errors.invalidEmail'));
      }
      await anonymousApi.requestCode({ email }).catch(convertSignInError);
      return email;
    },

    async signIn(email, typedCode) {
      const code = parseCode(typedCode);
      if (code.length < CODE_LENGTH) {
        throw new UserError(i18n.t('account.errors.incompleteCode'));
      }
      const { token, userId } = await anonymousApi
        .verifyCode({ email, code })
        .catch(convertSignInError);
      const account = { session: { userId, email, token }, cachedEntitlement: null };
      await storage.writeAccount(account);
      stores.account.setState(account);
    },

    async signOut() {
      const { session } = stores.account.getState();
      if (session) {
        await Promise.all([
          clearSession(),
          revoker.revokeToken({ kind: 'account', token: session.token }),
        ]);
      }
    },

    async deleteAccount() {
      const { session } = stores.account.getState();
      if (!session) {
        return;
      }
      try {
        await createAccountApi(platform.apiUrl, session.token).deleteAccount();
      } catch (error) {
        if (hasErrorCode(error, 'unauthorized')) {
          await clearSession();
          throw new UserError(i18n.t('account.errors.signInToDelete'));
        }
        throw new UserError(i18n.t('account.errors.cannotDelete'));
      }
      await clearSession();
    },

    expireSession(session) {
      if (stores.account.getState().session === session) {
        clearSession().catch(console.warn);
        stores.toasts.getState().showToast({ tone: 'warning', message: i18n.t('account.expired') });
      }
    },
  };
}
