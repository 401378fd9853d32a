import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { selectEntitlement } from '@/store/entitlementSlice';
import { useAppSelector } from '@/store/hooks';
import { selectHasSession, selectIsOnline } from '@/store/runtimeSlice';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/useAnnouncement';
import { BenefitList } from './BenefitList';
import type { PremiumFeature } from './openPaywall';
import { formatPurchaseLabel, formatRenewalTerms, headlines } from './paywallContent';
import { PaywallHeader } from './PaywallHeader';
import { PaywallLinks } from './PaywallLinks';
import { PlanPicker } from './PlanPicker';
import { useProducts } from './useProducts';
import { usePurchase } from './usePurchase';

/** With large text, actions taller than this share of the window scroll with the content. */
const MAX_FOOTER_SHARE = 0.35;

export function Paywall({
  feature,
  onUnlocked,
}: {
  feature: PremiumFeature;
  onUnlocked?: () => void;
}) {
  const isOnline = useAppSelector(selectIsOnline);
  const hasSession = useAppSelector(selectHasSession);
  const wasMember = useAppSelector((state) => selectEntitlement(state).status !== 'none');
  const { products, reloadProducts } = useProducts();
  const { purchase, restoration, notice } = usePurchase({ onUnlocked, onExpired: reloadProducts });
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const product = products?.find(({ id }) => id === selectedId) ?? products?.[0];
  const [actionsHeight, setActionsHeight] = useState(0);
  const areActionsFixed = actionsHeight < useWindowDimensions().height * MAX_FOOTER_SHARE;

  // Notice announces only warnings and dangers by itself.
  useAnnouncement(notice?.tone === 'info' ? notice.message : undefined);

  function renderMainAction() {
    // An open editor defers Sign in. The store would charge, and the server refuse the receipt.
    if (!hasSession)
      return (
        <Notice
          tone="warning"
          title="You were signed out."
          message="Go back and finish your entry, then sign in again to subscribe."
        />
      );
    if (!isOnline)
      return (
        <Notice
          tone="info"
          icon={CloudOff}
          title="You’re offline."
          message="Connect to subscribe or restore a purchase."
        />
      );
    if (products === null) return <Button isBusy label="Loading plans" onPress={reloadProducts} />;
    if (!product) {
      return (
        <Notice
          tone="warning"
          title="Purchases are unavailable right now."
          message="Your flares, readings and care plan stay free."
        >
          <Button variant="secondary" size="medium" label="Try again" onPress={reloadProducts} />
        </Notice>
      );
    }
    return (
      <>
        <Text variant="caption" color="secondary" className="pb-1.5 text-center">
          {formatRenewalTerms(product)}
        </Text>
        <Button
          label={formatPurchaseLabel(product)}
          isBusy={purchase.isRunning}
          isDisabled={restoration.isRunning}
          onPress={() => purchase.run(product.id)}
        />
      </>
    );
  }

  const actions = (
    <View
      className="gap-1"
      onLayout={({ nativeEvent }) => setActionsHeight(nativeEvent.layout.height)}
    >
      {renderMainAction()}
      <PaywallLinks
        canRestore={hasSession && isOnline && !purchase.isRunning}
        isRestoring={restoration.isRunning}
        onRestore={restoration.run}
      />
    </View>
  );

  return (
    <Screen
      // A new key scrolls back to the top, where the notice is.
      key={notice?.message}
      header={<PaywallHeader />}
      footer={areActionsFixed && actions}
    >
      {notice && <Notice {...notice} />}
      <Text role="heading" variant="headline">
        {headlines[feature]}
      </Text>
      {wasMember && (
        <Text color="secondary">Your Premium has ended. Everything you saved is still here.</Text>
      )}
      <BenefitList leadingFeature={feature} />
      {products === null && isOnline && (
        <Skeleton label="Loading plans" heights={[spacing.touch, spacing.touch]} />
      )}
      {products && product && (
        <PlanPicker products={products} selectedId={product.id} onChange={setSelectedId} />
      )}
      {!areActionsFixed && actions}
    </Screen>
  );
}
