import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { type Entitlement, grantsPremium } from '@/domain/entitlement';
import { selectNowMs } from './runtimeSlice';
import type { RootState } from './types';

const initialState: Entitlement = {
  status: 'none',
  productId: null,
  expiresAt: null,
  source: null,
};

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    entitlementReceived(state, { payload: entitlement }: PayloadAction<Entitlement>) {
      // Unlike a replacement, assigning equal values causes no disk write.
      Object.assign(state, entitlement);
    },
  },
});

export const { entitlementReceived } = entitlementSlice.actions;

/** The entitlement that the server last reported. Use `selectHasPremium` to decide access. */
export function selectEntitlement(state: RootState): Entitlement {
  return state.account.entitlement;
}

export function selectHasPremium(state: RootState): boolean {
  return grantsPremium(selectEntitlement(state), selectNowMs(state));
}
