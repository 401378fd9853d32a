import { type ComponentProps, useState } from 'react';
import { ApiError } from '@/api/ApiError';
import type { StoreReceipt } from '@/api/entitlements';
import { grantsPremium } from '@/domain/entitlement';
import { getErrorMessage } from '@/features/shell/errorMessages';
import { useAction } from '@/features/shell/useAction';
import { useServices } from '@/services/ServicesContext';
import { redeemReceipt } from '@/store/entitlementThunks';
import { useAppDispatch } from '@/store/hooks';
import type { Notice } from '@/ui/Notice';
import { useShowToast } from '@/ui/Toast';

const verificationMessages = {
  purchase_pending: 'Your payment is still being processed. Premium turns on once it clears.',
  receipt_invalid: 'The store didn’t recognize this purchase. Try Restore purchases.',
  store_not_configured:
    'We can’t confirm purchases from this store yet. Try Restore purchases later.',
  store_unavailable:
    'The store hasn’t confirmed your purchase yet. We’ll keep checking, so there’s no need to buy again.',
  subscription_in_use:
    'This subscription belongs to another Evenstep account. Sign in with that email address to use it.',
  unreachable:
    'We can’t reach Evenstep to confirm your purchase. Once you’re connected, choose Restore purchases. You won’t pay twice.',
};

export function usePurchase({
  onUnlocked,
  onExpired,
}: {
  onUnlocked?: () => void;
  onExpired: () => void;
}) {
  const { billing, getCurrentTimeMs } = useServices();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const [notice, setNotice] = useState<ComponentProps<typeof Notice> | null>(null);

  async function unlockPremium(receipt: StoreReceipt): Promise<void> {
    const entitlement = await dispatch(redeemReceipt(receipt));
    if (grantsPremium(entitlement, getCurrentTimeMs())) {
      showToast(
        'success',
        entitlement.status === 'trial' ? 'Your free trial is on' : 'Premium is on',
      );
      onUnlocked?.();
    } else {
      setNotice({
        tone: 'info',
        message: 'That subscription has ended. Subscribe to start again.',
      });
      onExpired();
    }
  }

  function showError(error: unknown, storeMessage: string): void {
    setNotice(
      error instanceof ApiError
        ? { tone: 'warning', message: getErrorMessage(error, verificationMessages) }
        : { tone: 'danger', message: storeMessage },
    );
  }

  const purchase = useAction(
    async (productId: string) => {
      setNotice(null);
      const receipt = await billing.purchase(productId);
      if (receipt) await unlockPremium(receipt);
      else setNotice({ tone: 'info', message: 'Purchase canceled. You haven’t been charged.' });
    },
    (error) =>
      showError(
        error,
        'The purchase didn’t go through. Check your payment method, then try again.',
      ),
  );

  const restoration = useAction(
    async () => {
      setNotice(null);
      const receipt = await billing.restore();
      if (receipt) await unlockPremium(receipt);
      else setNotice({ tone: 'info', message: 'This store account has no purchase to restore.' });
    },
    (error) => showError(error, 'The store didn’t answer. Check your connection, then try again.'),
  );

  return { purchase, restoration, notice };
}
