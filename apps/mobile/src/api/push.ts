import type { Schemas } from '@/domain/records';
import type { ApiClient } from './client';

export function savePushToken(api: ApiClient, data: Schemas['PushTokenRequest']): Promise<void> {
  return api.request({ method: 'post', url: '/push-token', data });
}

export function deletePushToken(api: ApiClient): Promise<void> {
  return api.request({ method: 'delete', url: '/push-token' });
}
