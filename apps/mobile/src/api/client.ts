import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import { ApiError, convertToApiError } from './ApiError';

export interface ApiClient {
  /** Returns the response body, or throws an ApiError. */
  request: <Body = void>(config: AxiosRequestConfig) => Promise<Body>;
}

interface ApiClientOptions {
  http: AxiosInstance;
  getToken: () => string | null;
  /** Called when the server answers 401 to the current token. */
  onSessionRejected: (error: ApiError) => Promise<void>;
}

export function createApiClient({
  http,
  getToken,
  onSessionRejected,
}: ApiClientOptions): ApiClient {
  return {
    async request<Body>(config: AxiosRequestConfig) {
      const token = getToken();
      const headers = { ...config.headers, Authorization: token && `Bearer ${token}` };
      const result = await http.request<Body>({ ...config, headers }).catch(convertToApiError);

      // A late response to an earlier session must not reach the next user's store.
      if (token !== getToken()) throw new ApiError('session_changed');
      if (!(result instanceof ApiError)) return result.data;
      if (result.status === 401 && token !== null) await onSessionRejected(result);
      throw result;
    },
  };
}
