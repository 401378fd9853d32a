import { useState } from 'react';
import { getErrorMessage } from '@/features/shell/errorMessages';
import { useAction } from '@/features/shell/useAction';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { useShowToast } from '@/ui/Toast';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  successMessage: string;
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

/** Asks before an action that needs the server, and stays open until the action has succeeded. */
export function ServerActionSheet({
  title,
  message,
  confirmLabel,
  successMessage,
  onConfirm,
  onClose,
}: Props) {
  const showToast = useShowToast();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const submission = useAction(
    async () => {
      setErrorMessage(null);
      await onConfirm();
      onClose();
      showToast('success', successMessage);
    },
    (error) => setErrorMessage(getErrorMessage(error)),
  );

  // A sent request cannot be canceled, and a closed sheet could not show its failure.
  function closeUnlessRunning(): void {
    if (!submission.isRunning) onClose();
  }

  return (
    <Sheet title={title} onClose={closeUnlessRunning}>
      <Text className="pb-1">{message}</Text>
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      <Button
        variant="alert"
        label={confirmLabel}
        isBusy={submission.isRunning}
        onPress={submission.run}
      />
      <Button
        variant="secondary"
        label="Cancel"
        isDisabled={submission.isRunning}
        onPress={onClose}
      />
    </Sheet>
  );
}
