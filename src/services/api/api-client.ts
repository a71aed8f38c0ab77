import axios, { isAxiosError, type AxiosInstance } from 'axios';
import type { components } from './schema.generated';

const REQUEST_TIMEOUT_MS = 15_000;

/** The server's request and response bodies, by name. */
export type ApiSchemas = components['schemas'];

/** `unreachable` means that no answer came from a Takedeck server. */
export type ApiErrorCode = ApiSchemas['ErrorCode'] | 'unreachable';

/** A failed request. It omits the request itself, so logging it reveals no token. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ApiErrorCode, message: string, retryAfterSeconds?: number) {
    super(message);
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

function convertError(error: unknown): unknown {
  if (!isAxiosError<Partial<ApiSchemas['Error']> | null>(error)) {
    return error;
  }
  const body = error.response?.data?.error;
  return body?.code
    ? new ApiError(body.code, body.message, body.retryAfterSeconds)
    : new ApiError('unreachable', error.message);
}

/** Returns a client for the server at `apiUrl` that rejects with `ApiError`. */
export function createApiClient(apiUrl: string, bearerToken?: string): AxiosInstance {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: bearerToken === undefined ? {} : { Authorization: `Bearer ${bearerToken}` },
  });
  client.interceptors.response.use(
    (response) => {
      // A captive portal answers any request with its own page and status 200.
      if (typeof response.data === 'string' && response.status !== 204) {
        throw new ApiError(
          'unreachable',
          `The response with status ${response.status} is not JSON`,
        );
      }
      return response;
    },
    (error: unknown) => Promise.reject(convertError(error)),
  );
  return client;
}
