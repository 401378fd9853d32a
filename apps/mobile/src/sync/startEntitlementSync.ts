import { getErrorCode } from '@/api/ApiError';
import type { Unsubscribe } from '@/services/deviceEvents';
import { selectHasPremium } from '@/store/entitlementSlice';
import { redeemReceipt, refreshEntitlement } from '@/store/entitlementThunks';
import type { AppStore, AppThunk } from '@/store/types';
import { startServerJob } from './jobs';

/** Redeems a purchase that the store completed but that never reached the server. */
function redeemUnverifiedPurchase(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    if (selectHasPremium(getState())) return;
    const receipt = await services.billing.currentEntitlement();
    try {
      if (receipt) await dispatch(redeemReceipt(receipt));
    } catch (error) {
      // The server retries a store outage itself, and would repeat any other refusal.
      if (getErrorCode(error) === 'unreachable') throw error;
    }
  };
}

/** Both jobs also run when premium expires on this phone, because the store may have renewed it. */
export function startEntitlementSync(store: AppStore): Unsubscribe {
  const jobs = [
    // The server announces a changed entitlement with the event that starts a record sync.
    startServerJob(store, refreshEntitlement(), (state) => [
      state.runtime.lastSyncedAtMs,
      selectHasPremium(state),
    ]),
    startServerJob(store, redeemUnverifiedPurchase(), (state) => [selectHasPremium(state)]),
  ];
  return () => jobs.forEach((job) => job.stop());
}
