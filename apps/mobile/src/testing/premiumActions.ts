import { entitlementReceived } from '@/store/entitlementSlice';

/** Makes the user a paying member, as the `actions` of `renderApp`. */
export const premiumActions = [
  entitlementReceived({
    status: 'active',
    productId: 'evenstep.premium.yearly',
    expiresAt: '2099-06-15T12:00:00.000Z',
    source: 'appstore',
  }),
];
