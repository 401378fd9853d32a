import { describeSubscription } from './subscriptionStatus';

const getJanuaryNoon = (day: number) => new Date(2027, 0, day, 12);

test.each([
  ['none', null, 'Free', 'Includes tracking, graphs and the care plan.'],
  ['trial', 20, 'Premium trial', 'Free until 20 Jan.'],
  ['trial', 14, 'Premium has ended', 'Everything you saved is still here.'],
  ['active', 20, 'Premium', 'Paid until 20 Jan.'],
  ['active', 14, 'Premium', 'Every feature is unlocked.'],
  ['expired', 1, 'Premium has ended', 'Everything you saved is still here.'],
] as const)(
  'on 15 January, status %s with expiry day %p reads "%s"',
  (status, expiryDay, title, detail) => {
    const expiresAt = expiryDay && getJanuaryNoon(expiryDay).toISOString();
    const entitlement = { status, expiresAt, productId: null, source: null };

    expect(describeSubscription(entitlement, getJanuaryNoon(15).getTime())).toEqual({
      title,
      detail,
    });
  },
);
