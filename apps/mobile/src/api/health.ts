import type { ApiClient } from './client';

/** Rejects unless the server is reachable and working. */
export function checkServerHealth(api: ApiClient): Promise<void> {
  return api.request({ url: '/health' });
}
