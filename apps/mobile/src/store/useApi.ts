import { useMemo } from 'react';
import type { ApiClient } from '@/api/client';
import { useAppDispatch } from './hooks';
import type { AppThunk } from './types';

const getApiClient: AppThunk<ApiClient> = (_dispatch, _getState, { api }) => api;

/** Returns the store's API client, for a call whose result no slice keeps. */
export function useApi(): ApiClient {
  const dispatch = useAppDispatch();
  return useMemo(() => dispatch(getApiClient), [dispatch]);
}
