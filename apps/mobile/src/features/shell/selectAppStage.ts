import { selectProfile } from '@/store/recordSelectors';
import { selectHasSession } from '@/store/runtimeSlice';
import type { RootState } from '@/store/types';

export type AppStage = 'welcome' | 'signIn' | 'firstSync' | 'profileSetup' | 'ready';

/** After a 401, `isEditorOpen` defers Sign in, so that the owner can still save to this phone. */
export function selectAppStage(state: RootState, isEditorOpen = false): AppStage {
  if (state.device.disclaimerAcceptedAt === null) return 'welcome';
  const isSignInDeferred = isEditorOpen && state.account.owner !== null;
  if (!selectHasSession(state) && !isSignInDeferred) return 'signIn';
  // Before a pull completes, a new profile could overwrite one that the server holds.
  if (!state.account.records.hasCompletedPull) return 'firstSync';
  return selectProfile(state) ? 'ready' : 'profileSetup';
}
