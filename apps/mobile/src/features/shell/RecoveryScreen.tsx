import HardDrive from 'lucide-react-native/icons/hard-drive';
import { use, useState } from 'react';
import { CarePlanLink } from '@/features/carePlan/CarePlanLink';
import { Button } from '@/ui/Button';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { EmptyState } from '@/ui/EmptyState';
import { Header } from '@/ui/Header';
import { Screen } from '@/ui/Screen';
import { StorageRecoveryContext } from './StoreProvider';
import { useAction } from './useAction';

export function RecoveryScreen() {
  const recovery = use(StorageRecoveryContext);
  const [isResetSheetOpen, setIsResetSheetOpen] = useState(false);
  const retry = useAction(async () => recovery?.retryRead());
  const reset = useAction(async () => {
    setIsResetSheetOpen(false);
    await recovery?.resetStorage();
  });

  return (
    <Screen header={<Header title="Evenstep" navigation="none" />}>
      <EmptyState
        icon={HardDrive}
        title="We couldn’t open your records"
        message="Nothing has been changed or removed. Try again, or restart your phone."
      >
        <Button label="Try again" isBusy={retry.isRunning} onPress={retry.run} />
        <Button
          variant="secondary"
          size="medium"
          label="Reset and download again"
          onPress={() => setIsResetSheetOpen(true)}
        />
      </EmptyState>
      <CarePlanLink />
      {isResetSheetOpen && (
        <ConfirmSheet
          title="Reset this phone’s copy?"
          message="Everything that had synced comes back when you sign in. Changes that hadn’t synced yet will be lost."
          confirmLabel="Reset"
          onConfirm={reset.run}
          onCancel={() => setIsResetSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
