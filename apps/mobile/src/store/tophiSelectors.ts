import { createSelector } from '@reduxjs/toolkit';
import { sortTophiHistory } from '@/domain/tophi';
import { selectRecordsById } from './recordSelectors';
import type { RootState } from './types';

/** Newest first. */
export const selectTophiHistory = createSelector(
  [(state: RootState) => selectRecordsById(state, 'tophiStatus')],
  (entries) => sortTophiHistory(Object.values(entries)),
);
