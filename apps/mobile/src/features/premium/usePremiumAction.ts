import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { selectHasPremium } from '@/store/entitlementSlice';
import { useAppStore } from '@/store/hooks';
import { openPaywall, type PremiumFeature } from './openPaywall';

/** Returns a function that runs an action at once for a member, and for others after a purchase. */
export function usePremiumAction(feature: PremiumFeature): (action: () => void) => void {
  const store = useAppStore();
  const blockedActionRef = useRef<(() => void) | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (selectHasPremium(store.getState())) blockedActionRef.current?.();
      blockedActionRef.current = null;
    }, [store]),
  );

  return (action) => {
    if (selectHasPremium(store.getState())) return action();
    blockedActionRef.current = action;
    openPaywall(feature);
  };
}
