import { createTestServices } from '@/testing/createTestServices';
import { createFakeBilling, type PurchaseOutcome } from './createFakeBilling';

const PRODUCT_ID = 'evenstep.premium.yearly';

function createBilling(outcome: PurchaseOutcome) {
  const { diskStorage, generateId } = createTestServices();
  return createFakeBilling({
    source: 'appstore',
    storage: diskStorage,
    generateId,
    requestOutcome: async () => outcome,
  });
}

test('a store account gets the trial once', async () => {
  const billing = createBilling('confirmed');

  const receipts = [await billing.purchase(PRODUCT_ID), await billing.purchase(PRODUCT_ID)];

  expect(receipts.map((entry) => JSON.parse(entry!.receipt).status)).toEqual(['trial', 'active']);
});

test('a cancelled purchase leaves the trial available', async () => {
  const billing = createBilling('cancelled');

  await billing.purchase(PRODUCT_ID);

  expect(await billing.getProducts()).toMatchObject([{ trialDays: 7 }, { trialDays: 7 }]);
});

test('an expired subscription is not the current entitlement', async () => {
  const billing = createBilling('expired');

  await billing.purchase(PRODUCT_ID);

  expect(await billing.currentEntitlement()).toBeNull();
});
