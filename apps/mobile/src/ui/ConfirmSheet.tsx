import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}: Props) {
  return (
    <Sheet title={title} onClose={onCancel}>
      <Text className="pb-1">{message}</Text>
      <Button variant="alert" label={confirmLabel} onPress={onConfirm} />
      <Button variant="secondary" label={cancelLabel} onPress={onCancel} />
    </Sheet>
  );
}
