import { Text } from './Text';
import { useIsErrorToastVisible } from './Toast';
import { useAnnouncement } from './useAnnouncement';

/** The line under a field: its hint, until an error replaces it. */
export function FieldMessage({ hint, error }: { hint?: string; error?: string }) {
  // A refused save has one toast, which announces it for all fields.
  useAnnouncement(error, useIsErrorToastVisible());
  if (!error && !hint) return null;
  return (
    <Text
      role={error ? 'alert' : undefined}
      variant="caption"
      color={error ? 'danger' : 'secondary'}
    >
      {error ?? hint}
    </Text>
  );
}
