import { formatDate } from './dateFormats';
import { getLocalDate } from './dates';
import { type Entitlement, grantsPremium } from './entitlement';

export const billingStores: Record<
  NonNullable<Entitlement['source']>,
  { name: string; subscriptionsUrl: string }
> = {
  appstore: {
    name: 'the App Store',
    subscriptionsUrl: 'https://apps.apple.com/account/subscriptions',
  },
  playstore: {
    name: 'Google Play',
    subscriptionsUrl: 'https://play.google.com/store/account/subscriptions',
  },
};

/** The entitlement does not say whether a subscription will renew, so no text promises it. */
export function describeSubscription(
  entitlement: Entitlement,
  nowMs: number,
): { title: string; detail: string } {
  const { status, expiresAt } = entitlement;
  if (status === 'none')
    return { title: 'Free', detail: 'Includes tracking, graphs and the care plan.' };
  if (!grantsPremium(entitlement, nowMs))
    return { title: 'Premium has ended', detail: 'Everything you saved is still here.' };

  const title = status === 'trial' ? 'Premium trial' : 'Premium';
  if (expiresAt === null || Date.parse(expiresAt) <= nowMs)
    return { title, detail: 'Every feature is unlocked.' };
  const endDate = formatDate(getLocalDate(expiresAt), getLocalDate(nowMs));
  return { title, detail: `${status === 'trial' ? 'Free' : 'Paid'} until ${endDate}.` };
}
