import type { SummaryInput } from '@/domain/summary/types';
import { createProfileData } from './factories';

/** Returns an empty account's input for the three months up to noon on 15 January 2027. */
export function createSummaryInput(overrides: Partial<SummaryInput> = {}): SummaryInput {
  return {
    profile: createProfileData({ uricGoal: 6 }),
    flares: [],
    uricReadings: [],
    weightReadings: [],
    medications: [],
    tophiStatuses: [],
    period: { startDate: '2026-10-16', endDate: '2027-01-15' },
    appointment: undefined,
    includesNotes: false,
    nowMs: new Date(2027, 0, 15, 12).getTime(),
    ...overrides,
  };
}
