import type { Entitlement } from '@/domain/entitlement';
import type { Schemas } from '@/domain/records';
import type { ApiClient } from './client';

export type StoreReceipt = Schemas['VerifyReceiptRequest'];

export function fetchEntitlement(api: ApiClient): Promise<Entitlement> {
  return api.request({ url: '/entitlements' });
}

export function verifyReceipt(api: ApiClient, receipt: StoreReceipt): Promise<Entitlement> {
  return api.request({ method: 'post', url: '/entitlements/verify', data: receipt });
}
