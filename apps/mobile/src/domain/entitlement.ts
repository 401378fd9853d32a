import { MS_PER_DAY } from './dates';
import type { Schemas } from './records';

export type Entitlement = Schemas['Entitlement'];

/** A paid subscription has usually renewed by the time that an offline phone sees it expire. */
const RENEWAL_GRACE_MS = 3 * MS_PER_DAY;

/** Tells whether `entitlement`, as the server last reported it, still grants access at `nowMs`. */
export function grantsPremium({ status, expiresAt }: Entitlement, nowMs: number): boolean {
  if (status !== 'trial' && status !== 'active') return false;
  const graceMs = status === 'active' ? RENEWAL_GRACE_MS : 0;
  return expiresAt === null || nowMs < Date.parse(expiresAt) + graceMs;
}
