import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { ConfirmSheet } from '@/ui/ConfirmSheet';

/** Asks before the screen is left by its close button, a gesture or Android's back button. */
export function UnsavedChangesGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);
  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    setBlockedAction(data.action);
    setAttemptCount(attemptCount + 1);
  });

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      // iOS never presents a sheet that mounts while another is open, so each attempt remounts it.
      key={attemptCount}
      title="Leave without saving?"
      message="Your changes haven’t been saved yet."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
