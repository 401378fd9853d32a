import { type PropsWithChildren, useState } from 'react';
import { selectHasPremium } from '@/store/entitlementSlice';
import { useAppSelector } from '@/store/hooks';
import type { PremiumFeature } from './openPaywall';
import { Paywall } from './Paywall';

interface Props {
  feature: PremiumFeature;
  /** An editor that is open at expiry stays open, so that its values can still be saved. */
  isEditor?: boolean;
}

/** Shows the Paywall in place of a premium screen, which appears as soon as a purchase succeeds. */
export function PremiumGate({ feature, isEditor = false, children }: PropsWithChildren<Props>) {
  const hasPremium = useAppSelector(selectHasPremium);
  const [wasUnlocked, setWasUnlocked] = useState(hasPremium);
  if (hasPremium && !wasUnlocked) setWasUnlocked(true);

  return hasPremium || (isEditor && wasUnlocked) ? children : <Paywall feature={feature} />;
}
