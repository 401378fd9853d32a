import type { StoreReceipt } from '@/api/entitlements';

export interface Product {
  id: string;
  period: 'month' | 'year';
  /** The price of one period, as the store formats it for the user's region. */
  displayPrice: string;
  /** Null once the store account has used its trial. */
  trialDays: number | null;
}

/** The app store's subscriptions. A receipt grants nothing until the server verifies it. */
export interface Billing {
  getProducts: () => Promise<Product[]>;
  /** Resolves to null if the user cancels, and rejects if the payment fails. */
  purchase: (productId: string) => Promise<StoreReceipt | null>;
  /** Returns the store account's latest receipt, even an expired one. May ask for a password. */
  restore: () => Promise<StoreReceipt | null>;
  /** Returns the receipt of an unexpired subscription, without any prompt. */
  currentEntitlement: () => Promise<StoreReceipt | null>;
}

/** The Billing of a build that links no store library: it has nothing to sell or restore. */
export const unavailableBilling: Billing = {
  getProducts: async () => [],
  async purchase(productId) {
    throw new Error(`Cannot purchase productId=${productId}: no store is available.`);
  },
  restore: async () => null,
  currentEntitlement: async () => null,
};
