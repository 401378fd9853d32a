import { router } from 'expo-router';

export type PremiumFeature =
  'attachments' | 'lessons' | 'coach' | 'remission' | 'appointments' | 'general';

/** Opens the Paywall above the current screen, to which a purchase returns. */
export function openPaywall(feature: PremiumFeature): void {
  router.navigate(`/paywall?feature=${feature}`);
}
