import { MS_PER_DAY } from './dates';
import { grantsPremium } from './entitlement';

const expiresAt = '2027-01-10T12:00:00Z';

test.each([
  ['a trial grants access until its expiry', 'trial', -1, true],
  ['a trial has no grace period', 'trial', 0, false],
  ['a paid subscription has three days of grace', 'active', 3 * MS_PER_DAY - 1, true],
  ['a paid subscription ends after its grace period', 'active', 3 * MS_PER_DAY, false],
  ['an entitlement reported as expired has no grace period', 'expired', 1, false],
] as const)('%s', (_name, status, offsetMs, expected) => {
  const entitlement = { status, expiresAt, productId: 'yearly', source: 'appstore' } as const;

  expect(grantsPremium(entitlement, Date.parse(expiresAt) + offsetMs)).toBe(expected);
});
