import { createSelector } from '@reduxjs/toolkit';
import { isFlareActive } from '@/domain/flares';
import { compareNewestFirst } from '@/domain/readingRanges';
import {
  type Flare,
  getRecordKey,
  type Profile,
  type Reading,
  type RecordReference,
  type RecordType,
  type StoredRecord,
} from '@/domain/records';
import type { ReadingType } from '@/domain/units';
import { createTableSorter } from './createTableSorter';
import type { QueueEntry } from './recordsState';
import { selectToday } from './runtimeSlice';
import type { RootState } from './types';

export function selectRecordsById<Type extends RecordType>(
  state: RootState,
  recordType: Type,
): Record<string, StoredRecord<Type>> {
  return state.account.records.byType[recordType];
}

/** `id` can come from a link, so an inherited property such as "constructor" must not match. */
export function selectRecord<Type extends RecordType>(
  state: RootState,
  recordType: Type,
  id: string,
): StoredRecord<Type> | undefined {
  const record = selectRecordsById(state, recordType)[id];
  return record?.id === id ? record : undefined;
}

export function selectProfile(state: RootState): Profile | undefined {
  const { owner } = state.account;
  return owner ? selectRecord(state, 'user', owner.userId) : undefined;
}

export type Preferences = Pick<Profile, 'uricUnit' | 'weightUnit' | 'uricGoal'>;

const DEFAULT_PREFERENCES: Preferences = { uricUnit: 'mgdl', weightUnit: 'kg', uricGoal: null };

/** Screens stay mounted for a moment after sign-out, when there is no profile. */
export function selectPreferences(state: RootState): Preferences {
  return selectProfile(state) ?? DEFAULT_PREFERENCES;
}

/** Newest first. */
export const selectFlares = createSelector(
  [(state: RootState) => selectRecordsById(state, 'flare')],
  (flares): Flare[] =>
    Object.values(flares).sort((left, right) => {
      if (left.startDate !== right.startDate) return left.startDate < right.startDate ? 1 : -1;
      return Date.parse(right.createdAt) - Date.parse(left.createdAt);
    }),
);

export const selectActiveFlares = createSelector([selectFlares, selectToday], (flares, today) =>
  flares.filter((flare) => isFlareActive(flare, today)),
);

function createReadingsSelector(type: ReadingType): (state: RootState) => Reading[] {
  return createSelector(
    [(state: RootState) => selectRecordsById(state, 'reading')],
    createTableSorter<Reading>((reading) => reading.type === type, compareNewestFirst),
  );
}

const readingsSelectors = {
  uric: createReadingsSelector('uric'),
  weight: createReadingsSelector('weight'),
};

/** Newest first. */
export function selectReadings(state: RootState, type: ReadingType): Reading[] {
  return readingsSelectors[type](state);
}

export const selectQueueEntries = createSelector(
  [(state: RootState) => state.account.records.queue],
  (queue): QueueEntry[] => Object.values(queue),
);

export const selectPendingEntries = createSelector([selectQueueEntries], (entries) =>
  entries.filter((entry) => !entry.isRejected),
);

export function selectIsRejected(state: RootState, reference: RecordReference): boolean {
  return state.account.records.queue[getRecordKey(reference)]?.isRejected ?? false;
}
