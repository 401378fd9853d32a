import { act, screen } from '@testing-library/react-native';
import type { Billing, Product } from '@/services/billing';
import { entitlementReceived } from '@/store/entitlementSlice';
import { createTestServices } from '@/testing/createTestServices';
import { rejectSession } from '@/testing/interruptions';
import { premiumActions } from '@/testing/premiumActions';
import { fillField, pressButton, pressControl, renderApp, TEST_NOW } from '@/testing/renderApp';

const TRIAL_LABEL = 'Start 7-day free trial';
const activeEntitlement = premiumActions[0]!.payload;
const receipt = { source: 'appstore', receipt: 'receipt-1' } as const;
const yearly: Product = { id: 'yearly', period: 'year', displayPrice: '€40', trialDays: 7 };
const monthly: Product = { id: 'monthly', period: 'month', displayPrice: '€6', trialDays: null };

async function openLockedScreen(billing: Partial<Billing> = {}, url = '/remission') {
  const services = createTestServices();
  Object.assign(
    services.billing,
    { getProducts: async () => [yearly, monthly], purchase: async () => receipt },
    billing,
  );
  services.server.onPost('/entitlements/verify').reply(200, activeEntitlement);
  return renderApp(url, { services });
}

test.each(['/remission', '/tophi-editor', '/tophi-history'])(
  'a free user’s link to %s shows the Paywall',
  async (url) => {
    await openLockedScreen({}, url);

    expect(await screen.findByText(/^See your progress/)).toBeOnTheScreen();
  },
);

test('an unknown feature in a link gets the general headline', async () => {
  await openLockedScreen({}, '/paywall?feature=constructor');

  expect(await screen.findByText('Get the full picture of your gout')).toBeOnTheScreen();
});

test('the renewal terms use the store’s price', async () => {
  await openLockedScreen();

  expect(await screen.findByText(/^Free for 7 days, then €40 a year\. Renews/)).toBeOnTheScreen();
});

test('a plan without a trial is bought with Subscribe', async () => {
  const purchase = jest.fn(async () => receipt);
  await openLockedScreen({ purchase });

  await pressControl('radio', /^Monthly/);
  await pressButton('Subscribe');

  expect(purchase).toHaveBeenCalledWith('monthly');
});

test('a verified purchase opens the locked screen', async () => {
  await openLockedScreen();

  await pressButton(TRIAL_LABEL);

  expect(await screen.findByText('Last 12 months')).toBeOnTheScreen();
});

test('a restored purchase opens the locked screen', async () => {
  await openLockedScreen({ restore: async () => receipt });

  await pressButton('Restore purchases');

  expect(await screen.findByText('Last 12 months')).toBeOnTheScreen();
});

test('a purchase in progress cannot be started again', async () => {
  await openLockedScreen({ purchase: () => new Promise(() => {}) });

  await pressButton(TRIAL_LABEL);

  expect(screen.getByRole('button', { name: TRIAL_LABEL })).toBeDisabled();
});

test.each([
  ['cancelled', async () => null, /You haven’t been charged/],
  ['declined', () => Promise.reject(new Error('Declined')), /Check your payment method/],
])('a %s purchase is explained', async (_name, purchase, expectedMessage) => {
  await openLockedScreen({ purchase });

  await pressButton(TRIAL_LABEL);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test.each([
  [409, { code: 'subscription_in_use' }, /belongs to another Evenstep account/],
  [503, { code: 'store_unavailable' }, /no need to buy again/],
  [200, { ...activeEntitlement, status: 'expired' }, /That subscription has ended/],
])(
  'a verification that grants nothing is explained: status %d',
  async (status, body, expectedMessage) => {
    const { server } = await openLockedScreen();
    server.onPost('/entitlements/verify').reply(status, body);

    await pressButton(TRIAL_LABEL);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  },
);

test('a restore without a purchase says so', async () => {
  await openLockedScreen();

  await pressButton('Restore purchases');

  expect(await screen.findByText(/no purchase to restore/)).toBeOnTheScreen();
});

test('a slow store shows placeholders for the plans', async () => {
  await openLockedScreen({ getProducts: () => new Promise(() => {}) });

  expect(await screen.findByRole('progressbar', { name: 'Loading plans' })).toBeOnTheScreen();
});

test('a build without a store says that purchases are unavailable', async () => {
  await renderApp('/paywall');

  expect(await screen.findByRole('alert')).toHaveTextContent(/^Purchases are unavailable/);
});

test('plans that failed to load can be loaded again', async () => {
  await openLockedScreen({
    getProducts: jest.fn().mockRejectedValueOnce(new Error('Timeout')).mockResolvedValue([yearly]),
  });

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: TRIAL_LABEL })).toBeOnTheScreen();
});

test('an offline phone is asked to connect', async () => {
  const { events } = await openLockedScreen();

  await act(async () => events.emit('connection', false));

  expect(screen.getByText(/Connect to subscribe/)).toBeOnTheScreen();
});

describe('a trial that ends without a connection', () => {
  const expiresAt = new Date(TEST_NOW.getTime() + 30_000).toISOString();
  const actions = [entitlementReceived({ ...activeEntitlement, status: 'trial', expiresAt })];
  const advancePastExpiry = () => act(() => jest.advanceTimersByTimeAsync(60_000));

  test('locks the open screen', async () => {
    await renderApp('/remission', { actions });
    await screen.findByText('Last 12 months');

    await advancePastExpiry();

    expect(screen.queryByText('Last 12 months')).toBeNull();
  });

  test('lets an open editor be saved', async () => {
    await renderApp('/appointment-editor', { actions });
    await fillField('Doctor or clinic', 'Dr. Okafor');

    await advancePastExpiry();
    await pressButton('Save appointment');

    expect(await screen.findByText('Appointment saved')).toBeOnTheScreen();
  });
});

describe('above an editor whose session has ended', () => {
  beforeEach(async () => {
    await rejectSession(await openLockedScreen({}, '/flare-editor'));
    await pressButton('Take photo');
  });

  test('a notice replaces the purchase button', async () => {
    expect(await screen.findByText(/sign in again to subscribe/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: TRIAL_LABEL })).not.toBeOnTheScreen();
  });

  test('a purchase cannot be restored', async () => {
    expect(await screen.findByRole('button', { name: 'Restore purchases' })).toBeDisabled();
  });
});
