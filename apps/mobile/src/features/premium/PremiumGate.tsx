import { Redirect } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { selectHasPremium } from '@/store/entitlementSlice';
import { useAppSelector } from '@/store/hooks';
import type { PremiumFeature } from './openPaywall';

export function PremiumGate({ feature, children }: PropsWithChildren<{ feature: PremiumFeature }>) {
  const hasPremium = useAppSelector(selectHasPremium);
  return hasPremium ? children : <Redirect href={`/paywall?feature=${feature}`} />;
}
