import { createSelector } from '@reduxjs/toolkit';
import type { SummaryRecords } from '@/domain/summary/types';
import { sortTophiHistory } from '@/domain/tophi';
import {
  selectFlares,
  selectPreferences,
  selectProfile,
  selectReadings,
  selectRecordsById,
} from '@/store/recordSelectors';
import type { RootState } from '@/store/types';
import { selectMedications } from '@/store/visitSelectors';

export const selectSummaryRecords = createSelector(
  [
    selectPreferences,
    (state: RootState) => selectProfile(state)?.displayName ?? null,
    selectFlares,
    (state: RootState) => selectReadings(state, 'uric'),
    (state: RootState) => selectReadings(state, 'weight'),
    selectMedications,
    (state: RootState) => selectRecordsById(state, 'tophiStatus'),
  ],
  (
    preferences,
    displayName,
    flares,
    uricReadings,
    weightReadings,
    medications,
    tophiById,
  ): SummaryRecords => ({
    profile: { ...preferences, displayName },
    flares,
    uricReadings,
    weightReadings,
    medications,
    tophiStatuses: sortTophiHistory(Object.values(tophiById)),
  }),
);
