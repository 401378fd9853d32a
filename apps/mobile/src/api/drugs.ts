import type { ApiClient } from './client';
import type { ResponseBody } from './types';

/** Past this, typing the whole name is faster than waiting. */
const SEARCH_TIMEOUT_MS = 5000;

export function searchDrugs(
  api: ApiClient,
  query: string,
  signal: AbortSignal,
): Promise<ResponseBody<'/drugs', 'get'>> {
  return api.request({ url: '/drugs', params: { q: query }, timeout: SEARCH_TIMEOUT_MS, signal });
}
