import { createApiClient, type ApiSchemas } from './api-client';

export interface AccountApi {
  requestCode(body: ApiSchemas['SignInRequest']): Promise<void>;
  verifyCode(body: ApiSchemas['SignInVerification']): Promise<ApiSchemas['Credentials']>;
  getAccount(): Promise<ApiSchemas['Account']>;
  deleteAccount(): Promise<void>;
  verifyReceipt(body: ApiSchemas['Receipt']): Promise<ApiSchemas['Entitlement']>;
}

/** Only `requestCode` and `verifyCode` work without `token`. */
export function createAccountApi(apiUrl: string, token?: string): AccountApi {
  const client = createApiClient(apiUrl, token);
  return {
    requestCode: async (body) => void (await client.post('/auth/request', body)),
    verifyCode: async (body) => (await client.post('/auth/verify', body)).data,
    getAccount: async () => (await client.get('/account')).data,
    deleteAccount: async () => void (await client.delete('/account')),
    verifyReceipt: async (body) => (await client.post('/entitlement/verify', body)).data,
  };
}
