import axios, { isAxiosError, type AxiosAdapter, type AxiosInstance } from 'axios';

import { toApiError } from './apiError';

const REQUEST_TIMEOUT_MS = 20_000;

export type ApiClient = AxiosInstance;

interface ApiClientOptions {
  baseUrl: string;
  adapter?: AxiosAdapter;
  getToken(): string | null;
  /** Called with the error code when the server refuses the current token. */
  onUnauthorized(code: string | undefined): void;
}

export function createApiClient({ baseUrl, adapter, getToken, onUnauthorized }: ApiClientOptions): ApiClient {
  const client = axios.create({
    baseURL: baseUrl,
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  client.interceptors.request.use(
    (config) => {
      const token = getToken();
      if (token !== null) config.headers.setAuthorization(`Bearer ${token}`);
      return config;
    },
    null,
    // A request carries the token of the session in which it was made, even if that session ends next.
    { synchronous: true },
  );

  client.interceptors.response.use(null, (error: unknown) => {
    if (!isAxiosError(error)) throw error;
    // A late 401 for an earlier session's token must not end the current session.
    const hasCurrentToken = error.config?.headers.get('Authorization') === `Bearer ${getToken()}`;
    const apiError = toApiError(error);
    if (apiError.status === 401 && hasCurrentToken) onUnauthorized(apiError.code);
    throw apiError;
  });

  return client;
}
