import type { ApiClient } from './client';
import type { ResponseBody } from './types';

type Content = ResponseBody<'/content', 'get'>;

/** Returns null if `version` is current, which the server reports with an empty 204. */
export async function fetchContent(
  api: ApiClient,
  version: string | undefined,
): Promise<Content | null> {
  return (await api.request<Content | ''>({ url: '/content', params: { version } })) || null;
}
