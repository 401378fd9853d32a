import { useEffect, useState } from 'react';
import { searchDrugs } from '@/api/drugs';
import type { Drug } from '@/domain/medications';
import { useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/runtimeSlice';
import { useApi } from '@/store/useApi';

export const SEARCH_DEBOUNCE_MS = 250;
const MIN_QUERY_LENGTH = 2;

export interface DrugSearch {
  status: 'idle' | 'offline' | 'loading' | 'failed' | 'loaded';
  /** While loading, these are the previous query's results, so that the list does not flicker. */
  drugs: Drug[];
}

export function useDrugSearch(query: string): DrugSearch {
  const api = useApi();
  const isOnline = useAppSelector(selectIsOnline);
  const [result, setResult] = useState<DrugSearch & { query: string }>();
  const canSearch = isOnline && query.length >= MIN_QUERY_LENGTH;

  useEffect(() => {
    if (!canSearch) return;
    const controller = new AbortController();
    const timer = setTimeout(async () => {
      const drugs = await searchDrugs(api, query, controller.signal).catch(() => null);
      if (controller.signal.aborted) return;
      setResult({ query, status: drugs ? 'loaded' : 'failed', drugs: drugs ?? [] });
    }, SEARCH_DEBOUNCE_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [api, canSearch, query]);

  if (!canSearch) return { status: isOnline ? 'idle' : 'offline', drugs: [] };
  return result?.query === query ? result : { status: 'loading', drugs: result?.drugs ?? [] };
}
