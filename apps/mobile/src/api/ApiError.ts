import { isAxiosError } from 'axios';

/** A failed call. `code` is the server's error code, or `unreachable` when it sent none. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    readonly status: number | null = null,
    readonly body: unknown = null,
  ) {
    super(`API call failed: code=${code}, status=${status}`);
  }
}

/** An AxiosError holds the request's token and body, so it never leaves the API layer. */
export function convertToApiError(error: unknown): ApiError {
  if (!isAxiosError<{ code?: string } | undefined>(error)) throw error;
  const { response } = error;
  // A body without a code comes from a proxy or a captive portal, not from the server.
  if (!response?.data?.code) return new ApiError('unreachable');
  return new ApiError(response.data.code, response.status, response.data);
}

export function getErrorCode(error: unknown): string | undefined {
  return error instanceof ApiError ? error.code : undefined;
}
