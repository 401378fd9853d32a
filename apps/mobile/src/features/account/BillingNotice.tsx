import { Linking } from 'react-native';
import { billingStores } from '@/domain/subscriptionStatus';
import { selectEntitlement } from '@/store/entitlementSlice';
import { useAppSelector } from '@/store/hooks';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

/** Shown to everybody, because a store can bill for a subscription that this phone never saw. */
export function BillingNotice() {
  const { source } = useAppSelector(selectEntitlement);
  const billingStore = source && billingStores[source];
  return (
    <Notice
      tone={billingStore ? 'warning' : 'info'}
      title="This doesn’t cancel a subscription."
      message={`If you have one, billing continues until you cancel it in ${billingStore?.name ?? 'the App Store or Google Play'}.`}
    >
      {billingStore && (
        <Button
          variant="secondary"
          size="small"
          label="Manage subscription"
          onPress={() => Linking.openURL(billingStore.subscriptionsUrl)}
        />
      )}
    </Notice>
  );
}
