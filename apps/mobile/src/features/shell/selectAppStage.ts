import { selectProfile } from '@/store/recordSelectors';
import type { RootState } from '@/store/types';

export type AppStage = 'welcome' | 'signIn' | 'firstSync' | 'profileSetup' | 'ready';

export function selectAppStage(state: RootState): AppStage {
  if (state.device.disclaimerAcceptedAt === null) return 'welcome';
  if (state.runtime.token === null) return 'signIn';
  // Before a pull completes, a new profile could overwrite one that the server holds.
  if (!state.account.records.hasCompletedPull) return 'firstSync';
  return selectProfile(state) ? 'ready' : 'profileSetup';
}
