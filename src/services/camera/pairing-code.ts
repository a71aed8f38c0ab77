import { i18n } from '../../i18n';
import { ApiError, createApiClient, hasErrorCode, type ApiSchemas } from '../api/api-client';
import type { ServiceContext } from '../service-context';
import { UserError } from '../user-error';

/** Resolves to null if the server no longer has the session. */
async function renewCode(apiUrl: string, operatorToken: string): Promise<string | null> {
  try {
    const client = createApiClient(apiUrl, operatorToken);
    return (await client.post<ApiSchemas['PairingCode']>('/sessions/current/code')).data.code;
  } catch (error) {
    if (hasErrorCode(error, 'unauthorized')) {
      return null;
    }
    throw error;
  }
}

async function createSession({ platform, stores }: ServiceContext): Promise<string> {
  const documentId = stores.document.getState().document?.id;
  const { data } = await createApiClient(platform.apiUrl).post<ApiSchemas['Session']>('/sessions');
  if (stores.document.getState().document?.id === documentId) {
    stores.cameraSession.setState({
      operatorToken: data.operatorToken,
      isOnline: false,
      cameras: {},
    });
  }
  return data.code;
}

/** Resolves to a new code for the open show, whose session it creates if necessary. */
export async function requestPairingCode(context: ServiceContext): Promise<string> {
  const { isLoaded, operatorToken } = context.stores.cameraSession.getState();
  if (!isLoaded) {
    throw new Error('requestPairingCode was called before the stored session was loaded');
  }
  try {
    const code = operatorToken && (await renewCode(context.platform.apiUrl, operatorToken));
    return code ?? (await createSession(context));
  } catch (error) {
    if (error instanceof ApiError) {
      const cause = error.code === 'rateLimited' ? 'rateLimited' : 'unreachable';
      throw new UserError(i18n.t(`phones.errors.${cause}`));
    }
    throw error;
  }
}
