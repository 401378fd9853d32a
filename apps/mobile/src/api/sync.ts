import type { SyncChange } from '@/domain/records';
import { ApiError } from './ApiError';
import type { ApiClient } from './client';
import type { ResponseBody } from './types';

export type PullResponse = ResponseBody<'/sync', 'get'>;
type PushResponse = ResponseBody<'/sync', 'post'>;
export type PushResult = PushResponse['results'][number];

export function pullChanges(api: ApiClient, cursor: string | null): Promise<PullResponse> {
  return api.request({ url: '/sync', params: { since: cursor } });
}

export async function pushChanges(api: ApiClient, changes: SyncChange[]): Promise<PushResult[]> {
  const { results } = await api.request<PushResponse>({
    method: 'post',
    url: '/sync',
    data: { changes },
  });
  // A change without a result would be sent again at once, forever.
  if (results.length !== changes.length) throw new ApiError('incomplete_results');
  return results;
}
