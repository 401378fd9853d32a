import { createSelector } from '@reduxjs/toolkit';
import type { SummaryRecords } from '@/domain/summary/types';
import {
  selectFlares,
  selectPreferences,
  selectProfile,
  selectReadings,
} from '@/store/recordSelectors';
import { selectTophiHistory } from '@/store/tophiSelectors';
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
    selectTophiHistory,
  ],
  (
    preferences,
    displayName,
    flares,
    uricReadings,
    weightReadings,
    medications,
    tophiStatuses,
  ): SummaryRecords => ({
    profile: { ...preferences, displayName },
    flares,
    uricReadings,
    weightReadings,
    medications,
    tophiStatuses,
  }),
);
