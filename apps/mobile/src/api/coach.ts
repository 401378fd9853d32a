import { COACH_LIMIT_CODE } from '@/domain/coach';
import type { Schemas } from '@/domain/records';
import type { ApiError } from './ApiError';
import type { ApiClient } from './client';
import type { ResponseBody } from './types';

/** Shorter than the default, because the user is waiting and the question may be urgent. */
const QUESTION_TIMEOUT_MS = 10_000;

export function postQuestion(
  api: ApiClient,
  data: Schemas['CoachRequest'],
): Promise<ResponseBody<'/coach', 'post'>> {
  return api.request({ method: 'post', url: '/coach', data, timeout: QUESTION_TIMEOUT_MS });
}

export function fetchCoachHistory(
  api: ApiClient,
): Promise<ResponseBody<'/coach/exchanges', 'get'>> {
  return api.request({ url: '/coach/exchanges' });
}

export function getUrgentAdvice(error: ApiError): string | null {
  if (error.code !== COACH_LIMIT_CODE) return null;
  return (error.body as Schemas['CoachLimitResponse']).urgentAdvice;
}
