import { selectHasPremium } from '@/store/entitlementSlice';
import { refreshEntitlement } from '@/store/entitlementThunks';
import { clockTicked } from '@/store/runtimeSlice';
import { createTestServices } from '@/testing/createTestServices';
import { openSignedInStore } from '@/testing/openSignedInStore';
import { premiumActions } from '@/testing/premiumActions';
import { startEntitlementSync } from './startEntitlementSync';

const premiumAction = premiumActions[0]!;
const expiredEntitlement = { ...premiumAction.payload, status: 'expired' };

async function openAccount() {
  jest.useFakeTimers();
  const services = createTestServices();
  return { ...services, store: await openSignedInStore(services) };
}

test('a trial that converts to a subscription while the app is open keeps premium', async () => {
  const { store, server } = await openAccount();
  const expiresAt = new Date(Date.now() + 60_000).toISOString();
  server
    .onGet('/entitlements')
    .reply(200, { ...premiumAction.payload, status: 'trial', expiresAt });
  startEntitlementSync(store);
  await jest.advanceTimersByTimeAsync(1000);
  server.onGet('/entitlements').reply(200, premiumAction.payload);

  store.dispatch(clockTicked(Date.parse(expiresAt)));
  await jest.advanceTimersByTimeAsync(1000);

  expect(selectHasPremium(store.getState())).toBe(true);
});

test('a failed refresh revokes nothing', async () => {
  const { store } = await openAccount();
  store.dispatch(premiumAction);

  startEntitlementSync(store);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(selectHasPremium(store.getState())).toBe(true);
});

test('a slow refresh does not undo a purchase made meanwhile', async () => {
  const { store, server } = await openAccount();
  server.onGet('/entitlements').reply(200, expiredEntitlement);

  const refresh = store.dispatch(refreshEntitlement());
  store.dispatch(premiumAction);
  await refresh;

  expect(selectHasPremium(store.getState())).toBe(true);
});

test('a receipt that the server refuses is not retried', async () => {
  const { store, server, billing } = await openAccount();
  billing.currentEntitlement = async () => ({ source: 'appstore', receipt: 'receipt-1' });
  server.onPost('/entitlements/verify').reply(409, { code: 'subscription_in_use' });

  startEntitlementSync(store);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(server.history.post).toHaveLength(1);
});
