import type { ApiClient } from './client';

export function deleteCurrentSession(api: ApiClient): Promise<void> {
  return api.request({ method: 'delete', url: '/auth/sessions/current' });
}

export function deleteOtherSessions(api: ApiClient): Promise<void> {
  return api.request({ method: 'delete', url: '/auth/sessions/others' });
}

export function requestAccountDeletion(api: ApiClient): Promise<void> {
  return api.request({ method: 'delete', url: '/account' });
}
