import { type PropsWithChildren, useState } from 'react';
import { View } from 'react-native';
import { selectHasPremium } from '@/store/entitlementSlice';
import { useAppSelector } from '@/store/hooks';
import type { PremiumFeature } from './openPaywall';
import { Paywall } from './Paywall';

/** Shows the Paywall in place of a premium screen, which appears as soon as a purchase succeeds. */
export function PremiumGate({ feature, children }: PropsWithChildren<{ feature: PremiumFeature }>) {
  const hasPremium = useAppSelector(selectHasPremium);
  // A screen that is open at expiry stays mounted, so that an editor keeps what was typed.
  const [wasUnlocked, setWasUnlocked] = useState(hasPremium);
  if (hasPremium && !wasUnlocked) setWasUnlocked(true);

  return (
    <>
      {wasUnlocked && (
        <View className="flex-1" style={{ display: hasPremium ? 'flex' : 'none' }}>
          {children}
        </View>
      )}
      {!hasPremium && <Paywall feature={feature} />}
    </>
  );
}
