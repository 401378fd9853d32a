import { fetchEntitlement, type StoreReceipt, verifyReceipt } from '@/api/entitlements';
import type { Entitlement } from '@/domain/entitlement';
import { entitlementReceived, selectEntitlement } from './entitlementSlice';
import type { AppThunk } from './types';

export function refreshEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const previousEntitlement = selectEntitlement(getState());
    const entitlement = await fetchEntitlement(api);
    // A purchase that was verified during the request is newer than this response.
    if (selectEntitlement(getState()) === previousEntitlement)
      dispatch(entitlementReceived(entitlement));
  };
}

/** Has the server verify `receipt`, then stores and returns the account's entitlement. */
export function redeemReceipt(receipt: StoreReceipt): AppThunk<Promise<Entitlement>> {
  return async (dispatch, _getState, { api }) => {
    const entitlement = await verifyReceipt(api, receipt);
    dispatch(entitlementReceived(entitlement));
    return entitlement;
  };
}
