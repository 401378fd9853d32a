import { useLocalSearchParams, useNavigation } from 'expo-router';
import { selectHasPremium } from '@/store/entitlementSlice';
import { useAppSelector } from '@/store/hooks';
import { Button } from '@/ui/Button';
import { HeroCard } from '@/ui/Card';
import { closeScreen } from '@/ui/Header';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { BenefitList } from './BenefitList';
import type { PremiumFeature } from './openPaywall';
import { Paywall } from './Paywall';
import { headlines } from './paywallContent';
import { PaywallHeader } from './PaywallHeader';

function isPremiumFeature(name: string): name is PremiumFeature {
  return Object.keys(headlines).includes(name);
}

export function PaywallScreen() {
  const { feature: featureName = '' } = useLocalSearchParams<{ feature?: string }>();
  const feature = isPremiumFeature(featureName) ? featureName : 'general';
  const hasPremium = useAppSelector(selectHasPremium);
  const navigation = useNavigation();

  // A slow verification can finish after the user has moved to another screen.
  function closeIfFocused(): void {
    if (navigation.isFocused()) closeScreen();
  }

  if (!hasPremium) return <Paywall feature={feature} onUnlocked={closeIfFocused} />;
  return (
    <Screen header={<PaywallHeader />} footer={<Button label="Continue" onPress={closeScreen} />}>
      <HeroCard>
        <Text role="heading" variant="headline" color="white">
          You have Premium
        </Text>
        <Text color="white-soft">
          Everything below is unlocked, on every phone where you sign in.
        </Text>
      </HeroCard>
      <BenefitList leadingFeature={feature} />
    </Screen>
  );
}
