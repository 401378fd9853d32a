import type { StoreReceipt } from '@/api/entitlements';
import { MS_PER_DAY, MS_PER_MINUTE } from '@/domain/dates';
import type { Billing } from '@/services/billing';
import type { KeyValueStorage } from '@/services/keyValueStorage';

const STORAGE_KEY = 'fake-store-account';
const TRIAL_DAYS = 7;
const periodDays = { month: 30, year: 365 };

const products = [
  { id: 'evenstep.premium.yearly', period: 'year', displayPrice: '$39.99' },
  { id: 'evenstep.premium.monthly', period: 'month', displayPrice: '$5.99' },
] as const;

export type PurchaseOutcome = 'confirmed' | 'expiringSoon' | 'expired' | 'declined' | 'cancelled';

/** The receipt format that the server's development verifier accepts. */
interface Subscription {
  subscriptionId: string;
  productId: string;
  status: 'trial' | 'active' | 'expired';
  expiresAt: string;
}

interface StoreAccount {
  hasUsedTrial: boolean;
  subscription?: Subscription;
}

interface Options {
  source: StoreReceipt['source'];
  /** Holds the store account, which belongs to the phone and outlives a sign-out. */
  storage: KeyValueStorage;
  generateId: () => string;
  requestOutcome: () => Promise<PurchaseOutcome>;
}

export function createFakeBilling({
  source,
  storage,
  generateId,
  requestOutcome,
}: Options): Billing & { markTrialUsed: () => Promise<void> } {
  async function readAccount(): Promise<StoreAccount> {
    const json = await storage.getItem(STORAGE_KEY);
    return json === null ? { hasUsedTrial: false } : JSON.parse(json);
  }
  const writeAccount = (account: StoreAccount) =>
    storage.setItem(STORAGE_KEY, JSON.stringify(account));
  const createReceipt = (subscription: Subscription) => ({
    source,
    receipt: JSON.stringify(subscription),
  });

  return {
    async getProducts() {
      const trialDays = (await readAccount()).hasUsedTrial ? null : TRIAL_DAYS;
      return products.map((product) => ({ ...product, trialDays }));
    },

    async purchase(productId) {
      const product = products.find(({ id }) => id === productId);
      const outcome = await requestOutcome();
      if (outcome === 'cancelled') return null;
      if (!product || outcome === 'declined')
        throw new Error(`The fake store declined productId=${productId}.`);

      const account = await readAccount();
      const dayCount = account.hasUsedTrial ? periodDays[product.period] : TRIAL_DAYS;
      const durationsMs = {
        confirmed: dayCount * MS_PER_DAY,
        expiringSoon: 2 * MS_PER_MINUTE,
        expired: -MS_PER_DAY,
      };
      const unexpiredStatus = account.hasUsedTrial ? 'active' : 'trial';
      const subscription: Subscription = {
        subscriptionId: generateId(),
        productId,
        status: outcome === 'expired' ? 'expired' : unexpiredStatus,
        expiresAt: new Date(Date.now() + durationsMs[outcome]).toISOString(),
      };
      await writeAccount({ hasUsedTrial: true, subscription });
      return createReceipt(subscription);
    },

    async restore() {
      const { subscription } = await readAccount();
      return subscription ? createReceipt(subscription) : null;
    },

    async currentEntitlement() {
      const { subscription } = await readAccount();
      const isCurrent = subscription && Date.parse(subscription.expiresAt) > Date.now();
      return isCurrent ? createReceipt(subscription) : null;
    },

    markTrialUsed: async () => writeAccount({ ...(await readAccount()), hasUsedTrial: true }),
  };
}
