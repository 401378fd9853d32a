import type { ApiClient } from './client';
import type { ResponseBody } from './types';

export function requestSignInCode(api: ApiClient, email: string): Promise<void> {
  return api.request({ method: 'post', url: '/auth/codes', data: { email } });
}

export function createSession(
  api: ApiClient,
  email: string,
  code: string,
): Promise<ResponseBody<'/auth/sessions', 'post'>> {
  return api.request({ method: 'post', url: '/auth/sessions', data: { email, code } });
}
