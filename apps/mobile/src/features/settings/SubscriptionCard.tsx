import { Linking, View } from 'react-native';
import { billingStores, describeSubscription } from '@/domain/subscriptionStatus';
import { openPaywall } from '@/features/premium/openPaywall';
import { selectEntitlement, selectHasPremium } from '@/store/entitlementSlice';
import { useAppSelector } from '@/store/hooks';
import { selectNowMs } from '@/store/runtimeSlice';
import { Button } from '@/ui/Button';
import { HeroCard } from '@/ui/Card';
import { FlexibleColumn } from '@/ui/FlexibleColumn';
import { Text } from '@/ui/Text';

export function SubscriptionCard() {
  const entitlement = useAppSelector(selectEntitlement);
  const hasPremium = useAppSelector(selectHasPremium);
  const { title, detail } = describeSubscription(entitlement, useAppSelector(selectNowMs));
  const billingStore = entitlement.source && billingStores[entitlement.source];

  return (
    <HeroCard>
      <View className="flex-row flex-wrap items-center gap-gap">
        <FlexibleColumn>
          <Text role="heading" variant="label" color="white-soft">
            Your plan
          </Text>
          <Text variant="heading" color="white">
            {title}
          </Text>
          <Text variant="caption" color="white-soft">
            {detail}
          </Text>
        </FlexibleColumn>
        {!hasPremium && (
          <Button
            variant="onHero"
            size="small"
            label="See Premium"
            onPress={() => openPaywall('general')}
          />
        )}
        {hasPremium && billingStore && (
          <Button
            variant="onHero"
            size="small"
            label="Manage"
            accessibilityLabel={`Manage your subscription in ${billingStore.name}`}
            onPress={() => Linking.openURL(billingStore.subscriptionsUrl)}
          />
        )}
      </View>
    </HeroCard>
  );
}
