import { useColorScheme } from 'nativewind';
import { createRef, use, useImperativeHandle, useState } from 'react';
import { KeyboardContext } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { ThemeContext } from '@/ui/theme';
import type { PurchaseOutcome } from './createFakeBilling';

interface PurchaseRequest {
  resolve: (outcome: PurchaseOutcome) => void;
}

const alternativeOutcomes = [
  { outcome: 'expiringSoon', label: 'Buy, expiring in 2 minutes' },
  { outcome: 'expired', label: 'Buy, already expired' },
  { outcome: 'declined', label: 'Decline payment' },
] as const;

// The sheet is mounted beside the app, outside its safe area, keyboard and theme providers.
const insets = initialWindowMetrics?.insets ?? { top: 0, right: 0, bottom: 0, left: 0 };
const sheetRef = createRef<{ setRequest: (request: PurchaseRequest) => void }>();

export function requestPurchaseOutcome(): Promise<PurchaseOutcome> {
  return new Promise((resolve) => sheetRef.current?.setRequest({ resolve }));
}

/** Stands in for the app store's payment sheet. */
export function FakeStoreSheet() {
  const [request, setRequest] = useState<PurchaseRequest | null>(null);
  // The sheet has no text field, and the library warns when given the default value itself.
  const inertKeyboardContext = { ...use(KeyboardContext) };
  // The app's ThemeProvider sets this from the appearance setting.
  const { colorScheme = 'light' } = useColorScheme();
  useImperativeHandle(sheetRef, () => ({ setRequest }));

  function finishPurchase(outcome: PurchaseOutcome): void {
    request?.resolve(outcome);
    setRequest(null);
  }

  if (!request) return null;
  return (
    <SafeAreaInsetsContext value={insets}>
      <KeyboardContext value={inertKeyboardContext}>
        <ThemeContext value={colorScheme}>
          <Sheet title="Test store" onClose={() => finishPurchase('cancelled')}>
            <Text color="secondary">Nothing is charged. Choose how this purchase ends.</Text>
            <Button label="Confirm purchase" onPress={() => finishPurchase('confirmed')} />
            {alternativeOutcomes.map(({ outcome, label }) => (
              <Button
                key={outcome}
                variant="secondary"
                size="medium"
                label={label}
                onPress={() => finishPurchase(outcome)}
              />
            ))}
          </Sheet>
        </ThemeContext>
      </KeyboardContext>
    </SafeAreaInsetsContext>
  );
}
