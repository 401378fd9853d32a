import { useState } from 'react';
import { getErrorMessage } from '@/features/shell/errorMessages';
import { useAction } from '@/features/shell/useAction';
import { Button } from '@/ui/Button';
import { CheckboxRow } from '@/ui/CheckboxRow';
import { Notice } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { useShowToast } from '@/ui/Toast';

interface Props {
  title: string;
  message: string;
  /** A checkbox that must be ticked first, so that a stray second tap cannot confirm. */
  acknowledgment?: string;
  confirmLabel: string;
  successMessage: string;
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

/** Asks before an action that needs the server, and stays open until the action has succeeded. */
export function ServerActionSheet({
  title,
  message,
  acknowledgment,
  confirmLabel,
  successMessage,
  onConfirm,
  onClose,
}: Props) {
  const showToast = useShowToast();
  const [isAcknowledged, setIsAcknowledged] = useState(acknowledgment === undefined);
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
      {acknowledgment !== undefined && (
        <CheckboxRow
          label={acknowledgment}
          isChecked={isAcknowledged}
          onChange={setIsAcknowledged}
        />
      )}
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      <Button
        variant="alert"
        label={confirmLabel}
        isDisabled={!isAcknowledged}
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
