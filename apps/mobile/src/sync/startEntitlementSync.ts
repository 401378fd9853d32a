import { getErrorCode } from '@/api/ApiError';
import { selectHasPremium } from '@/store/entitlementSlice';
import { redeemReceipt, refreshEntitlement } from '@/store/entitlementThunks';
import type { AppStore, AppThunk, RootState } from '@/store/types';
import { startServerJob } from './jobs';
import type { RetryingTask } from './retryingTask';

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
export function startEntitlementSync(store: AppStore): RetryingTask {
  const selectInputs = (state: RootState) => [selectHasPremium(state)];
  const refreshJob = startServerJob(store, refreshEntitlement(), selectInputs);
  const redemptionJob = startServerJob(store, redeemUnverifiedPurchase(), selectInputs);
  return {
    requestRun: refreshJob.requestRun,
    stop() {
      refreshJob.stop();
      redemptionJob.stop();
    },
  };
}
